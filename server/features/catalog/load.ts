import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { CatalogItem, CatalogLink } from '@/domain/inventory/catalog';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks } from '@/server/core/db/bulk';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import { invalid } from '@/server/core/http/refusal';
import { Matcher, type Listing } from './matcher';
import { STARTER_ITEMS } from './starter';

/** The starter list with the team's own rows over it: all of it, or only these ids. */
export async function loadCatalog(db: Db, { teamId, ids }: Scope): Promise<Map<string, CatalogItem>> {
  const query = db
    .selectFrom('catalogItems')
    .select(['id', 'vendor', 'sku', 'name', 'packSize', 'priceCents', 'priceYear', 'url'])
    .where('teamId', '=', teamId);
  const own = await (ids
    ? inChunks(ids, (some) => query.where('id', 'in', some).execute())
    : query.execute());
  const starters = ids ? ids.flatMap((id) => STARTER_ITEMS.get(id) ?? []) : [...STARTER_ITEMS.values()];
  const items = [...starters, ...own.map((row) => ({ ...row, builtIn: false }))];
  return new Map(items.map((item) => [item.id, item]));
}

const LISTINGS_PER_SLICE = 1000;

/** What the whole catalog is searched by. Other requests get their turn between slices. */
export async function* loadListingsInSlices(db: Db, teamId: string): AsyncGenerator<Listing[]> {
  const starters = new Map(STARTER_ITEMS);
  let after = '';
  for (;;) {
    const slice = await db
      .selectFrom('catalogItems')
      .select(['id', 'vendor', 'sku', 'name'])
      .where('teamId', '=', teamId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(LISTINGS_PER_SLICE)
      .execute();
    for (const { id } of slice) starters.delete((after = id));
    yield slice;
    if (slice.length < LISTINGS_PER_SLICE) break;
    await letOthersIn();
  }
  yield [...starters.values()];
}

export async function loadMatcher(db: Db, teamId: string): Promise<Matcher> {
  const matcher = new Matcher();
  for await (const slice of loadListingsInSlices(db, teamId)) matcher.add(slice);
  return matcher;
}

/** An inventory item, as matching sees it. */
export interface ShelfItem {
  id: string;
  name: string;
  catalogItemId: string | null;
  hidden: boolean;
  /** Whether it has a history, whatever is on hand now. */
  stocked: boolean;
}

export async function loadShelf({ db, teamId }: TeamTransaction): Promise<ShelfItem[]> {
  const rows = await db
    .selectFrom('inventoryItems')
    .select(['id', 'name', 'catalogItemId', 'hidden'])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('stockAdjustments').select('delta').whereRef('inventoryItemId', '=', 'inventoryItems.id'),
      ).as('stocked'),
    )
    .where('teamId', '=', teamId)
    .where('mergedInto', 'is', null)
    .orderBy('onHand', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, hidden: row.hidden === 1, stocked: Boolean(row.stocked) }));
}

export async function findCatalogItem({ db, teamId }: TeamTransaction, id: string): Promise<CatalogItem> {
  const item = (await loadCatalog(db, { teamId, ids: [id] })).get(id);
  if (!item) throw invalid('That item is not in the catalog.', 'catalogItemId');
  return item;
}

/** Devices copy only the catalog items that the inventory holds. */
export async function loadStockedCatalogItems(db: Db, { teamId, ids }: Scope): Promise<CatalogItem[]> {
  const query = db
    .selectFrom('inventoryItems')
    .select('catalogItemId')
    .where('teamId', '=', teamId)
    .where('hidden', '=', 0);
  const stocked = await (ids ? query.where('catalogItemId', 'in', ids) : query).execute();
  const catalog = await loadCatalog(db, { teamId, ids: stocked.flatMap((item) => item.catalogItemId ?? []) });
  return [...catalog.values()];
}

export async function loadCatalogLinks(db: Db, scope: Scope): Promise<CatalogLink[]> {
  const rows = await db
    .selectFrom('partCatalogLinks')
    .select(['partId', 'catalogItemId', 'linkType', 'confirmed'])
    .where(inScope(scope, 'partId'))
    .execute();
  return rows.flatMap(({ partId, catalogItemId, linkType, confirmed }) =>
    catalogItemId ? [{ id: partId, catalogItemId, linkType, confirmed: confirmed === 1 }] : [],
  );
}
