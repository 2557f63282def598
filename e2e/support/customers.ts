import type { Actor } from './business';

export function addCustomer({ api }: Actor, name: string, fields = {}) {
  return api.post('/customers', { name, phone: '', ...fields });
}
