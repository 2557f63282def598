import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { PickedDocument } from '../../adapters/types';
import { buildUploadOptions } from '../../api/client';
import { getFailure } from '../../api/errors';
import type { DateOrder, ErrorResponse, ImportField, ImportFileLayout } from '../../api/generated';
import { commitImportMutation } from '../../api/generated/@tanstack/react-query.gen';
import { previewImport } from '../../api/generated/sdk.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';

/** Holds a file's column mapping, and previews and commits the import with it. */
export function useImportDraft(file: PickedDocument, layout: ImportFileLayout) {
  const { dismissToast, showError } = useFeedback();
  const uploadOptions = { path: useBranch().path, ...buildUploadOptions(file) };
  const [fields, setFields] = useState(layout.columns.map((column) => column.proposed_field));
  // The params of the refusal that asks for the date order.
  const [ambiguousDate, setAmbiguousDate] = useState<ErrorResponse['params']>();

  const preview = useMutation({
    async mutationFn(dateOrder: DateOrder | undefined) {
      const query = { fields, date_order: dateOrder };
      return { query, summary: (await previewImport({ ...uploadOptions, query })).data };
    },
    onMutate: dismissToast,
    onError(error) {
      const { code, params } = getFailure(error);
      if (code === 'import_date_order_required') {
        setAmbiguousDate(params);
      } else {
        showError(error);
      }
    },
  });
  const commit = useMutation({
    ...commitImportMutation(),
    onMutate: dismissToast,
    onError: showError,
  });

  return {
    fields,
    ambiguousDate,
    previewSummary: preview.data?.summary,
    committedSummary: commit.data,
    isPreviewing: preview.isPending,
    isCommitting: commit.isPending,
    setField: (columnIndex: number, newField: ImportField) =>
      setFields(fields.map((field, index) => (index === columnIndex ? newField : field))),
    requestPreview: (dateOrder?: DateOrder) => preview.mutate(dateOrder),
    dismissDateQuestion: () => setAmbiguousDate(undefined),
    clearPreview: preview.reset,
    commitImport(shouldSkipInvalidRows: boolean): void {
      if (preview.data) {
        const query = { ...preview.data.query, should_skip_invalid_rows: shouldSkipInvalidRows };
        commit.mutate({ ...uploadOptions, query });
      }
    },
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
