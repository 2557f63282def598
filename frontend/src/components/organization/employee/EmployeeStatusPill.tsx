import { useTranslation } from 'react-i18next';

import type { EmployeeResponse } from '../../../api/generated';
import { formatDate } from '../../../utils/time';
import { StatusPill } from '../../ui';

/** Renders nothing for an active employee who has signed in and is staying. */
export function EmployeeStatusPill({ employee }: { employee: EmployeeResponse }) {
  const { t } = useTranslation();
  if (employee.status === 'left') {
    return <StatusPill label={t('organization.employees.status.left')} />;
  }
  if (employee.last_day) {
    const date = formatDate(employee.last_day, 'dayMonth');
    return <StatusPill tone="error" label={t('employment.leaving', { date })} />;
  }
  if (employee.email === '') {
    return <StatusPill label={t('account.deletion.deleted')} />;
  }
  if (employee.status === 'onboarding') {
    return <StatusPill tone="warning" label={t('organization.employees.status.onboarding')} />;
  }
  return employee.has_signed_in ? null : (
    <StatusPill tone="primary" label={t('employment.invited')} />
  );
}
