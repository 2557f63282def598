import { subMinutes } from 'date-fns/subMinutes';

import type { AppointmentSummary } from '../../api/generated';
import { i18n } from '../../i18n';

/** The server enforces this. The app uses it only to decide when to offer check-in. */
const CHECK_IN_LEAD_MINUTES = 60;

export function getCheckInOpeningTime(appointment: AppointmentSummary): Date {
  return subMinutes(appointment.start_at, CHECK_IN_LEAD_MINUTES);
}

/** Gives both names when a visitor booked with another customer's phone number. */
export function formatAttendeeName({ customer_name, visitor_name }: AppointmentSummary): string {
  return visitor_name
    ? i18n.t('checkIn.visitorName', { visitor: visitor_name, customer: customer_name })
    : customer_name;
}
