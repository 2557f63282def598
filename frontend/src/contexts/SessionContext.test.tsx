import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { AdaptersContext } from './AdaptersContext';
import { SessionProvider, useSession } from './SessionContext';
import { buildRefusal, dropConnection, stubServer } from '../../test/server';
import { REVOCATION_RETRY_DELAY_MS } from '../api/revocationQueue';

let stored;

const adapters = {
  pushNotifications: { unregisterDevice: async () => {} },
  tokenStore: {
    loadToken: async () => stored.token,
    saveToken: async (token) => Object.assign(stored, { token }),
    deleteToken: async () => Object.assign(stored, { token: null }),
    loadTokensToRevoke: async () => stored.tokensToRevoke,
    saveTokensToRevoke: async (tokensToRevoke) => Object.assign(stored, { tokensToRevoke }),
  },
};

function startApp() {
  const queryClient = new QueryClient();
  return renderHookAsync(useSession, {
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider>{children}</SessionProvider>
        </QueryClientProvider>
      </AdaptersContext>
    ),
  });
}

async function signOutWhileServerFails(handler = dropConnection) {
  stubServer(handler);
  const app = await startApp();
  await act(() => app.result.current.signOut());
  await advanceTime(0);
  return app;
}

function advanceTime(delayMs) {
  return act(() => jest.advanceTimersByTimeAsync(delayMs));
}

async function reconnect() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await advanceTime(0);
}

function describeRequests(requests) {
  return requests.map(({ url, headers }) => `${url} ${headers.Authorization}`);
}

beforeEach(() => {
  jest.useFakeTimers();
  stored = { token: 'first', tokensToRevoke: [] };
});
afterEach(() => jest.useRealTimers());

test('a sign-out without a connection signs the phone out at once', async () => {
  const { result } = await signOutWhileServerFails();

  expect([result.current.token, stored.token]).toEqual([null, null]);
});

test('the session is revoked once when the connection returns', async () => {
  await signOutWhileServerFails();
  const requests = stubServer(() => ({ status: 204 }));

  await reconnect();
  await reconnect();

  expect(describeRequests(requests)).toEqual(['/auth/sign-out Bearer first']);
});

test('the session is revoked after a restart', async () => {
  await (await signOutWhileServerFails()).unmountAsync();
  const requests = stubServer(() => ({ status: 204 }));

  await startApp();
  await advanceTime(0);

  expect(describeRequests(requests)).toEqual(['/auth/sign-out Bearer first']);
});

test('the revocation is retried after a server outage', async () => {
  await signOutWhileServerFails(() => ({ status: 503 }));
  const requests = stubServer(() => ({ status: 204 }));

  await advanceTime(REVOCATION_RETRY_DELAY_MS);

  expect(describeRequests(requests)).toEqual(['/auth/sign-out Bearer first']);
});

test('a late revocation uses the old token, not that of the next user', async () => {
  const { result } = await signOutWhileServerFails();
  await act(() => result.current.signIn('second'));
  const requests = stubServer(() => ({ status: 204 }));

  await reconnect();

  expect(describeRequests(requests)).toEqual(['/auth/sign-out Bearer first']);
});

test('an old session that has already ended does not sign the next user out', async () => {
  const { result } = await signOutWhileServerFails();
  await act(() => result.current.signIn('second'));
  stubServer(() => ({ ...buildRefusal('unauthenticated'), status: 401 }));

  await reconnect();

  expect(stored).toEqual({ token: 'second', tokensToRevoke: [] });
});
