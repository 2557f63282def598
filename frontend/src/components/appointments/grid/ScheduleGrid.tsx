import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DayGrid, type DayGridProps } from './DayGrid';
import type { DayScheduleResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { AppointmentDraft } from '../../../hooks/appointments/useAppointmentForm';
import type { EntryPosition } from '../../../hooks/appointments/useDaySchedule';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useNow } from '../../../hooks/useNow';
import { type GridPosition, SNAP_MINUTES } from '../../../utils/appointments/gridGeometry';
import {
  buildGridLayout,
  type ColumnMode,
  findBlock,
  type GridCard,
} from '../../../utils/appointments/gridLayout';
import type { ScheduleEntry } from '../../../utils/appointments/scheduleEntry';
import { filterSchedule, type ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { getInstant, getLocalTime } from '../../../utils/time';
import { EmptyState } from '../../ui';

interface ScheduleGridProps extends Pick<DayGridProps, 'onPressStaff' | 'onPressPeriod'> {
  date: string;
  schedule: DayScheduleResponse;
  filter: ScheduleFilter;
  mode: ColumnMode;
  onBook(draft: AppointmentDraft): void;
  onMove(entry: ScheduleEntry, position: EntryPosition): void;
}

/** Shows a day on the grid, and translates grid positions to staff, resources and times. */
export function ScheduleGrid({
  date,
  schedule,
  filter,
  mode,
  onBook,
  onMove,
  ...gridProps
}: ScheduleGridProps) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const resources = useCatalog().data?.resources;
  const now = getLocalTime(useNow(), timezone);
  const layout = useMemo(
    () =>
      buildGridLayout({
        schedule: filterSchedule(schedule, filter),
        resources: resources ?? [],
        mode,
        date,
        timezone,
      }),
    [date, filter, mode, resources, schedule, timezone],
  );

  function getColumnValues(columnIndex: number) {
    const columnId = layout.columns[columnIndex]?.id ?? null;
    return mode === 'staff' && columnId ? { staff_id: columnId } : { resource_id: columnId };
  }

  function bookEmptyTime({ columnIndex, minute }: GridPosition): void {
    if (
      !findBlock(layout, columnIndex, { startMinute: minute, endMinute: minute + SNAP_MINUTES })
    ) {
      onBook({ date, minute, ...getColumnValues(columnIndex) });
    }
  }

  function moveCard({ entry }: GridCard, { columnIndex, minute }: GridPosition): void {
    onMove(entry, {
      ...entry,
      ...getColumnValues(columnIndex),
      start_at: getInstant(date, minute, timezone),
    });
  }

  if (layout.columns.length === 0) {
    return (
      <EmptyState
        illustration="people"
        title={t('appointments.schedule.noStaffTitle')}
        message={t('appointments.schedule.noStaffMessage')}
      />
    );
  }
  return (
    <DayGrid
      {...gridProps}
      layout={layout}
      nowMinute={now.date === date ? now.minute : undefined}
      onPressEmptyTime={bookEmptyTime}
      onDrop={moveCard}
    />
  );
}
