import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';
import { getErrorMessage } from '../../api/errors';
import {
  type Confirmation,
  type Feedback,
  FeedbackContext,
  type ToastContent,
} from '../../contexts/FeedbackContext';

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

/** Shows toasts and confirmation dialogs above every screen and sheet. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent>();
  const [pending, setPending] = useState<PendingConfirmation>();
  const dismissToast = useCallback(() => setToast(undefined), []);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: setToast,
      dismissToast,
      showError: (error) => setToast({ title: getErrorMessage(error), isError: true }),
      confirmAction(confirmation) {
        Keyboard.dismiss();
        return new Promise((resolve) => setPending({ confirmation, resolve }));
      },
    }),
    [dismissToast],
  );

  function handleAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast content={toast} onDismiss={dismissToast} />}
      {pending && <ConfirmDialog {...pending.confirmation} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}
