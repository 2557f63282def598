import { listAuditFacts } from './auditDetails';

const BRANCH = { currency: 'TWD', timezone: 'Asia/Taipei' };

function listTexts(details) {
  return listAuditFacts(details, BRANCH).map(({ label, text }) => `${label}: ${text}`);
}

test('an update lists the name and the changed values', () => {
  const before = { name: 'Central', address: '2 Station Square', tax_id: '' };

  expect(listTexts({ before, after: { ...before, tax_id: '24536806' } })).toEqual([
    'Name: Central',
    'Tax ID: None → 24536806',
  ]);
});

test('a role update lists what was allowed and what was taken away', () => {
  const details = {
    before: { permissions: ['orders_void', 'punches_own'] },
    after: { permissions: ['orders_refund', 'punches_own'] },
  };

  expect(listTexts(details)).toEqual(['Allowed: Refund orders', 'Taken away: Void orders']);
});

test('a deleted punch is shown in the time zone of the branch', () => {
  expect(listTexts({ before: { punched_at: '2027-03-02T01:00:00Z' } })).toEqual([
    'Time: Tue 2 Mar, 09:00',
  ]);
});

test('ids and values of an unknown shape are left out', () => {
  expect(listTexts({ customer_id: 'id', kind: 'appointment', tender: null })).toEqual([]);
});
