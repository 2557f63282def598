import { screen } from '@testing-library/react-native';

import { ClassRosterScreen } from './ClassRosterScreen';
import { buildAppointment, buildClassSession } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { stubServer } from '../../../test/server';

const seat = { ...buildAppointment('10:00', '11:00'), payment_status: 'unpaid' };
const entry = { id: 'entry', customer_name: 'Ivy Lin', created_at: '2027-03-01T10:00:00+08:00' };

async function renderRoster(overrides, membership) {
  const details = { price: '600', later_session_count: 0, seats: [seat], waitlist: [entry] };
  stubServer(() => ({
    data: { ...buildClassSession({ booked_count: 1 }), ...details, ...overrides },
  }));
  await renderScreen(<ClassRosterScreen route={{ params: { classSessionId: 'class' } }} />, {
    membership,
  });
  await screen.findByText('Hana Sato');
}

test('a free seat can be given to someone on the waitlist', async () => {
  await renderRoster({ capacity: 2 });

  expect(screen.getByRole('button', { name: 'Give seat' })).toBeOnTheScreen();
});

test('a full class offers no seat to the waitlist', async () => {
  await renderRoster({ capacity: 1 });

  expect(screen.queryByRole('button', { name: 'Give seat' })).toBeNull();
});

test('without the cancel permission nothing can be removed or cancelled', async () => {
  await renderRoster({}, { permissions: ['appointments_own'] });

  expect(screen.queryAllByRole('button', { name: /Remove|Cancel class/ })).toEqual([]);
});
