import type { CatalogLink } from '@/domain/inventory/catalog';
import { isBought } from '@/domain/inventory/demand';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import type { Tables } from '@/server/core/db/tables';
import { invalid } from '@/server/core/http/refusal';
import { loadPart } from '../parts/load';
import { findCatalogItem, loadCatalogLinks } from './load';

/** What a part is matched to: a listing, an inventory item that has none, or neither. */
export type Match = Pick<Tables['partCatalogLinks'], 'catalogItemId' | 'inventoryItemId'>;
export type NewLink = Match &
  Pick<Tables['partCatalogLinks'], 'linkType' | 'confirmed'> & { matchedAs?: string | null };

export const NO_MATCH: Match = { catalogItemId: null, inventoryItemId: null };

/** Empty for no match. */
export const matchKey = (match?: Match | null): string =>
  match?.catalogItemId ?? match?.inventoryItemId ?? '';

export const matchTo = ({ id, catalogItemId }: { id: string; catalogItemId: string | null }): Match => ({
  catalogItemId,
  inventoryItemId: catalogItemId ? null : id,
});

export interface MatchChange {
  partId: string;
  from: Match;
  to: Match;
}

/**
 * Why matches changed. A `correction` says what the same thing really is, so its stock follows. A `substitution`
 * picks another thing. The `matcher` moves a link when the part has become another thing.
 */
export type MatchCause = 'correction' | 'substitution' | 'matcher';

/** Sets links by part id (null leaves a part open to auto-linking), and lets the inventory keep in step. */
export async function replaceLinks(
  tx: TeamTransaction,
  links: ReadonlyMap<string, NewLink | null>,
  cause: MatchCause,
): Promise<void> {
  const before = await writeLinks(tx, links);
  const changes = [...links]
    .map(([partId, link]) => ({ partId, from: before.get(partId) ?? NO_MATCH, to: link ?? NO_MATCH }))
    .filter(({ from, to }) => matchKey(from) !== matchKey(to));
  if (changes.length > 0) await tx.emit('matchesChanged', { changes, cause });
}

/** Deleted and inserted, not updated, so that devices hear of the old match as well as the new. */
export async function writeLinks(
  { db, teamId }: TeamTransaction,
  links: ReadonlyMap<string, NewLink | null>,
): Promise<Map<string, Match>> {
  const before = await inChunks([...links.keys()], (ids) =>
    db
      .deleteFrom('partCatalogLinks')
      .where('partId', 'in', ids)
      .returning(['partId', 'catalogItemId', 'inventoryItemId'])
      .execute(),
  );
  const rows = [...links].flatMap(([partId, link]) => {
    if (!link) return [];
    const { catalogItemId, inventoryItemId, linkType, confirmed, matchedAs = null } = link;
    return { teamId, partId, catalogItemId, inventoryItemId, linkType, confirmed, matchedAs };
  });
  await insertAll(db, 'partCatalogLinks', rows);
  return new Map(before.map(({ partId, ...match }) => [partId, match]));
}

export function loadLinksTo(
  { db, teamId }: TeamTransaction,
  match: Match,
): Promise<Tables['partCatalogLinks'][]> {
  return db
    .selectFrom('partCatalogLinks')
    .selectAll()
    .where('teamId', '=', teamId)
    .where(match.catalogItemId ? 'catalogItemId' : 'inventoryItemId', '=', matchKey(match))
    .execute();
}

export const byHand = (match: Match): NewLink => ({ ...match, linkType: 'manual', confirmed: 1 });

/** Matches a part of this team as a person asked. Its stock follows, unless they say to leave it. */
export async function chooseMatch(
  tx: TeamTransaction,
  partId: string,
  link: NewLink,
  { leaveStock }: { leaveStock?: boolean },
): Promise<void> {
  if (matchKey(link) && !isBought(await loadPart(tx.db, tx.teamId, partId))) {
    throw invalid('Only COTS and hardware parts can be linked to the catalog.');
  }
  await replaceLinks(tx, new Map([[partId, link]]), leaveStock ? 'substitution' : 'correction');
}

/** Choosing the listing that a part was matched to confirms that match. */
export async function chooseListing(
  tx: TeamTransaction,
  partId: string,
  choice: { catalogItemId: string; leaveStock?: boolean },
): Promise<CatalogLink> {
  const { id: catalogItemId } = await findCatalogItem(tx, choice.catalogItemId);
  const [current] = await loadCatalogLinks(tx.db, { teamId: tx.teamId, ids: [partId] });
  const linkType = current?.catalogItemId === catalogItemId ? current.linkType : 'manual';
  await chooseMatch(tx, partId, { ...byHand({ ...NO_MATCH, catalogItemId }), linkType }, choice);
  return { id: partId, catalogItemId, linkType, confirmed: true };
}

/** A part with no listing keeps the item that it is matched to, unless it is to leave that stock. */
export async function unlinkPart(
  tx: TeamTransaction,
  partId: string,
  choice: { leaveStock?: boolean },
): Promise<void> {
  const link = await tx.db
    .selectFrom('partCatalogLinks')
    .select('inventoryItemId')
    .where('partId', '=', partId)
    .executeTakeFirst();
  const inventoryItemId = choice.leaveStock ? null : (link?.inventoryItemId ?? null);
  await chooseMatch(tx, partId, byHand({ catalogItemId: null, inventoryItemId }), choice);
}

export const forgetLinks = (tx: TeamTransaction, partIds: readonly string[]): Promise<void> =>
  replaceLinks(tx, new Map(partIds.map((id) => [id, null])), 'substitution');
