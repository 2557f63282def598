import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { InvoiceResponse, OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { useDocumentActions } from '../../../hooks/useDocumentActions';
import { spacing } from '../../../theme';
import { buildInvoiceDocument } from '../../../utils/documents/invoice';
import { formatMoney } from '../../../utils/money';
import { formatDeduction, formatLineName } from '../../../utils/sales/orders';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import {
  AppText,
  BrandLogo,
  Button,
  Card,
  ListRow,
  Row,
  Stack,
  StatusPill,
  ValueRow,
} from '../../ui';
import { TotalRow } from '../TotalRow';

/** The invoice as it was issued, with the buttons that print and share it. */
export function InvoiceCard({ invoice, order }: { invoice: InvoiceResponse; order: OrderDetail }) {
  const { t } = useTranslation();
  const { brand, timezone } = useBranch();
  const { currency } = invoice;
  const seller = {
    brand: { ...brand, name: invoice.brand_name },
    branch: { name: invoice.branch_name, address: invoice.branch_address },
  };
  const actions = useDocumentActions(() => buildInvoiceDocument(invoice, order, timezone), seller);

  return (
    <>
      <Card style={styles.card}>
        <ListRow
          leading={<BrandLogo brand={seller.brand} />}
          title={invoice.brand_name}
          subtitle={joinDetails(invoice.branch_name, invoice.branch_address)}
        />
        <Divider bold />
        <Row gap="md" style={styles.block}>
          <Stack isFlexible>
            <AppText variant="label" color="onSurfaceVariant">
              {t('sales.invoice.title')}
            </AppText>
            <AppText variant="title" selectable>
              {invoice.number}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {formatDateTime(invoice.issued_at, timezone, 'dayMonthYear')}
            </AppText>
          </Stack>
          {invoice.voided_at && <StatusPill tone="error" label={t('sales.statuses.void')} />}
        </Row>
        <Divider bold />
        <Stack>
          {invoice.seller_tax_id !== '' && (
            <ValueRow label={t('business.branch.sellerTaxId')} value={invoice.seller_tax_id} />
          )}
          <ValueRow label={t('sales.customer')} value={order.customer_name} />
          {invoice.buyer_tax_id && (
            <ValueRow label={t('sales.invoice.taxId')} value={invoice.buyer_tax_id} />
          )}
          {invoice.lines.map((line, index) => (
            <ValueRow
              key={index}
              label={formatLineName(line)}
              value={formatMoney(line.amount, currency)}
            />
          ))}
          {isPositiveAmount(invoice.discount) && (
            <ValueRow
              label={t('sales.discount.title')}
              value={formatDeduction(invoice.discount, currency)}
            />
          )}
        </Stack>
        <Divider bold />
        <Stack style={styles.block}>
          <TotalRow variant="title" text={formatMoney(invoice.total, currency)} />
        </Stack>
      </Card>
      <Row gap="sm">
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('sales.invoice.print')}
          isFlexible
          isLoading={actions.isPrinting}
          onPress={actions.printDocument}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('documents.sharePdf')}
          isFlexible
          isLoading={actions.isSharing}
          onPress={actions.sharePdf}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  block: { paddingVertical: spacing.xs },
});
