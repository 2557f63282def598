import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';

import { useAdapters } from './AdaptersContext';
import { storeBranchId } from './branchStorage';
import { createRequiredContext } from './createRequiredContext';
import { setBearerToken } from '../api/client';
import { getFailure } from '../api/errors';
import { signOut as revokeSession } from '../api/generated';
import { client } from '../api/generated/client.gen';

interface Session {
  token: string | null;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
}

const SIGN_OUT_TIMEOUT_MS = 3000;

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

/** Renders nothing until the stored token has been read. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { pushNotifications, tokenStore } = useAdapters();
  const queryClient = useQueryClient();
  const [token, setToken] = useState<string | null>();

  const applyToken = useCallback((newToken: string | null) => {
    setBearerToken(newToken);
    setToken(newToken);
  }, []);

  const clearSession = useCallback(async () => {
    await Promise.all([tokenStore.deleteToken(), storeBranchId(null)]);
    applyToken(null);
    queryClient.clear();
    // After an offline sign-out the server still holds the device token.
    void pushNotifications.unregisterDevice();
  }, [applyToken, pushNotifications, queryClient, tokenStore]);

  useEffect(() => {
    // An unreadable token, as after a restore from a backup, means signing in again.
    tokenStore.loadToken().then(applyToken, () => applyToken(null));
  }, [applyToken, tokenStore]);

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
        // Signing out must work offline too, so a failed revocation is not an error.
        await revokeSession({ throwOnError: false, timeout: SIGN_OUT_TIMEOUT_MS });
        await clearSession();
      },
    }),
    [applyToken, clearSession, token, tokenStore],
  );

  return token === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
