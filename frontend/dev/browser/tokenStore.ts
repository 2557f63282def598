import type { TokenStore } from '../../src/adapters/types';

const TOKEN_KEY = 'dev.token';

export const tokenStore: TokenStore = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
