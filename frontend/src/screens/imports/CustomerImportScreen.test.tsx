import { fireEventAsync, screen } from '@testing-library/react-native';

import { CustomerImportScreen } from './CustomerImportScreen';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';
import { MAX_UPLOAD_BYTES } from '../../api/client';

const formPart = { uri: 'file:///clients.csv', name: 'clients.csv', type: 'text/csv' };
const FILE = { uri: formPart.uri, name: formPart.name, byteCount: 100, formPart };

async function chooseFile(pickDocument) {
  await renderScreen(<CustomerImportScreen />, { adapters: { documentPicker: { pickDocument } } });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('a file above 10 MB is refused without an upload', async () => {
  const requests = stubServer(dropConnection);

  await chooseFile(async () => ({ ...FILE, byteCount: MAX_UPLOAD_BYTES + 1 }));

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refusal says what to do', async () => {
  stubServer(() => buildRefusal('import_too_many_rows', { max_row_count: 50000 }));

  await chooseFile(async () => FILE);

  expect(await screen.findByText(/more than 50,000 rows. Split it/)).toBeOnTheScreen();
});

test('a failure of the picker is reported', async () => {
  await chooseFile(() => Promise.reject(new Error('The provider is unavailable')));

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});
