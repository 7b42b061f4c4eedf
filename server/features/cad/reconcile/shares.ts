import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { toFlag, type Db, type Tables } from '@/server/core/db/tables';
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

/** A link's shares that differ from its saved ones. */
export interface ShareChanges {
  rows: Omit<Tables['cadShares'], 'linkId'>[];
  /** The parts among them that have a saved share. */
  replacing: string[];
}

export function changedShares(before: Share[], after: Share[]): ShareChanges {
  const toRow = ({ partId, present, listing }: Share): ShareChanges['rows'][number] => ({
    partId,
    present: toFlag(present),
    listing: JSON.stringify(listing),
  });
  const saved = new Map(before.map((share) => [share.partId, toRow(share)]));
  const rows = after.map(toRow).filter(({ partId, present, listing }) => {
    const old = saved.get(partId);
    return old?.present !== present || old.listing !== listing;
  });
  return { rows, replacing: rows.map(({ partId }) => partId).filter((partId) => saved.has(partId)) };
}

export async function saveShares(
  { db }: TeamTransaction,
  linkId: string,
  { rows, replacing }: ShareChanges,
): Promise<void> {
  await inChunks(replacing, (ids) =>
    db.deleteFrom('cadShares').where('linkId', '=', linkId).where('partId', 'in', ids).execute(),
  );
  await insertAll(
    db,
    'cadShares',
    rows.map((row) => ({ linkId, ...row })),
  );
}

export const modelAmong = (shares: Share[]): CadModel | null =>
  shares.find(({ present, listing }) => present && listing.model)?.listing.model ?? null;

/** The steps that the leading link to name any has for a part. */
export const fileStepsAmong = (shares: Share[] = []): string[] =>
  shares.find(({ listing }) => listing.steps?.length)?.listing.steps ?? [];
