import { useTranslation } from 'react-i18next';

import { Breakdown } from './Breakdown';
import { exportPrepaidReport, type PrepaidReport } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useExportAction } from '../../hooks/reports/useExportAction';
import { useToday } from '../../hooks/useNow';
import { formatMoney } from '../../utils/money';
import { formatUseCount } from '../../utils/sales/prepaid';
import { AppText, Banner, HeroCard, HeroStats } from '../ui';

export function PrepaidSummary({ report }: { report: PrepaidReport }) {
  const { t } = useTranslation();
  const { brand, hasPermission } = useBranch();
  const exportAction = useExportAction({
    nameParts: [t('reports.prepaid.title'), useToday(), brand.name],
    sendRequest: (options) => exportPrepaidReport(options),
  });

  const stats = [
    { label: t('reports.prepaid.balanceCount'), value: report.balance_count },
    { label: t('reports.prepaid.usesLeft'), value: report.uses_left },
  ];
  return (
    <>
      {!hasPermission('customers_all') && (
        <Banner tone="neutral" title={t('reports.ownCustomers')} />
      )}
      <HeroCard
        label={t('reports.headline', { figure: t('reports.prepaid.figure'), scope: brand.name })}
        footer={<HeroStats stats={stats} />}
      >
        <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(report.outstanding_value, report.currency)}
        </AppText>
      </HeroCard>
      <Breakdown
        title={t('reports.prepaid.byProduct')}
        action={exportAction}
        rows={report.by_product.map((row) => ({
          id: `${row.kind} ${row.name}`,
          name: row.name,
          size: Number(row.outstanding_value),
          valueText: formatMoney(row.outstanding_value, report.currency),
          details: t('reports.prepaid.productDetails', {
            balanceCount: row.balance_count,
            uses: formatUseCount(row.kind, row.uses_left),
          }),
        }))}
      />
    </>
  );
}
