import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTestMessageMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { Button } from '../ui';

/** Asks for a recipient, sends them a test, and opens it to show the outcome. */
export function TestMessageButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    ...sendTestMessageMutation(),
    onSuccess: ({ id }) => navigation.navigate('MessageDetail', { messageId: id }),
    onError: useFeedback().showError,
  });

  return (
    <>
      <Button
        label={t('messaging.settings.test')}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CustomerPickerSheet
          title={t('messaging.settings.testRecipient')}
          onSelect={({ id }) =>
            mutate({ path, body: { customer_id: id, idempotency_key: randomUUID() } })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
