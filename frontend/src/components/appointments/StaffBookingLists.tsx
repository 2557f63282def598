import { useTranslation } from 'react-i18next';

import { ReassignmentList } from './ReassignmentList';
import type { DeparturePreview } from '../../api/generated';
import type { ReassignmentChoices } from '../../hooks/appointments/useReassignmentChoices';
import { Banner } from '../ui';

interface StaffBookingListsProps {
  preview: Pick<DeparturePreview, 'branches' | 'hidden_booking_count'>;
  choices: ReassignmentChoices;
}

/** One employee's bookings to reassign, by branch. */
export function StaffBookingLists({
  preview: { branches, hidden_booking_count },
  choices,
}: StaffBookingListsProps) {
  const { t } = useTranslation();
  return (
    <>
      {branches.map((branch) => (
        <ReassignmentList
          key={branch.branch_id}
          {...branch}
          title={t('reassignment.atBranch', { branch: branch.branch_name })}
          choices={choices}
        />
      ))}
      {hidden_booking_count > 0 && (
        <Banner
          tone="warning"
          title={t('employment.departure.hiddenBookings', { count: hidden_booking_count })}
        />
      )}
      {branches.length === 0 && hidden_booking_count === 0 && (
        <Banner tone="success" title={t('reassignment.emptyTitle')} />
      )}
    </>
  );
}
