import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatPhone } from '../../utils/phone';

/** Returns a function that dials an E.164 number, or shows it on a device without telephony. */
export function usePhoneCall(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const { brand } = useBranch();
  const { showToast } = useFeedback();

  return async (phone) => {
    try {
      await openURL(`tel:${phone}`);
    } catch {
      // iOS also rejects when the user cancels its prompt, so this is not shown as an error.
      showToast({
        title: t('customers.callNotStarted', { phone: formatPhone(phone, brand.phone_region) }),
      });
    }
  };
}
