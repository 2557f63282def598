import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import type { BusinessDay } from '../../api/generated';
import { reconcileCashMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCashReconciliationRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { calculateExpectedCash, calculateVariance } from '../../utils/sales/cashReconciliation';
import { trimAmount } from '../../utils/sales/pricing';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const countSchema = zCashReconciliationRequest.omit({ expected_cash: true });

export function useCashCountForm(day: BusinessDay, onSaved: () => Promise<void>) {
  const { path } = useBranch();
  const reconciliation = useMutation(reconcileCashMutation());
  const { control, submission } = useAppForm({
    schema: countSchema,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      business_date: day.business_date,
      opening_float: trimAmount(day.suggested_opening_float),
      counted_cash: '',
      note: '',
    },
    async onSubmit(values) {
      const expected_cash = calculateExpectedCash(values.opening_float, day.cash_revenue)!;
      await reconciliation.mutateAsync({ path, body: { ...values, expected_cash } });
      await onSaved();
    },
  });
  const [openingFloat, countedCash] = useWatch({
    control,
    name: ['opening_float', 'counted_cash'],
  });
  const expectedCash = calculateExpectedCash(openingFloat, day.cash_revenue);
  const variance = expectedCash && calculateVariance(countedCash, expectedCash);
  return { control, submission, expectedCash, variance };
}
