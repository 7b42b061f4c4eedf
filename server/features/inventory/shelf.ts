import { randomUUID } from 'node:crypto';
import { groupBy } from '@/domain/common/collections';
import type { CatalogItem } from '@/domain/inventory/catalog';
import { fitOf, statedLength } from '@/domain/inventory/lengths';
import { exactNameKey } from '@/domain/inventory/names';
import { pieceName } from '@/domain/inventory/packs';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { matchKey, matchTo, type MatchCause, type MatchChange } from '../catalog/links';
import { loadCatalog, loadShelf, type ShelfItem } from '../catalog/load';
import { Matcher } from '../catalog/matcher';
import { detachItem, mergeInto, moveTaken, relistItem } from './relist';

/** The inventory as matches change, by what a part would be matched to. */
type Shelf = Map<string, ShelfItem>;

const keyOf = (item: ShelfItem): string => matchKey(matchTo(item));

/** Keeps one inventory item for each thing that parts are matched to. */
export async function followMatches(
  tx: TeamTransaction,
  { changes, cause }: { changes: MatchChange[]; cause: MatchCause },
): Promise<void> {
  const shelf: Shelf = new Map((await loadShelf(tx)).map((item) => [keyOf(item), item]));
  const listingIds = [...new Set(changes.flatMap(({ to }) => to.catalogItemId ?? []))];
  const listings = await loadCatalog(tx.db, { teamId: tx.teamId, ids: listingIds });

  if (cause !== 'substitution') await takeInNamesakes(tx, shelf, changes, listings);
  if (cause === 'correction') for (const change of changes) await bringStock(tx, shelf, change, listings);
  await shelve(tx, shelf, listings);
  await hideUnused(
    tx,
    changes.flatMap(({ from }) => shelf.get(from.catalogItemId ?? '') ?? []),
  );
}

/** Makes `item` the listing's item, or part of it where the listing already has one. */
async function moveTo(
  tx: TeamTransaction,
  shelf: Shelf,
  item: ShelfItem,
  listing: CatalogItem,
): Promise<void> {
  const existing = shelf.get(listing.id);
  shelf.delete(keyOf(item));
  if (existing) await mergeInto(tx, item, existing);
  else shelf.set(listing.id, await relistItem(tx, item, listing));
}

/** Three short pieces on a shelf aren't three of the bars that they were cut from. */
const isOtherLength = (item: ShelfItem, listing: CatalogItem): boolean =>
  !item.catalogItemId && !['whole', 'unknown'].includes(fitOf(statedLength(item.name), listing.name));

/** An item that was added by hand under a part's name, or its listing's name or SKU, is that listing's item. */
async function takeInNamesakes(
  tx: TeamTransaction,
  shelf: Shelf,
  changes: readonly MatchChange[],
  listings: ReadonlyMap<string, CatalogItem>,
): Promise<void> {
  const addedByHand = [...shelf.values()].filter((item) => !item.catalogItemId && !item.hidden);
  if (addedByHand.length === 0 || listings.size === 0) return;

  const listingOfPart = new Map(changes.map(({ partId, to }) => [partId, to.catalogItemId]));
  const parts = await inChunks([...listingOfPart.keys()], (ids) =>
    tx.db.selectFrom('parts').select(['id', 'name']).where('id', 'in', ids).execute(),
  );
  const partsByName = groupBy(parts, ({ name }) => exactNameKey(name));
  const matcher = new Matcher().add(listings.values());
  for (const item of addedByHand) {
    const namesakeIds = (partsByName.get(exactNameKey(item.name)) ?? []).map(({ id }) =>
      listingOfPart.get(id),
    );
    const listingId = namesakeIds.find(Boolean) ?? matcher.find({ ...item, numbers: [], vendor: null })?.id;
    const listing = listings.get(listingId ?? '');
    if (listing && !isOtherLength(item, listing)) await moveTo(tx, shelf, item, listing);
  }
}

/** A corrected match takes its item along, unless a part on an active robot still needs that. */
async function bringStock(
  tx: TeamTransaction,
  shelf: Shelf,
  { partId, from, to }: MatchChange,
  listings: ReadonlyMap<string, CatalogItem>,
): Promise<void> {
  const item = shelf.get(matchKey(from));
  const listing = listings.get(to.catalogItemId ?? '');
  const isEmptyAndOwn = item && !item.catalogItemId && !item.stocked && !item.hidden;
  if (!item || isEmptyAndOwn || (listing && isOtherLength(item, listing))) return;

  const users = await tx.db
    .selectFrom('parts')
    .innerJoin('robots', 'robots.id', 'parts.robotId')
    .innerJoin('partCatalogLinks as links', 'links.partId', 'parts.id')
    .select('parts.robotId')
    .where('links.teamId', '=', tx.teamId)
    .where(from.catalogItemId ? 'links.catalogItemId' : 'links.inventoryItemId', '=', matchKey(from))
    .where('robots.active', '=', 1)
    .where('parts.removedFromCad', '=', 0)
    .where('parts.classification', '!=', 'custom')
    .execute();

  if (users.length > 0) {
    await shelve(tx, shelf, listings);
    const next = shelf.get(matchKey(to));
    const { robotId } = await tx.db
      .selectFrom('parts')
      .select('robotId')
      .where('id', '=', partId)
      .executeTakeFirstOrThrow();
    if (next && users.every((user) => user.robotId !== robotId)) await moveTaken(tx, robotId, item, next);
  } else if (listing) await moveTo(tx, shelf, item, listing);
  else {
    const next = shelf.get(matchKey(to));
    shelf.delete(keyOf(item));
    if (next) await mergeInto(tx, item, next);
    else if (item.catalogItemId) await detachItem(tx, item, [partId]);
  }
}

/** Shows each of these listings in the inventory, at 0 until it is stocked. */
async function shelve(
  tx: TeamTransaction,
  shelf: Shelf,
  listings: ReadonlyMap<string, CatalogItem>,
): Promise<void> {
  const { db, teamId } = tx;
  const added = [...listings.values()]
    .filter(({ id }) => !shelf.has(id))
    .map(({ id, name }) => ({ id: randomUUID(), catalogItemId: id, name: pieceName(name) }));
  await insertAll(
    db,
    'inventoryItems',
    added.map((item) => ({ ...item, teamId, onHand: 0 })),
  );
  for (const item of added) shelf.set(item.catalogItemId, { ...item, hidden: false, stocked: false });

  const hidden = [...listings.keys()].flatMap((id) => shelf.get(id) ?? []).filter((item) => item.hidden);
  await inChunks(
    hidden.map(({ id }) => id),
    (ids) => db.updateTable('inventoryItems').set({ hidden: 0 }).where('id', 'in', ids).execute(),
  );
}

/** An item that was never stocked leaves the list with its last link. Its row waits for a write that is queued. */
async function hideUnused({ db, teamId }: TeamTransaction, items: readonly ShelfItem[]): Promise<void> {
  const linked = db
    .selectFrom('partCatalogLinks')
    .select('catalogItemId')
    .where('teamId', '=', teamId)
    .where('catalogItemId', 'is not', null);
  await inChunks([...new Set(items.filter(({ stocked }) => !stocked).map(({ id }) => id))], (ids) =>
    db
      .updateTable('inventoryItems')
      .set({ hidden: 1 })
      .where('id', 'in', ids)
      .where('catalogItemId', 'not in', linked)
      .execute(),
  );
}
