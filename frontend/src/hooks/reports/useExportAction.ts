import { useTranslation } from 'react-i18next';

import { type ExportDefinition, useExport } from '../exports/useExport';

/** Returns the section action that starts the export, or undefined without the permission. */
export function useExportAction(definition: ExportDefinition) {
  const { t } = useTranslation();
  const { canExport, isExporting, startExport } = useExport(definition);
  const label = t(isExporting ? 'exports.inProgress' : 'exports.action');
  return canExport ? { label, isDisabled: isExporting, onPress: startExport } : undefined;
}
