import type { Pairs } from '@/domain/cad/bomPreview';
import { groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import { conflict, invalid } from '@/server/core/http/refusal';
import { ascendingIds } from '@/server/core/db/ascendingIds';
import type { BomPart } from '../bom/bom';
import { overQuantityLimit } from '../bom/tree';
import type { LinkRow } from '../load';
import { candidatesFor } from './candidates';
import { matchParts, type Known } from './matchParts';
import { planParts, type PartsPlan } from './planParts';
import type { RobotState } from './robotState';
import { changedShares, fileStepsAmong, modelAmong, type Share, type ShareChanges } from './shares';

export interface SyncPlan extends PartsPlan {
  state: RobotState;
  /** The incoming parts in their order, each with the part that it is or becomes. */
  listed: Known[];
  /** The parts that leave the link, which another link may still have. */
  dropped: Known[];
  /** By part id, what all the links together say of each of those. Null where none lists it. */
  listings: ReadonlyMap<string, BomPart | null>;
  shares: ShareChanges;
}

/** What it takes to make `incoming` the whole share of a link, or of a new one. Other links' shares stay as they are. */
export function planSync(
  state: RobotState,
  link: LinkRow | undefined,
  incoming: BomPart[],
  pairs: Pairs = {},
): SyncPlan {
  const { id: linkId, position } = link ?? { id: '', position: Number.MAX_SAFE_INTEGER };
  const before = state.shares.filter((share) => share.linkId === linkId);
  const elsewhere = state.shares.filter((share) => share.linkId !== linkId);

  const candidates = candidatesFor(state, before, elsewhere, incoming);
  const matches = matchParts(incoming, candidates);
  addPairs(matches, incoming, candidates.listed, pairs);
  const newId = ascendingIds();
  const listed = incoming.map((listing): Share => ({
    linkId,
    position,
    partId: matches.get(listing) ?? newId(),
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
  const after = [...listed, ...dropped];
  const listings = new Map(after.map(({ partId }) => [partId, combine(sharesByPart.get(partId))]));
  return {
    ...planParts(state, listings),
    state,
    listed,
    dropped,
    listings,
    shares: changedShares(before, after),
  };
}

/** A person's pairs join only a part that would leave with one that would arrive. */
function addPairs(matches: Map<BomPart, string>, incoming: BomPart[], listed: Known[], pairs: Pairs): void {
  const listedIds = new Set(listed.map(({ partId }) => partId));
  const matchedIds = new Set(matches.values());
  for (const [partId, index] of Object.entries(pairs)) {
    const part = incoming[index];
    if (!part || listedIds.has(matches.get(part) ?? '') || !listedIds.has(partId) || matchedIds.has(partId)) {
      throw conflict(
        'A pair no longer joins a removed part with an added one. Preview the file again.',
        'pairs',
      );
    }
    matches.set(part, partId);
  }
}

/** One part as all its links together list it, or null when none does. */
function combine(shares: Share[] = []): BomPart | null {
  const [leading] = shares;
  if (!leading) return null;
  if (shares.length === 1) return leading.listing;
  const quantity = totalOf(shares.map(({ listing }) => listing));
  if (quantity > LIMITS.partQuantity) {
    throw invalid(`With the robot’s other links, ${overQuantityLimit(leading.listing.name)}`);
  }
  const subsystems = shares.flatMap(({ listing }) => listing.subsystems);
  const steps = fileStepsAmong(shares);
  return { ...leading.listing, quantity, subsystems, steps, model: modelAmong(shares) };
}

/** Links' quantities add up, but an export's already includes the others'. */
function totalOf(listings: BomPart[]): number {
  const added = listings.reduce((sum, { exported, quantity }) => sum + (exported ? 0 : quantity), 0);
  return Math.max(added, ...listings.map(({ quantity }) => quantity));
}
