import { html } from './html';
import type { DocumentContent } from './layout';
import { renderQrCode } from './qrCode';
import type { IdCard } from '../../api/generated';
import { i18n } from '../../i18n';
import { encodeIdCard } from '../codes';
import { getInitials } from '../names';
import { formatList, joinDetails } from '../text';

// 54 × 85.6 mm is the ID-1 size of bank cards and badge holders.
const STYLES = `
  .card { display: flex; flex-direction: column; align-items: center; width: 54mm; min-height: 85.6mm; margin: 16mm auto 6mm; padding-bottom: 3mm; overflow: hidden; border: 1px solid var(--muted); border-radius: 3mm; font-size: 8pt; line-height: 1.2; text-align: center; }
  .card h1, .card p { padding: 0 3mm; }
  .band { align-self: stretch; padding: 4mm 3mm 14mm; background: var(--brand); color: var(--on-brand); font-size: 10pt; font-weight: 600; }
  .photo { width: 24mm; height: 24mm; margin: -11mm 0 1mm; border: 1mm solid white; border-radius: 50%; background: var(--line); object-fit: cover; font-size: 20pt; font-weight: 600; line-height: 22mm; }
  h1 { font-size: 12pt; }
  .qr-code { width: 28mm; margin-top: auto; line-height: 0; }
  .cutting-hint { text-align: center; }
`;

export function describePosition({ role_names, branch }: IdCard): string {
  return joinDetails(formatList(role_names), branch.name);
}

export async function buildIdCardDocument(
  card: IdCard,
  photoUri: string | undefined,
): Promise<DocumentContent> {
  const photo = photoUri
    ? html`<img class="photo" src="${photoUri}" alt="${card.name}" />`
    : html`<div class="photo">${getInitials(card.name, 2)}</div>`;
  const body = html`<div class="card">
      <div class="band">${card.brand.name}</div>
      ${photo}
      <h1>${card.name}</h1>
      <p class="muted">${describePosition(card)}</p>
      <div class="qr-code">${await renderQrCode(encodeIdCard(card.employee_id))}</div>
      <p>${i18n.t('identity.card.number', { number: card.employee_number })}</p>
    </div>
    <p class="cutting-hint muted">${i18n.t('identity.card.cuttingHint')}</p>`;
  return { title: joinDetails(i18n.t('identity.card.title'), card.name), body, styles: STYLES };
}
