import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { systemSharing } from './sharing';
import type { Printer } from './types';
import { PAGE_MARGIN_POINTS } from '../utils/documents/layout';

/** A4 in points; the default is US Letter. Only iOS reads `margins`, and Android reads `@page`. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
};

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const systemPrinter: Printer = {
  async printDocument({ html }) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
    }
  },

  async sharePdf({ title, html }) {
    // The generated file has a random name, which the recipient would see.
    const generatedFile = new File((await printToFileAsync({ html, ...PAGE_OPTIONS })).uri);
    const content = await generatedFile.bytes();
    generatedFile.delete();
    await systemSharing.shareFile({
      name: title,
      extension: 'pdf',
      mimeType: 'application/pdf',
      content,
    });
  },
};
