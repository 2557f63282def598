import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RowFigure } from './Breakdown';
import { ReportFrame } from './ReportFrame';
import { SummaryCard } from './SummaryCard';
import { TeamBreakdowns } from './TeamBreakdowns';
import type { AttendanceReport, AttendanceTotals } from '../../api/generated';
import { getAttendanceReportOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useRecordLinks } from '../../hooks/reports/useRecordLinks';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';
import {
  describeOpenItems,
  describeOvertimeAndLeave,
  formatDayCount,
  formatHours,
} from '../../utils/attendance/text';
import { joinDetails } from '../../utils/text';
import { ListRow, RowGroup } from '../ui';

const MINUTES_PER_HOUR = 60;

function hasNoActivity(totals: AttendanceTotals): boolean {
  return [
    totals.worked_minutes,
    totals.approved_overtime_minutes,
    totals.leave_day_count,
    totals.absent_day_count,
    totals.unpaired_day_count,
  ].every((total) => total === 0);
}

function getFigure(totals: AttendanceTotals): RowFigure {
  return {
    size: totals.worked_minutes,
    valueText: formatHours(totals.worked_minutes),
    details: joinDetails(describeOvertimeAndLeave(totals), describeOpenItems(totals)),
  };
}

export function AttendanceReportView({ selection }: { selection: ReportSelection }) {
  const { t } = useTranslation();
  const query = useQuery(getAttendanceReportOptions(selection.request));
  const { getAttendanceLink } = useRecordLinks(selection);

  return (
    <ReportFrame<AttendanceReport> selection={selection} query={query} isEmpty={hasNoActivity}>
      {(report) => (
        <>
          <SummaryCard
            title={t('reports.attendance.figure')}
            scopeLabel={selection.scope.label}
            valueText={formatHours(report.worked_minutes)}
            comparison={report}
            days={report.by_day.map(({ date, worked_minutes }) => ({
              date,
              size: worked_minutes / MINUTES_PER_HOUR,
              valueText: formatHours(worked_minutes),
            }))}
            formatAxisValue={(hours) => formatHours(hours * MINUTES_PER_HOUR)}
          />
          <RowGroup>
            <ListRow
              title={t('reports.attendance.overtime')}
              value={formatHours(report.approved_overtime_minutes)}
            />
            <ListRow
              title={t('attendance.totals.leave')}
              value={formatDayCount(report.leave_day_count)}
            />
            <ListRow
              title={t('reports.attendance.absences')}
              value={formatDayCount(report.absent_day_count)}
            />
          </RowGroup>
          <TeamBreakdowns
            report={report}
            selection={selection}
            getFigure={getFigure}
            getStaffLink={({ id }) => getAttendanceLink(id)}
          />
        </>
      )}
    </ReportFrame>
  );
}
