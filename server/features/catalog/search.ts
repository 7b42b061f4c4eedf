import { firstInOrder } from '@/domain/common/firstInOrder';
import { searchFor } from '@/domain/common/search';
import { CATALOG_PAGE, type CatalogSearch } from '@/domain/inventory/catalog';
import { byName } from '@/domain/inventory/inventory';
import { likenessTo } from '@/domain/inventory/names';
import { vendorKey } from '@/domain/inventory/vendors';
import { ownRow } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import { numbersOf } from './autoLink';
import { skuKey } from './identity';
import { loadCatalog, loadListingsInSlices } from './load';
import type { Listing } from './matcher';

/** A part's number in a listing says more than any words that they share. */
const SAME_NUMBER = 1000;
const SAME_VENDOR_FACTOR = 1.2;

/** Reads only the searched columns of the whole catalog, and the rest for the one page that is returned. */
export async function searchCatalog(
  db: Db,
  teamId: string,
  { search, partId }: { search: string; partId?: string },
): Promise<CatalogSearch> {
  const matches = searchFor(search);
  const found: Listing[] = [];
  for await (const slice of loadListingsInSlices(db, teamId))
    found.push(...slice.filter(({ name, sku, vendor }) => matches(name, sku, vendor)));

  const scores = partId ? await scoresFor(db, teamId, partId, found) : undefined;
  const likeliestFirst = (a: Listing, b: Listing): number =>
    (scores?.get(b) ?? 0) - (scores?.get(a) ?? 0) || byName(a, b);
  const ids = firstInOrder(found, CATALOG_PAGE, likeliestFirst).map(({ id }) => id);
  const page = await loadCatalog(db, { teamId, ids });
  return { items: ids.flatMap((id) => page.get(id) ?? []), total: found.length };
}

async function scoresFor(
  db: Db,
  teamId: string,
  partId: string,
  listings: readonly Listing[],
): Promise<Map<Listing, number> | undefined> {
  const part = await db
    .selectFrom('parts')
    .leftJoin('partCatalogLinks', 'partId', 'id')
    .select(['name', 'vendor', 'catalogItemId'])
    .select(['partNumber', 'cadPartId', 'cadPartNumber', 'vendorNumber', 'editedFields'])
    .where(ownRow({ teamId }, partId, 'parts.id'))
    .executeTakeFirst();
  if (!part) return undefined;

  const vendor = vendorKey(part.vendor ?? '');
  const numbers = numbersOf(part).map(skuKey);
  const scores = likenessTo(part.name, listings, ({ name }) => name);
  for (const [listing, score] of scores) {
    const text = `${listing.name} ${listing.sku}`.toLowerCase();
    if (listing.id === part.catalogItemId) scores.set(listing, Number.MAX_VALUE);
    else if (numbers.some((number) => number.length >= 5 && text.includes(number)))
      scores.set(listing, score + SAME_NUMBER);
    else if (score > 0 && vendorKey(listing.vendor) === vendor)
      scores.set(listing, score * SAME_VENDOR_FACTOR);
  }
  return scores;
}
