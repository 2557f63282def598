import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '../../adapters/types';
import { buildUploadOptions, MAX_UPLOAD_BYTES } from '../../api/client';
import { getErrorMessage } from '../../api/errors';
import { inspectImportFile } from '../../api/generated/sdk.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBranch } from '../../contexts/BranchContext';

/** Picks a file and has the server read its columns. */
export function useImportFile() {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const { path } = useBranch();
  const [errorMessage, setErrorMessage] = useState<string>();

  const inspection = useMutation({
    async mutationFn(file: PickedDocument) {
      const { data: layout } = await inspectImportFile({ path, ...buildUploadOptions(file) });
      return { file, layout };
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  async function pickFile(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await documentPicker.pickDocument();
      if (file?.byteCount && file.byteCount > MAX_UPLOAD_BYTES) {
        setErrorMessage(t('imports.file.tooLarge'));
      } else if (file) {
        inspection.mutate(file);
      }
    } catch {
      setErrorMessage(t('imports.file.pickerFailed'));
    }
  }

  return {
    upload: inspection.data,
    errorMessage,
    isReading: inspection.isPending,
    pickFile,
    clearFile: inspection.reset,
  };
}
