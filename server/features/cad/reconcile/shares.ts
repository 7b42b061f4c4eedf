import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { toFlag, type Db } from '@/server/core/db/tables';
import type { BomPart, CadModel } from '../bom/bom';
import type { Known } from './matchParts';

/** What one link says about one part. */
export interface Share extends Known {
  linkId: string;
  position: number;
  /** False once the part has left the link. */
  present: boolean;
}

/** A robot's shares, or one part's, with the leading link's first. */
export async function loadShares(
  db: Db,
  of: { teamId: string } & ({ robotId: string } | { partId: string }),
): Promise<Share[]> {
  const rows = await db
    .selectFrom('cadShares')
    .innerJoin('cadLinks', 'cadLinks.id', 'cadShares.linkId')
    .select(['linkId', 'partId', 'position', 'present', 'listing'])
    .where((row) => row.and(of))
    .orderBy('position')
    .orderBy('partId')
    .execute();
  return rows.map((row) => ({
    ...row,
    present: row.present === 1,
    listing: JSON.parse(row.listing) as BomPart,
  }));
}

/** Writes those of a link's shares that differ from `before`. */
export async function saveShares(
  { db }: TeamTransaction,
  linkId: string,
  before: Share[],
  after: Share[],
): Promise<void> {
  const stateOf = ({ present, listing }: Share): string => JSON.stringify([present, listing]);
  const saved = new Map(before.map((share) => [share.partId, stateOf(share)]));
  const changed = after.filter((share) => saved.get(share.partId) !== stateOf(share));
  await inChunks(
    changed.map(({ partId }) => partId).filter((partId) => saved.has(partId)),
    (ids) => db.deleteFrom('cadShares').where('linkId', '=', linkId).where('partId', 'in', ids).execute(),
  );
  await insertAll(
    db,
    'cadShares',
    changed.map(({ partId, present, listing }) => ({
      linkId,
      partId,
      present: toFlag(present),
      listing: JSON.stringify(listing),
    })),
  );
}

export const modelAmong = (shares: Share[]): CadModel | null =>
  shares.find(({ present, listing }) => present && listing.model)?.listing.model ?? null;
