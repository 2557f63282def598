import { toString as encodeQrCode } from 'qrcode';

import { SafeHtml } from './html';

/** Returns an SVG element as wide as its container. `text` appears in it only as a path. */
export async function renderQrCode(text: string): Promise<SafeHtml> {
  return new SafeHtml(await encodeQrCode(text, { type: 'svg' }));
}
