import { screen, userEvent } from '@testing-library/react-native';

import { CopyAppointmentsScreen } from './CopyAppointmentsScreen';
import { buildAppointment } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { dropConnection, stubServer } from '../../../test/server';

// The test navigator has no previous screen to go back to.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ goBack: jest.fn() }),
}));

const source = buildAppointment('10:00', '11:00');
const target = { source_id: source.id, start_at: '2027-03-09T02:00:00Z' };
const CONFLICT = { code: 'branch_closed', params: {} };

function buildPreview(conflict) {
  return { data: { sources: [source], copies: [{ ...target, conflict }] } };
}

function renderCopyScreen() {
  return renderScreen(
    <CopyAppointmentsScreen route={{ params: { appointmentIds: [source.id] } }} />,
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a batch in which every copy conflicts cannot be confirmed', async () => {
  stubServer(() => buildPreview(CONFLICT));

  await renderCopyScreen();

  expect(await screen.findByRole('button', { name: 'No free time to copy to' })).toBeDisabled();
});

test('a copy that was taken after the preview is named', async () => {
  const result = { data: { created_count: 0, skipped_copies: [target] } };
  stubServer(({ method }) => (method === 'get' ? buildPreview(null) : result));
  await renderCopyScreen();

  await pressButton('Create 1 copy');

  expect(
    await screen.findByText('Tue 9 Mar, 10:00 was no longer free for Hana Sato.'),
  ).toBeOnTheScreen();
});

test('a retry after a lost response sends the same request', async () => {
  const bodies = [];
  stubServer(({ method, data }) => {
    if (method === 'get') {
      return buildPreview(bodies.length > 0 ? CONFLICT : null);
    }
    bodies.push(data);
    return bodies.length === 1
      ? dropConnection()
      : { data: { created_count: 1, skipped_copies: [] } };
  });
  await renderCopyScreen();
  await pressButton('Create 1 copy');

  await pressButton('Try again');

  expect(await screen.findByText('1 copy created')).toBeOnTheScreen();
  expect(bodies[1]).toEqual(bodies[0]);
});
