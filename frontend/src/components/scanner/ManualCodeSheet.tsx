import { useTranslation } from 'react-i18next';

import { zCheckInRequest } from '../../api/generated/zod.gen';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, TextField } from '../form';

interface ManualCodeSheetProps {
  label: string;
  submitLabel: string;
  onSubmit(text: string): void;
  onClose(): void;
}

export function ManualCodeSheet({ label, submitLabel, onSubmit, onClose }: ManualCodeSheetProps) {
  const { t } = useTranslation();
  const { control, submission } = useAppForm({
    schema: zCheckInRequest,
    defaultValues: { code: '' },
    onSubmit({ code }) {
      onClose();
      onSubmit(code);
    },
  });

  return (
    <FormSheet
      title={t('checkIn.scanner.manualTitle')}
      submission={submission}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label={label}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
