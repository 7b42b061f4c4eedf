import { isDeepStrictEqual } from 'node:util';
import type { CatalogEntry, CatalogImport, CatalogItem } from '@/domain/inventory/catalog';
import { statedPackSize } from '@/domain/inventory/packs';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { autoLinkParts } from './autoLink';
import { loadCatalog } from './load';
import { refreshShelf } from './shelf';

/** Adds or updates the team's own rows, keyed by `catalogItemId`, then matches parts again. */
export async function saveCatalogEntries(
  tx: TeamTransaction,
  entries: ReadonlyMap<string, CatalogEntry>,
): Promise<CatalogImport> {
  const { db, teamId } = tx;
  const known = await loadCatalog(db, { teamId, ids: [...entries.keys()] });
  const changed = [...entries]
    .map(([id, entry]) => withEntry(id, entry, known.get(id)))
    .filter((item) => !isDeepStrictEqual(item, known.get(item.id)));
  const updatedIds = changed.map(({ id }) => id).filter((id) => known.has(id));

  await inChunks(updatedIds, (ids) =>
    db.deleteFrom('catalogItems').where('teamId', '=', teamId).where('id', 'in', ids).execute(),
  );
  await insertAll(
    db,
    'catalogItems',
    changed.map(({ builtIn: _builtIn, ...facts }) => ({ ...facts, teamId })),
  );
  await refreshShelf(tx, new Map(changed.map((item) => [item.id, item])));
  await autoLinkParts(tx);
  return {
    added: changed.length - updatedIds.length,
    updated: updatedIds.length,
    unchanged: entries.size - changed.length,
  };
}

/** What an entry leaves out is kept, so that a list without prices wipes none. */
function withEntry(id: string, entry: CatalogEntry, known: CatalogItem | undefined): CatalogItem {
  const { vendor, sku, name } = entry;
  const packSize = entry.packSize ?? statedPackSize(name, sku) ?? known?.packSize ?? 1;
  // A price is for one pack, and a year is of one price: neither carries over to another.
  const priceCents = entry.priceCents ?? (packSize === known?.packSize ? known.priceCents : null);
  const priceYear = entry.priceYear ?? (priceCents === known?.priceCents ? known.priceYear : null);
  const url = entry.url || (known?.url ?? null);
  return { id, vendor, sku, name, packSize, priceCents, priceYear, url, builtIn: known?.builtIn ?? false };
}
