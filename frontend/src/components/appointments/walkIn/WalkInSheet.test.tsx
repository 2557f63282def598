import { screen, userEvent } from '@testing-library/react-native';

import { WalkInSheet } from './WalkInSheet';
import { renderScreen } from '../../../../test/render';
import { stubServer } from '../../../../test/server';

const service = { id: 'stretch', name: 'Stretch', duration_minutes: 45, price: '900' };
const conflict = { code: 'during_break', params: { start_time: '12:00', end_time: '13:00' } };
const busyStaff = [
  { id: 'mia', name: 'Mia Wong', conflict },
  { id: 'jonas', name: 'Jonas Berg', conflict },
];

test('when nobody is free, a reason that all staff share is given once', async () => {
  stubServer(({ url }) => ({
    data: url.endsWith('/catalog') ? { services: [service], resources: [] } : busyStaff,
  }));
  await renderScreen(<WalkInSheet onClose={jest.fn()} />);

  await userEvent.press(await screen.findByRole('radio', { name: 'Stretch' }));

  expect(await screen.findByText('That overlaps the 12:00–13:00 break.')).toBeOnTheScreen();
});
