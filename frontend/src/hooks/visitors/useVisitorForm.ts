import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFailure } from '../../api/errors';
import type { VisitorBookingRequest } from '../../api/generated';
import {
  createVisitorBookingMutation,
  getVisitorBookingQueryKey,
  getVisitorContractOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zVisitorBookingRequest } from '../../api/generated/zod.gen';
import { signatureSchema } from '../../utils/contracts/signatures';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const bookingSchema = zVisitorBookingRequest.extend({ signature: signatureSchema });

/** One form across all steps. `service_id` and `start_at` are empty until they are chosen. */
export function useVisitorForm(bookingCode: string, serviceId = '') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const path = { booking_code: bookingCode };
  const contractQuery = useQuery({
    ...getVisitorContractOptions({ path, query: { service_id: serviceId } }),
    enabled: serviceId !== '',
  });
  const contract = contractQuery.data?.draft;
  const creation = useMutation({ ...createVisitorBookingMutation(), onError: handleRefusal });
  const { form, control, submission } = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      service_id: serviceId,
      staff_id: null,
      start_at: '',
      class_session_id: null,
      should_join_waitlist: false,
      name: '',
      phone: '',
      signature: null,
    },
    onSubmit: sendBooking,
  });

  function handleRefusal(error: unknown): void {
    // The refusal may be for a contract that has changed, or that never loaded.
    void contractQuery.refetch();
    if (getFailure(error).code === 'class_full') {
      form.setValue('should_join_waitlist', true);
    }
  }

  async function sendBooking(body: VisitorBookingRequest): Promise<void> {
    if (contract && body.signature?.digest !== contract.digest) {
      return form.setError('root', { message: t('contracts.signing.missing') });
    }
    const booking = await creation.mutateAsync({ path, body });
    const { token } = booking;
    queryClient.setQueryData(getVisitorBookingQueryKey({ path: { token } }), booking);
    navigation.dispatch(StackActions.replace('VisitorConfirmation', { token }));
  }

  return { form, control, submission, contract };
}

export type VisitorForm = ReturnType<typeof useVisitorForm>['form'];
