import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import {
  cancelAppointmentMutation,
  checkInAppointmentMutation,
  completeAppointmentMutation,
  getAppointmentQueryKey,
  markNoShowMutation,
  restoreAppointmentMutation,
  undoCheckInMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';

export function useStatusActions(appointmentId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { confirmAction, showError, showToast } = useFeedback();
  const request = { path: { ...useBranch().path, appointment_id: appointmentId } };
  const storeAppointment = (saved: AppointmentDetail) =>
    queryClient.setQueryData(getAppointmentQueryKey(request), saved);
  const callbacks = { onSuccess: storeAppointment, onError: showError };
  const cancellation = useMutation({ ...cancelAppointmentMutation(), ...callbacks });
  const noShow = useMutation({ ...markNoShowMutation(), ...callbacks });
  const completion = useMutation({ ...completeAppointmentMutation(), ...callbacks });
  const restoration = useMutation({ ...restoreAppointmentMutation(), ...callbacks });
  // The next two show their toasts here, not in `mutate`, whose callbacks are dropped when the
  // new status unmounts the button.
  const checkInUndo = useMutation({
    ...undoCheckInMutation(),
    onSuccess(saved) {
      storeAppointment(saved);
      showToast({ title: t('checkIn.undone') });
    },
    onError: showError,
  });
  const checkIn = useMutation({
    ...checkInAppointmentMutation(),
    onSuccess(saved) {
      storeAppointment(saved);
      offerUndo(
        t('checkIn.done', { name: saved.visitor_name ?? saved.customer_name }),
        undoCheckIn,
      );
    },
    onError: showError,
  });

  function undoCheckIn(): void {
    checkInUndo.mutate(request);
  }

  function restoreAppointment(): void {
    restoration.mutate(request, {
      onSuccess: () => showToast({ title: t('appointments.detail.restored') }),
    });
  }

  function offerUndo(title: string, onUndo: () => void): void {
    showToast({ title, action: { label: t('common.actions.undo'), onPress: onUndo } });
  }

  async function completeAppointment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('appointments.detail.completeTitle'),
      message: t('appointments.detail.completeMessage'),
      confirmLabel: t('appointments.detail.complete'),
    });
    if (isConfirmed) {
      completion.mutate(request);
    }
  }

  /** Asks first and offers no Undo, because the waitlist may take the seat at once. */
  async function cancelSeat(name: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('classes.roster.removeTitle', { name }),
      message: t('classes.roster.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate(request, {
        onSuccess: () => showToast({ title: t('classes.roster.removed', { name }) }),
      });
    }
  }

  return {
    isPending: [cancellation, noShow, completion, restoration, checkIn, checkInUndo].some(
      ({ isPending }) => isPending,
    ),
    cancelAppointment: () =>
      cancellation.mutate(request, {
        onSuccess: () => offerUndo(t('appointments.detail.cancelled'), restoreAppointment),
      }),
    markNoShow: () =>
      noShow.mutate(request, {
        onSuccess: () => offerUndo(t('appointments.detail.markedNoShow'), restoreAppointment),
      }),
    checkInAppointment: () => checkIn.mutate(request),
    undoCheckIn,
    cancelSeat,
    completeAppointment,
    restoreAppointment,
  };
}
