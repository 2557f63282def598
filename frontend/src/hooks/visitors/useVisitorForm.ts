import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createVisitorBookingMutation,
  getVisitorBookingQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import { zVisitorBookingRequest } from '../../api/generated/zod.gen';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

/** One form across all steps. `service_id` and `start_at` are empty until they are chosen. */
export function useVisitorForm(bookingCode: string) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const creation = useMutation(createVisitorBookingMutation());

  return useAppForm({
    schema: zVisitorBookingRequest,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      service_id: '',
      staff_id: null,
      start_at: '',
      name: '',
      phone: '',
    },
    async onSubmit(body) {
      const booking = await creation.mutateAsync({ path: { booking_code: bookingCode }, body });
      const { token } = booking;
      queryClient.setQueryData(getVisitorBookingQueryKey({ path: { token } }), booking);
      navigation.dispatch(StackActions.replace('VisitorConfirmation', { token }));
    },
  });
}

export type VisitorForm = ReturnType<typeof useVisitorForm>['form'];
