import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Breakdown, type RowFigure } from './Breakdown';
import { ReportFrame } from './ReportFrame';
import { SummaryCard } from './SummaryCard';
import { TeamBreakdowns } from './TeamBreakdowns';
import { type AppointmentsReport, AppointmentStatus } from '../../api/generated';
import { getAppointmentsReportOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useRecordLinks } from '../../hooks/reports/useRecordLinks';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';
import { formatAppointmentSubject, formatCount, formatPercent } from '../../utils/reports/text';
import { ListRow, RowGroup } from '../ui';

const COUNTED_STATUSES = Object.values(AppointmentStatus).filter(
  (status) => status !== 'cancelled',
);

type Counts = { appointment_count: number; no_show_percent?: number | null };

export function AppointmentsReportView({ selection }: { selection: ReportSelection }) {
  const { t } = useTranslation();
  const query = useQuery(getAppointmentsReportOptions(selection.request));
  const { getAppointmentsLink } = useRecordLinks(selection);

  function getFigure({ appointment_count, no_show_percent }: Counts): RowFigure {
    return {
      size: appointment_count,
      valueText: formatCount(appointment_count),
      details: no_show_percent
        ? t('reports.appointments.noShowShare', { percent: formatPercent(no_show_percent) })
        : undefined,
    };
  }

  function renderReport(report: AppointmentsReport) {
    const filter = { ...report.period, statuses: COUNTED_STATUSES };
    return (
      <>
        <SummaryCard
          title={t('reports.appointments.figure')}
          scopeLabel={selection.scope.label}
          valueText={formatCount(report.appointment_count)}
          comparison={report}
          days={report.by_day.map((day) => ({ date: day.date, ...getFigure(day) }))}
          formatAxisValue={formatCount}
          getDayLink={(range) => getAppointmentsLink({ ...filter, ...range })}
        />
        <RowGroup>
          {report.no_show_percent !== null && (
            <ListRow
              title={t('reports.appointments.noShowRate')}
              subtitle={t('reports.appointments.noShowRateHint')}
              value={formatPercent(report.no_show_percent)}
            />
          )}
        </RowGroup>
        <Breakdown
          title={t('reports.appointments.byStatus')}
          rows={report.by_status
            .filter((row) => row.appointment_count > 0)
            .map(({ status, ...counts }) => ({
              id: status,
              name: formatAppointmentSubject({ status }),
              ...getFigure(counts),
              onPress: getAppointmentsLink({ ...filter, statuses: [status] }, { status }),
            }))}
        />
        <Breakdown
          title={t('reports.appointments.bySource')}
          rows={report.by_source.map(({ source, ...counts }) => ({
            id: source,
            name: formatAppointmentSubject({ source }),
            ...getFigure(counts),
            onPress: getAppointmentsLink({ ...filter, source }, { source }),
          }))}
        />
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
      isEmpty={(report) => report.by_staff.length === 0}
    >
      {renderReport}
    </ReportFrame>
  );
}
