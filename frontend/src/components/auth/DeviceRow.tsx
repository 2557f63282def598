import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SignedInDevice } from '../../api/generated';
import { signOutDeviceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatDateTime } from '../../utils/time';
import { ListRow, StatusPill, TextButton } from '../ui';

export function DeviceRow({ device }: { device: SignedInDevice }) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const name = device.device_name || t('account.devices.unnamed');
  const revocation = useMutation({
    ...signOutDeviceMutation(),
    onSuccess: () => showToast({ title: t('account.devices.signedOut', { name }) }),
    onError: showError,
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.devices.signOutTitle', { name }),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate({ path: { session_id: device.id } });
    }
  }

  if (device.is_current) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('account.devices.signedIn', {
          when: formatDateTime(device.created_at, timezone, 'dayMonth'),
        })}
        trailing={<StatusPill tone="primary" label={t('account.devices.current')} />}
      />
    );
  }
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={t('account.devices.lastUsed', {
        when: formatDateTime(device.last_used_at, timezone, 'dayMonth'),
      })}
      trailing={
        <TextButton
          color="error"
          label={t('auth.signOut.action')}
          accessibilityLabel={t('account.devices.signOut', { name })}
          isDisabled={revocation.isPending}
          onPress={confirmSignOut}
        />
      }
    />
  );
}
