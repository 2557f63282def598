import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestOvertimeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zOvertimeSubmission } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useToday } from '../../../hooks/useNow';
import { formatDuration } from '../../../utils/time';
import { DateField, FormSheet, StepperField, TextField } from '../../form';
import { RowGroup } from '../../ui';

const STEP_MINUTES = 15;
const MAX_MINUTES = zOvertimeSubmission.shape.minutes.maxValue ?? Infinity;

export function OvertimeSheet({ onSent, onClose }: { onSent(): void; onClose(): void }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const creation = useMutation(requestOvertimeMutation());
  const { control, submission } = useAppForm({
    schema: zOvertimeSubmission,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      work_date: useToday(),
      minutes: 60,
      reason: '',
    },
    async onSubmit(body) {
      await creation.mutateAsync({ path, body });
      onSent();
    },
  });

  return (
    <FormSheet
      title={t('attendance.requests.overtimeTitle')}
      submission={submission}
      submitLabel={t('attendance.requests.submit')}
      onClose={onClose}
    >
      <DateField control={control} name="work_date" label={t('availability.date')} />
      <RowGroup>
        <StepperField
          control={control}
          name="minutes"
          title={t('attendance.requests.hours')}
          min={STEP_MINUTES}
          max={MAX_MINUTES}
          step={STEP_MINUTES}
          formatValue={formatDuration}
        />
      </RowGroup>
      <TextField control={control} name="reason" label={t('attendance.reason')} />
    </FormSheet>
  );
}
