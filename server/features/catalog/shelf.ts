import { randomUUID } from 'node:crypto';
import type { CatalogItem } from '@/domain/inventory/catalog';
import { pieceName } from '@/domain/inventory/packs';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { loadCatalog } from './load';
import { createMatcher } from './matcher';

type ShelfRow = { id: string; name: string; catalogItemId: string | null };

const loadShelf = ({ db, teamId }: TeamTransaction): Promise<ShelfRow[]> =>
  db
    .selectFrom('inventoryItems')
    .select(['id', 'name', 'catalogItemId'])
    .where('teamId', '=', teamId)
    .orderBy('id')
    .execute();

/**
 * Gives each catalog item an inventory item: a new one at 0, or one that was added by hand under its
 * name or SKU, whose stock then counts.
 */
export async function shelveCatalogItems(tx: TeamTransaction, catalogItemIds: string[]): Promise<void> {
  const { db, teamId } = tx;
  const shelf = await loadShelf(tx);
  const shelved = new Set(shelf.map((item) => item.catalogItemId));
  const missing = await loadCatalog(db, { teamId, ids: catalogItemIds.filter((id) => !shelved.has(id)) });
  if (missing.size === 0) return;

  const match = createMatcher([...missing.values()]);
  for (const { id, name } of shelf.filter((item) => item.catalogItemId === null)) {
    const listing = match({ name, numbers: [], vendor: null });
    if (!listing || !missing.delete(listing.id)) continue;
    await db.updateTable('inventoryItems').set({ catalogItemId: listing.id }).where('id', '=', id).execute();
  }

  const added = [...missing.values()].map(({ id, name }) => ({
    id: randomUUID(),
    teamId,
    catalogItemId: id,
    name: pieceName(name),
    onHand: 0,
  }));
  await insertAll(db, 'inventoryItems', added);
}

/** A corrected match leaves no empty row behind. An item that was ever stocked stays, with its history. */
export async function unshelveUnusedItems(tx: TeamTransaction, catalogItemIds: string[]): Promise<void> {
  const { db, teamId } = tx;
  const linked = db
    .selectFrom('partCatalogLinks')
    .select('catalogItemId')
    .where('teamId', '=', teamId)
    .where('catalogItemId', 'is not', null);
  await inChunks(catalogItemIds, (ids) =>
    db
      .deleteFrom('inventoryItems')
      .where('teamId', '=', teamId)
      .where('catalogItemId', 'in', ids)
      .where('catalogItemId', 'not in', linked)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('stockAdjustments')
              .select('delta')
              .whereRef('inventoryItemId', '=', 'inventoryItems.id'),
          ),
        ),
      )

      .execute(),
  );
}

/** Passes changed listings on to the inventory items that hold them. */
export async function refreshShelf(
  tx: TeamTransaction,
  changed: ReadonlyMap<string, CatalogItem>,
): Promise<void> {
  for (const item of await loadShelf(tx)) {
    const listing = changed.get(item.catalogItemId ?? '');
    if (!listing) continue;
    const name = pieceName(listing.name);
    if (name === item.name) continue;
    await tx.db.updateTable('inventoryItems').set({ name }).where('id', '=', item.id).execute();
  }
}
