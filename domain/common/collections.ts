/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** "Part 2" before "Part 10", whatever the letter case. */
export const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export interface Lookup<Value> {
  get(id: string): Value | undefined;
  has(id: string): boolean;
  values(): Iterable<Value>;
}
