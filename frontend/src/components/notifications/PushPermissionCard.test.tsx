import { screen, userEvent } from '@testing-library/react-native';

import { PushPermissionCard } from './PushPermissionCard';
import { renderScreen } from '../../../test/render';

async function renderCard(permission) {
  const pushNotifications = {
    getPermission: async () => permission,
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
  };
  await renderScreen(<PushPermissionCard />, { adapters: { pushNotifications } });
  return pushNotifications;
}

test('a permission that can be requested shows the prompt', async () => {
  const { requestPermission } = await renderCard('requestable');

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  expect(requestPermission).toHaveBeenCalled();
});

test('a blocked permission opens the phone’s settings', async () => {
  const { openSettings } = await renderCard('blocked');

  await userEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('a build without push says so', async () => {
  await renderCard('unavailable');

  expect(await screen.findByText(/can’t receive push notifications/)).toBeOnTheScreen();
});
