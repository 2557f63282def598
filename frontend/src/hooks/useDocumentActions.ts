import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PrintableDocument } from '../adapters/types';
import { fetchDataUri } from '../api/dataUri';
import { useAdapters } from '../contexts/AdaptersContext';
import { useBranch } from '../contexts/BranchContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { buildDocument, type DocumentContent, type Letterhead } from '../utils/documents/layout';

/**
 * Prints a document under the current branch's letterhead, or shares it as a PDF.
 * A document that stores its own `issuer` passes it, so that a reprint does not change.
 */
export function useDocumentActions(
  buildContent: () => DocumentContent | Promise<DocumentContent>,
  issuer?: Pick<Letterhead, 'brand' | 'branch'>,
) {
  const { t } = useTranslation();
  const { printer } = useAdapters();
  const currentBranch = useBranch();
  const brand = { ...currentBranch.brand, ...issuer?.brand };
  const branch = issuer?.branch ?? currentBranch.branch;
  const { showToast } = useFeedback();

  async function prepareDocument(): Promise<PrintableDocument> {
    // Offline, the document still prints, with the brand's initial in place of its logo.
    const logoDataUri =
      brand.logo_file_id &&
      (await fetchDataUri(`/public/files/${brand.logo_file_id}`).catch(() => null));
    return buildDocument(await buildContent(), { brand, branch, logoDataUri });
  }

  const printing = useMutation({
    mutationFn: async () => printer.printDocument(await prepareDocument()),
    onError: () => showToast({ title: t('documents.printFailed'), isError: true }),
  });
  const sharing = useMutation({
    mutationFn: async () => printer.sharePdf(await prepareDocument()),
    onError: () => showToast({ title: t('documents.shareFailed'), isError: true }),
  });

  return {
    printDocument: () => printing.mutate(),
    sharePdf: () => sharing.mutate(),
    isPrinting: printing.isPending,
    isSharing: sharing.isPending,
  };
}
