import type { CatalogEdit, CatalogItem } from '@/domain/inventory/catalog';
import { formatCents } from '@/domain/inventory/money';
import { statedPackSize } from '@/domain/inventory/packs';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { conflict, invalid, notFound } from '@/server/core/http/refusal';
import { refuseUnseen } from '@/server/core/http/unseen';
import { autoLinkParts } from './autoLink';
import { catalogItemId } from './identity';
import { loadCatalog } from './load';
import { storeListings } from './save';
import { STARTER_ITEMS } from './starter';

const FIELD_LABELS = {
  vendor: 'vendor',
  sku: 'SKU',
  name: 'name',
  packSize: 'pack size',
  priceCents: 'price',
  priceYear: 'price’s year',
  url: 'link',
};

async function loadListing({ db, teamId }: TeamTransaction, id: string): Promise<CatalogItem | undefined> {
  return (await loadCatalog(db, { teamId, ids: [id] })).get(id);
}

const listingGone = (): Error => notFound('That item is no longer in the catalog.');

const deleteOwnRow = ({ db, teamId }: TeamTransaction, id: string): Promise<unknown> =>
  db.deleteFrom('catalogItems').where('teamId', '=', teamId).where('id', '=', id).execute();

/** A new vendor or SKU gives the listing a new id. Its links and stock go with it. */
export async function editListing(
  tx: TeamTransaction,
  id: string,
  { expected, ...edit }: CatalogEdit,
): Promise<CatalogItem> {
  const before = await loadListing(tx, id);
  if (!before) throw listingGone();
  refuseUnseen(before, edit, expected, FIELD_LABELS, (field, value) =>
    field === 'priceCents' ? formatCents(Number(value)) : String(value),
  );

  const facts = { ...before, ...edit };
  const packSize = facts.packSize ?? statedPackSize(facts.name, facts.sku) ?? 1;
  const keepsYear = edit.priceYear !== undefined || facts.priceCents === before.priceCents;
  const priceYear = keepsYear ? facts.priceYear : null;
  const after = {
    ...facts,
    id: catalogItemId(facts),
    packSize,
    priceYear,
    url: facts.url || null,
    builtIn: false,
  };

  if (after.id === id) await storeListings(tx, [after], new Map([[id, before]]));
  else {
    const rival = await loadListing(tx, after.id);
    if (rival)
      throw conflict(`That is already in the catalog, as “${rival.name}”.`, after.sku ? 'sku' : 'name');
    await deleteOwnRow(tx, id);
    await storeListings(tx, [after], new Map());
    await tx.emit('listingsChanged', { updates: [{ before, after }] });
  }
  await autoLinkParts(tx);
  return after;
}

/** Removes one of the team's own rows. Where it stood in for a starter row, that comes back. */
export async function removeListing(tx: TeamTransaction, id: string): Promise<void> {
  const before = await loadListing(tx, id);
  if (!before) throw listingGone();
  if (before.builtIn) throw invalid('That item is from the starter list, which every team shares.');
  await deleteOwnRow(tx, id);
  await tx.emit('listingsChanged', { updates: [{ before, after: STARTER_ITEMS.get(id) ?? null }] });
  await autoLinkParts(tx);
}
