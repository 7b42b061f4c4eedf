import type { InventoryItem } from '@/domain/inventory';
import type { TeamTransaction } from '../changes/teamTransaction';
import { insertAll } from '../db/bulk';
import { belongsToTeam } from '../teams/ownership';
import { loadInventoryItems } from './load';

export async function findItem(tx: TeamTransaction, id: string): Promise<InventoryItem | undefined> {
  if (!(await belongsToTeam(tx, 'inventoryItems', [id]))) return undefined;
  const [item] = await loadInventoryItems(tx.db, { teamId: tx.teamId, ids: [id] });
  return item;
}

/** Stores an item's counts as the rules in `domain/stock` left them. */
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
  tx.touch('inventoryItems', [item.id]);
}
