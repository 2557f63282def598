import { togglePermission } from './permissions';

test('ticking all customers also ticks own customers', () => {
  expect(togglePermission([], 'customers_all')).toEqual(['customers_all', 'customers_own']);
});

test('unticking own customers also unticks all customers', () => {
  const permissions = ['customers_all', 'customers_own', 'orders_void'];

  expect(togglePermission(permissions, 'customers_own')).toEqual(['orders_void']);
});
