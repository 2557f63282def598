import type { Sharing } from '../../src/adapters/types';

export function openInNewTab(content: string, mimeType: string): void {
  window.open(URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` })));
}

/** Shared text opens in a new tab, and a shared file is downloaded. */
export const sharing: Sharing = {
  shareText: async (message) => openInNewTab(message, 'text/plain'),

  async shareFile({ name, extension, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = `${name}.${extension}`;
    link.click();
  },
};
