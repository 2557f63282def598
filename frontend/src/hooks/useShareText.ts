import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';

/** Returns a function that opens the phone's share sheet with a message. */
export function useShareText(): (message: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();
  return (message) =>
    sharing
      .shareText(message)
      .catch(() => showToast({ title: t('documents.shareFailed'), isError: true }));
}
