import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { DayHours } from '../../api/generated';
import { zDayHours } from '../../api/generated/zod.gen';
import { useAppForm } from '../../hooks/useAppForm';
import {
  buildDefaultDayHours,
  buildNextBreak,
  formatWeekday,
  HOURS_TEXT_KEYS,
  type HoursOwner,
} from '../../utils/organization/weeklyHours';
import { FormSheet, SwitchField, TimeField } from '../form';
import { Grid, IconButton, Row, RowGroup, Stack, TextButton } from '../ui';

const MAX_BREAK_COUNT = 4;

const dayHoursSchema = zDayHours.extend({ isOpen: z.boolean(), appliesToAllDays: z.boolean() });
export type DayHoursValues = z.infer<typeof dayHoursSchema>;

interface DayHoursSheetProps {
  owner: HoursOwner;
  weekday: number;
  /** Undefined for a closed day. */
  day: DayHours | undefined;
  onSave(values: DayHoursValues): void;
  onClose(): void;
}

export function DayHoursSheet({ owner, weekday, day, onSave, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation();
  const { form, control, submission } = useAppForm({
    schema: dayHoursSchema,
    defaultValues: {
      ...(day ?? buildDefaultDayHours(weekday)),
      isOpen: day !== undefined,
      appliesToAllDays: false,
    },
    onSubmit: onSave,
  });
  const breaks = useFieldArray({ control, name: 'breaks' });
  const isOpen = useWatch({ control, name: 'isOpen' });

  return (
    <FormSheet
      title={formatWeekday(weekday)}
      submission={submission}
      submitLabel={t('common.actions.done')}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchField
          control={control}
          name="isOpen"
          title={t(`${HOURS_TEXT_KEYS[owner]}.isOpen`)}
        />
      </RowGroup>
      {isOpen && (
        <>
          <Grid columnCount={2}>
            <TimeField control={control} name="open_minute" label={t('organization.hours.opens')} />
            <TimeField
              control={control}
              name="close_minute"
              label={t('organization.hours.closes')}
              isEndTime
            />
          </Grid>
          {breaks.fields.map(({ id }, index) => (
            <Row key={id} align="flex-end">
              <Stack isFlexible>
                <Grid columnCount={2}>
                  <TimeField
                    control={control}
                    name={`breaks.${index}.start_minute`}
                    label={t('organization.hours.breakStart')}
                  />
                  <TimeField
                    control={control}
                    name={`breaks.${index}.end_minute`}
                    label={t('organization.hours.breakEnd')}
                    isEndTime
                  />
                </Grid>
              </Stack>
              <IconButton
                icon="trash-outline"
                color="error"
                label={t('organization.hours.removeBreak')}
                onPress={() => breaks.remove(index)}
              />
            </Row>
          ))}
          {breaks.fields.length < MAX_BREAK_COUNT && (
            <TextButton
              icon="add"
              label={t('organization.hours.addBreak')}
              onPress={() => breaks.append(buildNextBreak(form.getValues('breaks')))}
            />
          )}
          <RowGroup>
            <SwitchField
              control={control}
              name="appliesToAllDays"
              title={t(`${HOURS_TEXT_KEYS[owner]}.applyToAll`)}
            />
          </RowGroup>
        </>
      )}
    </FormSheet>
  );
}
