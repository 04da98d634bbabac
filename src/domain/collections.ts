/** `Map.groupBy`, which Node 20 lacks. Keys and items keep their order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Keeps the last item of each key, at the index of the first. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The first item with the least value. `items` must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map((item) => getValue(item));
  return items[values.reduce((best, value, index) => (value < values[best] ? index : best), 0)];
}

/** At most `maxCount` evenly spaced items, starting with the first. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % stride === 0);
}
