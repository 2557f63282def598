import type { BalanceSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useIdempotencyKey } from '../useIdempotencyKey';

export interface BalanceSheetProps {
  balance: BalanceSummary;
  onClose(): void;
}

/** What the sheets that change a balance with a reason have in common. */
export function useBalanceChange({ balance, onClose }: BalanceSheetProps) {
  const { showToast } = useFeedback();

  function closeWithToast(title: string): void {
    onClose();
    showToast({ title });
  }

  return {
    path: { ...useBranch().path, balance_id: balance.id },
    defaultValues: { idempotency_key: useIdempotencyKey(), reason: '' },
    closeWithToast,
  };
}
