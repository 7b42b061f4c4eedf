import { setImmediate as letOthersIn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { chunked } from '@/domain/common/collections';
import {
  ALREADY_LISTED,
  type CatalogEntry,
  type CatalogImport,
  type CatalogItem,
} from '@/domain/inventory/catalog';
import { describePrice } from '@/domain/inventory/order';
import { statedPackSize } from '@/domain/inventory/packs';
import { writeTeam, writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { insertAll, ROWS_PER_STATEMENT } from '@/server/core/db/bulk';
import type { Actor } from '@/server/core/http/access';
import { Refusal } from '@/server/core/http/refusal';
import { autoLinkParts } from './autoLink';
import { catalogItemId } from './identity';
import { loadCatalog, loadMatcher } from './load';

/** Adds or updates one of the team's own rows, then matches parts again. */
export async function saveListing(
  tx: TeamTransaction,
  { onlyIfNew, ...entry }: CatalogEntry & { onlyIfNew?: boolean },
): Promise<CatalogItem> {
  const id = catalogItemId(entry);
  const known = await loadCatalog(tx.db, { teamId: tx.teamId, ids: [id] });
  const before = known.get(id);
  const listing = withEntry(id, entry, before);
  if (before && isDeepStrictEqual(before, listing)) return before;
  if (before && onlyIfNew) {
    const [was, willBe] = [before, listing].map((each) => `“${each.name}”, ${describePrice(each)}`);
    const message = `${before.vendor} ${before.sku || before.name} is already in the catalog as ${was}. It would become ${willBe}, for every part that is linked to it.`;
    throw new Refusal(409, ALREADY_LISTED, message);
  }
  await storeListings(tx, [listing], known);
  await autoLinkParts(tx);
  return { ...listing, builtIn: false };
}

/**
 * Saves a file's rows, keyed by `catalogItemId`, a slice at a time so that other requests get their turn.
 * An import that is cut short keeps the rows that it had saved, and importing again finishes it.
 */
export async function importListings(
  context: Context,
  actor: Actor,
  entries: ReadonlyMap<string, CatalogEntry>,
): Promise<CatalogImport> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const slice of chunked([...entries], ROWS_PER_STATEMENT)) {
    await writeTeam(context, actor.teamId, async (tx) => {
      const known = await loadCatalog(tx.db, { teamId: tx.teamId, ids: slice.map(([id]) => id) });
      const changed = slice
        .map(([id, entry]) => withEntry(id, entry, known.get(id)))
        .filter((listing) => !isDeepStrictEqual(listing, known.get(listing.id)));
      await storeListings(tx, changed, known);
      for (const { id } of changed) counts[known.has(id) ? 'updated' : 'added'] += 1;
      counts.unchanged += slice.length - changed.length;
    });
    await letOthersIn();
  }
  const matcher = await loadMatcher(context.db, actor.teamId);
  return writeTeamAs(context, actor, async (tx) => {
    await autoLinkParts(tx, matcher);
    return counts;
  });
}

/** Writes up to a statement's worth of the team's own rows. `known` has what they replace. */
export async function storeListings(
  tx: TeamTransaction,
  listings: readonly CatalogItem[],
  known: ReadonlyMap<string, CatalogItem>,
): Promise<void> {
  const { db, teamId } = tx;
  const updates = listings.flatMap((after) => {
    const before = known.get(after.id);
    return before ? { before, after } : [];
  });
  if (updates.length > 0) {
    const ids = updates.map(({ after }) => after.id);
    await db.deleteFrom('catalogItems').where('teamId', '=', teamId).where('id', 'in', ids).execute();
  }
  const rows = listings.map(({ builtIn: _builtIn, ...facts }) => ({ ...facts, teamId }));
  await insertAll(db, 'catalogItems', rows);
  if (updates.length > 0) await tx.emit('listingsChanged', { updates });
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
