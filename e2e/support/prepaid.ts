import type { Actor } from './business';

/** Adds a ticket product of 4 uses for every service, unless `fields` say otherwise. */
export function addProduct({ api }: Actor, fields = {}) {
  return api.post('/products', {
    kind: 'ticket',
    name: 'Stretch ticket',
    price: '4000',
    use_count: 4,
    validity_days: 90,
    service_keys: [],
    ...fields,
  });
}

/** Sells a new 4-use ticket for cash with an invoice, and returns the order. */
export async function sellTicket(seller: Actor, customerId: string) {
  const product = await addProduct(seller);
  return seller.api.post('/checkout', {
    customer_id: customerId,
    product_id: product.id,
    expected_total: product.price,
    payment: { tender: 'cash', should_issue_invoice: true },
  });
}
