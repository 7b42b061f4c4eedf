import type { CatalogLink } from '@/domain/inventory/catalog';
import { isBought } from '@/domain/inventory/toBuy';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import type { Tables } from '@/server/core/db/tables';
import { invalid } from '@/server/core/http/refusal';
import { loadPart } from '../parts/load';
import { findCatalogItem, loadCatalogLinks } from './load';
import { shelveCatalogItems, unshelveUnusedItems } from './shelf';

export type NewLink = Omit<Tables['partCatalogLinks'], 'teamId' | 'partId'>;

/** Sets links by part id (null leaves a part open to auto-linking), and keeps the inventory in step. */
export async function replaceLinks(
  tx: TeamTransaction,
  links: ReadonlyMap<string, NewLink | null>,
): Promise<void> {
  const { db, teamId } = tx;
  if (links.size === 0) return;
  const replaced = await inChunks([...links.keys()], (ids) =>
    db.deleteFrom('partCatalogLinks').where('partId', 'in', ids).returning('catalogItemId').execute(),
  );
  const rows = [...links].flatMap(([partId, link]) => (link ? [{ ...link, partId, teamId }] : []));
  await insertAll(db, 'partCatalogLinks', rows);

  await shelveCatalogItems(tx, catalogItemIds(rows));
  await unshelveUnusedItems(tx, catalogItemIds(replaced));
}

const catalogItemIds = (links: Pick<NewLink, 'catalogItemId'>[]): string[] => [
  ...new Set(links.flatMap((link) => link.catalogItemId ?? [])),
];

/** Links a part of this team by hand. Choosing the item that it was matched to confirms that match. */
export async function chooseLink(
  tx: TeamTransaction,
  partId: string,
  catalogItemId: string,
): Promise<CatalogLink> {
  const { db, teamId } = tx;
  if (!isBought(await loadPart(db, teamId, partId))) {
    throw invalid('Only COTS and hardware parts can be linked to the catalog.');
  }
  await findCatalogItem(tx, catalogItemId);
  const [current] = await loadCatalogLinks(db, { teamId, ids: [partId] });
  const linkType = current?.catalogItemId === catalogItemId ? current.linkType : 'manual';
  await replaceLinks(tx, new Map([[partId, { catalogItemId, linkType, confirmed: 1 }]]));
  return { id: partId, catalogItemId, linkType, confirmed: true };
}

export function unlinkPart(tx: TeamTransaction, partId: string): Promise<void> {
  return replaceLinks(tx, new Map([[partId, { catalogItemId: null, linkType: 'manual', confirmed: 1 }]]));
}
