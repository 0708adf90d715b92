import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStore() {
  const storage = createMMKV();
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => storage.remove(key),
  };
}
