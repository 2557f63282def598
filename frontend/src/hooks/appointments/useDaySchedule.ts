import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { DayScheduleResponse } from '../../api/generated';
import {
  getDayScheduleOptions,
  moveAppointmentMutation,
  updateClassSessionMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  describeEntry,
  isClassSession,
  type ScheduleEntry,
} from '../../utils/appointments/scheduleEntry';
import { formatTime } from '../../utils/time';

export type EntryPosition = Pick<ScheduleEntry, 'start_at' | 'staff_id' | 'resource_id'>;

function replaceById<Entry extends ScheduleEntry>(entries: Entry[], replacement: Entry): Entry[] {
  return entries.map((entry) => (entry.id === replacement.id ? replacement : entry));
}

function replaceEntry(schedule: DayScheduleResponse, entry: ScheduleEntry): DayScheduleResponse {
  return isClassSession(entry)
    ? { ...schedule, class_sessions: replaceById(schedule.class_sessions, entry) }
    : { ...schedule, appointments: replaceById(schedule.appointments, entry) };
}

function applyPosition(
  entry: ScheduleEntry,
  { start_at, staff_id, resource_id }: EntryPosition,
): ScheduleEntry {
  const durationMs = Date.parse(entry.end_at) - Date.parse(entry.start_at);
  const end_at = new Date(Date.parse(start_at) + durationMs).toISOString();
  return { ...entry, start_at, end_at, staff_id, resource_id };
}

/** A day's schedule. A move shows at once, and is taken back if the server refuses it. */
export function useDaySchedule(date: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const options = getDayScheduleOptions({ path, query: { date } });
  const query = useQuery(options);
  const appointmentMove = useMutation(moveAppointmentMutation());
  const classUpdate = useMutation(updateClassSessionMutation());
  const [unsavedEntry, setUnsavedEntry] = useState<ScheduleEntry>();

  const schedule = useMemo(
    () => (query.data && unsavedEntry ? replaceEntry(query.data, unsavedEntry) : query.data),
    [query.data, unsavedEntry],
  );

  function saveEntry(entry: ScheduleEntry): Promise<ScheduleEntry> {
    const { id, version, start_at, staff_id, resource_id } = entry;
    const body = { version, start_at, staff_id, resource_id };
    return isClassSession(entry)
      ? classUpdate.mutateAsync({
          path: { ...path, class_session_id: id },
          body: { ...body, capacity: entry.capacity },
        })
      : appointmentMove.mutateAsync({ path: { ...path, appointment_id: id }, body });
  }

  async function moveEntry(
    entry: ScheduleEntry,
    position: EntryPosition,
    isUndo = false,
  ): Promise<void> {
    const movedEntry = applyPosition(entry, position);
    const time = formatTime(position.start_at, timezone);
    setUnsavedEntry(movedEntry);
    try {
      const saved = await saveEntry(movedEntry);
      queryClient.setQueryData(options.queryKey, (cached) => cached && replaceEntry(cached, saved));
      const undoAction = {
        label: t('common.actions.undo'),
        onPress: () => moveEntry(saved, entry, true),
      };
      showToast({
        title: t('appointments.move.done', { name: describeEntry(entry).title, time }),
        action: isUndo ? undefined : undoAction,
      });
    } catch (error) {
      void notificationAsync(NotificationFeedbackType.Error);
      showToast({
        isError: true,
        title: t('appointments.move.refused', { time }),
        message: getErrorMessage(error),
      });
    }
    setUnsavedEntry(undefined);
  }

  return { query: { ...query, data: schedule }, moveEntry };
}
