import { useQuery } from '@tanstack/react-query';
import { useFormState, useWatch } from 'react-hook-form';

import { type EditedRecord, SLOT_FIELDS, type SlotValues } from './slotSchema';
import type { ConflictResponse } from '../../api/generated';
import { getSlotConflictOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { getInstant } from '../../utils/time';

/** Why a save of the `SlotValues` in the enclosing `FormProvider` would be refused, if it would. */
export function useSlotConflict(editedRecord?: EditedRecord): ConflictResponse | null {
  const { path, timezone } = useBranch();
  const [serviceId, staffId, resourceId, date, minute] = useWatch<SlotValues, typeof SLOT_FIELDS>({
    name: SLOT_FIELDS,
  });
  const { dirtyFields, isSubmitting } = useFormState<SlotValues>();
  // The server does not check an edit that keeps the slot.
  const isNewSlot = !editedRecord || SLOT_FIELDS.some((name) => dirtyFields[name]);
  const isEnabled =
    isNewSlot && !isSubmitting && serviceId !== null && staffId !== null && minute !== null;
  const { data } = useQuery({
    ...getSlotConflictOptions({
      path,
      query: {
        service_id: serviceId ?? '',
        staff_id: staffId ?? '',
        resource_id: resourceId,
        start_at: getInstant(date, minute ?? 0, timezone),
        ...editedRecord,
      },
    }),
    enabled: isEnabled,
    gcTime: 0,
  });
  return data?.conflict ?? null;
}
