import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../platform';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV();

  return {
    getItem: async key => mmkv.getString(key) ?? null,
    setItem: async (key, value) => mmkv.set(key, value),
    async removeItem(key) {
      mmkv.remove(key);
    },
  };
}
