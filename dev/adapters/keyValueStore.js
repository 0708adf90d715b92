const KEY_PREFIX = 'app.';

export const keyValueStore = {
  getItem: key => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: key => localStorage.removeItem(KEY_PREFIX + key),
};

export function clearKeyValueStore() {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(KEY_PREFIX)) {
      localStorage.removeItem(key);
    }
  }
}
