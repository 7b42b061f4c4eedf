import { groupBy } from '@/domain/common/collections';
import { hasDefaultName, isDefaultName, isFromTable, keyOf, samePartKey, type BomPart } from '../bom/bom';
import { idAtAnyLength, statedIdOf } from '../bom/configurations';

/** A part that the robot already has, as some link last listed it. */
export interface Known {
  partId: string;
  listing: BomPart;
}

export interface Candidates {
  /** In this link now. */
  listed: Known[];
  /** In this link once, or left behind by an unlinked one. */
  former: Known[];
  /** Other links' parts. */
  elsewhere: Known[];
  /** Parts added in the app, which CAD takes over by their number. */
  byHand: Known[];
  /** Live parts as the app shows them, which is how its export lists them. */
  shown: Known[];
}

type Clue = (part: BomPart) => string | null;

export const place = (part: BomPart): string =>
  keyOf(...part.subsystems.map(({ name }) => keyOf(name)).sort());
const cadId: Clue = (part) => (isFromTable(part) ? null : part.cadPartId);
const label =
  (details: (part: BomPart) => (string | number | null)[]): Clue =>
  (part) =>
    keyOf(part.name, part.partNumber, ...details(part));

const traits = (part: BomPart): (string | number | null)[] => [
  part.description,
  part.material,
  part.lengthInches ?? null,
];
const everything = label((part) => [...traits(part), part.quantity]);
const number: Clue = (part) => part.partNumber && keyOf(part.partNumber);
/** Every robot has a "Part 1" numbered PART-1. */
const asShown = label((part) => (isDefaultName(part.name) ? [place(part)] : []));

/** Ways to tell apart parts with one name and number, surest first. */
const LABELS = [
  label((part) => [...traits(part), place(part), part.quantity]),
  label((part) => [...traits(part), place(part)]),
  everything,
  label(traits),
  label((part) => [part.lengthInches ?? null]),
  label((part) => [part.description, part.material, place(part), part.quantity]),
  label((part) => [part.description, part.material, place(part)]),
  label((part) => [part.description, part.material, part.quantity]),
  label((part) => [part.description, part.material]),
  label((part) => [part.description]),
  label((part) => [place(part), part.quantity]),
  label((part) => [part.material]),
  label((part) => [place(part)]),
  label(() => []),
];

/** The id of the existing part that each incoming one is. Ids change as models are edited, so they are only the first clue. */
export function matchParts(
  incoming: BomPart[],
  { listed, former, elsewhere, byHand, shown }: Candidates,
): Map<BomPart, string> {
  const matches = new Map<BomPart, string>();
  const claimed = new Set<string>();

  // While another link lists a part at one length, another length is another part.
  const lengthsElsewhere = new Map(elsewhere.map(({ partId, listing }) => [partId, listing.lengthInches]));
  const fits = ({ lengthInches }: BomPart, partId: string): boolean =>
    !lengthInches || (lengthsElsewhere.get(partId) ?? lengthInches) === lengthInches;

  /** Pairs off the unmatched parts that share a clue, where `accept` finds that safe. */
  function pair(known: Known[], clue: Clue, accept: (parts: BomPart[], known: Known[]) => boolean): void {
    if (matches.size === incoming.length) return;
    const open = groupBy(
      known.filter(({ partId }) => !claimed.has(partId)),
      ({ listing }) => clue(listing),
    );
    if (open.size === 0) return;
    const unmatched = incoming.filter((part) => !matches.has(part));
    for (const [key, parts] of groupBy(unmatched, clue)) {
      // A part in several other links is listed once for each.
      const candidates = [...new Map(open.get(key)?.map((one) => [one.partId, one])).values()].filter(
        ({ partId }) => !claimed.has(partId),
      );
      if (key === null || !accept(parts, candidates)) continue;
      parts.forEach((part, index) => {
        const partId = candidates[index]?.partId;
        if (!partId || !fits(part, partId)) return;
        matches.set(part, partId);
        claimed.add(partId);
      });
    }
  }

  const always = (): boolean => true;
  const oneEach = (parts: BomPart[], known: Known[]): boolean => parts.length === 1 && known.length === 1;
  const eitherIsTable = (parts: BomPart[], known: Known[]): boolean =>
    [...parts, ...known.map(({ listing }) => listing)].some(isFromTable);
  const onlyOneIsTable = ([part]: BomPart[], [other]: Known[]): boolean =>
    part !== undefined && other !== undefined && isFromTable(part) !== isFromTable(other.listing);

  // While another link lists a part under its old number, the same name with a new number is another part.
  const numberedElsewhere = new Set(
    elsewhere.filter(({ listing }) => listing.partNumber).map(({ partId }) => partId),
  );

  /** A table's "Part 1" that has left is known again only by the very same row, in the same subsystem. */
  const formerId: Clue = (part) =>
    isFromTable(part) && hasDefaultName(part) ? keyOf(part.cadPartId, place(part)) : part.cadPartId;

  pair(shown, asShown, always);
  pair(listed, (part) => part.cadPartId, always);
  // Where a part turns out to be several lengths, one of them carries its progress on.
  const unconfigured = listed.filter(({ listing }) => statedIdOf(listing) === listing.cadPartId);
  pair(unconfigured, statedIdOf, always);
  pair(elsewhere, cadId, always);
  pair(former, formerId, always);
  pair(listed, idAtAnyLength, oneEach);
  for (const known of [listed, former.filter(({ listing }) => !hasDefaultName(listing))]) {
    if (known.length === 0) continue;
    for (const clue of LABELS) pair(known, clue, oneEach);
    // A table's identical rows are interchangeable, so any pairing is right.
    pair(known, everything, eitherIsTable);
    // A table joins alike parts that CAD keeps apart, so one of them carries its progress on.
    pair(known, samePartKey, onlyOneIsTable);
    const listings = known.map(({ listing }) => listing);
    pair(known, unshared(number, incoming, listings), oneEach);
    pair(
      known.filter(({ partId }) => !numberedElsewhere.has(partId)),
      unshared((part) => keyOf(part.name), incoming, listings),
      oneEach,
    );
  }
  pair(elsewhere, samePartKey, (parts, known) => oneEach(parts, known) && eitherIsTable(parts, known));
  pair(
    byHand,
    label(() => []),
    always,
  );
  pair(byHand, number, always);
  return matches;
}

/** The clue only where no two parts on a side share it, matched ones included: a stock shaft's SKU is on every length. */
function unshared(clue: Clue, ...sides: BomPart[][]): Clue {
  const groups = sides.flatMap((parts) => [...groupBy(parts, clue)]);
  const shared = new Set(groups.filter(([, parts]) => parts.length > 1).map(([key]) => key));
  return (part) => (shared.has(clue(part)) ? null : clue(part));
}
