import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { Stack, TextButton } from '../ui';

/** Both stores require this link. A build without PRIVACY_POLICY_URL has none. */
export function PrivacyPolicyButton() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const url: unknown = Constants.expoConfig?.extra?.privacyPolicyUrl;

  if (typeof url !== 'string') {
    return null;
  }
  return (
    <Stack align="center">
      <TextButton
        label={t('account.privacyPolicy')}
        onPress={() => openURL(url).catch(showError)}
      />
    </Stack>
  );
}
