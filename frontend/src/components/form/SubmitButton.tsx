import { useTranslation } from 'react-i18next';

import type { FormSubmission } from '../../hooks/useAppForm';
import { Banner, Button } from '../ui';

export interface SubmitProps {
  submission: FormSubmission;
  /** Names the result of submitting. */
  submitLabel: string;
  /** For a result that cannot be undone. */
  isDestructive?: boolean;
}

interface SubmitButtonProps extends SubmitProps {
  /** Shown after a lost connection. */
  retryHint?: string;
}

/** A form's primary action, below the reason why its last attempt failed. */
export function SubmitButton({
  submission,
  submitLabel,
  isDestructive,
  retryHint,
}: SubmitButtonProps) {
  const { t } = useTranslation();
  const { errorMessage, hasLostConnection, isSubmitting, submit } = submission;
  return (
    <>
      {errorMessage ? (
        <Banner
          tone="error"
          icon={hasLostConnection ? 'cloud-offline-outline' : undefined}
          title={errorMessage}
          message={hasLostConnection ? retryHint : undefined}
        />
      ) : null}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={hasLostConnection ? t('common.actions.tryAgain') : submitLabel}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
