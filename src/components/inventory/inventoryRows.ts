import { groupBy } from '@/domain/common/collections';
import type { UnmatchedNeed } from '@/domain/inventory/inventory';
import type { CountedItemView, NamedBin } from '@/src/hooks/inventory/useStock';

export type InventoryRow =
  | { heading: string; empty?: boolean; bin?: NamedBin }
  | { item: CountedItemView; inBin?: number }
  | { need: UnmatchedNeed };

export const itemRows = (items: readonly CountedItemView[]): InventoryRow[] =>
  items.map((item) => ({ item }));

const headed = (heading: string, rows: InventoryRow[]): InventoryRow[] =>
  rows.length > 0 ? [{ heading }, ...rows] : [];

export const unmatchedRows = (needs: readonly UnmatchedNeed[]): InventoryRow[] =>
  headed(
    'Not in the inventory',
    needs.map((need) => ({ need })),
  );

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
  const rows = bins.flatMap((bin): InventoryRow[] => {
    const contents = held.get(bin.id) ?? [];
    const empty = contents.length === 0;
    return empty && !withEmptyBins ? [] : [{ heading: bin.name, empty, bin }, ...contents];
  });
  return [...rows, ...headed('Not in stock', itemRows(items.filter(({ onHand }) => onHand === 0)))];
}
