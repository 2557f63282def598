import type { z } from 'zod/v3';

import { i18n } from '.';

/** Words a rule of a zod schema that `input` failed, for the user. */
export function describeValidationIssue(issue: z.ZodIssueOptionalMessage, input: unknown): string {
  if (input === '' || input === null || input === undefined) {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_small') {
    return issue.type === 'array'
      ? i18n.t('common.validation.chooseOne')
      : i18n.t('common.validation.tooSmall', { minimum: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    const key = issue.type === 'string' ? 'tooLong' : 'tooBig';
    return i18n.t(`common.validation.${key}`, { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_string' && issue.validation === 'email') {
    return i18n.t('common.validation.email');
  }
  return i18n.t('common.validation.invalid');
}
