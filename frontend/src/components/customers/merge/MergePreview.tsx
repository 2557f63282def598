import { useTranslation } from 'react-i18next';

import type { CustomerMergePreview } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatPhone } from '../../../utils/phone';
import { formatUsesLeft, formatValidity } from '../../../utils/sales/prepaid';
import { joinDetails, preventWrapping } from '../../../utils/text';
import { formatDate, getLocalTime } from '../../../utils/time';
import { Avatar, Banner, ChoiceRow, ListRow, RowGroup, Section, ValueRow } from '../../ui';

interface MergePreviewProps {
  preview: CustomerMergePreview;
  onSelectKept(customerId: string): void;
}

export function MergePreview({ preview, onSelectKept }: MergePreviewProps) {
  const { t } = useTranslation();
  const { brand, timezone } = useBranch();
  const { result } = preview;
  // Sorted, so that the rows stay in position when the other one is selected.
  const customers = [preview.customer, preview.duplicate].sort((first, second) =>
    first.id.localeCompare(second.id),
  );

  return (
    <>
      <Section title={t('customerMerge.keep')}>
        <RowGroup>
          {customers.map(({ id, name, phone, email, created_at }) => (
            <ChoiceRow
              key={id}
              role="radio"
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinDetails(
                phone && formatPhone(phone, brand.phone_region),
                email,
                t('customerMerge.since', {
                  date: preventWrapping(
                    formatDate(getLocalTime(created_at, timezone).date, 'dayMonthYear'),
                  ),
                }),
              )}
              isSelected={id === result.id}
              onPress={() => onSelectKept(id)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('customerMerge.moves')}>
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={t('customerMerge.appointments')}
            value={String(preview.appointment_count)}
          />
          <ListRow
            icon="receipt-outline"
            title={t('customerMerge.orders')}
            value={String(preview.order_count)}
          />
          {preview.contract_count > 0 && (
            <ListRow
              icon="document-text-outline"
              title={t('customerMerge.contracts')}
              value={String(preview.contract_count)}
            />
          )}
          {preview.balances.map((balance) => (
            <ListRow
              key={balance.id}
              icon="ticket-outline"
              title={balance.name}
              subtitle={formatValidity(balance)}
              value={formatUsesLeft(balance)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('customerMerge.result')}>
        <RowGroup>
          <ValueRow label={t('customers.form.name')} value={result.name} />
          {result.phone && (
            <ValueRow
              label={t('customers.form.phone')}
              value={formatPhone(result.phone, brand.phone_region)}
            />
          )}
          {result.email && <ValueRow label={t('customers.form.email')} value={result.email} />}
          {result.coach_name && (
            <ValueRow label={t('customers.form.coach')} value={result.coach_name} />
          )}
          {result.notes && <ValueRow label={t('customers.form.notes')} value={result.notes} />}
        </RowGroup>
      </Section>
      {result.is_opted_out && <Banner tone="neutral" title={t('customerMerge.optedOut')} />}
    </>
  );
}
