import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MessageLogRow } from './MessageLogRow';
import type { ChannelSettingsRequest, ChannelSettingsResponse } from '../../api/generated';
import {
  getChannelSettingsQueryKey,
  updateChannelSettingsMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useShareText } from '../../hooks/useShareText';
import { toggleItem } from '../../utils/lists';
import { Banner, ChoiceRow, EmptyState, RowGroup, Section, SwitchRow } from '../ui';

const AUTOMATIC_KINDS = [
  'booking',
  'move',
  'cancellation',
  'reminder',
  'waitlist_promotion',
  'waitlist_cancellation',
] as const;

/** The branch's channel and its automatic messages. Each choice saves at once. */
export function ChannelSettings({ settings }: { settings: ChannelSettingsResponse }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path, brand, hasPermission } = useBranch();
  const shareText = useShareText();
  const { mutate, isPending, variables } = useMutation({
    ...updateChannelSettingsMutation(),
    // Sends quick successive changes in order.
    scope: { id: 'channelSettings' },
    onSuccess: (saved) => queryClient.setQueryData(getChannelSettingsQueryKey({ path }), saved),
    onError: useFeedback().showError,
  });

  const { credential_ref, disabled_kinds } = isPending ? variables.body : settings;
  const isConnected = settings.options.some((option) => option.credential_ref === credential_ref);
  const saveChange = (change: Partial<ChannelSettingsRequest>) =>
    mutate({ path, body: { credential_ref, disabled_kinds, ...change } });
  const requestAction = {
    label: t('messaging.settings.request'),
    onPress: () =>
      shareText(
        t('messaging.settings.requestText', {
          brand: brand.name,
          organizationId: settings.organization_id,
        }),
      ),
  };

  if (settings.options.length === 0 && credential_ref === null) {
    return (
      <EmptyState
        illustration="chatbubbles"
        title={t('messaging.settings.emptyTitle')}
        message={t('messaging.settings.emptyMessage')}
        action={requestAction}
      />
    );
  }
  return (
    <>
      {credential_ref !== null && !isConnected && (
        <Banner
          tone="error"
          title={t('messaging.settings.missingTitle', { name: credential_ref })}
          message={t('messaging.settings.missingMessage')}
        />
      )}
      <Section title={t('messaging.settings.channel')} action={requestAction}>
        <RowGroup>
          {settings.options.map((option) => (
            <ChoiceRow
              key={option.credential_ref}
              role="radio"
              icon={option.type === 'email' ? 'mail-outline' : 'chatbubble-outline'}
              title={option.credential_ref}
              subtitle={t(`messaging.channelTypes.${option.type}`)}
              isSelected={option.credential_ref === credential_ref}
              onPress={() => saveChange({ credential_ref: option.credential_ref })}
            />
          ))}
          <ChoiceRow
            role="radio"
            icon="ban-outline"
            title={t('messaging.settings.off')}
            subtitle={t('messaging.settings.offHint')}
            isSelected={credential_ref === null}
            onPress={() => saveChange({ credential_ref: null })}
          />
        </RowGroup>
      </Section>
      {isConnected && (
        <Section title={t('messaging.settings.automatic')}>
          <RowGroup>
            {AUTOMATIC_KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                title={t(`messaging.settings.switches.${kind}.title`)}
                subtitle={t(`messaging.settings.switches.${kind}.hint`)}
                isOn={!disabled_kinds.includes(kind)}
                onChange={() => saveChange({ disabled_kinds: toggleItem(disabled_kinds, kind) })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>{hasPermission('messages_send') && <MessageLogRow />}</RowGroup>
    </>
  );
}
