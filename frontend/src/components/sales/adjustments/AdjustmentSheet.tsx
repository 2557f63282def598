import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { adjustBalanceMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zBalanceAdjustmentRequest } from '../../../api/generated/zod.gen';
import { type BalanceSheetProps, useBalanceChange } from '../../../hooks/sales/useBalanceChange';
import { useAppForm } from '../../../hooks/useAppForm';
import { formatUseCount, formatUsesLeft } from '../../../utils/sales/prepaid';
import { ChipField, FormSheet, TextField } from '../../form';
import { AppText, RowGroup, StepperRow } from '../../ui';

const MAX_ADDED_USE_COUNT = 100;

const adjustmentSchema = zBalanceAdjustmentRequest
  .omit({ use_change: true })
  .extend({ isIncrease: z.boolean(), changeCount: zBalanceAdjustmentRequest.shape.use_change });

export function AdjustmentSheet({ balance, onClose }: BalanceSheetProps) {
  const { t } = useTranslation();
  const { path, defaultValues, closeWithToast } = useBalanceChange({ balance, onClose });
  const adjustment = useMutation(adjustBalanceMutation());
  const getMaxCount = (isIncrease: boolean) =>
    isIncrease ? MAX_ADDED_USE_COUNT : balance.uses_left;
  const { form, control, submission } = useAppForm({
    schema: adjustmentSchema,
    defaultValues: { ...defaultValues, isIncrease: true, changeCount: 1 },
    async onSubmit({ isIncrease, changeCount, ...values }) {
      const count = Math.min(changeCount, getMaxCount(isIncrease));
      const body = { ...values, use_change: isIncrease ? count : -count };
      await adjustment.mutateAsync({ path, body });
      closeWithToast(t('balanceAdjustment.adjustment.done'));
    },
  });
  const [isIncrease, changeCount] = useWatch({ control, name: ['isIncrease', 'changeCount'] });
  const maxCount = getMaxCount(isIncrease);
  const displayedCount = Math.min(changeCount, maxCount);

  return (
    <FormSheet
      title={t('balanceAdjustment.adjustment.title')}
      submitLabel={t(`balanceAdjustment.adjustment.${isIncrease ? 'increase' : 'decrease'}`, {
        uses: formatUseCount(balance.kind, displayedCount),
      })}
      submission={submission}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">
        {t('balanceAdjustment.adjustment.current', { uses: formatUsesLeft(balance) })}
      </AppText>
      {balance.uses_left > 0 && (
        <ChipField
          control={control}
          name="isIncrease"
          label={t('balanceAdjustment.adjustment.direction')}
          options={[
            { value: true, label: t('balanceAdjustment.adjustment.add') },
            { value: false, label: t('balanceAdjustment.adjustment.remove') },
          ]}
        />
      )}
      <RowGroup>
        <StepperRow
          value={displayedCount}
          onChange={(count) => form.setValue('changeCount', count, { shouldDirty: true })}
          title={t(`prepaid.${balance.kind}.useCountLabel`)}
          min={1}
          max={maxCount}
        />
      </RowGroup>
      <TextField
        control={control}
        name="reason"
        label={t('sales.reason')}
        hint={t('balanceAdjustment.reasonHint')}
      />
    </FormSheet>
  );
}
