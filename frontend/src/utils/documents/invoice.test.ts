import { buildInvoiceDocument } from './invoice';

const INVOICE = {
  number: 'RIV-000128',
  buyer_tax_id: null,
  currency: 'TWD',
  lines: [],
  subtotal: '1800.00',
  discount: '300.00',
  total: '1500.00',
  issued_at: '2027-03-01T23:30:00Z',
  voided_at: null,
};

function renderInvoice(overrides = {}, customer_name = 'Grace Liu') {
  const order = { customer_name, tender: 'cash' };
  return buildInvoiceDocument({ ...INVOICE, ...overrides }, order, 'Asia/Taipei').body.markup;
}

test('markup in the customer’s name, a line and the tax ID stays text', () => {
  const text = '<img src=x>';
  const lines = [{ name: text, quantity: 1, unit_price: '1800', amount: '1800' }];

  const markup = renderInvoice({ lines, buyer_tax_id: text }, text);

  expect(markup.match(/&#60;img src=x&#62;/g)).toHaveLength(3);
  expect(markup).not.toContain(text);
});

test('the time of issue is the branch’s', () => {
  expect(renderInvoice()).toContain('2 Mar 2027, 07:30');
});

test('a void invoice says so', () => {
  expect(renderInvoice({ voided_at: '2027-03-02T01:00:00Z' })).toContain('Void');
});
