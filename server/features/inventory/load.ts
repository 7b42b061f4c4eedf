import { groupBy } from '@/domain/common/collections';
import type { Bin, InventoryItem } from '@/domain/inventory/inventory';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';

export async function loadInventoryItems(
  db: Db,
  scope: Scope & { evenHidden?: true },
): Promise<InventoryItem[]> {
  const items = await db
    .selectFrom('inventoryItems')
    .select(['id', 'teamId', 'catalogItemId', 'name', 'onHand'])
    .where(inScope(scope))
    .$if(!scope.evenHidden, (query) => query.where('hidden', '=', 0))
    .execute();
  const ofItems = inScope(scope, 'inventoryItemId');
  const byItem = async <Row extends { inventoryItemId: string | null }>(query: {
    execute(): Promise<Row[]>;
  }) => groupBy(await query.execute(), (row) => row.inventoryItemId);
  const stock = await byItem(db.selectFrom('binStock').selectAll().where(ofItems).orderBy('binId'));
  const reserved = await byItem(db.selectFrom('reservations').selectAll().where(ofItems).orderBy('robotId'));
  const taken = await byItem(db.selectFrom('takenStock').selectAll().where(ofItems).orderBy('robotId'));
  const matches = await byItem(
    db
      .selectFrom('partCatalogLinks')
      .select(['inventoryItemId', 'partId'])
      .where(ofItems)
      .where('inventoryItemId', 'is not', null)
      .orderBy('partId'),
  );
  return items.map((item) => ({
    ...item,
    stock: (stock.get(item.id) ?? []).map(({ binId, qty }) => ({ binId, qty })),
    reservations: (reserved.get(item.id) ?? []).map(({ robotId, qty }) => ({ robotId, qty })),
    taken: (taken.get(item.id) ?? []).map(({ robotId, qty }) => ({ robotId, qty })),
    matchedPartIds: (matches.get(item.id) ?? []).map(({ partId }) => partId),
  }));
}

export function loadBins(db: Db, scope: Scope): Promise<Bin[]> {
  return db
    .selectFrom('bins')
    .select(['id', 'teamId', 'robotId', 'label', 'position'])
    .where(inScope(scope))
    .execute();
}
