import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from './BalanceCard';
import type { BalanceSummary } from '../../../api/generated';
import { useCustomerBalances } from '../../../hooks/sales/useCustomerBalances';
import { ENDED_STATES, OUTSTANDING_STATES } from '../../../utils/sales/prepaid';
import { AppText, BlockSkeleton, QueryView, Section } from '../../ui';
import { TransferSheet } from '../tickets/TransferSheet';

/** A customer's outstanding balances, and on request the used-up and expired ones. */
export function CustomerBalances({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const outstandingQuery = useCustomerBalances(customerId, OUTSTANDING_STATES);
  const { data: endedBalances = [] } = useCustomerBalances(customerId, ENDED_STATES);
  const [areEndedVisible, setAreEndedVisible] = useState(false);
  const [ticketToTransfer, setTicketToTransfer] = useState<BalanceSummary>();

  function renderCards(outstandingBalances: BalanceSummary[]) {
    const balances = areEndedVisible
      ? [...outstandingBalances, ...endedBalances]
      : outstandingBalances;
    if (balances.length === 0) {
      return <AppText color="onSurfaceVariant">{t('prepaid.balance.noneUsable')}</AppText>;
    }
    // Between the two refetches, both lists can hold a balance that has just ended.
    return balances.map((balance) => (
      <BalanceCard
        key={`${balance.id} ${balance.state}`}
        balance={balance}
        onTransfer={() => setTicketToTransfer(balance)}
      />
    ));
  }

  const toggleAction = {
    label: t(areEndedVisible ? 'prepaid.balance.hideEnded' : 'prepaid.balance.showEnded'),
    onPress: () => setAreEndedVisible(!areEndedVisible),
  };

  return (
    <Section
      title={t('prepaid.balance.sectionTitle')}
      action={endedBalances.length > 0 ? toggleAction : undefined}
    >
      <QueryView query={outstandingQuery} skeleton={<BlockSkeleton heights={[86]} />}>
        {renderCards}
      </QueryView>
      {ticketToTransfer && (
        <TransferSheet ticket={ticketToTransfer} onClose={() => setTicketToTransfer(undefined)} />
      )}
    </Section>
  );
}
