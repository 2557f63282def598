import { html } from './html';
import type { DocumentContent } from './layout';
import type { ContractDetail } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatSigningTime } from '../contracts/signatures';
import { joinDetails } from '../text';

const STYLES = `
  h1 { padding-top: 24px; border-top: 2px solid var(--accent); font-size: 28px; }
  pre { margin: 16px 0 40px; font: inherit; line-height: 1.6; white-space: pre-wrap; }
  .signature { max-width: 360px; break-inside: avoid; }
  .signature img { display: block; max-width: 260px; max-height: 100px; }
  .signature strong { display: block; margin-top: 8px; padding-top: 8px; border-top: 1px solid var(--text); }
`;

export function buildContractDocument(contract: ContractDetail): DocumentContent {
  const { title, text, signer_name, signature_image, origin, branch } = contract;
  const body = html`<h1>${title}</h1>
    <pre>${text}</pre>
    <div class="signature">
      <img src="${signature_image}" alt="${i18n.t('contracts.signing.signature')}" />
      <strong>${signer_name}</strong>
      <p class="muted">${formatSigningTime(contract, branch.timezone)}</p>
      <p class="muted">${i18n.t(`contracts.origins.${origin}`)}</p>
    </div>`;
  return { title: joinDetails(title, signer_name), body, styles: STYLES };
}
