import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listScheduleEntriesInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { CopySelection } from '../../../hooks/appointments/useCopySelection';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { isClassSession, type ScheduleEntry } from '../../../utils/appointments/scheduleEntry';
import type { ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { groupByKey } from '../../../utils/lists';
import { getLocalTime } from '../../../utils/time';
import { ClassSessionRow } from '../../classes/ClassSessionRow';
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

/** Appointments and classes, one card for each day. Appointments can be selected for copying. */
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
    listScheduleEntriesInfiniteOptions({
      path,
      query: { ...filter, first_date: firstDate, last_date: lastDate },
    }),
  );

  function getDayAction(
    entries: ScheduleEntry[],
    isFullyLoaded: boolean,
  ): TextButtonProps | undefined {
    const appointments = entries.flatMap((entry) => (isClassSession(entry) ? [] : [entry]));
    if (appointments.length === 0) {
      return undefined;
    }
    if (!selection.isActive) {
      return { label: t('schedule.selection.start'), onPress: selection.startSelecting };
    }
    const ids = appointments.filter(({ status }) => status !== 'cancelled').map(({ id }) => id);
    return isFullyLoaded && ids.length > 0
      ? { label: t('schedule.selection.addDay'), onPress: () => selection.addIds(ids) }
      : undefined;
  }

  function buildSections(entries: ScheduleEntry[]): RowSection<ScheduleEntry>[] {
    const days = groupByKey(entries, ({ start_at }) => getLocalTime(start_at, timezone).date);
    return Array.from(days, ([date, items], index) => ({
      key: date,
      title: getDayTitle(date),
      action: getDayAction(items, index < days.size - 1 || !query.hasNextPage),
      items,
    }));
  }

  function renderRow(entry: ScheduleEntry) {
    if (isClassSession(entry)) {
      return <ClassSessionRow classSession={entry} isDisabled={selection.isActive} />;
    }
    return selection.isActive ? (
      <SelectableAppointmentRow
        appointment={entry}
        isSelected={selection.ids.includes(entry.id)}
        onPress={() => selection.toggleId(entry.id)}
      />
    ) : (
      <AppointmentRow appointment={entry} />
    );
  }

  return (
    <>
      <StaleDataBanner query={query} />
      <PagedList {...listProps} query={query} buildSections={buildSections} renderRow={renderRow} />
    </>
  );
}
