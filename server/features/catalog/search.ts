import { firstInOrder } from '@/domain/common/firstInOrder';
import { searchFor } from '@/domain/common/search';
import { CATALOG_PAGE, type CatalogSearch } from '@/domain/inventory/catalog';
import { byName } from '@/domain/inventory/inventory';
import type { Db } from '@/server/core/db/tables';
import { loadCatalog } from './load';
import { STARTER_ITEMS } from './starter';

/** Reads only the searched columns of the whole catalog, and the rest for the one page that is returned. */
export async function searchCatalog(db: Db, teamId: string, search: string): Promise<CatalogSearch> {
  const own = await db
    .selectFrom('catalogItems')
    .select(['id', 'vendor', 'sku', 'name'])
    .where('teamId', '=', teamId)
    .execute();
  const replaced = new Set(own.filter(({ id }) => STARTER_ITEMS.has(id)).map(({ id }) => id));
  const starters = [...STARTER_ITEMS.values()].filter(({ id }) => !replaced.has(id));

  const matches = searchFor(search);
  const found = [...starters, ...own].filter(({ name, sku, vendor }) => matches(name, sku, vendor));
  const ids = firstInOrder(found, CATALOG_PAGE, byName).map(({ id }) => id);
  const page = await loadCatalog(db, { teamId, ids });
  return { items: ids.flatMap((id) => page.get(id) ?? []), total: found.length };
}
