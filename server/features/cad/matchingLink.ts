import { hasDefaultName, isFromTable, type Bom, type BomPart } from './bom/bom';
import type { BomFile } from './bom/readBomFile';
import { hashOf } from './hash';
import type { LinkRow } from './load';
import { shownParts } from './reconcile/candidates';
import { matchParts } from './reconcile/matchParts';
import type { RobotState } from './reconcile/robotState';

export const fingerprintOf = ({ parts }: Bom): string =>
  hashOf(parts.map(({ cadPartId, quantity }) => `${cadPartId} ${quantity}`).sort());

/** The link that has this very BOM. Tables with nothing but default names must also have one file name. */
export function findSameLink({ links }: RobotState, { fileName, bom }: BomFile): LinkRow | undefined {
  const fingerprint = links.length > 0 && fingerprintOf(bom);
  const isTelling = bom.parts.some((part) => !isFromTable(part) || !hasDefaultName(part));
  return links.find(
    (link) => !link.url && link.fingerprint === fingerprint && (isTelling || link.name === fileName),
  );
}

export interface LinkMatch {
  link: LinkRow;
  matched: number;
  /** Whether keeping both would count the matched parts twice. */
  wouldDouble: boolean;
}

/** Fewer parts than this in common with a larger BOM are just shared hardware. */
const FEWEST_CONTAINED = 5;

/** The robot's link that has most of this BOM's parts, or whose parts are mostly in this BOM. */
export function findMatchingLink(state: RobotState, { parts }: Bom): LinkMatch | undefined {
  const { links, shares } = state;
  const allShown = shownParts(state, parts);
  const cadIds = new Set(parts.filter((part) => !isFromTable(part)).map(({ cadPartId }) => cadPartId));
  const matches = links.flatMap((link) => {
    const own = shares.filter(({ linkId, present }) => present && linkId === link.id);
    const commonIds = new Set(own.map(({ listing }) => listing.cadPartId).filter((id) => cadIds.has(id)));
    // Every BOM has a "Part 1", so only CAD's own id can show that two of those are one.
    const isEvidence = (part: BomPart): boolean => !hasDefaultName(part) || commonIds.has(part.cadPartId);
    const incoming = parts.filter(isEvidence);
    const listed = own.filter(({ listing }) => isEvidence(listing));
    const ownIds = new Set(own.map(({ partId }) => partId));
    const shown = allShown.filter(({ partId }) => ownIds.has(partId));
    const matched = matchParts(incoming, { listed, shown, former: [], elsewhere: [], byHand: [] }).size;
    const isContained = matched >= FEWEST_CONTAINED && matched > Math.min(incoming.length, listed.length) / 2;
    return isContained || matched > parts.length / 2
      ? { link, matched, wouldDouble: !parts[0]?.exported }
      : [];
  });
  return matches.sort((a, b) => b.matched - a.matched)[0];
}

export const describeMatch = ({ link, matched, wouldDouble }: LinkMatch): string =>
  `“${link.name}” already has ${matched.toLocaleString('en-US')} of these parts. ` +
  (wouldDouble
    ? 'Replacing it keeps their progress; adding both counts them twice.'
    : 'Added beside it, this export brings its steps and counts nothing twice.');
