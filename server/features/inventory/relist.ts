import type { CatalogItem } from '@/domain/inventory/catalog';
import { pieceName } from '@/domain/inventory/packs';
import { addFor, mergeItems, takenFor } from '@/domain/inventory/stock';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { toFlag, type Flag } from '@/server/core/db/tables';
import { byHand, loadLinksTo, matchTo, writeLinks, type Match } from '../catalog/links';
import { loadShelf, type ShelfItem } from '../catalog/load';
import { addToHistory } from './history';
import { itemOrGone, saveItem } from './items';

/** Keeps an item's parts with it when it becomes something else. Null opens them to auto-linking. */
async function carryLinks(tx: TeamTransaction, item: ShelfItem, to: Match | null): Promise<void> {
  const links = await loadLinksTo(tx, matchTo(item));
  await writeLinks(tx, new Map(links.map((link) => [link.partId, to && { ...link, ...to }])));
}

/** The same item, with its stock, history and parts, now under this listing. */
export async function relistItem(
  tx: TeamTransaction,
  item: ShelfItem,
  listing: CatalogItem,
  name = pieceName(listing.name),
): Promise<ShelfItem> {
  const relisted = { ...item, catalogItemId: listing.id, name };
  await setListing(tx, item, { catalogItemId: listing.id, name, hidden: toFlag(item.hidden) });
  await carryLinks(tx, item, matchTo(relisted));
  if (item.stocked && name !== item.name)
    await addToHistory(tx, item.id, { reason: `Was listed as ${item.name}` });
  return relisted;
}

/** The item loses its listing and keeps these parts, so that its stock still counts for them. */
export async function detachItem(
  tx: TeamTransaction,
  item: ShelfItem,
  partIds: string[] = [],
): Promise<void> {
  const match = matchTo({ id: item.id, catalogItemId: null });
  await setListing(tx, item, { catalogItemId: null, hidden: toFlag(!item.stocked) });
  await carryLinks(tx, item, match);
  await writeLinks(tx, new Map(partIds.map((id) => [id, byHand(match)])));
}

/** `item` stays behind as a hidden row, so that a queued write which names it finds `into`. */
export async function mergeInto(tx: TeamTransaction, item: ShelfItem, into: ShelfItem): Promise<void> {
  const { db, teamId } = tx;
  if (item.stocked) {
    const emptied = await itemOrGone(tx, item.id);
    await saveItem(tx, mergeItems(await itemOrGone(tx, into.id), emptied));
    await saveItem(tx, { ...emptied, onHand: 0, stock: [], reservations: [], taken: [] });
    await db
      .updateTable('stockAdjustments')
      .set({ inventoryItemId: into.id })
      .where('inventoryItemId', '=', item.id)
      .execute();
    await addToHistory(tx, into.id, {
      reason: `Merged with ${item.name}, which had ${emptied.onHand} on hand`,
    });
    into.stocked = true;
  }
  await setListing(tx, item, { catalogItemId: null, hidden: 1, mergedInto: into.id });
  await db
    .updateTable('inventoryItems')
    .set({ mergedInto: into.id })
    .where('teamId', '=', teamId)
    .where('mergedInto', '=', item.id)
    .execute();
  await carryLinks(tx, item, matchTo(into));
}

/** What was taken for a robot is on that robot, whatever its part is matched to now. */
export async function moveTaken(
  tx: TeamTransaction,
  robotId: string,
  from: ShelfItem,
  to: ShelfItem,
): Promise<void> {
  const source = await itemOrGone(tx, from.id);
  const qty = takenFor(source, robotId);
  if (qty === 0) return;
  const target = await itemOrGone(tx, to.id);
  await saveItem(tx, { ...source, taken: addFor(source.taken, robotId, -qty) });
  await saveItem(tx, { ...target, taken: addFor(target.taken, robotId, qty) });
  await addToHistory(tx, from.id, { reason: `${qty} already taken now count as ${to.name}`, robotId });
  await addToHistory(tx, to.id, { reason: `${qty} already taken as ${from.name}`, robotId });
}

async function setListing(
  { db }: TeamTransaction,
  { id }: ShelfItem,
  fields: { catalogItemId: string | null; name?: string; hidden: Flag; mergedInto?: string },
): Promise<void> {
  const row = db.updateTable('inventoryItems').where('id', '=', id);
  // An update tells devices only of the listing that it leaves in place. This one names the listing that goes.
  await row.set({ hidden: 1 }).execute();
  await row.set(fields).execute();
}

/** Passes changed listings on to their items. `after` is null for one that was removed. */
export async function followListings(
  tx: TeamTransaction,
  { updates }: { updates: { before: CatalogItem; after: CatalogItem | null }[] },
): Promise<void> {
  const shelf = new Map((await loadShelf(tx)).map((item) => [item.catalogItemId, item]));
  for (const { before, after } of updates) {
    const item = shelf.get(before.id);
    if (!item) continue;
    // A name that a person gave the item is kept.
    const name = after && item.name === pieceName(before.name) ? pieceName(after.name) : item.name;
    if (!after) {
      if (!item.stocked) await carryLinks(tx, item, null);
      await detachItem(tx, item);
    } else if (after.id !== before.id) await relistItem(tx, item, after, name);
    else if (name !== item.name)
      await tx.db.updateTable('inventoryItems').set({ name }).where('id', '=', item.id).execute();
  }
}
