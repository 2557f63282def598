import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ReportFrame } from './ReportFrame';
import { SummaryCard } from './SummaryCard';
import { TeamBreakdowns } from './TeamBreakdowns';
import type { DayPerformance, PerformanceReport } from '../../api/generated';
import { getPerformanceReportOptions } from '../../api/generated/@tanstack/react-query.gen';
import { type AppointmentFilter, useRecordLinks } from '../../hooks/reports/useRecordLinks';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/reports/text';
import { ListRow, RowGroup } from '../ui';

export function PerformanceReportView({ selection }: { selection: ReportSelection }) {
  const { t } = useTranslation();
  const query = useQuery(getPerformanceReportOptions(selection.request));
  const { getAppointmentsLink } = useRecordLinks(selection);

  function renderReport(report: PerformanceReport) {
    const filter: AppointmentFilter = { ...report.period, statuses: ['completed'] };
    const formatAmount = (amount: string) => formatMoney(amount, report.currency);
    const getFigure = ({
      total,
      money,
      prepaid,
      completed_count,
    }: Omit<DayPerformance, 'date'>) => ({
      size: Number(total),
      valueText: formatAmount(total),
      details: t('reports.performance.summary', {
        completedCount: formatCount(completed_count),
        money: formatAmount(money),
        prepaid: formatAmount(prepaid),
      }),
    });
    return (
      <>
        <SummaryCard
          title={t('reports.performance.figure')}
          scopeLabel={selection.scope.label}
          valueText={formatAmount(report.total)}
          comparison={report}
          days={report.by_day.map((day) => ({ date: day.date, ...getFigure(day) }))}
          formatAxisValue={(size) => formatAmount(String(size))}
          getDayLink={(range) => getAppointmentsLink({ ...filter, ...range })}
        />
        <RowGroup>
          <ListRow
            title={t('reports.performance.money')}
            subtitle={t('reports.performance.moneyHint')}
            value={formatAmount(report.money)}
          />
          <ListRow
            title={t('reports.performance.prepaid')}
            subtitle={t('reports.performance.prepaidHint')}
            value={formatAmount(report.prepaid)}
          />
          <ListRow
            title={t('reports.performance.completed')}
            value={formatCount(report.completed_count)}
            onPress={getAppointmentsLink(filter)}
          />
        </RowGroup>
        <TeamBreakdowns
          report={report}
          selection={selection}
          getFigure={getFigure}
          getStaffLink={({ id, name }) =>
            getAppointmentsLink({ ...filter, staff_ids: [id] }, { name })
          }
        />
      </>
    );
  }

  return (
    <ReportFrame
      selection={selection}
      query={query}
      isEmpty={(report) => report.completed_count === 0 && Number(report.total) === 0}
    >
      {renderReport}
    </ReportFrame>
  );
}
