import { useTranslation } from 'react-i18next';

import { AppointmentList } from './AppointmentList';
import type { CopySelection } from '../../../hooks/appointments/useCopySelection';
import { isFilterActive, type ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { type DateSelectionProps, EmptyState } from '../../ui';

interface ListViewProps {
  dateSelection: DateSelectionProps;
  filter: ScheduleFilter;
  selection: CopySelection;
  onBook(): void;
}

/** The appointments from the selected date on. */
export function ListView({
  dateSelection: { date, today },
  filter,
  selection,
  onBook,
}: ListViewProps) {
  const { t } = useTranslation();
  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      illustration="funnel"
      title={t('common.states.noResultsTitle')}
      message={t('schedule.list.noMatches', { date })}
    />
  ) : (
    <EmptyState
      illustration="calendar"
      title={t('schedule.list.emptyTitle')}
      message={t('schedule.list.emptyMessage', { date })}
      action={{ label: t('schedule.list.book'), onPress: onBook }}
    />
  );

  return (
    <AppointmentList
      key={date}
      firstDate={date}
      filter={filter}
      selection={selection}
      getDayTitle={(day) =>
        joinDetails(day === today && t('common.today'), formatDate(day, 'short'))
      }
      emptyState={emptyState}
    />
  );
}
