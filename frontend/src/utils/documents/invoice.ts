import { html, type SafeHtml } from './html';
import type { DocumentContent } from './layout';
import type { InvoiceResponse, OrderSummary } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatMoney } from '../money';
import { formatDeduction } from '../sales/orders';
import { isPositiveAmount } from '../sales/pricing';
import { formatDateTime } from '../time';

const STYLES = `
  .label, th { color: var(--muted); font-size: 12px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }
  .heading { display: flex; align-items: center; justify-content: space-between; padding-top: 24px; border-top: 3px solid var(--accent); }
  h1 { font-size: 36px; line-height: 1.2; }
  .void { padding: 4px 18px; border: 3px solid; border-radius: 10px; font-size: 24px; font-weight: 800; text-transform: uppercase; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 32px; margin: 24px 0 32px; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 12px 0 12px 28px; border-bottom: 1px solid var(--line); text-align: right; white-space: nowrap; }
  th:first-child, td:first-child { width: 100%; padding-left: 0; text-align: left; white-space: normal; }
  .totals { width: 300px; margin: 12px 0 0 auto; break-inside: avoid; }
  .totals p { display: flex; justify-content: space-between; padding: 6px 0; }
  .totals p:last-child { font-size: 22px; font-weight: 700; }
`;

function renderFact(label: string, value: string | null): SafeHtml | null {
  return value
    ? html`<div>
        <p class="label">${label}</p>
        <p>${value}</p>
      </div>`
    : null;
}

function renderTotal(label: string, amountText: string): SafeHtml {
  return html`<p><span>${label}</span><span>${amountText}</span></p>`;
}

function renderLines({ lines, currency }: InvoiceResponse): SafeHtml {
  const rows = lines.map(
    (line) =>
      html`<tr>
        <td>${line.name}</td>
        <td>${line.quantity}</td>
        <td>${formatMoney(line.unit_price, currency)}</td>
        <td>${formatMoney(line.amount, currency)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${i18n.t('sales.line.item')}</th>
        <th>${i18n.t('sales.line.quantity')}</th>
        <th>${i18n.t('sales.line.price')}</th>
        <th>${i18n.t('sales.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function buildInvoiceDocument(
  invoice: InvoiceResponse,
  { customer_name, tender }: Pick<OrderSummary, 'customer_name' | 'tender'>,
  timezone: string,
): DocumentContent {
  const { t } = i18n;
  const { currency } = invoice;
  const facts = [
    renderFact(t('sales.customer'), customer_name),
    renderFact(
      t('sales.invoice.issued'),
      formatDateTime(invoice.issued_at, timezone, 'dayMonthYear'),
    ),
    renderFact(t('sales.paidWith'), tender && t(`sales.tenders.${tender}`)),
    renderFact(t('sales.invoice.taxId'), invoice.buyer_tax_id),
    renderFact(t('business.branch.sellerTaxId'), invoice.seller_tax_id),
  ];
  const totals = [
    isPositiveAmount(invoice.discount) && [
      renderTotal(t('sales.subtotal'), formatMoney(invoice.subtotal, currency)),
      renderTotal(t('sales.discount.title'), formatDeduction(invoice.discount, currency)),
    ],
    renderTotal(t('sales.total'), formatMoney(invoice.total, currency)),
  ];
  const body = html`<main>
    <div class="heading">
      <div>
        <p class="label">${t('sales.invoice.title')}</p>
        <h1>${invoice.number}</h1>
      </div>
      ${invoice.voided_at && html`<p class="void">${t('sales.statuses.void')}</p>`}
    </div>
    <div class="facts">${facts}</div>
    ${renderLines(invoice)}
    <div class="totals">${totals}</div>
  </main>`;
  return { title: t('sales.invoice.numbered', { number: invoice.number }), body, styles: STYLES };
}
