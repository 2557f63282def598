import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from './CustomerRow';
import { ResourceRow } from './ResourceRow';
import { ServiceRow } from './ServiceRow';
import { SlotFormSheet } from './SlotFormSheet';
import { StaffRow } from './StaffRow';
import { StartTimeFields } from './StartTimeFields';
import {
  type AppointmentFormOptions,
  useAppointmentForm,
} from '../../../hooks/appointments/useAppointmentForm';
import { isClassService, useCatalog } from '../../../hooks/catalog/useCatalog';
import { isOpenStatus } from '../../../utils/appointments/status';
import { formatDateAndMinute } from '../../../utils/time';
import { ClassEditorSheet } from '../../classes/ClassEditorSheet';
import { TextField } from '../../form';
import { RowGroup, TextButton } from '../../ui';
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
  const [date, minute, staff_id, resource_id, customer] = useWatch({
    control,
    name: ['date', 'minute', 'staff_id', 'resource_id', 'customer'],
  });
  const [isBlockingTime, setIsBlockingTime] = useState(false);
  const [isSchedulingClass, setIsSchedulingClass] = useState(false);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const editedRecord = appointment && { appointment_id: appointment.id };
  const isSchedulable =
    !appointment || (isOpenStatus(appointment.status) && appointment.class_session_id === null);
  const canScheduleClass = customer === null && catalog?.activeServices.some(isClassService);
  const blockTimeAction = {
    label: t('availability.blockedTime.insteadOfBooking'),
    onPress: () => setIsBlockingTime(true),
  };

  function getSubmitLabel(): string {
    if (mode === 'edit') {
      return t('common.actions.save');
    }
    if (minute === null) {
      return t('appointments.editor.book');
    }
    const when = formatDateAndMinute(date, minute);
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
    return <BlockedTimeSheet target={{ staff_id, date, minute }} onClose={onClose} />;
  }
  if (isSchedulingClass) {
    return <ClassEditorSheet draft={{ staff_id, resource_id, date, minute }} onClose={onClose} />;
  }
  return (
    <SlotFormSheet
      title={t(`appointments.editor.${mode}Title`)}
      form={form}
      editedRecord={editedRecord}
      submission={submission}
      submitLabel={getSubmitLabel()}
      onClose={onClose}
    >
      {canScheduleClass && (
        <TextButton
          icon="people-outline"
          label={t('classes.editor.insteadOfBooking')}
          onPress={() => setIsSchedulingClass(true)}
        />
      )}
      {isSchedulable && (
        <FormProvider {...form}>
          <RowGroup>
            {mode !== 'move' && <CustomerRow control={control} />}
            {mode !== 'move' && <ServiceRow />}
            <StaffRow />
            {catalog && catalog.resources.length > 0 && <ResourceRow catalog={catalog} />}
          </RowGroup>
          <StartTimeFields
            action={customer === null ? blockTimeAction : undefined}
            editedRecord={editedRecord}
          />
        </FormProvider>
      )}
      {mode !== 'move' && notesControl}
    </SlotFormSheet>
  );
}
