import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OpenSlotResponse } from '../../../api/generated';
import { listOpenSlotsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { EditedRecord, SlotValues } from '../../../hooks/appointments/slotSchema';
import { useSlotConflict } from '../../../hooks/appointments/useSlotConflict';
import { useNow } from '../../../hooks/useNow';
import { getDefaultStartMinute } from '../../../utils/appointments/blockedTime';
import { formatMinute, getLocalTime } from '../../../utils/time';
import { AppText, BlockSkeleton, Chip, Grid, QueryView, Section, TimePickerSheet } from '../../ui';

/** A slot that began this recently is still offered. Earlier times are under "Other time". */
const RECENT_SLOT_MINUTES = 15;

export interface OpenTimesProps {
  editedRecord?: EditedRecord;
}

export function OpenTimes({ editedRecord }: OpenTimesProps) {
  const { control, setValue } = useFormContext<SlotValues>();
  const { t } = useTranslation();
  const { path, timezone } = useBranch();
  const now = getLocalTime(useNow(), timezone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController({ control, name: 'minute' });
  const [date, service_id, staff_id, resource_id] = useWatch({
    control,
    name: ['date', 'service_id', 'staff_id', 'resource_id'],
  });
  const query = useQuery({
    ...listOpenSlotsOptions({
      path,
      query: {
        date,
        service_id: service_id ?? '',
        staff_id,
        resource_id,
        ...editedRecord,
      },
    }),
    enabled: service_id !== null,
  });
  const conflict = useSlotConflict(editedRecord);

  function selectSlot(minute: number, freeStaffIds: string[] = []): void {
    field.onChange(minute);
    setValue('staff_id', staff_id ?? freeStaffIds[0] ?? null, { shouldValidate: true });
  }

  function renderSlots(slots: OpenSlotResponse[]) {
    const staffIdsByMinute = new Map(
      slots.map((slot) => [getLocalTime(slot.start_at, timezone).minute, slot.staff_ids]),
    );
    const openMinutes = [...staffIdsByMinute.keys()].filter(
      (minute) => date !== now.date || minute >= now.minute - RECENT_SLOT_MINUTES,
    );
    const minutes = new Set(field.value === null ? openMinutes : [...openMinutes, field.value]);
    return (
      <>
        {minutes.size > 0 && (
          <Grid columnCount={4}>
            {[...minutes]
              .sort((first, second) => first - second)
              .map((minute) => (
                <Chip
                  key={minute}
                  label={formatMinute(minute)}
                  isSelected={minute === field.value}
                  isInvalid={minute === field.value && conflict !== null}
                  onPress={() => selectSlot(minute, staffIdsByMinute.get(minute))}
                />
              ))}
          </Grid>
        )}
        {openMinutes.length === 0 && (
          <AppText color="onSurfaceVariant">
            {t(service_id ? 'appointments.editor.noOpenTimes' : 'appointments.editor.needsService')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <Section
      title={t('appointments.editor.openTimes')}
      action={{ label: t('appointments.editor.otherTime'), onPress: () => setIsPickerOpen(true) }}
    >
      {service_id === null ? (
        renderSlots([])
      ) : (
        <QueryView query={query} skeleton={<BlockSkeleton heights={[44, 44]} />}>
          {renderSlots}
        </QueryView>
      )}
      {isPickerOpen && (
        <TimePickerSheet
          title={t('appointments.editor.startTime')}
          value={field.value ?? getDefaultStartMinute(date, now)}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
