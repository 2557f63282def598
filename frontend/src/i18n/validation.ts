import type { z } from 'zod';

import { i18n } from '.';

/** Words a failed rule of a zod schema for the user. */
export const describeValidationIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'array'
      ? i18n.t('common.validation.chooseOne')
      : i18n.t('common.validation.tooSmall', { minimum: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'tooLong' : 'tooBig';
    return i18n.t(`common.validation.${key}`, { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('common.validation.email');
  }
  return i18n.t('common.validation.invalid');
};
