import { bookAppointment, type Business } from './business';

const CASH_WITH_INVOICE = { tender: 'cash', should_issue_invoice: true };

/** Books Hana Sato at 09:00 and takes cash with an invoice. Returns the order. */
export async function createPaidVisit(business: Business) {
  const appointment = await bookAppointment(business, '09:00');
  return business.owner.api.post('/checkout', {
    appointment_id: appointment.id,
    expected_total: appointment.price,
    payment: CASH_WITH_INVOICE,
  });
}

/** Adds "Starter pack": 10 sessions for 3000. */
export function createProgram({ owner }: Business) {
  return owner.api.post('/products', {
    kind: 'program',
    name: 'Starter pack',
    price: '3000',
    use_count: 10,
    validity_days: 90,
    service_keys: [],
  });
}

/** Sells a new program for cash. Returns the order. */
export async function createProgramSale(business: Business, customerId: string) {
  const program = await createProgram(business);
  return business.owner.api.post('/checkout', {
    customer_id: customerId,
    product_id: program.id,
    expected_total: program.price,
    payment: CASH_WITH_INVOICE,
  });
}
