import type { CatalogLink } from '@/domain/catalog';
import { groupBy } from '@/domain/collections';
import type { Bin, InventoryItem } from '@/domain/inventory';
import { inScope, type Scope } from '../db/scope';
import type { Db } from '../db/tables';

export async function loadInventoryItems(db: Db, scope: Scope): Promise<InventoryItem[]> {
  const ofItems = inScope(scope, 'inventoryItemId');
  const items = await db
    .selectFrom('inventoryItems')
    .select(['id', 'catalogItemId', 'name', 'onHand'])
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
  return db.selectFrom('bins').select(['id', 'robotId', 'label', 'position']).where(inScope(scope)).execute();
}

export async function loadCatalogLinks(db: Db, scope: Scope): Promise<CatalogLink[]> {
  const links = await db
    .selectFrom('partCatalogLinks')
    .select(['partId as id', 'catalogItemId', 'linkType', 'confirmed'])
    .where(inScope(scope, 'partId'))
    .execute();
  return links.map((link) => ({ ...link, confirmed: link.confirmed === 1 }));
}
