import { openInNewTab } from './sharing';
import type { PrintableDocument, Printer } from '../../src/adapters/types';

async function showDocument({ html }: PrintableDocument): Promise<void> {
  openInNewTab(html, 'text/html');
}

/** A document opens in a new tab, from which the browser can print it. */
export const printer: Printer = { printDocument: showDocument, sharePdf: showDocument };
