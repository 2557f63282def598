import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Confirmation, useFeedback } from '../contexts/FeedbackContext';

/**
 * Asks before the screen is left with unsaved changes.
 * Returns the same question as a function, which resolves to true when leaving is allowed.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  customQuestion?: Confirmation,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasUnsavedChanges) {
      return true;
    }
    return confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      ...customQuestion,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return confirmDiscard;
}
