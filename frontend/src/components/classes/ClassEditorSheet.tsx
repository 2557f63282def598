import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/catalog/useCatalog';
import {
  CAPACITY_RANGE,
  DEFAULT_CAPACITY,
  type ClassForm,
  type ClassFormOptions,
  MAX_WEEK_COUNT,
  useClassForm,
} from '../../hooks/classes/useClassForm';
import { formatDate, formatDateAndMinute, shiftDate } from '../../utils/time';
import { ResourceRow } from '../appointments/editor/ResourceRow';
import { ServiceRow } from '../appointments/editor/ServiceRow';
import { SlotFormSheet } from '../appointments/editor/SlotFormSheet';
import { StaffRow } from '../appointments/editor/StaffRow';
import { StartTimeFields } from '../appointments/editor/StartTimeFields';
import { StepperField, SwitchField } from '../form';
import { Banner, RowGroup } from '../ui';

export function ClassEditorSheet(formOptions: ClassFormOptions) {
  const { classSession, onClose } = formOptions;
  const { t } = useTranslation();
  const catalog = useCatalog().data;
  const { form, control, submission } = useClassForm(formOptions);
  const [date, minute, isWeekly, weekCount] = useWatch({
    control,
    name: ['date', 'minute', 'isWeekly', 'weekCount'],
  });
  const editedRecord = classSession && { class_session_id: classSession.id };

  function getSubmitLabel(): string {
    if (classSession) {
      return t('common.actions.save');
    }
    if (minute === null) {
      return t('classes.editor.submit');
    }
    return isWeekly
      ? t('classes.editor.submitSeries', { weekCount, when: formatDate(date, 'short') })
      : t('classes.editor.submitAt', { when: formatDateAndMinute(date, minute) });
  }

  return (
    <SlotFormSheet
      title={t(classSession ? 'classes.editor.editTitle' : 'classes.editor.newTitle')}
      form={form}
      editedRecord={editedRecord}
      submission={submission}
      submitLabel={getSubmitLabel()}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <RowGroup>
          {!classSession && (
            <ServiceRow
              isClass
              onSelect={(service) =>
                form.setValue('capacity', service.class_capacity ?? DEFAULT_CAPACITY)
              }
            />
          )}
          <StaffRow />
          {catalog && catalog.resources.length > 0 && <ResourceRow catalog={catalog} />}
          <StepperField
            control={control}
            name="capacity"
            title={t('classes.seats')}
            {...CAPACITY_RANGE}
          />
        </RowGroup>
        {!classSession && <RepetitionFields control={control} />}
        {classSession && classSession.booked_count > 0 && (
          <Banner tone="neutral" title={t('classes.editor.attendeesFollow')} />
        )}
        <StartTimeFields editedRecord={editedRecord} />
      </FormProvider>
    </SlotFormSheet>
  );
}

function RepetitionFields({ control }: Pick<ClassForm, 'control'>) {
  const { t } = useTranslation();
  const [date, isWeekly, weekCount] = useWatch({
    control,
    name: ['date', 'isWeekly', 'weekCount'],
  });
  const lastDate = shiftDate(date, { weeks: weekCount - 1 });
  return (
    <RowGroup>
      <SwitchField
        control={control}
        name="isWeekly"
        title={t('classes.editor.repeat')}
        subtitle={isWeekly ? t('classes.editor.repeatUntil', { date: lastDate }) : undefined}
      />
      {isWeekly && (
        <StepperField
          control={control}
          name="weekCount"
          title={t('classes.editor.weeks')}
          min={2}
          max={MAX_WEEK_COUNT}
        />
      )}
    </RowGroup>
  );
}
