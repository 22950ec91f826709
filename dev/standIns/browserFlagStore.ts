import type { FlagStore } from '../../src/types/device.type';
import type { PreviewStorage } from './previewStorage';

const KEY_PREFIX = 'flag:';

export function createBrowserFlagStore(storage: PreviewStorage): FlagStore {
  return {
    getFlag: async key => storage.getValue<string>(KEY_PREFIX + key) ?? null,
    setFlag: (key, value) => storage.setValue(KEY_PREFIX + key, value),
    async clearFlags() {
      for (const [key] of storage.listEntries(KEY_PREFIX)) {
        await storage.setValue(key, undefined);
      }
    },
  };
}
