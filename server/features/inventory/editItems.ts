import { randomUUID } from 'node:crypto';
import type { InventoryItem, ItemEdit } from '@/domain/inventory/inventory';
import { fitOf, statedLength } from '@/domain/inventory/lengths';
import { exactNameKey } from '@/domain/inventory/names';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { conflict, notFound } from '@/server/core/http/refusal';
import { refuseUnseen } from '@/server/core/http/unseen';
import { autoLinkParts } from '../catalog/autoLink';
import { byHand, chooseMatch, loadLinksTo, matchKey, matchTo, NO_MATCH, writeLinks } from '../catalog/links';
import { loadCatalog, loadShelf, type ShelfItem } from '../catalog/load';
import { itemOrGone } from './items';

const loadShown = async (tx: TeamTransaction): Promise<ShelfItem[]> =>
  (await loadShelf(tx)).filter(({ hidden }) => !hidden);

/**
 * Adds an item by hand, with none on hand, and matches the parts of that name to it. An item that already goes
 * by that name is returned instead: its own name, its listing's name or SKU, or that of a part matched to it.
 */
export async function addItem(tx: TeamTransaction, name: string): Promise<InventoryItem> {
  const { db, teamId } = tx;
  const key = exactNameKey(name);
  const isNamed = (text = ''): boolean => exactNameKey(text) === key;
  const shown = new Map((await loadShown(tx)).map((item) => [matchKey(matchTo(item)), item]));
  const listings = await loadCatalog(db, { teamId, ids: [...shown.keys()] });
  const parts = await db
    .selectFrom('parts')
    .leftJoin('partCatalogLinks', 'partId', 'id')
    .select(['id', 'name', 'catalogItemId', 'inventoryItemId', 'confirmed'])
    .where('parts.teamId', '=', teamId)
    .where('classification', '!=', 'custom')
    .where('removedFromCad', '=', 0)
    .execute();
  const namesakes = parts.filter((part) => isNamed(part.name));
  const fitsListing = (part: (typeof parts)[number]): boolean =>
    fitOf(statedLength(name), listings.get(matchKey(part))?.name ?? '') !== 'tooLong';

  const listing = [...listings.values()].find((each) => isNamed(each.name) || isNamed(each.sku));
  const existing =
    [...shown.values()].find((item) => isNamed(item.name)) ??
    shown.get(
      listing?.id ?? matchKey(namesakes.find((part) => shown.has(matchKey(part)) && fitsListing(part))),
    );
  if (existing) return itemOrGone(tx, existing.id);

  const item = { id: randomUUID(), teamId, name, catalogItemId: null, onHand: 0 };
  await insertAll(db, 'inventoryItems', [item]);
  // The matcher would leave alone a part that a person unlinked, or that is too long for its listing.
  const passedOver = namesakes.filter((part) => part.confirmed || matchKey(part));
  for (const part of passedOver)
    await chooseMatch(tx, part.id, byHand(matchTo(item)), { leaveStock: shown.has(matchKey(part)) });
  if (namesakes.length > passedOver.length) await autoLinkParts(tx);
  return itemOrGone(tx, item.id);
}

async function shownOrGone(
  tx: TeamTransaction,
  id: string,
): Promise<{ item: ShelfItem; others: ShelfItem[] }> {
  const shown = await loadShown(tx);
  const item = shown.find((each) => each.id === id);
  if (!item) throw notFound('That item no longer exists.');
  return { item, others: shown.filter((each) => each !== item) };
}

export async function renameItem(
  tx: TeamTransaction,
  id: string,
  { expected, name }: ItemEdit,
): Promise<InventoryItem> {
  const { item, others } = await shownOrGone(tx, id);
  refuseUnseen(item, { name }, expected, { name: 'name' });
  const key = exactNameKey(name);
  if (key !== exactNameKey(item.name) && others.some((other) => exactNameKey(other.name) === key))
    throw conflict(`There is already an item named ${name}.`, 'name');
  await tx.db.updateTable('inventoryItems').set({ name }).where('id', '=', id).execute();
  await autoLinkParts(tx);
  return itemOrGone(tx, id);
}

/** Its stock, reservations and history go with it. Its parts are unlinked, or they would bring it back. */
export async function removeItem(tx: TeamTransaction, id: string): Promise<void> {
  const { db, teamId } = tx;
  const { item } = await shownOrGone(tx, id);
  const links = await loadLinksTo(tx, matchTo(item));
  await writeLinks(
    tx,
    new Map(links.map(({ partId }) => [partId, item.catalogItemId ? byHand(NO_MATCH) : null])),
  );
  await db
    .deleteFrom('inventoryItems')
    .where('teamId', '=', teamId)
    .where((row) => row.or([row('id', '=', id), row('mergedInto', '=', id)]))
    .execute();
}

export async function matchToItem(
  tx: TeamTransaction,
  partId: string,
  choice: { inventoryItemId: string; leaveStock?: boolean },
): Promise<void> {
  const { item } = await shownOrGone(tx, choice.inventoryItemId);
  await chooseMatch(tx, partId, byHand(matchTo(item)), choice);
}
