import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getMessageOptions,
  retryMessageMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { MessageStatusPill } from '../../components/messaging/MessageRow';
import {
  AppText,
  Avatar,
  Banner,
  BlockSkeleton,
  Button,
  Card,
  getCurrentData,
  ListRow,
  PendingScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ValueRow,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatDateTime } from '../../utils/time';

export function MessageDetailScreen({ route }: StaticScreenProps<{ messageId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path: branchPath, timezone, hasPermission } = useBranch();
  const path = { ...branchPath, message_id: route.params.messageId };
  const query = useQuery(getMessageOptions({ path }));
  const retry = useMutation({ ...retryMessageMutation(), onError: useFeedback().showError });

  const message = getCurrentData(query);
  if (!message) {
    return (
      <PendingScreen
        title={t('messaging.kinds.manual')}
        query={query}
        skeleton={<BlockSkeleton heights={[60, 110, 200]} />}
      />
    );
  }

  const hasFailed = message.status === 'failed';
  const openCustomer = () =>
    navigation.navigate('CustomerDetail', { customerId: message.customer_id });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`messaging.kinds.${message.kind}`)}
          action={<MessageStatusPill status={message.status} />}
        />
      }
      query={query}
      footer={
        hasFailed && (
          <Button
            label={t('messaging.detail.retry')}
            isLoading={retry.isPending}
            onPress={() => retry.mutate({ path })}
          />
        )
      }
    >
      {message.failure_reason && (
        <Banner
          tone={hasFailed ? 'error' : 'neutral'}
          title={t(`messaging.failures.${message.failure_reason}`)}
          message={message.error_text}
        />
      )}
      {message.will_retry && (
        <Banner tone="neutral" icon="refresh-outline" title={t('messaging.detail.willRetry')} />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar name={message.customer_name} />}
          title={message.customer_name}
          onPress={hasPermission('customers_own') ? openCustomer : undefined}
        />
      </RowGroup>
      <Card>
        <AppText selectable>{message.body}</AppText>
      </Card>
      <RowGroup>
        <ValueRow
          label={t('messaging.detail.from')}
          value={message.sender_name ?? t('messaging.detail.automatic')}
        />
        <ValueRow
          label={t('messaging.detail.channel')}
          value={t(`messaging.channelTypes.${message.channel_type}`)}
        />
        <ValueRow
          label={t('messaging.detail.created')}
          value={formatDateTime(message.created_at, timezone)}
        />
        {message.sent_at && (
          <ValueRow
            label={t('messaging.detail.sent')}
            value={formatDateTime(message.sent_at, timezone)}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
