import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerMergePreview } from '../../api/generated';
import {
  mergeCustomersMutation,
  previewCustomerMergeOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { MergePreview } from '../../components/customers/merge/MergePreview';
import {
  BlockSkeleton,
  Button,
  getCurrentData,
  QueryView,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';

export function CustomerMergeScreen({
  route,
}: StaticScreenProps<{ customerId: string; duplicateId: string }>) {
  const { customerId, duplicateId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const idempotencyKey = useIdempotencyKey();
  const [keptId, setKeptId] = useState(customerId);
  const pair = {
    customer_id: keptId,
    duplicate_id: keptId === customerId ? duplicateId : customerId,
  };
  const query = useQuery({
    ...previewCustomerMergeOptions({ path, query: pair }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const merge = useMutation({
    ...mergeCustomersMutation(),
    onSuccess() {
      // Returns to the profile that opened this screen, and otherwise replaces this screen.
      navigation.dispatch(StackActions.popTo('CustomerDetail', { customerId: keptId }));
      showToast({ title: t('customerMerge.done') });
    },
    onError: showError,
  });
  const preview = getCurrentData(query);

  async function confirmMerge({ customer, duplicate }: CustomerMergePreview): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('customerMerge.confirmTitle'),
      message: t('customerMerge.confirmMessage', {
        name: customer.name,
        duplicate: duplicate.name,
      }),
      confirmLabel: t('customerMerge.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      merge.mutate({ path, body: { ...pair, idempotency_key: idempotencyKey } });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('customerMerge.title')} />}
      footer={
        preview && (
          <Button
            label={t('customerMerge.submit', { name: preview.result.name })}
            isDisabled={query.isPlaceholderData}
            isLoading={merge.isPending}
            onPress={() => confirmMerge(preview)}
          />
        )
      }
      query={query}
    >
      <QueryView query={query} skeleton={<BlockSkeleton heights={[150, 130, 180]} />}>
        {(data) => <MergePreview preview={data} onSelectKept={setKeptId} />}
      </QueryView>
    </Screen>
  );
}
