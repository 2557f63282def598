import type { Reassignment } from '../../api/generated';
import { i18n } from '../../i18n';
import { joinDetails } from '../text';

/** `bookingCount` includes the bookings that stay as they are. */
export function summarizeReassignments(
  reassignments: Reassignment[],
  bookingCount: number,
): string {
  const cancelledCount = reassignments.filter(({ staff_id }) => staff_id === null).length;
  const reassignedCount = reassignments.length - cancelledCount;
  const keptCount = bookingCount - reassignments.length;
  return joinDetails(
    reassignedCount > 0 && i18n.t('reassignment.summary.reassigned', { count: reassignedCount }),
    cancelledCount > 0 && i18n.t('reassignment.summary.cancelled', { count: cancelledCount }),
    keptCount > 0 && i18n.t('reassignment.summary.kept', { count: keptCount }),
  );
}
