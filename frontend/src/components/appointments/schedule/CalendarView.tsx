import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentList } from './AppointmentList';
import type { MonthDay } from '../../../api/generated';
import { getMonthScheduleOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { CopySelection } from '../../../hooks/appointments/useCopySelection';
import { radius, useColors } from '../../../theme';
import { isFilterActive, type ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { joinDetails } from '../../../utils/text';
import { formatDate, getMonth, shiftDate } from '../../../utils/time';
import { AppText, Card, type DateSelectionProps, MonthGrid, SwipeArea, TextButton } from '../../ui';

const MIN_BAR_WIDTH = 4;
const MAX_BAR_WIDTH = 24;

interface CalendarViewProps {
  dateSelection: DateSelectionProps;
  filter: ScheduleFilter;
  selection: CopySelection;
  onBook(): void;
}

/** The month, with the appointments of the selected date below it. A swipe changes the month. */
export function CalendarView({ dateSelection, filter, selection, onBook }: CalendarViewProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { date, onChange } = dateSelection;
  const month = getMonth(date);
  const { data: days = [] } = useQuery(
    getMonthScheduleOptions({ path, query: { ...filter, date: `${month}-01` } }),
  );
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const peakCount = Math.max(1, ...days.map(countEntries));

  function describeDate(dayDate: string): string {
    const day = daysByDate.get(dayDate);
    if (!day) {
      return '';
    }
    const hasOnlyClasses = day.class_count > 0 && day.appointment_count === 0;
    return joinDetails(
      day.is_closed && t('appointments.blocks.closed'),
      !hasOnlyClasses && t('schedule.calendar.count', { count: day.appointment_count }),
      day.class_count > 0 && t('classes.count', { count: day.class_count }),
    );
  }

  function formatDayTitle(dayDate: string): string {
    const count = countEntries(daysByDate.get(dayDate));
    return joinDetails(
      formatDate(dayDate, 'short'),
      count > 0 && t('schedule.calendar.bookingCount', { count }),
    );
  }

  const monthGrid = (
    <SwipeArea onSwipe={(months) => onChange(shiftDate(date, { months }))}>
      <MonthGrid
        {...dateSelection}
        month={month}
        describeDate={describeDate}
        isDateMuted={(day) => daysByDate.get(day)?.is_closed ?? false}
        renderMarker={(day) => (
          <LoadBar load={countEntries(daysByDate.get(day)) / peakCount} isSelected={day === date} />
        )}
      />
    </SwipeArea>
  );

  const isClosed = daysByDate.get(date)?.is_closed;
  const openDayKey = isFilterActive(filter) ? 'noMatches' : 'empty';
  const emptyState = (
    <Card style={styles.emptyCard}>
      <AppText color="onSurfaceVariant" align="center">
        {t(`schedule.calendar.${isClosed ? 'closed' : openDayKey}`, { date })}
      </AppText>
      {!isClosed && <TextButton icon="add" label={t('schedule.list.book')} onPress={onBook} />}
    </Card>
  );

  return (
    <AppointmentList
      firstDate={date}
      lastDate={date}
      filter={filter}
      selection={selection}
      getDayTitle={formatDayTitle}
      header={monthGrid}
      emptyState={emptyState}
    />
  );
}

function countEntries(day: MonthDay | undefined): number {
  return day ? day.appointment_count + day.class_count : 0;
}

/** `load` is the day's count as a fraction of the month's highest. */
function LoadBar({ load, isSelected }: { load: number; isSelected: boolean }) {
  const colors = useColors();
  const width = load === 0 ? 0 : MIN_BAR_WIDTH + load * (MAX_BAR_WIDTH - MIN_BAR_WIDTH);
  const backgroundColor = isSelected ? colors.inverseOnSurface : colors.primary;
  return <View style={[styles.bar, { width, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  bar: { height: 4, marginTop: 1, borderRadius: radius.pill },
  emptyCard: { alignItems: 'center' },
});
