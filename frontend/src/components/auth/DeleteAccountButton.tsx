import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccountMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useAccount } from '../../contexts/AccountContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';
import { Stack, TextButton } from '../ui';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { signOut } = useSession();
  const { confirmAction, showError, showToast } = useFeedback();
  const deletion = useMutation({
    ...deleteAccountMutation(),
    async onSuccess() {
      await signOut();
      showToast({ title: t('account.deletion.deleted') });
    },
    onError: showError,
  });
  const holdsBrand = account?.memberships.some((membership) => membership.is_default_merchant);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.deletion.title'),
      message: t(holdsBrand ? 'account.deletion.merchantMessage' : 'account.deletion.message'),
      confirmLabel: t('account.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({});
    }
  }

  return (
    <Stack align="center">
      <TextButton
        label={t('account.deletion.action')}
        color="onSurfaceVariant"
        isSmall
        isDisabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Stack>
  );
}
