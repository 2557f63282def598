import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import { removePunchMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { type PunchFormOptions, usePunchForm } from '../../hooks/attendance/usePunchForm';
import { useToday } from '../../hooks/useNow';
import { OVERTIME_KINDS, SLOT_KINDS } from '../../utils/attendance/punchRules';
import { getSlotLabel } from '../../utils/attendance/text';
import { DateField, FormSheet, SelectField, SwitchField, TextField, TimeField } from '../form';
import { Grid, RowGroup } from '../ui';

interface PunchSheetProps extends PunchFormOptions {
  clockMode: number;
  onClose(): void;
}

export function PunchSheet({ clockMode, onClose, ...formOptions }: PunchSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const today = useToday();
  const { control, submission } = usePunchForm(formOptions);
  const removal = useMutation({ ...removePunchMutation(), onSuccess: onClose });
  const [isRemoving, setIsRemoving] = useState(false);
  const punchId = formOptions.punch.id;
  const isRequest = formOptions.mode === 'request';
  const editTitle = t(punchId ? 'attendance.punch.editTitle' : 'attendance.punch.add');
  const kinds = [...SLOT_KINDS.slice(0, clockMode), ...OVERTIME_KINDS];

  if (punchId && isRemoving) {
    return (
      <ReasonSheet
        title={t('attendance.punch.remove')}
        message={t('attendance.punch.removeMessage')}
        submitLabel={t('attendance.punch.remove')}
        onSubmit={(reason) =>
          removal.mutateAsync({ path: { ...path, punch_id: punchId }, body: { reason } })
        }
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  return (
    <FormSheet
      title={isRequest ? t('attendance.punch.requestCorrection') : editTitle}
      submission={submission}
      submitLabel={t(isRequest ? 'attendance.requests.submit' : 'attendance.punch.submit')}
      destructiveAction={
        !isRequest &&
        punchId !== undefined && {
          label: t('attendance.punch.remove'),
          onPress: () => setIsRemoving(true),
        }
      }
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="kind"
        label={t('attendance.punch.kind')}
        options={kinds.map((kind) => ({ value: kind, label: getSlotLabel(kind, clockMode) }))}
      />
      <Grid columnCount={2}>
        <DateField
          control={control}
          name="work_date"
          label={t('attendance.punch.workDate')}
          isDateDisabled={(date) => date > today}
        />
        <TimeField control={control} name="minute" label={t('attendance.punch.time')} />
      </Grid>
      <RowGroup>
        <SwitchField
          control={control}
          name="isAfterMidnight"
          title={t('attendance.punch.afterMidnight')}
          subtitle={t('attendance.punch.afterMidnightHint')}
        />
      </RowGroup>
      <TextField control={control} name="reason" label={t('attendance.reason')} />
    </FormSheet>
  );
}
