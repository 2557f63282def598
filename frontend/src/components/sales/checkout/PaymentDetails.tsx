import { useTranslation } from 'react-i18next';

import { zInvoiceIssueRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { Checkout } from '../../../hooks/sales/useCheckoutForm';
import { formatMoney } from '../../../utils/money';
import { formatUsesLeft } from '../../../utils/sales/prepaid';
import { calculateChange } from '../../../utils/sales/pricing';
import { formatDate } from '../../../utils/time';
import { MoneyField, SwitchField, TextField } from '../../form';
import { ListRow, RowGroup, ValueRow } from '../../ui';

const MAX_TAX_ID_LENGTH = zInvoiceIssueRequest.shape.buyer_tax_id.maxLength ?? undefined;

/** What the selected tender needs to know, or will do. */
export function PaymentDetails({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const { form, values, totals, balance, canIssueInvoice } = checkout;

  if (balance) {
    return (
      <RowGroup>
        <ListRow
          title={balance.name}
          subtitle={t('prepaid.balance.validUntil', {
            date: formatDate(balance.expires_on, 'dayMonthYear'),
          })}
        />
        <ValueRow
          label={t('sales.checkout.afterVisit')}
          value={formatUsesLeft({ ...balance, uses_left: balance.uses_left - 1 })}
        />
      </RowGroup>
    );
  }

  const change = calculateChange(values.cash_received, totals.total);
  return (
    <>
      {values.money_tender === 'cash' && (
        <RowGroup>
          <MoneyField
            isRow
            control={form.control}
            name="cash_received"
            label={t('sales.cashReceived')}
            placeholder={t('sales.checkout.exactAmount')}
            currency={values.cash_received && currency}
          />
          {change !== null && (
            <ValueRow label={t('sales.change')} value={formatMoney(change, currency)} />
          )}
        </RowGroup>
      )}
      {canIssueInvoice && (
        <RowGroup>
          <SwitchField
            control={form.control}
            name="should_issue_invoice"
            title={t('sales.invoice.issue')}
          />
          {values.should_issue_invoice && (
            <TextField
              isRow
              control={form.control}
              name="buyer_tax_id"
              label={t('sales.invoice.taxId')}
              placeholder={t('common.optional')}
              maxLength={MAX_TAX_ID_LENGTH}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
