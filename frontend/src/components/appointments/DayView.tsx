import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary, DayScheduleResponse } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import type { AppointmentDraft } from '../../hooks/appointments/useAppointmentForm';
import type { AppointmentPosition } from '../../hooks/appointments/useDaySchedule';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useNow } from '../../hooks/useNow';
import { type GridPosition, SNAP_MINUTES } from '../../utils/appointments/gridGeometry';
import {
  buildGridLayout,
  type ColumnMode,
  findBlock,
  type GridCard,
} from '../../utils/appointments/gridLayout';
import { getInstant, getLocalTime } from '../../utils/time';
import { EmptyState } from '../ui';
import { DayGrid } from './grid/DayGrid';

interface DayViewProps {
  date: string;
  schedule: DayScheduleResponse;
  mode: ColumnMode;
  onBook(draft: AppointmentDraft): void;
  onMove(appointment: AppointmentSummary, position: AppointmentPosition): void;
}

/** Shows a day on the grid, and translates grid positions to staff, resources and times. */
export function DayView({ date, schedule, mode, onBook, onMove }: DayViewProps) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const resources = useCatalog().data?.resources;
  const now = getLocalTime(useNow(), timezone);
  const layout = useMemo(
    () => buildGridLayout({ schedule, resources: resources ?? [], mode, date, timezone }),
    [date, mode, resources, schedule, timezone],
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

  function moveCard({ appointment }: GridCard, { columnIndex, minute }: GridPosition): void {
    onMove(appointment, {
      ...appointment,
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
      layout={layout}
      nowMinute={now.date === date ? now.minute : undefined}
      onPressEmptyTime={bookEmptyTime}
      onDrop={moveCard}
    />
  );
}
