import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';

/** Returns a function that signs this phone out, after asking. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const { signOut } = useSession();

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
