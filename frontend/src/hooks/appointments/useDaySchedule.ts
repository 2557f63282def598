import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { AppointmentSummary, DayScheduleResponse } from '../../api/generated';
import {
  getDayScheduleOptions,
  moveAppointmentMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatTime } from '../../utils/time';

export type AppointmentPosition = Pick<AppointmentSummary, 'start_at' | 'staff_id' | 'resource_id'>;

function replaceAppointment(
  schedule: DayScheduleResponse,
  replacement: AppointmentSummary,
): DayScheduleResponse {
  const appointments = schedule.appointments
    .map((appointment) => (appointment.id === replacement.id ? replacement : appointment))
    .sort((first, second) => Date.parse(first.start_at) - Date.parse(second.start_at));
  return { ...schedule, appointments };
}

function applyPosition(
  appointment: AppointmentSummary,
  { start_at, staff_id, resource_id }: AppointmentPosition,
): AppointmentSummary {
  const durationMs = Date.parse(appointment.end_at) - Date.parse(appointment.start_at);
  const end_at = new Date(Date.parse(start_at) + durationMs).toISOString();
  return { ...appointment, start_at, end_at, staff_id, resource_id };
}

/** A day's schedule. A move shows at once, and is taken back if the server refuses it. */
export function useDaySchedule(date: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const options = getDayScheduleOptions({ path, query: { date } });
  const query = useQuery(options);
  const { mutateAsync: sendMove } = useMutation(moveAppointmentMutation());
  const [unsavedAppointment, setUnsavedAppointment] = useState<AppointmentSummary>();

  const schedule = useMemo(
    () =>
      query.data && unsavedAppointment
        ? replaceAppointment(query.data, unsavedAppointment)
        : query.data,
    [query.data, unsavedAppointment],
  );

  async function moveAppointment(
    appointment: AppointmentSummary,
    position: AppointmentPosition,
    isUndo = false,
  ): Promise<void> {
    const movedAppointment = applyPosition(appointment, position);
    const { id, version, start_at, staff_id, resource_id, customer_name } = movedAppointment;
    const time = formatTime(start_at, timezone);
    setUnsavedAppointment(movedAppointment);
    try {
      const saved = await sendMove({
        path: { ...path, appointment_id: id },
        body: { version, start_at, staff_id, resource_id },
      });
      queryClient.setQueryData(
        options.queryKey,
        (cached) => cached && replaceAppointment(cached, saved),
      );
      const undoAction = {
        label: t('common.actions.undo'),
        onPress: () => moveAppointment(saved, appointment, true),
      };
      showToast({
        title: t('appointments.move.done', { name: customer_name, time }),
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
    setUnsavedAppointment(undefined);
  }

  return { query: { ...query, data: schedule }, moveAppointment };
}
