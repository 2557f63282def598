import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BranchHeader } from '../../components/app/BranchHeader';
import { DayView } from '../../components/appointments/DayView';
import { AppointmentEditorSheet } from '../../components/appointments/editor/AppointmentEditorSheet';
import {
  BlockSkeleton,
  DayStrip,
  IconButton,
  MonthButton,
  QueryView,
  Row,
  Screen,
  SelectSheet,
} from '../../components/ui';
import type { AppointmentDraft } from '../../hooks/appointments/useAppointmentForm';
import { useDaySchedule } from '../../hooks/appointments/useDaySchedule';
import { useToday } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { ColumnMode } from '../../utils/appointments/gridLayout';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const today = useToday();
  // Until a date is picked the screen follows today, also past midnight.
  const [pickedDate, setPickedDate] = useState<string>();
  const date = pickedDate ?? today;
  const [columnMode, setColumnMode] = useState<ColumnMode>('staff');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [draft, setDraft] = useState<AppointmentDraft>();
  const { query, moveAppointment } = useDaySchedule(date);
  const dateSelection = { date, today, onChange: setPickedDate };

  const skeleton = (
    <View style={styles.skeleton}>
      <BlockSkeleton heights={[28, 72, 108, 72, 72]} />
    </View>
  );

  return (
    <Screen
      header={<BranchHeader />}
      fab={{ label: t('appointments.editor.newTitle'), onPress: () => setDraft({ date }) }}
      query={query}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <Row justify="space-between">
          <MonthButton {...dateSelection} />
          <IconButton
            icon="options-outline"
            label={t('appointments.schedule.options')}
            onPress={() => setAreOptionsOpen(true)}
          />
        </Row>
        <DayStrip {...dateSelection} />
      </View>
      <QueryView query={query} skeleton={skeleton}>
        {(schedule) => (
          <DayView
            key={columnMode}
            date={date}
            schedule={schedule}
            mode={columnMode}
            onBook={setDraft}
            onMove={moveAppointment}
          />
        )}
      </QueryView>
      {draft && (
        <AppointmentEditorSheet mode="new" draft={draft} onClose={() => setDraft(undefined)} />
      )}
      {areOptionsOpen && (
        <SelectSheet<ColumnMode>
          title={t('appointments.schedule.columns')}
          options={[
            { value: 'staff', label: t('appointments.schedule.byStaff') },
            { value: 'resource', label: t('appointments.schedule.byResource') },
          ]}
          value={columnMode}
          onSelect={setColumnMode}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.page },
  skeleton: { padding: spacing.page },
});
