import { groupBy } from '@/domain/common/collections';
import { HISTORY_PAGE, type Bin, type InventoryItem, type StockHistory } from '@/domain/inventory/inventory';
import { inScope, ownRow, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';

export async function loadInventoryItems(db: Db, scope: Scope): Promise<InventoryItem[]> {
  const ofItems = inScope(scope, 'inventoryItemId');
  const items = await db
    .selectFrom('inventoryItems')
    .select(['id', 'teamId', 'catalogItemId', 'name', 'onHand'])
    .where(inScope(scope))
    .execute();
  const stock = groupBy(
    await db.selectFrom('binStock').selectAll().where(ofItems).orderBy('binId').execute(),
    (row) => row.inventoryItemId,
  );
  const reservations = groupBy(
    await db.selectFrom('reservations').selectAll().where(ofItems).orderBy('robotId').execute(),
    (row) => row.inventoryItemId,
  );
  return items.map((item) => ({
    ...item,
    stock: (stock.get(item.id) ?? []).map(({ binId, qty }) => ({ binId, qty })),
    reservations: (reservations.get(item.id) ?? []).map(({ robotId, qty }) => ({ robotId, qty })),
  }));
}

export function loadBins(db: Db, scope: Scope): Promise<Bin[]> {
  return db
    .selectFrom('bins')
    .select(['id', 'teamId', 'robotId', 'label', 'position'])
    .where(inScope(scope))
    .execute();
}

/** One page of an item's adjustments, newest first. */
export async function loadHistory(
  db: Db,
  teamId: string,
  itemId: string,
  page: number,
): Promise<StockHistory> {
  const rows = await db
    .selectFrom('stockAdjustments')
    .select(['id', 'delta', 'reason', 'binId', 'robotId', 'userId', 'at'])
    .where(ownRow({ teamId }, itemId, 'inventoryItemId'))
    .orderBy('at', 'desc')
    .orderBy('id')
    .limit(HISTORY_PAGE + 1)
    .offset(page * HISTORY_PAGE)
    .execute();
  return { adjustments: rows.slice(0, HISTORY_PAGE), more: rows.length > HISTORY_PAGE };
}
