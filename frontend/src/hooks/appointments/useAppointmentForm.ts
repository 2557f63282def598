import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { buildEmptySlot, requireChoice, slotSchema } from './slotSchema';
import type { AppointmentDetail } from '../../api/generated';
import {
  createAppointmentMutation,
  updateAppointmentMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zAppointmentCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatDateTime, getInstant, getLocalTime } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

const appointmentSchema = slotSchema.extend({
  customer: requireChoice<{ id: string; name: string }>('customer'),
  notes: zAppointmentCreateRequest.shape.notes,
});

type AppointmentValues = z.input<typeof appointmentSchema>;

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

  const emptyValues = { ...buildEmptySlot(today), customer: null, notes: '' };

  return useAppForm({
    schema: appointmentSchema,
    footerErrorField: 'minute',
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
