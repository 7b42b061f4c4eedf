import { randomUUID } from 'node:crypto';
import type { SyncResult } from '@/domain/cad/cadLinks';
import { groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { invalid } from '@/server/core/http/refusal';
import type { PartRow } from '@/server/features/parts/load';
import { dropEmptySubsystems } from '@/server/features/robots/subsystems';
import type { BomPart } from '../bom/bom';
import { overQuantityLimit } from '../bom/tree';
import { dropStaleMedia } from '../fetchedMedia';
import type { LinkRow } from '../load';
import { matchParts, type Candidates, type Known } from './matchParts';
import { saveParts } from './saveParts';
import { loadShares, modelAmong, saveShares, type Share } from './shares';

/** Makes `incoming` the link's whole share of its robot. Other links' shares and parts added by hand stay as they are. */
export async function reconcile(
  tx: TeamTransaction,
  link: LinkRow,
  incoming: BomPart[],
): Promise<SyncResult> {
  const { teamId, robotId, position, id: linkId } = link;
  const rows = await tx.db
    .selectFrom('parts')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .orderBy('partNumberKey')
    .execute();
  const shares = await loadShares(tx.db, { teamId, robotId });
  const before = shares.filter((share) => share.linkId === linkId);
  const elsewhere = shares.filter((share) => share.linkId !== linkId);

  const matches = matchParts(incoming, candidatesFor(before, elsewhere, rows));
  const listed = incoming.map((listing): Share => ({
    linkId,
    position,
    partId: matches.get(listing) ?? randomUUID(),
    present: true,
    listing,
  }));
  const stillListed = new Set(matches.values());
  const dropped = before
    .filter(({ partId, present }) => present && !stillListed.has(partId))
    .map((share) => ({ ...share, present: false }));

  const sharesByPart = groupBy(
    [...elsewhere.filter(({ present }) => present), ...listed].sort((a, b) => a.position - b.position),
    ({ partId }) => partId,
  );
  const listings = new Map(
    [...listed, ...dropped].map(({ partId }) => [partId, combine(sharesByPart.get(partId))]),
  );

  const result = await saveParts(tx, robotId, rows, listings);
  await saveShares(tx, linkId, before, [...listed, ...dropped]);
  await dropStaleMedia(tx, listings);
  await dropEmptySubsystems(tx, robotId);
  await tx.emit('partsRelabelled', {});
  return result;
}

function candidatesFor(own: Share[], elsewhere: Share[], rows: PartRow[]): Candidates {
  const shared = new Set([...own, ...elsewhere].map(({ partId }) => partId));
  const unlinked = rows.filter((row) => !shared.has(row.id)).flatMap(lastKnown);
  return {
    listed: own.filter(({ present }) => present),
    former: [...own.filter(({ present }) => !present), ...unlinked],
    elsewhere,
  };
}

/** A part whose link is gone, from the CAD values that it kept. One added by hand has none. */
function lastKnown(row: PartRow): Known[] {
  if (!row.cadPartId) return [];
  const listing: BomPart = {
    cadPartId: row.cadPartId,
    name: row.cadName ?? row.name,
    partNumber: row.cadPartNumber,
    description: row.description,
    vendor: row.vendor,
    material: row.cadMaterial,
    classification: row.cadClassification ?? row.classification,
    quantity: row.cadQuantity ?? row.quantity,
    subsystems: [],
    model: null,
  };
  return [{ partId: row.id, listing }];
}

/** One part as all its links together list it, or null when none does. */
function combine(shares: Share[] = []): BomPart | null {
  const [leading] = shares;
  if (!leading) return null;
  const quantity = shares.reduce((sum, { listing }) => sum + listing.quantity, 0);
  if (quantity > LIMITS.partQuantity) {
    throw invalid(`With the robot’s other links, ${overQuantityLimit(leading.listing.name)}`);
  }
  const subsystems = shares.flatMap(({ listing }) => listing.subsystems);
  return { ...leading.listing, quantity, subsystems, model: modelAmong(shares) };
}
