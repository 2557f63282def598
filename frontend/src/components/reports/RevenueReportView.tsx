import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Breakdown } from './Breakdown';
import { ReportFrame } from './ReportFrame';
import { SummaryCard } from './SummaryCard';
import { TeamBreakdowns } from './TeamBreakdowns';
import type { ItemRevenue, RevenueReport } from '../../api/generated';
import { getRevenueReportOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useRecordLinks } from '../../hooks/reports/useRecordLinks';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';
import { formatMoney } from '../../utils/money';
import { formatDeduction, orderKindModules } from '../../utils/sales/orders';
import { ListRow, RowGroup } from '../ui';
import { PrepaidReportRow } from './PrepaidReportRow';

export function RevenueReportView({ selection }: { selection: ReportSelection }) {
  const { t } = useTranslation();
  const { hasModule } = useBranch();
  const query = useQuery(getRevenueReportOptions(selection.request));
  const { getOrdersLink, getAppointmentsLink } = useRecordLinks(selection);

  function getItemLink({ period }: RevenueReport, { kind, id, name }: ItemRevenue) {
    if (kind === 'service') {
      return getAppointmentsLink(
        { ...period, service_id: id, statuses: ['completed'] },
        name ? { name } : undefined,
      );
    }
    return kind !== 'other' && hasModule(orderKindModules[kind])
      ? getOrdersLink(period, { kind })
      : undefined;
  }

  function renderReport(report: RevenueReport) {
    const { period, currency } = report;
    const getFigure = ({ revenue }: { revenue: string }) => ({
      size: Number(revenue),
      valueText: formatMoney(revenue, currency),
    });
    return (
      <>
        <SummaryCard
          title={t('reports.revenue.figure')}
          scopeLabel={selection.scope.label}
          valueText={formatMoney(report.revenue, currency)}
          comparison={report}
          days={report.by_day.map((day) => ({ date: day.date, ...getFigure(day) }))}
          formatAxisValue={(size) => formatMoney(String(size), currency)}
          getDayLink={getOrdersLink}
        />
        <RowGroup>
          <ListRow
            title={t('reports.revenue.taken')}
            subtitle={t('reports.revenue.paymentCount', { count: report.payment_count })}
            value={formatMoney(report.taken, currency)}
            onPress={getOrdersLink(period)}
          />
          {Number(report.refunded) > 0 && (
            <ListRow
              title={t('reports.revenue.refunded')}
              value={formatDeduction(report.refunded, currency)}
            />
          )}
        </RowGroup>
        <PrepaidReportRow />
        <TeamBreakdowns
          report={report}
          selection={selection}
          getFigure={getFigure}
          getStaffLink={({ id }) => getOrdersLink(period, { staffId: id })}
        />
        <Breakdown
          title={t('reports.revenue.byTender')}
          rows={report.by_tender.map((row) => ({
            id: row.tender,
            name: t(`sales.tenders.${row.tender}`),
            ...getFigure(row),
            onPress: getOrdersLink(period, { tender: row.tender }),
          }))}
        />
        <Breakdown
          title={t('reports.revenue.byItem')}
          rows={report.by_item.map((row) => ({
            id: row.id ?? row.kind,
            name: row.name ?? t('reports.revenue.otherItems'),
            ...getFigure(row),
            onPress: getItemLink(report, row),
          }))}
        />
      </>
    );
  }

  return (
    <ReportFrame
      selection={selection}
      query={query}
      isEmpty={(report) => report.by_staff.length === 0}
    >
      {renderReport}
    </ReportFrame>
  );
}
