import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerRow, ResourceRow, ServiceRow, StaffRow } from './ChoiceRows';
import { OpenTimes } from './OpenTimes';
import {
  type AppointmentFormOptions,
  useAppointmentForm,
} from '../../../hooks/appointments/useAppointmentForm';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useToday } from '../../../hooks/useNow';
import { isOpenStatus } from '../../../utils/appointments/status';
import { formatDate, formatMinute } from '../../../utils/time';
import { FormSheet, TextField } from '../../form';
import { DayStrip, MonthButton, Row, RowGroup, Stack, TextButton } from '../../ui';
import { BlockedTimeSheet } from '../availability/BlockedTimeSheet';

/** `move` shows only the staff member, the resource and the time. */
export type EditorMode = 'new' | 'edit' | 'move';

export function AppointmentEditorSheet({
  mode,
  ...formOptions
}: AppointmentFormOptions & { mode: EditorMode }) {
  const { appointment, onClose } = formOptions;
  const { t } = useTranslation();
  const catalog = useCatalog().data;
  const { form, control, submission } = useAppointmentForm(formOptions);
  const { field: dateField } = useController({ control, name: 'date' });
  const [minute, staff_id, customer] = useWatch({
    control,
    name: ['minute', 'staff_id', 'customer'],
  });
  const [isBlockingTime, setIsBlockingTime] = useState(false);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const isSchedulable = !appointment || isOpenStatus(appointment.status);
  const dateSelection = { date: dateField.value, today: useToday(), onChange: dateField.onChange };

  function getSubmitLabel(): string {
    if (mode === 'edit') {
      return t('common.actions.save');
    }
    if (minute === null) {
      return t('appointments.editor.book');
    }
    const when = `${formatDate(dateField.value, 'short')}, ${formatMinute(minute)}`;
    return t(mode === 'move' ? 'appointments.editor.moveTo' : 'appointments.editor.bookAt', {
      when,
    });
  }

  const notesControl =
    isAddingNote || appointment?.notes ? (
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        autoFocus={isAddingNote}
        label={t('appointments.editor.notes')}
      />
    ) : (
      <TextButton
        icon="add"
        label={t('appointments.editor.addNote')}
        onPress={() => setIsAddingNote(true)}
      />
    );

  if (isBlockingTime) {
    return (
      <BlockedTimeSheet target={{ staff_id, date: dateField.value, minute }} onClose={onClose} />
    );
  }
  return (
    <FormSheet
      title={t(`appointments.editor.${mode}Title`)}
      submission={submission}
      submitLabel={getSubmitLabel()}
      onClose={onClose}
    >
      {isSchedulable && (
        <>
          <RowGroup>
            {mode !== 'move' && <CustomerRow control={control} />}
            {mode !== 'move' && <ServiceRow control={control} />}
            <StaffRow control={control} />
            {catalog && catalog.resources.length > 0 && (
              <ResourceRow control={control} catalog={catalog} />
            )}
          </RowGroup>
          <Stack>
            <Row justify="space-between">
              <MonthButton {...dateSelection} />
              {customer === null && (
                <TextButton
                  label={t('availability.blockedTime.insteadOfBooking')}
                  isSmall
                  onPress={() => setIsBlockingTime(true)}
                />
              )}
            </Row>
            <DayStrip {...dateSelection} />
          </Stack>
          <OpenTimes form={form} appointmentId={appointment?.id} />
        </>
      )}
      {mode !== 'move' && notesControl}
    </FormSheet>
  );
}
