import { html } from './html';
import type { DocumentContent } from './layout';
import { renderQrCode } from './qrCode';
import { formatCode } from '../codes';

interface CodePoster {
  title: string;
  subtitle: string;
  qrText: string;
  /** What to type when the QR code cannot be scanned. */
  code: string;
  footnote: string;
}

const STYLES = `
  main { text-align: center; }
  .panel { padding: 44px 40px 56px; border-radius: 36px; background: var(--brand); color: var(--on-brand); }
  h1 { font-size: 64px; font-weight: 800; letter-spacing: -2px; line-height: 1.15; }
  .subtitle { max-width: 420px; margin: 8px auto 32px; font-size: 22px; }
  .qr-code { max-width: 400px; margin: 0 auto; overflow: hidden; border-radius: 24px; line-height: 0; }
  .code { margin-top: 28px; font-size: 36px; font-weight: 700; letter-spacing: 4px; }
  .footnote { font-size: 18px; }
`;

/** A page with one large QR code: a branch's poster, or a customer's check-in pass. */
export async function buildCodePoster({
  title,
  subtitle,
  qrText,
  code,
  footnote,
}: CodePoster): Promise<DocumentContent> {
  const qrCode = await renderQrCode(qrText);
  const body = html`<main>
    <div class="panel">
      <h1>${title}</h1>
      <p class="subtitle">${subtitle}</p>
      <div class="qr-code">${qrCode}</div>
    </div>
    <p class="code">${formatCode(code)}</p>
    <p class="footnote muted">${footnote}</p>
  </main>`;
  return { title, body, styles: STYLES };
}
