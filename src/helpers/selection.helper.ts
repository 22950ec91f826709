/** Adds `item` to `selection` or removes it. The result follows the order of `allItems`. */
export function toggleSelection<Item>(
  allItems: readonly Item[],
  selection: readonly Item[],
  item: Item,
): Item[] {
  return allItems.filter(candidate =>
    candidate === item
      ? !selection.includes(item)
      : selection.includes(candidate),
  );
}
