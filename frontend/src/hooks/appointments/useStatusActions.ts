import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import {
  cancelAppointmentMutation,
  completeAppointmentMutation,
  getAppointmentQueryKey,
  markNoShowMutation,
  restoreAppointmentMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';

export function useStatusActions(appointmentId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { confirmAction, showError, showToast } = useFeedback();
  const request = { path: { ...useBranch().path, appointment_id: appointmentId } };
  const callbacks = {
    onSuccess: (saved: AppointmentDetail) =>
      queryClient.setQueryData(getAppointmentQueryKey(request), saved),
    onError: showError,
  };
  const cancellation = useMutation({ ...cancelAppointmentMutation(), ...callbacks });
  const noShow = useMutation({ ...markNoShowMutation(), ...callbacks });
  const completion = useMutation({ ...completeAppointmentMutation(), ...callbacks });
  const restoration = useMutation({ ...restoreAppointmentMutation(), ...callbacks });

  function restoreAppointment(): void {
    restoration.mutate(request, {
      onSuccess: () => showToast({ title: t('appointments.detail.restored') }),
    });
  }

  function offerUndo(title: string): void {
    showToast({ title, action: { label: t('common.actions.undo'), onPress: restoreAppointment } });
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

  return {
    isPending: [cancellation, noShow, completion, restoration].some(({ isPending }) => isPending),
    cancelAppointment: () =>
      cancellation.mutate(request, {
        onSuccess: () => offerUndo(t('appointments.detail.cancelled')),
      }),
    markNoShow: () =>
      noShow.mutate(request, { onSuccess: () => offerUndo(t('appointments.detail.markedNoShow')) }),
    completeAppointment,
    restoreAppointment,
  };
}
