import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';

interface Removal {
  toastTitle: string;
  sendRemoval(): Promise<unknown>;
  sendUndo(): Promise<unknown>;
}

/** Returns a function that removes a record at once and offers Undo. It ignores a double tap. */
export function useUndoableRemoval(onRemoved: () => void): (removal: Removal) => Promise<void> {
  const { t } = useTranslation();
  const { showError, showToast } = useFeedback();
  const isPending = useRef(false);

  return async ({ toastTitle, sendRemoval, sendUndo }) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await sendRemoval();
      onRemoved();
      showToast({
        title: toastTitle,
        action: { label: t('common.actions.undo'), onPress: () => sendUndo().catch(showError) },
      });
    } catch (error) {
      showError(error);
    }
    isPending.current = false;
  };
}
