/** The form values that the appointment editor and the class editor share. */
import { z } from 'zod/v3';

import { zAppointmentCreateRequest } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';

/** A choice that starts out as null and must be made before saving. */
export function requireChoice<Value>(choice: 'customer' | 'service' | 'staff' | 'time') {
  return z.custom<Value | null>().pipe(
    z.custom<Value>(
      (value) => value !== null,
      () => ({ message: i18n.t(`appointments.editor.${choice}Required`) }),
    ),
  );
}

export const slotSchema = zAppointmentCreateRequest.pick({ resource_id: true }).extend({
  service_id: requireChoice<string>('service'),
  staff_id: requireChoice<string>('staff'),
  date: z.string(),
  minute: requireChoice<number>('time'),
});

export type SlotValues = z.input<typeof slotSchema>;

export const SLOT_FIELDS = ['service_id', 'staff_id', 'resource_id', 'date', 'minute'] as const;

/** The appointment or class being edited, whose own time counts as open. */
export type EditedRecord = { appointment_id: string } | { class_session_id: string };

export function buildEmptySlot(date: string): SlotValues {
  return { service_id: null, staff_id: null, resource_id: null, date, minute: null };
}
