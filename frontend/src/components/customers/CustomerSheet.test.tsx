import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { CustomerSheet } from './CustomerSheet';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';

const HANA = {
  id: 'hana',
  name: 'Hana Sato',
  phone: '+886900123456',
  email: null,
  notes: '',
  coach_id: null,
  coach_name: null,
  version: 3,
  is_anonymized: false,
  created_at: '2027-01-01T00:00:00Z',
};
const RELATIVE = { ...HANA, id: 'ken', name: 'Ken Sato' };

/** Answers the sheet's lookups, and returns the list that records the bodies of its writes. */
function stubWrites(handleWrite = () => ({}), phoneMatches = []) {
  const bodies = [];
  stubServer(({ method, url, data }) => {
    if (method === 'get') {
      return { data: url.includes('duplicates') ? phoneMatches : [] };
    }
    bodies.push(JSON.parse(data));
    return handleWrite();
  });
  return bodies;
}

function renderSheet(props) {
  return renderScreen(<CustomerSheet {...props} onSaved={jest.fn()} onClose={jest.fn()} />);
}

async function submitSheet(props) {
  await renderSheet(props);
  await userEvent.press(screen.getByRole('button', { name: /Add customer|Save changes/ }));
}

afterEach(() => onlineManager.setOnline(true));

test('a missing name is reported without a write', async () => {
  const bodies = stubWrites();

  await submitSheet({ search: '0900 123 456' });

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(bodies).toEqual([]);
});

test('an incomplete email is reported at its field', async () => {
  stubWrites();

  await submitSheet({ customer: { ...HANA, email: 'hana@' } });

  expect(await screen.findByText('Enter a full email address.')).toBeOnTheScreen();
});

test('an edit sends the version that it started from', async () => {
  const bodies = stubWrites();

  await submitSheet({ customer: HANA });

  await waitFor(() => expect(bodies).toMatchObject([{ version: 3 }]));
});

test('the duplicate warning does not count the edited customer', async () => {
  stubWrites(undefined, [HANA, RELATIVE]);

  await renderSheet({ customer: HANA });

  expect(await screen.findByText('Another customer has this number')).toBeOnTheScreen();
});

test('a refusal by the server is shown in the user’s words', async () => {
  stubWrites(() => buildRefusal('invalid_phone', { field: 'phone' }));

  await submitSheet({ search: 'Ivy' });

  expect(await screen.findByText(/doesn’t look like a phone number/)).toBeOnTheScreen();
});

test('an offline write fails at once and is not queued', async () => {
  onlineManager.setOnline(false);
  stubServer(dropConnection);

  await submitSheet({ search: 'Ivy' });

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});
