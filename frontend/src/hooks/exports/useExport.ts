import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { DOWNLOAD_OPTIONS } from '../../api/client';
import { useAdapters } from '../../contexts/AdaptersContext';
import { type CurrentBranch, useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface ExportDefinition {
  /** They are joined into the file's name. */
  nameParts: string[];
  /** Calls a generated export operation with `options`. */
  sendRequest(
    options: typeof DOWNLOAD_OPTIONS & Pick<CurrentBranch, 'path'>,
  ): Promise<{ data: unknown }>;
}

/** Downloads a spreadsheet and opens the share sheet with it. */
export function useExport({ nameParts, sendRequest }: ExportDefinition) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { path, hasPermission } = useBranch();
  const { showError, showToast } = useFeedback();

  const mutation = useMutation({
    async mutationFn() {
      const { data } = await sendRequest({ ...DOWNLOAD_OPTIONS, path });
      await sharing.shareFile({
        name: nameParts.join(' '),
        extension: 'xlsx',
        mimeType: XLSX_MIME_TYPE,
        content: new Uint8Array(data as ArrayBuffer),
      });
    },
    onError: (error) =>
      isAxiosError(error)
        ? showError(error)
        : showToast({ title: t('documents.shareFailed'), isError: true }),
  });

  return {
    canExport: hasPermission('data_export'),
    isExporting: mutation.isPending,
    startExport: () => mutation.mutate(),
  };
}
