import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { NewCustomerSheet } from './NewCustomerSheet';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';

async function submitSheet(search) {
  await renderScreen(
    <NewCustomerSheet search={search} onCreated={jest.fn()} onClose={jest.fn()} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Add customer' }));
}

afterEach(() => onlineManager.setOnline(true));

test('a missing name is reported without a request', async () => {
  const requests = stubServer(() => ({}));

  await submitSheet('0900 123 456');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refusal by the server is shown in the user’s words', async () => {
  stubServer(() => buildRefusal('invalid_phone', { field: 'phone' }));

  await submitSheet('Ivy');

  expect(await screen.findByText(/doesn’t look like a phone number/)).toBeOnTheScreen();
});

test('an offline write fails at once and is not queued', async () => {
  onlineManager.setOnline(false);
  stubServer(dropConnection);

  await submitSheet('Ivy');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});
