import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeOption } from '../../../api/generated';
import {
  listDefaultMerchantCandidatesOptions,
  transferDefaultMerchantMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { AppText, Banner, ListRow, ListSkeleton, QueryView, RowGroup, Sheet } from '../../ui';

export function DefaultMerchantSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { path, brand } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const query = useQuery(listDefaultMerchantCandidatesOptions({ path }));
  const transfer = useMutation({
    ...transferDefaultMerchantMutation(),
    onSuccess() {
      onClose();
      showToast({ title: t('business.defaultMerchant.transferred') });
    },
    onError: showError,
  });

  async function confirmTransfer({ id, name }: EmployeeOption): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('business.defaultMerchant.confirmTitle', { name, brand: brand.name }),
      message: t('business.defaultMerchant.confirmMessage', { name }),
      confirmLabel: t('business.defaultMerchant.transfer'),
      isDestructive: true,
    });
    if (isConfirmed) {
      transfer.mutate({ path, body: { employee_id: id } });
    }
  }

  function renderCandidates(candidates: EmployeeOption[]) {
    if (candidates.length === 0) {
      return <Banner tone="neutral" title={t('business.defaultMerchant.noCandidates')} />;
    }
    return (
      <RowGroup>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            leading={<EmployeeAvatar employeeId={candidate.id} name={candidate.name} />}
            title={candidate.name}
            isDisabled={transfer.isPending}
            onPress={() => confirmTransfer(candidate)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title={t('business.defaultMerchant.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {t('business.defaultMerchant.description', { brand: brand.name })}
      </AppText>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {renderCandidates}
      </QueryView>
    </Sheet>
  );
}
