import type { AppointmentStatus } from '../../api/generated';

/** An open appointment can still be moved, cancelled or completed. */
export function isOpenStatus(status: AppointmentStatus): boolean {
  return status === 'booked' || status === 'checked_in';
}
