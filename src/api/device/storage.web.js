/** @import { KeyValueStore } from './contracts' */

/**
 * Unlike IndexedDB, localStorage has no opening delay, and a write is done before a tab can close.
 * @param {string} prefix
 * @returns {KeyValueStore}
 */
const createStore = prefix => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});

export const riderStore = createStore('mwr/rider/');
export const cacheStore = createStore('mwr/cache/');
