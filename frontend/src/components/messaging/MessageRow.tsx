import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageResponse, MessageStatus } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { spacing, type Tone } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AppText, Row, Stack, StatusPill, Touchable } from '../ui';

const statusTones: Record<MessageStatus, Tone> = {
  queued: 'warning',
  sent: 'success',
  failed: 'error',
  skipped: 'neutral',
};

export function MessageStatusPill({ status }: { status: MessageStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={statusTones[status]} label={t(`messaging.statuses.${status}`)} />;
}

export function MessageRow({ message }: { message: MessageResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = formatTime(message.created_at, useBranch().timezone);

  return (
    <Touchable
      onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
      style={styles.row}
    >
      <Row gap="md">
        <Stack isFlexible>
          <AppText weight="medium" numberOfLines={2}>
            {message.customer_name}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {joinDetails(time, t(`messaging.kinds.${message.kind}`), message.sender_name)}
          </AppText>
        </Stack>
        <MessageStatusPill status={message.status} />
      </Row>
      {message.failure_reason ? (
        <AppText
          variant="small"
          color={message.status === 'failed' ? 'error' : 'onSurfaceVariant'}
          numberOfLines={3}
        >
          {joinDetails(t(`messaging.failures.${message.failure_reason}`), message.error_text)}
        </AppText>
      ) : (
        <AppText variant="small" numberOfLines={2}>
          {message.body.replace(/\s+/g, ' ')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.md } });
