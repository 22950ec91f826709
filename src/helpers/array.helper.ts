export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Sums the values that are not null. Returns null when there is none. */
export function sumKnownNumbers(
  values: readonly (number | null)[],
): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0 ? null : sumNumbers(knownValues);
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}
