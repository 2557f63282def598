import { useTranslation } from 'react-i18next';

import { useExport } from './useExport';
import { exportReport } from '../../api/generated/sdk.gen';
import type { ReportSelection } from '../reports/useReportSelection';

/** Returns the section action that exports the report, or undefined without the permission. */
export function useReportExport({ group, scope, month, request }: ReportSelection) {
  const { t } = useTranslation();
  const { canExport, isExporting, startExport } = useExport({
    nameParts: [t(`reports.groups.${group}`), month, scope.label],
    sendRequest: (options) =>
      exportReport({ ...options, path: { ...options.path, group }, query: request.query }),
  });
  const label = t(isExporting ? 'exports.inProgress' : 'exports.action');
  return canExport ? { label, isDisabled: isExporting, onPress: startExport } : undefined;
}
