import { useTranslation } from 'react-i18next';

import type { RemovalResponse } from '../../api/generated';
import { useFeedback } from '../../contexts/FeedbackContext';

interface Removal {
  name: string;
  consequence?: string;
  sendRequest(): Promise<RemovalResponse | void>;
}

/** Returns a function that confirms a removal, sends it and reports whether the item was archived. */
export function useCatalogRemoval(onRemoved: () => void): (removal: Removal) => Promise<void> {
  const { t } = useTranslation();
  const { confirmAction, showError, showToast } = useFeedback();

  return async ({ name, consequence = t('catalog.removeMessage'), sendRequest }) => {
    const isConfirmed = await confirmAction({
      title: t('catalog.removeTitle', { name }),
      message: consequence,
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const result = await sendRequest();
      showToast({
        title: t(result?.is_archived ? 'catalog.archivedInUse' : 'catalog.deleted', { name }),
      });
      onRemoved();
    } catch (error) {
      showError(error);
    }
  };
}
