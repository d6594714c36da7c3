import type { KeyValueStore, TokenStore } from '../../../src/platform/platform';

export const TOKEN_KEY = 'sessionToken';

export const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore: TokenStore = {
  readToken: () => keyValueStore.getItem(TOKEN_KEY),
  writeToken: token => keyValueStore.setItem(TOKEN_KEY, token),
  deleteToken: () => keyValueStore.removeItem(TOKEN_KEY),
};
