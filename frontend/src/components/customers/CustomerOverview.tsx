import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeCandidatesSheet } from './merge/MergeCandidatesSheet';
import { UpcomingVisits } from './UpcomingVisits';
import type { CustomerDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useCustomerDeletion } from '../../hooks/customers/useCustomerDeletion';
import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { formatDate, getLocalTime } from '../../utils/time';
import { CustomerMessaging } from '../messaging/CustomerMessaging';
import { CustomerBalances } from '../sales/balances/CustomerBalances';
import { AppText, Card, ListRow, RowGroup, Section, Stack, TextButton, ValueRow } from '../ui';

interface CustomerOverviewProps {
  customer: CustomerDetail;
  onSeeAllVisits(): void;
}

export function CustomerOverview({ customer, onSeeAllVisits }: CustomerOverviewProps) {
  const { t } = useTranslation();
  const { timezone, canUse, hasModule, hasPermission } = useBranch();
  const { canReadBalances } = usePrepaidAccess();
  const deletion = useCustomerDeletion(customer);
  const [isMerging, setIsMerging] = useState(false);
  const createdDate = getLocalTime(customer.created_at, timezone).date;

  return (
    <>
      {customer.notes !== '' && (
        <Section title={t('customers.form.notes')}>
          <Card>
            <AppText selectable>{customer.notes}</AppText>
          </Card>
        </Section>
      )}
      {canReadBalances && <CustomerBalances customerId={customer.id} />}
      {canUse('appointments_own', 'appointments') && (
        <UpcomingVisits customerId={customer.id} onSeeAll={onSeeAllVisits} />
      )}
      <Section title={t('customers.detail.details')}>
        <RowGroup>
          {customer.email && <ValueRow label={t('customers.form.email')} value={customer.email} />}
          <ValueRow
            label={t('customers.form.coach')}
            value={customer.coach_name ?? t('customers.form.noCoach')}
          />
          <ValueRow
            label={t('customers.detail.since')}
            value={formatDate(createdDate, 'monthYear')}
          />
        </RowGroup>
      </Section>
      {hasModule('messaging') && <CustomerMessaging customer={customer} />}
      {hasPermission('customers_merge') && (
        <RowGroup>
          <ListRow
            icon="git-merge-outline"
            title={t('customerMerge.action')}
            onPress={() => setIsMerging(true)}
          />
        </RowGroup>
      )}
      {isMerging && (
        <MergeCandidatesSheet customerId={customer.id} onClose={() => setIsMerging(false)} />
      )}
      {hasPermission('customers_all') && (
        <Stack align="center">
          <TextButton
            color="error"
            label={t('customers.deletion.action')}
            isDisabled={deletion.isPending}
            onPress={deletion.requestDeletion}
          />
        </Stack>
      )}
    </>
  );
}
