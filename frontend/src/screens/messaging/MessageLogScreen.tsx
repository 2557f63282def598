import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse, MessageStatus } from '../../api/generated';
import { listMessagesInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { MessageRow } from '../../components/messaging/MessageRow';
import { EmptyState, FilterChips, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../utils/text';

const FILTER_STATUSES = ['failed', 'sent'] as const;

export function MessageLogScreen({
  route,
}: StaticScreenProps<{ customerId: string; customerName: string } | undefined>) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const [status, setStatus] = useState<MessageStatus>();
  const query = usePagedQuery(
    listMessagesInfiniteOptions({ path, query: { status, customer_id: route.params?.customerId } }),
  );
  const buildSections = useDaySections((message: MessageResponse) => message.created_at);

  const noMatches = (
    <EmptyState
      illustration="telescope"
      title={t('common.states.noResultsTitle')}
      message={t('messaging.log.noMatches')}
      action={{ label: t('messaging.log.showAll'), onPress: () => setStatus(undefined) }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={joinDetails(t('messaging.log.title'), route.params?.customerName)} />
      }
      query={query}
      isScrollable={false}
    >
      <FilterChips
        options={[
          { value: undefined, label: t('messaging.log.all') },
          ...FILTER_STATUSES.map((value) => ({ value, label: t(`messaging.statuses.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        buildSections={buildSections}
        renderRow={(message) => <MessageRow message={message} />}
        emptyState={status ? noMatches : <NoMessages />}
      />
    </Screen>
  );
}

function NoMessages() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsAction = {
    label: t('messaging.log.openSettings'),
    onPress: () => navigation.navigate('ChannelSettings', undefined, { pop: true }),
  };
  return (
    <EmptyState
      illustration="chatbubbles"
      title={t('messaging.log.emptyTitle')}
      message={t('messaging.log.emptyMessage')}
      action={useBranch().hasPermission('settings_edit') ? settingsAction : undefined}
    />
  );
}
