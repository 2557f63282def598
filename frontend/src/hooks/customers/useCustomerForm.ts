import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod/v3';

import type { CustomerDetail } from '../../api/generated';
import {
  createCustomerMutation,
  getCustomerQueryKey,
  updateCustomerMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zCustomerCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { formatPhone } from '../../utils/phone';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const PHONE_SEARCH_PATTERN = /^[\d\s()+-]+$/;

const fieldsSchema = zCustomerCreateRequest.omit({ idempotency_key: true }).required();
const customerSchema = fieldsSchema.extend({
  email: z
    .string()
    .transform((text) => text || null)
    .pipe(fieldsSchema.shape.email),
  notes: fieldsSchema.shape.notes.removeDefault().unwrap(),
});

type CustomerValues = z.input<typeof customerSchema>;

export type CustomerForm = ReturnType<typeof useCustomerForm>['form'];

function getNewValues(search: string): CustomerValues {
  const emptyValues = { name: '', phone: '', email: '', notes: '', coach_id: null };
  return PHONE_SEARCH_PATTERN.test(search)
    ? { ...emptyValues, phone: search }
    : { ...emptyValues, name: search };
}

function getStoredValues(
  { name, phone, email, notes, coach_id }: CustomerDetail,
  phoneRegion: string,
): CustomerValues {
  return {
    name,
    phone: phone ? formatPhone(phone, phoneRegion) : '',
    email: email ?? '',
    notes,
    coach_id,
  };
}

export interface CustomerFormOptions {
  /** The customer to edit. Without one, the form creates a customer. */
  customer?: CustomerDetail;
  /** A name or a phone number that a new customer starts with. */
  search?: string;
  onSaved(customer: CustomerDetail): void;
}

export function useCustomerForm({ customer, search = '', onSaved }: CustomerFormOptions) {
  const { path, brand } = useBranch();
  const queryClient = useQueryClient();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createCustomerMutation());
  const update = useMutation({
    ...updateCustomerMutation(),
    onSuccess: (saved, request) =>
      queryClient.setQueryData(getCustomerQueryKey({ path: request.path }), saved),
  });
  // A refetched version would let the save overwrite a colleague's change.
  const [original] = useState(customer);

  return useAppForm({
    schema: customerSchema,
    defaultValues: original ? getStoredValues(original, brand.phone_region) : getNewValues(search),
    async onSubmit(fields) {
      const request = original
        ? update.mutateAsync({
            path: { ...path, customer_id: original.id },
            body: { ...fields, version: original.version },
          })
        : creation.mutateAsync({ path, body: { ...fields, idempotency_key: idempotencyKey } });
      onSaved(await request);
    },
  });
}
