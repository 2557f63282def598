import type { TokenStore } from '../../src/adapters/types';

const TOKEN_KEY = 'dev.token';
const TOKENS_TO_REVOKE_KEY = 'dev.tokensToRevoke';

export const tokenStore: TokenStore = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  loadTokensToRevoke: async () => JSON.parse(localStorage.getItem(TOKENS_TO_REVOKE_KEY) ?? '[]'),
  saveTokensToRevoke: async (tokens) =>
    localStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens)),
};
