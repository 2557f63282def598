/** The page and the letterhead that every printed document shares. */
import { html, SafeHtml } from './html';
import type { PrintableDocument } from '../../adapters/types';
import type { BranchResponse, BrandResponse } from '../../api/generated';
import { getLanguage } from '../../i18n';
import { createColors, getReadableTextColor } from '../../theme/colors';
import { getInitials } from '../names';
import { joinDetails } from '../text';

export const PAGE_MARGIN_POINTS = 42;

export interface DocumentContent {
  /** Also the name of the PDF file. */
  title: string;
  body: SafeHtml;
  /** Constant CSS. It can use --brand, --on-brand, --accent (readable on white), --muted and --line. */
  styles: string;
}

export interface Letterhead {
  brand: Pick<BrandResponse, 'name' | 'primary_color'>;
  branch: Pick<BranchResponse, 'name' | 'address'>;
  /** Null draws the brand's initial instead. */
  logoDataUri: string | null;
}

const BASE_STYLES = `
  @page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: var(--text); font: 15px/1.45 system-ui, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  .muted { color: var(--muted); }
  .letterhead { display: flex; align-items: center; gap: 16px; margin-bottom: 28px; }
  .letterhead strong { font-size: 22px; }
  .logo { flex: none; width: 60px; height: 60px; border-radius: 16px; object-fit: contain; }
  .monogram { background: var(--brand); color: var(--on-brand); font-size: 28px; font-weight: 700; line-height: 60px; text-align: center; }
`;

function renderLetterhead({ brand, branch, logoDataUri }: Letterhead): SafeHtml {
  const logo = logoDataUri
    ? html`<img class="logo" src="${logoDataUri}" alt="${brand.name}" />`
    : html`<div class="logo monogram">${getInitials(brand.name, 1)}</div>`;
  return html`<header class="letterhead">
    ${logo}
    <div>
      <strong>${brand.name}</strong>
      <p class="muted">${joinDetails(branch.name, branch.address)}</p>
    </div>
  </header>`;
}

export function buildDocument(
  { title, body, styles }: DocumentContent,
  letterhead: Letterhead,
): PrintableDocument {
  const brandColor = letterhead.brand.primary_color;
  const colors = createColors(brandColor, false);
  const colorVariables = [
    `--brand: ${brandColor}`,
    `--on-brand: ${getReadableTextColor(brandColor)}`,
    `--accent: ${colors.primary}`,
    `--text: ${colors.onSurface}`,
    `--muted: ${colors.onSurfaceVariant}`,
    `--line: ${colors.outlineVariant}`,
  ].join('; ');

  const page = html`<!doctype html>
    <html lang="${getLanguage()}" style="${colorVariables}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new SafeHtml(`<style>${BASE_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${renderLetterhead(letterhead)}${body}
      </body>
    </html>`;
  return { title, html: page.markup };
}
