import { clear, createStore, del, entries, set } from 'idb-keyval';

/** Reads are synchronous. A write is durable once its promise resolves. */
export type PreviewStorage = {
  isPersistent: boolean;
  getValue<Value>(key: string): Value | undefined;
  /** An undefined `value` deletes the key. */
  setValue(key: string, value: unknown): Promise<void>;
  listEntries<Value>(keyPrefix: string): [string, Value][];
};

export function createMemoryStorage(
  initialEntries: [string, unknown][] = [],
): PreviewStorage {
  const values = new Map(initialEntries);

  return {
    isPersistent: false,
    getValue: <Value>(key: string) => values.get(key) as Value | undefined,
    async setValue(key, value) {
      if (value === undefined) {
        values.delete(key);
      } else {
        values.set(key, value);
      }
    },
    listEntries: <Value>(keyPrefix: string) =>
      [...values].filter(([key]) => key.startsWith(keyPrefix)) as [
        string,
        Value,
      ][],
  };
}

export async function openPersistentStorage({
  shouldClear,
}: {
  shouldClear: boolean;
}): Promise<PreviewStorage> {
  const store = createStore('steadyline-preview', 'values');
  if (shouldClear) {
    await clear(store);
  }
  const cache = createMemoryStorage(await entries<string, unknown>(store));

  return {
    ...cache,
    isPersistent: true,
    async setValue(key, value) {
      await Promise.all([
        cache.setValue(key, value),
        value === undefined ? del(key, store) : set(key, value, store),
      ]);
    },
  };
}
