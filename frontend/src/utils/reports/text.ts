import type { AppointmentSource, AppointmentStatus, ReportPeriod } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate, getMonth, shiftDate } from '../time';

export function formatPercent(value: number): string {
  return i18n.t('reports.percent', { value });
}

export function formatCount(count: number): string {
  return count.toLocaleString(i18n.language);
}

/** Names a whole month, or else its first days. */
export function formatPeriod({ first_date, last_date }: ReportPeriod): string {
  const isWholeMonth = getMonth(shiftDate(last_date, { days: 1 })) !== getMonth(last_date);
  const month = formatDate(first_date, 'month');
  if (isWholeMonth) {
    return month;
  }
  return first_date === last_date
    ? formatDate(last_date, 'dayLongMonth')
    : i18n.t('reports.firstDays', { month, lastDay: formatDate(last_date, 'day') });
}

/** What the appointments of a list have in common. `name` is that of an employee or a service. */
export type AppointmentSubject =
  { name: string } | { status: AppointmentStatus } | { source: AppointmentSource };

export function formatAppointmentSubject(subject: AppointmentSubject): string {
  if ('status' in subject) {
    return i18n.t(`appointments.status.${subject.status}`);
  }
  return 'source' in subject
    ? i18n.t(`reports.appointments.sources.${subject.source}`)
    : subject.name;
}
