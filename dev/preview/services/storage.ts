import type { KeyValueStorage, TokenStorage } from '../../../src/core/services/storage';

const TOKEN_STORAGE_KEY = 'keystore-entry';

/** sessionStorage belongs to one tab and survives a reload, so each tab is a phone. */
export const keyValueStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

export const tokenStorage: TokenStorage = {
  readEntry: () => keyValueStorage.getItem(TOKEN_STORAGE_KEY),
  writeEntry: value => keyValueStorage.setItem(TOKEN_STORAGE_KEY, value),
  deleteEntry: () => keyValueStorage.removeItem(TOKEN_STORAGE_KEY),
};
