import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '../src/native/capabilities';

/** A browser's tabs share one database, which tells none of them what the others write. */
export function createSharedStorage(name: string): DeviceStorage {
  const storage = createAsyncStorage(name);
  const otherTabs = new BroadcastChannel(name);
  const tell = (...keys: string[]): void => otherTabs.postMessage(keys);
  return {
    getItem: (key) => storage.getItem(key),
    getMany: (keys) => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, value).then(() => tell(key)),
    removeItem: (key) => storage.removeItem(key).then(() => tell(key)),
    removeMany: (keys) => storage.removeMany(keys).then(() => tell(...keys)),
    onChangeElsewhere(handler) {
      const listener = ({ data }: MessageEvent<string[]>): void => data.forEach(handler);
      otherTabs.addEventListener('message', listener);
      return () => otherTabs.removeEventListener('message', listener);
    },
  };
}
