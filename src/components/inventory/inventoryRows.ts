import { groupBy } from '@/domain/common/collections';
import type { CountedItemView, NamedBin } from '@/src/hooks/inventory/useStock';

export type InventoryRow = { heading: string; empty: boolean } | { item: CountedItemView; inBin?: number };

export const itemRows = (items: readonly CountedItemView[]): InventoryRow[] =>
  items.map((item) => ({ item }));

/** Box mode: each bin with what it holds, then the items that are in none. */
export function rowsByBin(
  items: readonly CountedItemView[],
  bins: readonly NamedBin[],
  withEmptyBins: boolean,
): InventoryRow[] {
  const held = groupBy(
    items.flatMap((item) => item.stock.map(({ binId, qty }) => ({ binId, item, inBin: qty }))),
    ({ binId }) => binId,
  );
  const rows = bins.flatMap(({ id, name }): InventoryRow[] => {
    const contents = held.get(id) ?? [];
    const empty = contents.length === 0;
    return empty && !withEmptyBins ? [] : [{ heading: name, empty }, ...contents];
  });
  const unstocked = itemRows(items.filter(({ onHand }) => onHand === 0));
  if (unstocked.length === 0) return rows;
  return [...rows, { heading: 'Not in stock', empty: false }, ...unstocked];
}
