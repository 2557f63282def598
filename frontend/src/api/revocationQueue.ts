/** Ends signed-out sessions on the server, which also stops their pushes. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { signOut } from './generated';
import type { TokenStore } from '../adapters/types';

export const REVOCATION_RETRY_DELAY_MS = 60_000;

// As an error, the 401 of a session that has already ended would sign the current user out.
const SESSION_ENDED_STATUSES = [HttpStatusCode.NoContent, HttpStatusCode.Unauthorized];

export function createRevocationQueue(tokenStore: TokenStore) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function revokeSession(token: string): Promise<void> {
    await signOut({
      auth: token,
      validateStatus: (status) => SESSION_ENDED_STATUSES.includes(status),
    });
    // Loaded again, because another sign-out may have added a token during the request.
    const tokens = await tokenStore.loadTokensToRevoke();
    await tokenStore.saveTokensToRevoke(tokens.filter((storedToken) => storedToken !== token));
  }

  async function revokeSessions(): Promise<void> {
    if (!onlineManager.isOnline()) {
      return;
    }
    try {
      for (const token of await tokenStore.loadTokensToRevoke()) {
        await revokeSession(token);
      }
    } catch {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(revokeSessions, REVOCATION_RETRY_DELAY_MS);
    }
  }

  return {
    /** Resolves once `token` is stored, without waiting for the server. */
    async enqueueToken(token: string): Promise<void> {
      await tokenStore.saveTokensToRevoke([...(await tokenStore.loadTokensToRevoke()), token]);
      void revokeSessions();
    },

    /** Sends now and on each change of network or focus. Returns a function that stops it. */
    startSending(): () => void {
      void revokeSessions();
      const unsubscribeFromNetwork = onlineManager.subscribe(revokeSessions);
      const unsubscribeFromFocus = focusManager.subscribe(revokeSessions);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromFocus();
        clearTimeout(retryTimer);
      };
    },
  };
}
