import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const TOKEN_KEY = 'foyer.token';
const TOKENS_TO_REVOKE_KEY = 'foyer.tokensToRevoke';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token counts only
// while this marker exists.
const TOKEN_MARKER_KEY = 'foyer.hasToken';

export const secureTokenStore: TokenStore = {
  async loadToken() {
    const marker = await AsyncStorage.getItem(TOKEN_MARKER_KEY);
    return marker ? SecureStore.getItemAsync(TOKEN_KEY) : null;
  },
  async saveToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(TOKEN_MARKER_KEY, 'true');
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  async loadTokensToRevoke() {
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY)) ?? '[]');
  },
  saveTokensToRevoke: (tokens) =>
    SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens)),
};
