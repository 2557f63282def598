import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';

import { useAdapters } from './AdaptersContext';
import { storeBranchId } from './branchStorage';
import { createRequiredContext } from './createRequiredContext';
import { setBearerToken } from '../api/client';
import { getFailure } from '../api/errors';
import { client } from '../api/generated/client.gen';
import { createRevocationQueue } from '../api/revocationQueue';

interface Session {
  token: string | null;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

/** Renders nothing until the stored token has been read. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { pushNotifications, tokenStore } = useAdapters();
  const queryClient = useQueryClient();
  const [token, setToken] = useState<string | null>();
  const [revocationQueue] = useState(() => createRevocationQueue(tokenStore));

  const applyToken = useCallback((newToken: string | null) => {
    setBearerToken(newToken);
    setToken(newToken);
  }, []);

  const clearSession = useCallback(async () => {
    await Promise.all([tokenStore.deleteToken(), storeBranchId(null)]);
    applyToken(null);
    queryClient.clear();
    // The server holds the device token until the revocation reaches it.
    void pushNotifications.unregisterDevice();
  }, [applyToken, pushNotifications, queryClient, tokenStore]);

  useEffect(() => {
    // An unreadable token, as after a restore from a backup, means signing in again.
    tokenStore.loadToken().then(applyToken, () => applyToken(null));
  }, [applyToken, tokenStore]);

  useEffect(() => revocationQueue.startSending(), [revocationQueue]);

  useEffect(() => {
    const interceptors = client.instance.interceptors.response;
    const interceptorId = interceptors.use(undefined, async (error: unknown) => {
      if (getFailure(error).code === 'unauthenticated') {
        await clearSession();
      }
      throw error;
    });
    return () => interceptors.eject(interceptorId);
  }, [clearSession]);

  const session = useMemo<Session>(
    () => ({
      token: token ?? null,
      async signIn(newToken) {
        await tokenStore.saveToken(newToken);
        applyToken(newToken);
      },
      async signOut() {
        if (token) {
          await revocationQueue.enqueueToken(token);
        }
        await clearSession();
      },
    }),
    [applyToken, clearSession, revocationQueue, token, tokenStore],
  );

  return token === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
