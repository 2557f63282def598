import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrepaidKind } from '../../api/generated';
import { BalancesTab, OrdersTab } from '../../components/sales/balances/SalesTabs';
import { ProductsTab } from '../../components/sales/products/ProductsTab';
import { ScreenHeader, SegmentedControl } from '../../components/ui';
import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { spacing } from '../../theme';

const tabComponents = { balances: BalancesTab, orders: OrdersTab, products: ProductsTab };

type PrepaidTab = keyof typeof tabComponents;

export function ProgramsScreen() {
  return <PrepaidScreen kind="program" />;
}

export function TicketsScreen() {
  return <PrepaidScreen kind="ticket" />;
}

function PrepaidScreen({ kind }: { kind: PrepaidKind }) {
  const { t } = useTranslation();
  const { canReadBalances, canReadOrders } = usePrepaidAccess();
  const [selectedTab, setSelectedTab] = useState<PrepaidTab>('balances');
  const tabs = (
    [canReadBalances && 'balances', canReadOrders && 'orders', 'products'] as const
  ).filter((name) => name !== false);
  const tab = tabs.includes(selectedTab) ? selectedTab : 'products';
  const TabComponent = tabComponents[tab];

  const header = (
    <>
      <ScreenHeader title={t(`prepaid.${kind}.title`)} />
      {tabs.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`prepaid.tabs.${value}`) }))}
            value={tab}
            onChange={setSelectedTab}
          />
        </View>
      )}
    </>
  );
  return <TabComponent kind={kind} header={header} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
