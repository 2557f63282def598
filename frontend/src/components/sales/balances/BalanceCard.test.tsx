import { screen } from '@testing-library/react-native';

import { BalanceCard } from './BalanceCard';
import { buildBalance } from '../../../../test/builders';
import { renderScreen } from '../../../../test/render';

function renderCard(overrides, membership = {}) {
  return renderScreen(<BalanceCard balance={buildBalance(overrides)} onTransfer={jest.fn()} />, {
    membership,
  });
}

test.each([
  ['2027-03-08', 'Expires in 6 days'],
  ['2027-03-03', 'Expires tomorrow'],
  ['2027-03-02', 'Expires today'],
  ['2027-03-01', 'Expired'],
])('a balance loaded as expiring on %s reads "%s"', async (expires_on, expectedText) => {
  await renderCard({ state: 'expiring', expires_on });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a usable ticket offers a transfer', async () => {
  await renderCard({ kind: 'ticket' });

  expect(screen.getByRole('button', { name: 'Transfer' })).toBeOnTheScreen();
});

test.each([
  ['a program', { kind: 'program' }, {}],
  ['a used-up ticket', { kind: 'ticket', state: 'used_up', uses_left: 0 }, {}],
  ['a coach', { kind: 'ticket' }, { permissions: ['customers_own'] }],
])('no transfer is offered for %s', async (_name, overrides, membership) => {
  await renderCard(overrides, membership);

  expect(screen.queryByRole('button', { name: 'Transfer' })).toBeNull();
});
