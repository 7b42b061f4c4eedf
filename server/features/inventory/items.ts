import type { InventoryItem } from '@/domain/inventory/inventory';
import type { StockOutcome } from '@/domain/inventory/stock';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { ownRow } from '@/server/core/db/scope';
import { invalid, notFound } from '@/server/core/http/refusal';
import { addToHistory, type HistoryEntry } from './history';
import { loadInventoryItems } from './load';

/** The item that an id stands for today, shown or not: its own, or the one that it was merged into. */
export async function findItem(tx: TeamTransaction, id: string): Promise<InventoryItem | undefined> {
  const { db, teamId } = tx;
  const row = await db
    .selectFrom('inventoryItems')
    .select('mergedInto')
    .where(ownRow(tx, id))
    .executeTakeFirst();
  if (!row) return undefined;
  const [item] = await loadInventoryItems(db, { teamId, ids: [row.mergedInto ?? id], evenHidden: true });
  return item;
}

export async function itemOrGone(tx: TeamTransaction, id: string): Promise<InventoryItem> {
  const item = await findItem(tx, id);
  if (!item) throw notFound('That item no longer exists.');
  return item;
}

/** Saves what a rule in `domain/inventory/stock` made of an item, or refuses the request with the rule's reason. */
export async function saveOutcome(
  tx: TeamTransaction,
  outcome: StockOutcome,
  entry: HistoryEntry,
): Promise<InventoryItem> {
  if ('refusal' in outcome) throw invalid(outcome.refusal, 'qty');
  await saveItem(tx, outcome.item);
  await addToHistory(tx, outcome.item.id, entry);
  return outcome.item;
}

/** Stores an item's counts. One that was hidden for having none shows again. */
export async function saveItem(tx: TeamTransaction, item: InventoryItem): Promise<void> {
  const { db, teamId } = tx;
  const owned = <Count>(counts: Count[]) =>
    counts.map((count) => ({ teamId, inventoryItemId: item.id, ...count }));
  await db
    .updateTable('inventoryItems')
    .set({ onHand: item.onHand, hidden: 0 })
    .where('id', '=', item.id)
    .execute();
  for (const table of ['binStock', 'reservations', 'takenStock'] as const)
    await db.deleteFrom(table).where('inventoryItemId', '=', item.id).execute();
  await insertAll(db, 'binStock', owned(item.stock));
  await insertAll(db, 'reservations', owned(item.reservations));
  await insertAll(db, 'takenStock', owned(item.taken));
}
