import { useTranslation } from 'react-i18next';

import { Breakdown, type RowFigure } from './Breakdown';
import { exportReport } from '../../api/generated';
import { useExportAction } from '../../hooks/reports/useExportAction';
import type { ReportSelection } from '../../hooks/reports/useReportSelection';

interface TeamBreakdownsProps<Row> {
  report: { by_branch: Row[]; by_staff: Row[] };
  selection: ReportSelection;
  getFigure(row: NoInfer<Row>): RowFigure;
  getStaffLink(row: Row): (() => void) | undefined;
}

/** The breakdowns that every report has: by branch, if it covers several, and by staff. */
export function TeamBreakdowns<Row extends { id: string; name: string }>({
  report,
  selection,
  getFigure,
  getStaffLink,
}: TeamBreakdownsProps<Row>) {
  const { t } = useTranslation();
  const { group, scope, month, request } = selection;
  const exportAction = useExportAction({
    nameParts: [t(`reports.groups.${group}`), month, scope.label],
    sendRequest: (options) =>
      exportReport({ ...options, path: { ...options.path, group }, query: request.query }),
  });
  return (
    <>
      {scope.branchIds && (
        <Breakdown
          title={t('reports.byBranch')}
          rows={report.by_branch.map((row) => ({
            ...row,
            ...getFigure(row),
            onPress: () => selection.showBranch(row),
          }))}
        />
      )}
      <Breakdown
        title={t('reports.byStaff')}
        hasAvatars
        action={exportAction}
        rows={report.by_staff.map((row) => ({
          ...row,
          ...getFigure(row),
          onPress: getStaffLink(row),
        }))}
      />
    </>
  );
}
