import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { usePunchSync } from './usePunchSync';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';
import { enqueuePunch, punchQueueOptions } from '../../api/punchQueue';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
const readStoredQueue = () => createClient().fetchQuery(punchQueueOptions);
const listSentKeys = (requests) => requests.map(({ data }) => JSON.parse(data).idempotency_key);

function buildPunch(kind, userId = 'mia') {
  return {
    idempotency_key: `${kind}-key`,
    kind,
    punched_at: '2027-03-02T01:00:00Z',
    userId,
    employeeId: userId,
    branchId: 'first-branch',
  };
}

function SyncHost() {
  usePunchSync('mia');
  return null;
}

/** Stores `punches`, then starts the app with an empty cache, as Mia at another branch. */
async function restartWithQueue(...punches) {
  await Promise.all(punches.map((punch) => enqueuePunch(createClient(), punch)));
  await renderScreen(<SyncHost />);
}

beforeEach(() => AsyncStorage.clear());

test('stored punches are sent once, in order, to the branch where they were made', async () => {
  const requests = stubServer(() => ({}));

  await restartWithQueue(buildPunch('slot1'), buildPunch('slot2'));

  await waitFor(async () => expect(await readStoredQueue()).toEqual([]));
  expect(listSentKeys(requests)).toEqual(['slot1-key', 'slot2-key']);
  expect(requests[0].url).toContain('/branches/first-branch/');
});

test('a refused punch is kept with its reason and does not block the next', async () => {
  stubServer(({ data }) => (data.includes('ot_end') ? buildRefusal('overtime_not_started') : {}));

  await restartWithQueue(buildPunch('ot_end'), buildPunch('slot1'), buildPunch('slot2'));

  await waitFor(async () =>
    expect(await readStoredQueue()).toMatchObject([
      { kind: 'ot_end', refusal: { code: 'overtime_not_started' } },
    ]),
  );
});

test.each([
  ['a lost response', dropConnection],
  ['a database outage', () => buildRefusal('database_unavailable')],
])('after %s a punch is sent again with the same key', async (_fault, failRequest) => {
  const requests = stubServer(() => (requests.length === 1 ? failRequest() : {}));
  await restartWithQueue(buildPunch('slot1'));
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () => onlineManager.setOnline(false));
  await act(async () => onlineManager.setOnline(true));

  await waitFor(async () => expect(await readStoredQueue()).toEqual([]));
  expect(listSentKeys(requests)).toEqual(['slot1-key', 'slot1-key']);
});

test('the punch of another user stays on the phone', async () => {
  stubServer(() => ({}));

  await restartWithQueue(buildPunch('slot4', 'jonas'), buildPunch('slot1'));

  await waitFor(async () =>
    expect(await readStoredQueue()).toEqual([buildPunch('slot4', 'jonas')]),
  );
});

test('a punch that could not be written is not shown as pending', async () => {
  const queryClient = createClient();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueuePunch(queryClient, buildPunch('slot1'))).rejects.toThrow('disk full');

  expect(queryClient.getQueryData(punchQueueOptions.queryKey)).toBeUndefined();
});
