import type { FlagStore } from '../../src/types/device.type';

export type MemoryFlagStore = FlagStore & { flags: Map<string, string> };

export function createMemoryFlagStore(): MemoryFlagStore {
  const flags = new Map<string, string>();

  return {
    flags,
    getFlag: async key => flags.get(key) ?? null,
    async setFlag(key, value) {
      flags.set(key, value);
    },
    clearFlags: async () => flags.clear(),
  };
}
