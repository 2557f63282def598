import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../api/errors';
import type { CustomerSummary } from '../../api/generated';
import {
  getReachabilityOptions,
  sendMessageMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zMessageCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { getFirstName } from '../../utils/names';
import { FormSheet, TextField } from '../form';
import { Banner, Sheet } from '../ui';

const schema = zMessageCreateRequest.pick({ body: true });

interface ComposeSheetProps {
  customer: Pick<CustomerSummary, 'id' | 'name'>;
  onClose(): void;
}

export function ComposeSheet({ customer, onClose }: ComposeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const { showToast } = useFeedback();
  const idempotencyKey = useIdempotencyKey();
  const { data: reachability } = useQuery(
    getReachabilityOptions({ path: { ...path, customer_id: customer.id } }),
  );
  const { mutateAsync: sendMessage } = useMutation(sendMessageMutation());
  const { control, submission } = useAppForm({
    schema,
    defaultValues: { body: '' },
    async onSubmit({ body }) {
      const message = await sendMessage({
        path,
        body: { body, customer_id: customer.id, idempotency_key: idempotencyKey },
      });
      onClose();
      showToast({
        title: t('messaging.compose.queued'),
        action: {
          label: t('messaging.compose.view'),
          onPress: () => navigation.navigate('MessageDetail', { messageId: message.id }),
        },
      });
    },
  });

  const title = t('messaging.compose.title', { name: getFirstName(customer.name) });
  if (reachability?.refusal_code && !submission.hasUnsavedChanges && !submission.isSubmitting) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner
          tone="warning"
          title={describeFailure({ code: reachability.refusal_code, params: {} })}
        />
      </Sheet>
    );
  }

  const channelType = reachability?.channel_type;
  return (
    <FormSheet
      title={title}
      submission={submission}
      submitLabel={t('messaging.compose.submit')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="body"
        kind="multiline"
        label={t('messaging.compose.body')}
        hint={channelType ? t(`messaging.compose.hints.${channelType}`) : undefined}
        autoFocus
      />
    </FormSheet>
  );
}
