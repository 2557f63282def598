import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BalanceSummary } from '../../api/generated';
import { getBalanceOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BalanceActions } from '../../components/sales/adjustments/BalanceActions';
import { SuspensionBanner } from '../../components/sales/adjustments/SuspensionBanner';
import { BalanceHero } from '../../components/sales/balances/BalanceHero';
import { LedgerRow } from '../../components/sales/balances/LedgerRow';
import { RedemptionSheet } from '../../components/sales/balances/RedemptionSheet';
import { TransferSheet } from '../../components/sales/tickets/TransferSheet';
import {
  BlockSkeleton,
  Button,
  getCurrentData,
  PendingScreen,
  Row,
  RowGroup,
  RowList,
  Screen,
  ScreenHeader,
  Stack,
  ValueRow,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { formatCoveredServices } from '../../utils/sales/prepaid';

export function BalanceDetailScreen({ route }: StaticScreenProps<{ balanceId: string }>) {
  const { t } = useTranslation();
  const { path, hasPermission } = useBranch();
  const { canRedeem, canTransfer } = usePrepaidAccess();
  const query = useQuery(
    getBalanceOptions({ path: { ...path, balance_id: route.params.balanceId } }),
  );
  const [ticketToTransfer, setTicketToTransfer] = useState<BalanceSummary>();
  const [isRedeeming, setIsRedeeming] = useState(false);

  const balance = getCurrentData(query);
  if (!balance) {
    return <PendingScreen query={query} skeleton={<BlockSkeleton heights={[204, 52, 180]} />} />;
  }

  const summary = (
    <Stack gap="md">
      <BalanceHero balance={balance} />
      <SuspensionBanner balance={balance} />
      {hasPermission('balances_adjust') && balance.is_adjustable && (
        <BalanceActions balance={balance} />
      )}
      <RowGroup>
        <ValueRow
          label={t('prepaid.products.services')}
          value={formatCoveredServices(balance.service_names)}
        />
      </RowGroup>
    </Stack>
  );
  const footer = (canTransfer(balance) || canRedeem(balance)) && (
    <Row gap="sm">
      {canTransfer(balance) && (
        <Button
          variant="secondary"
          label={t('prepaid.transfer.action')}
          isFlexible
          onPress={() => setTicketToTransfer(balance)}
        />
      )}
      {canRedeem(balance) && (
        <Button
          label={t(`prepaid.${balance.kind}.redeem`)}
          isFlexible
          onPress={() => setIsRedeeming(true)}
        />
      )}
    </Row>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`prepaid.${balance.kind}.label`)} />}
      footer={footer}
      query={query}
      isScrollable={false}
    >
      <RowList
        header={summary}
        sections={[{ key: 'ledger', title: t('prepaid.balance.history'), items: balance.ledger }]}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <LedgerRow entry={entry} />}
        refetch={query.refetch}
      />
      {ticketToTransfer && (
        <TransferSheet ticket={ticketToTransfer} onClose={() => setTicketToTransfer(undefined)} />
      )}
      {isRedeeming && <RedemptionSheet balance={balance} onClose={() => setIsRedeeming(false)} />}
    </Screen>
  );
}
