import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getChannelSettingsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ChannelSettings } from '../../components/messaging/ChannelSettings';
import { TestMessageButton } from '../../components/messaging/TestMessageButton';
import { BlockSkeleton, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

export function ChannelSettingsScreen() {
  const { t } = useTranslation();
  const { path, hasPermission } = useBranch();
  const query = useQuery(getChannelSettingsOptions({ path }));
  const canSendTest =
    Boolean(query.data?.credential_ref) &&
    hasPermission('messages_send') &&
    hasPermission('customers_own');

  return (
    <Screen
      header={<ScreenHeader title={t('messaging.settings.title')} />}
      query={query}
      footer={canSendTest && <TestMessageButton />}
    >
      <QueryView query={query} skeleton={<BlockSkeleton heights={[200, 260]} />}>
        {(settings) => <ChannelSettings settings={settings} />}
      </QueryView>
    </Screen>
  );
}
