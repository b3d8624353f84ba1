import type {SecureStore} from './secureStore.types';

/** A browser has no keystore; the page's strict script policy guards this. */
export const secureStore: SecureStore = {
  read: async key => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async key => localStorage.removeItem(key),
};
