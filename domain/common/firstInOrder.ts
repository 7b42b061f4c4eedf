/** The first `count` that a stable sort would give, with about one comparison for each of the rest. */
export function firstInOrder<Item>(
  items: Iterable<Item>,
  count: number,
  compare: (a: Item, b: Item) => number,
): Item[] {
  let kept: Item[] = [];
  let cutOff: Item | undefined;
  const trimmed = (): Item[] => kept.sort(compare).slice(0, count);
  for (const item of items) {
    if (cutOff !== undefined && compare(item, cutOff) >= 0) continue;
    if (kept.push(item) < 2 * count) continue;
    kept = trimmed();
    cutOff = kept.at(-1);
  }
  return trimmed();
}
