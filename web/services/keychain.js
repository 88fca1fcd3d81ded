// A browser has no keychain. Secrets are private to the origin, and kept apart
// from the records in IndexedDB.
const KEY_PREFIX = 'afterword.secret.';

export const keychain = {
  getSecret: async name => localStorage.getItem(KEY_PREFIX + name),
  setSecret: async (name, value) =>
    localStorage.setItem(KEY_PREFIX + name, value),
  deleteSecret: async name => localStorage.removeItem(KEY_PREFIX + name),
};
