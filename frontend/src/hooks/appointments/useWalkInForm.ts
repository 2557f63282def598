import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createWalkInMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zWalkInRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

export type WalkInForm = ReturnType<typeof useWalkInForm>['form'];

export function useWalkInForm(onCreated: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const creation = useMutation(createWalkInMutation());

  return useAppForm({
    schema: zWalkInRequest,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      customer_id: null,
      customer_name: '',
      service_id: '',
      staff_id: null,
    },
    async onSubmit(body) {
      const appointment = await creation.mutateAsync({ path, body });
      const time = formatTime(appointment.end_at, timezone);
      showToast({
        title: t('schedule.walkIn.created', { name: appointment.customer_name }),
        message: joinDetails(
          t('schedule.walkIn.assignment', { staff: appointment.staff_name, time }),
          appointment.resource_name,
        ),
        action: {
          label: t('schedule.walkIn.open'),
          onPress: () =>
            navigation.navigate('AppointmentDetail', { appointmentId: appointment.id }),
        },
      });
      onCreated();
    },
  });
}
