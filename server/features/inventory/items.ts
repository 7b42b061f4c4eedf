import { randomUUID } from 'node:crypto';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { StockOutcome } from '@/domain/inventory/stock';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { invalid, notFound } from '@/server/core/http/refusal';
import { loadInventoryItems } from './load';

export async function findItem(tx: TeamTransaction, id: string): Promise<InventoryItem | undefined> {
  const [item] = await loadInventoryItems(tx.db, { teamId: tx.teamId, ids: [id] });
  return item;
}

/** An item added by hand, with none on hand. */
export async function addItem(tx: TeamTransaction, name: string): Promise<InventoryItem> {
  const item = { id: randomUUID(), teamId: tx.teamId, name, catalogItemId: null, onHand: 0 };
  await insertAll(tx.db, 'inventoryItems', [item]);
  return { ...item, stock: [], reservations: [] };
}

/** Applies one of the rules in `domain/inventory/stock` to an item, or refuses the request with the rule's reason. */
export async function changeItem(
  tx: TeamTransaction,
  id: string,
  rule: (item: InventoryItem) => StockOutcome,
): Promise<InventoryItem> {
  const item = await findItem(tx, id);
  if (!item) throw notFound('That item no longer exists.');
  const outcome = rule(item);
  if ('refusal' in outcome) throw invalid(outcome.refusal, 'qty');
  await saveItem(tx, outcome.item);
  return outcome.item;
}

/** Stores an item's counts as the rules in `domain/inventory/stock` left them. */
export async function saveItem(tx: TeamTransaction, item: InventoryItem): Promise<void> {
  const { db, teamId } = tx;
  const owner = { teamId, inventoryItemId: item.id };
  await db.updateTable('inventoryItems').set({ onHand: item.onHand }).where('id', '=', item.id).execute();
  await db.deleteFrom('binStock').where('inventoryItemId', '=', item.id).execute();
  await db.deleteFrom('reservations').where('inventoryItemId', '=', item.id).execute();
  await insertAll(
    db,
    'binStock',
    item.stock.map((held) => ({ ...owner, ...held })),
  );
  await insertAll(
    db,
    'reservations',
    item.reservations.map((held) => ({ ...owner, ...held })),
  );
}
