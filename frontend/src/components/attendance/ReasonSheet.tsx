import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { zAuditedChangeRequest, zRequestDecision } from '../../api/generated/zod.gen';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, TextField } from '../form';
import { AppText } from '../ui';

const optionalReasonSchema = z.object({ reason: zRequestDecision.shape.note });

interface ReasonSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  submitLabel: string;
  isOptional?: boolean;
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms an action that is recorded with a reason. */
export function ReasonSheet({ message, isOptional, onSubmit, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, submission } = useAppForm({
    schema: isOptional ? optionalReasonSchema : zAuditedChangeRequest,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });

  return (
    <FormSheet {...sheetProps} submission={submission}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <TextField
        control={control}
        name="reason"
        label={t('attendance.reason')}
        placeholder={isOptional ? t('common.optional') : undefined}
      />
    </FormSheet>
  );
}
