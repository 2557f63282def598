import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AppointmentDetail } from '../../api/generated';
import {
  createAppointmentMutation,
  updateAppointmentMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zAppointmentCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { i18n } from '../../i18n';
import { formatDateTime, getInstant, getLocalTime } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

/** A choice that starts out as null and must be made before saving. */
function requireChoice<Value>(choice: 'customer' | 'service' | 'staff' | 'time') {
  return z.custom<Value | null>().pipe(
    z.custom<Value>((value) => value !== null, {
      error: () => i18n.t(`appointments.editor.${choice}Required`),
    }),
  );
}

const appointmentSchema = zAppointmentCreateRequest
  .pick({ resource_id: true, notes: true })
  .extend({
    customer: requireChoice<{ id: string; name: string }>('customer'),
    service_id: requireChoice<string>('service'),
    staff_id: requireChoice<string>('staff'),
    date: z.string(),
    minute: requireChoice<number>('time'),
  });

export type AppointmentValues = z.input<typeof appointmentSchema>;

/** The values that a new appointment starts with. */
export type AppointmentDraft = Partial<AppointmentValues>;

export type AppointmentForm = ReturnType<typeof useAppointmentForm>['form'];

function getStoredValues(appointment: AppointmentDetail, timezone: string): AppointmentValues {
  const { customer_id, customer_name, service_id, staff_id, resource_id, notes } = appointment;
  return {
    customer: { id: customer_id, name: customer_name },
    service_id,
    staff_id,
    resource_id,
    notes,
    ...getLocalTime(appointment.start_at, timezone),
  };
}

export interface AppointmentFormOptions {
  /** The appointment to edit. Without one, the form creates an appointment from `draft`. */
  appointment?: AppointmentDetail;
  draft?: AppointmentDraft;
  onClose(): void;
}

export function useAppointmentForm({ appointment, draft, onClose }: AppointmentFormOptions) {
  const { t } = useTranslation();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createAppointmentMutation());
  const update = useMutation(updateAppointmentMutation());
  // Kept as it was when the form opened: a refetched version would hide a colleague's change.
  const [original] = useState(appointment);

  const emptyValues = {
    customer: null,
    service_id: null,
    staff_id: null,
    resource_id: null,
    date: today,
    minute: null,
    notes: '',
  };

  return useAppForm({
    schema: appointmentSchema,
    defaultValues: original ? getStoredValues(original, timezone) : { ...emptyValues, ...draft },
    async onSubmit({ customer, date, minute, ...values }) {
      const fields = {
        ...values,
        customer_id: customer.id,
        start_at: getInstant(date, minute, timezone),
      };
      if (original) {
        await update.mutateAsync({
          path: { ...path, appointment_id: original.id },
          body: { ...fields, version: original.version },
        });
      } else {
        await creation.mutateAsync({ path, body: { ...fields, idempotency_key: idempotencyKey } });
        const when = formatDateTime(fields.start_at, timezone);
        showToast({ title: t('appointments.editor.booked', { name: customer.name, when }) });
      }
      onClose();
    },
  });
}
