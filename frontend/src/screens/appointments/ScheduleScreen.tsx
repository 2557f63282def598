import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { BranchHeader } from '../../components/app/BranchHeader';
import { AppointmentEditorSheet } from '../../components/appointments/editor/AppointmentEditorSheet';
import { CalendarView } from '../../components/appointments/schedule/CalendarView';
import { DayView } from '../../components/appointments/schedule/DayView';
import { FilterSummary } from '../../components/appointments/schedule/FilterSummary';
import { ListView } from '../../components/appointments/schedule/ListView';
import { ScheduleOptionsSheet } from '../../components/appointments/schedule/ScheduleOptionsSheet';
import {
  ScheduleToolbar,
  type ScheduleView,
} from '../../components/appointments/schedule/ScheduleToolbar';
import { SelectionBar } from '../../components/appointments/schedule/SelectionBar';
import { Screen } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import type { AppointmentDraft } from '../../hooks/appointments/useAppointmentForm';
import { useCopySelection } from '../../hooks/appointments/useCopySelection';
import { useToday } from '../../hooks/useNow';
import type { ColumnMode } from '../../utils/appointments/gridLayout';
import { EMPTY_FILTER, isFilterActive } from '../../utils/appointments/scheduleFilter';

/** The key drops the filter and the selection, whose ids mean nothing at another branch. */
export function ScheduleScreen({ route }: StaticScreenProps<{ date?: string } | undefined>) {
  // A link can carry any text.
  const pickedDate = z.string().date().safeParse(route.params?.date).data;
  return <BranchSchedule key={useBranch().branch.id} pickedDate={pickedDate} />;
}

function BranchSchedule({ pickedDate }: { pickedDate?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Until a date is picked the screen follows today, also past midnight.
  const date = pickedDate ?? today;
  const setPickedDate = (newDate: string) =>
    navigation.dispatch(CommonActions.setParams({ date: newDate }));
  const [view, setView] = useState<ScheduleView>('day');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [columnMode, setColumnMode] = useState<ColumnMode>('staff');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [draft, setDraft] = useState<AppointmentDraft>();
  const selection = useCopySelection();

  function changeView(newView: ScheduleView): void {
    setView(newView);
    if (newView === 'day') {
      selection.stopSelecting();
    }
  }

  const startBooking = () => setDraft({ date });
  const dateSelection = { date, today, onChange: setPickedDate };
  const listProps = { dateSelection, filter, selection, onBook: startBooking };
  const fab = { label: t('appointments.editor.newTitle'), onPress: startBooking };

  return (
    <Screen
      header={<BranchHeader />}
      fab={selection.isActive ? undefined : fab}
      footer={selection.isActive && <SelectionBar selection={selection} />}
      isScrollable={false}
    >
      <ScheduleToolbar
        view={view}
        dateSelection={dateSelection}
        onChangeView={changeView}
        onOpenOptions={() => setAreOptionsOpen(true)}
      />
      {isFilterActive(filter) && (
        <FilterSummary filter={filter} onClear={() => setFilter(EMPTY_FILTER)} />
      )}
      {view === 'list' && <ListView {...listProps} />}
      {view === 'calendar' && <CalendarView {...listProps} />}
      {view === 'day' && (
        <DayView date={date} filter={filter} mode={columnMode} onBook={setDraft} />
      )}
      {draft && (
        <AppointmentEditorSheet mode="new" draft={draft} onClose={() => setDraft(undefined)} />
      )}
      {areOptionsOpen && (
        <ScheduleOptionsSheet
          filter={filter}
          columnMode={view === 'day' ? columnMode : undefined}
          onChangeFilter={setFilter}
          onChangeColumnMode={setColumnMode}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
