import { useTranslation } from 'react-i18next';

import { ClassStatePill } from './ClassStatePill';
import type { ClassSessionDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { TimeHero } from '../appointments/TimeHero';
import { HeroStats, RowGroup, ValueRow } from '../ui';

export function ClassSummary({ classSession }: { classSession: ClassSessionDetail }) {
  const { t } = useTranslation();
  const { timezone, currency } = useBranch();
  const { booked_count, capacity, seats, waitlist_count, resource_name } = classSession;
  const arrivedSeats = seats.filter(
    ({ status }) => status === 'checked_in' || status === 'completed',
  );
  const stats = [
    {
      label: t('classes.roster.booked'),
      value: t('classes.roster.occupancy', { booked_count, capacity }),
    },
    { label: t('classes.roster.arrived'), value: arrivedSeats.length },
    { label: t('classes.roster.waiting'), value: waitlist_count },
  ];

  return (
    <>
      <TimeHero
        appointment={classSession}
        timezone={timezone}
        currency={currency}
        badge={<ClassStatePill classSession={classSession} />}
        footer={<HeroStats stats={stats} />}
      />
      <RowGroup>
        <ValueRow label={t('classes.roster.coach')} value={classSession.staff_name} />
        {resource_name && (
          <ValueRow label={t('appointments.detail.resource')} value={resource_name} />
        )}
      </RowGroup>
    </>
  );
}
