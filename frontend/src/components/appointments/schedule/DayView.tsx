import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnavailablePeriod } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { AppointmentDraft } from '../../../hooks/appointments/useAppointmentForm';
import { useDaySchedule } from '../../../hooks/appointments/useDaySchedule';
import { spacing } from '../../../theme';
import { getLocalPeriod } from '../../../utils/appointments/blockedTime';
import type { ColumnMode } from '../../../utils/appointments/gridLayout';
import type { ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { BlockSkeleton, QueryView, StaleDataBanner } from '../../ui';
import { BlockedTimeSheet } from '../availability/BlockedTimeSheet';
import { ClosureSheet } from '../availability/ClosureSheet';
import { StaffActionsSheet } from '../availability/StaffActionsSheet';
import type { StaffColumn } from '../grid/ColumnHeaders';
import { ScheduleGrid } from '../grid/ScheduleGrid';

interface DayViewProps {
  date: string;
  filter: ScheduleFilter;
  mode: ColumnMode;
  onBook(draft: AppointmentDraft): void;
}

/** The time grid of one date, with the editors that its staff headers and blocks open. */
export function DayView({ date, filter, mode, onBook }: DayViewProps) {
  const navigation = useNavigation();
  const { query, moveEntry } = useDaySchedule(date);
  const [pressedStaff, setPressedStaff] = useState<StaffColumn>();
  const [editedPeriod, setEditedPeriod] = useState<UnavailablePeriod>();

  function editPeriod(period: UnavailablePeriod): void {
    if (period.kind === 'not_working' && period.staff_id) {
      navigation.navigate('StaffAvailability', { employeeId: period.staff_id });
    } else {
      setEditedPeriod(period);
    }
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <BlockSkeleton heights={[28, 72, 108, 72, 72]} />
    </View>
  );

  return (
    <>
      <StaleDataBanner query={query} />
      <QueryView query={query} skeleton={skeleton}>
        {(schedule) => (
          <ScheduleGrid
            key={mode}
            date={date}
            schedule={schedule}
            filter={filter}
            mode={mode}
            onBook={onBook}
            onMove={moveEntry}
            onPressStaff={setPressedStaff}
            onPressPeriod={editPeriod}
          />
        )}
      </QueryView>
      {pressedStaff && (
        <StaffActionsSheet
          staff={pressedStaff}
          date={date}
          onClose={() => setPressedStaff(undefined)}
        />
      )}
      {editedPeriod && (
        <PeriodSheet period={editedPeriod} onClose={() => setEditedPeriod(undefined)} />
      )}
    </>
  );
}

function PeriodSheet({ period, onClose }: { period: UnavailablePeriod; onClose(): void }) {
  const { timezone } = useBranch();
  const { record_id: id, staff_id, start_at, end_at, reason } = period;
  if (id === null) {
    return null;
  }
  return staff_id ? (
    <BlockedTimeSheet target={{ id, staff_id, start_at, end_at, reason }} onClose={onClose} />
  ) : (
    <ClosureSheet
      closure={{ id, reason, ...getLocalPeriod(period, timezone).dates }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.page },
});
