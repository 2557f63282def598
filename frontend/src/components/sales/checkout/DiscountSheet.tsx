import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscountKind, type DiscountRequest } from '../../../api/generated';
import { zDiscountRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { Checkout } from '../../../hooks/sales/useCheckoutForm';
import { useAppForm } from '../../../hooks/useAppForm';
import { formatMoney } from '../../../utils/money';
import {
  calculateTotals,
  isPositiveAmount,
  type Totals,
  trimAmount,
} from '../../../utils/sales/pricing';
import { ChipField, FormSheet, MoneyField } from '../../form';

/** A value of zero, or one that is still being typed, means no discount. */
function parseDiscount(discount: DiscountRequest): DiscountRequest | null {
  return isPositiveAmount(discount.value) ? discount : null;
}

export function DiscountSheet({ checkout, onClose }: { checkout: Checkout; onClose(): void }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const currentDiscount = checkout.values.discount;

  function previewTotals(discount: DiscountRequest): Totals {
    return calculateTotals(
      checkout.lines,
      parseDiscount(discount),
      checkout.draft.minor_unit_digits,
    );
  }

  function applyDiscount(discount: DiscountRequest | null): void {
    checkout.form.setValue('discount', discount, { shouldDirty: true });
    onClose();
  }

  const { control, submission } = useAppForm({
    schema: zDiscountRequest.refine((discount) => !previewTotals(discount).isDiscountTooLarge, {
      path: ['value'],
      message: t('errors.discount_above_subtotal'),
    }),
    defaultValues: currentDiscount
      ? { ...currentDiscount, value: trimAmount(currentDiscount.value) }
      : { kind: 'amount', value: '' },
    onSubmit: (discount) => applyDiscount(parseDiscount(discount)),
  });
  const [kind, value] = useWatch({ control, name: ['kind', 'value'] });
  const total = formatMoney(previewTotals({ kind, value }).total, currency);

  return (
    <FormSheet
      title={t('sales.discount.title')}
      submitLabel={t('sales.discount.submit')}
      submission={submission}
      destructiveAction={
        currentDiscount !== null && {
          label: t('sales.discount.remove'),
          onPress: () => applyDiscount(null),
        }
      }
      onClose={onClose}
    >
      <ChipField
        control={control}
        name="kind"
        label={t('sales.discount.kind')}
        options={Object.values(DiscountKind).map((option) => ({
          value: option,
          label: t(`sales.discount.kinds.${option}`),
        }))}
      />
      <MoneyField
        control={control}
        name="value"
        label={t('sales.discount.title')}
        currency={currency}
        suffix={kind === 'percent' ? '%' : currency}
        hint={t('sales.discount.newTotal', { total })}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
