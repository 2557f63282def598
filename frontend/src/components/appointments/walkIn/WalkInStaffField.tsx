import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../../api/errors';
import type { WalkInStaffMember } from '../../../api/generated';
import { listWalkInStaffOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { WalkInForm } from '../../../hooks/appointments/useWalkInForm';
import { ChipField } from '../../form';
import { Banner, BlockSkeleton, QueryView } from '../../ui';

/** Who is free changes with the time alone, without any event. */
const REFETCH_INTERVAL_MS = 30_000;

interface WalkInStaffFieldProps extends Pick<WalkInForm, 'control'> {
  serviceId: string;
}

/** The staff who can start the service now, or the reasons why nobody can. */
export function WalkInStaffField({ control, serviceId }: WalkInStaffFieldProps) {
  const { t } = useTranslation();
  const staffId = useWatch({ control, name: 'staff_id' });
  const query = useQuery({
    ...listWalkInStaffOptions({ path: useBranch().path, query: { service_id: serviceId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function renderStaff(staff: WalkInStaffMember[]) {
    const reasons = staff.flatMap(({ conflict }) => (conflict ? [describeFailure(conflict)] : []));
    if (reasons.length === staff.length) {
      return (
        <Banner
          tone="warning"
          title={t('schedule.walkIn.nobodyFree')}
          message={[...new Set(reasons)].join('\n')}
        />
      );
    }
    const staffOptions = staff
      .filter(({ id, conflict }) => conflict === null || id === staffId)
      .map(({ id, name }) => ({ value: id, label: name }));
    const anyStaffOption = { value: null, label: t('appointments.editor.anyStaff') };
    return (
      staff.length > 1 && (
        <ChipField
          control={control}
          name="staff_id"
          label={t('schedule.walkIn.staff')}
          options={[anyStaffOption, ...staffOptions]}
        />
      )
    );
  }

  return (
    <QueryView query={query} skeleton={<BlockSkeleton heights={[66]} />}>
      {renderStaff}
    </QueryView>
  );
}
