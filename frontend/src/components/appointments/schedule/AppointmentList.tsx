import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../../api/generated';
import { listAppointmentsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { CopySelection } from '../../../hooks/appointments/useCopySelection';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { groupByKey } from '../../../utils/lists';
import { getLocalTime } from '../../../utils/time';
import { PagedList, type RowSection, StaleDataBanner, type TextButtonProps } from '../../ui';
import { AppointmentRow, SelectableAppointmentRow } from '../AppointmentRow';

interface AppointmentListProps {
  firstDate: string;
  /** Without it the list has no end. */
  lastDate?: string;
  filter: ScheduleFilter;
  selection: CopySelection;
  getDayTitle(date: string): string;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** Appointments in time order, one card for each day. They can be selected for copying. */
export function AppointmentList({
  firstDate,
  lastDate,
  filter,
  selection,
  getDayTitle,
  ...listProps
}: AppointmentListProps) {
  const { t } = useTranslation();
  const { path, timezone } = useBranch();
  const query = usePagedQuery(
    listAppointmentsInfiniteOptions({
      path,
      query: { ...filter, first_date: firstDate, last_date: lastDate },
    }),
  );

  function getDayAction(
    appointments: AppointmentSummary[],
    isFullyLoaded: boolean,
  ): TextButtonProps | undefined {
    if (!selection.isActive) {
      return { label: t('schedule.selection.start'), onPress: selection.start };
    }
    const ids = appointments.filter(({ status }) => status !== 'cancelled').map(({ id }) => id);
    return isFullyLoaded && ids.length > 0
      ? { label: t('schedule.selection.addDay'), onPress: () => selection.addIds(ids) }
      : undefined;
  }

  function buildSections(appointments: AppointmentSummary[]): RowSection<AppointmentSummary>[] {
    const days = groupByKey(appointments, ({ start_at }) => getLocalTime(start_at, timezone).date);
    return Array.from(days, ([date, items], index) => ({
      key: date,
      title: getDayTitle(date),
      action: getDayAction(items, index < days.size - 1 || !query.hasNextPage),
      items,
    }));
  }

  function renderRow(appointment: AppointmentSummary) {
    return selection.isActive ? (
      <SelectableAppointmentRow
        appointment={appointment}
        isSelected={selection.ids.includes(appointment.id)}
        onPress={() => selection.toggleId(appointment.id)}
      />
    ) : (
      <AppointmentRow appointment={appointment} />
    );
  }

  return (
    <>
      <StaleDataBanner query={query} />
      <PagedList {...listProps} query={query} buildSections={buildSections} renderRow={renderRow} />
    </>
  );
}
