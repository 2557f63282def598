import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthMenu } from './MonthMenu';
import { PrepaidReportRow } from './PrepaidReportRow';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';
import { spacing } from '../../theme';
import { formatMonth, shiftMonth } from '../../utils/time';
import {
  Banner,
  BlockSkeleton,
  EmptyState,
  FilterChips,
  type QueryState,
  QueryView,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../ui';

interface ReportFrameProps<Report> {
  selection: ReportSelection;
  query: QueryState<Report>;
  isEmpty(report: Report): boolean;
  children(report: Report): ReactNode;
}

/** The screen around a report: the choice of report, month and branches, and its states. */
export function ReportFrame<Report>({
  selection,
  query,
  isEmpty,
  children,
}: ReportFrameProps<Report>) {
  const { t } = useTranslation();
  const { groups, group, scopes, scope, month, ownScopeNotice, setMonth } = selection;
  const previousMonth = shiftMonth(month, -1);

  const header = (
    <>
      <ScreenHeader
        title={t('reports.title')}
        action={<MonthMenu month={month} onChange={setMonth} />}
      />
      {groups.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={groups.map((value) => ({ value, label: t(`reports.groups.${value}`) }))}
            value={group}
            onChange={selection.setGroup}
          />
        </View>
      )}
      {scopes.length > 1 && (
        <FilterChips
          options={scopes.map((value) => ({ value, label: value.label }))}
          value={scope}
          onChange={selection.setScope}
        />
      )}
    </>
  );
  const emptyState = (
    <>
      <EmptyState
        illustration="stats-chart"
        title={t('reports.emptyTitle', { month: formatMonth(month) })}
        message={t(`reports.${group}.empty`)}
        action={{
          label: t('reports.showMonth', { month: formatMonth(previousMonth, 'month') }),
          onPress: () => setMonth(previousMonth),
        }}
      />
      {group === 'revenue' && <PrepaidReportRow />}
    </>
  );

  return (
    <Screen header={header} query={query}>
      {ownScopeNotice ? <Banner tone="neutral" title={ownScopeNotice} /> : null}
      {/* The key resets the chart's selected day, which another month may not have. */}
      <QueryView
        key={`${month} ${scope.label}`}
        query={query}
        skeleton={<BlockSkeleton heights={[320, 110, 240]} />}
      >
        {(report) => (isEmpty(report) ? emptyState : children(report))}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
