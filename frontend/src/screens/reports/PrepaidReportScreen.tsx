import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListBalancesData } from '../../api/generated';
import {
  getPrepaidReportOptions,
  listBalancesInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { PrepaidSummary } from '../../components/reports/PrepaidSummary';
import { BalanceRow } from '../../components/sales/balances/BalanceRow';
import {
  AppText,
  BlockSkeleton,
  EmptyState,
  PagedList,
  PendingScreen,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
  Stack,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';

const SUBSETS = ['low', 'expiring'] as const;

type Subset = (typeof SUBSETS)[number];

const subsetFilters: Record<Subset, ListBalancesData['query']> = {
  low: { is_low: true },
  expiring: { states: ['expiring'] },
};

export function PrepaidReportScreen() {
  const { t } = useTranslation();
  const { path } = useBranch();
  const [subset, setSubset] = useState<Subset>('low');
  const reportQuery = useQuery(getPrepaidReportOptions({ path }));
  const balancesQuery = usePagedQuery(
    listBalancesInfiniteOptions({ path, query: subsetFilters[subset] }),
  );
  const report = reportQuery.data;
  const title = t('reports.prepaid.title');

  if (!report) {
    return (
      <PendingScreen
        title={title}
        query={reportQuery}
        skeleton={<BlockSkeleton heights={[190, 240, 120]} />}
      />
    );
  }
  if (report.balance_count === 0) {
    return (
      <Screen header={<ScreenHeader title={title} />} query={reportQuery}>
        <EmptyState
          illustration="wallet"
          title={t('reports.prepaid.emptyTitle')}
          message={t('reports.prepaid.emptyMessage')}
        />
      </Screen>
    );
  }

  const summary = (
    <Stack gap="md" style={styles.summary}>
      <PrepaidSummary report={report} />
      <Section title={t('reports.prepaid.renewals')}>
        <SegmentedControl
          options={SUBSETS.map((value) => ({
            value,
            label: t(`reports.prepaid.${value}.label`, { balanceCount: report[`${value}_count`] }),
          }))}
          value={subset}
          onChange={setSubset}
        />
      </Section>
    </Stack>
  );
  const refetchAll = () => Promise.all([reportQuery.refetch(), balancesQuery.refetch()]);

  return (
    <Screen header={<ScreenHeader title={title} />} query={reportQuery} isScrollable={false}>
      <PagedList
        query={{ ...balancesQuery, refetch: refetchAll }}
        header={summary}
        renderRow={(balance) => <BalanceRow balance={balance} />}
        emptyState={
          <AppText color="onSurfaceVariant" align="center">
            {t(`reports.prepaid.${subset}.empty`)}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
