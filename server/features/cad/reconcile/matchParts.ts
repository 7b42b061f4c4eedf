import { groupBy } from '@/domain/common/collections';
import { isFromTable, keyOf, samePartKey, type BomPart } from '../bom/bom';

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
}

type Clue = (part: BomPart) => string | null;

const place = (part: BomPart): string => keyOf(...part.subsystems.map(({ name }) => keyOf(name)).sort());
const cadId: Clue = (part) => (isFromTable(part) ? null : part.cadPartId);
const label =
  (details: (part: BomPart) => (string | number | null)[]): Clue =>
  (part) =>
    keyOf(part.name, part.partNumber, ...details(part));

const everything = label((part) => [part.description, part.material, part.quantity]);

/** Ways to tell apart parts with one name and number, surest first. */
const LABELS = [
  label((part) => [part.description, part.material, place(part), part.quantity]),
  label((part) => [part.description, part.material, place(part)]),
  everything,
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
  { listed, former, elsewhere }: Candidates,
): Map<BomPart, string> {
  const matches = new Map<BomPart, string>();
  const claimed = new Set<string>();

  /** Pairs off the unmatched parts that share a clue, where `accept` finds that safe. */
  function pair(known: Known[], clue: Clue, accept: (parts: BomPart[], known: Known[]) => boolean): void {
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
        if (!partId) return;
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

  pair(listed, (part) => part.cadPartId, always);
  pair(elsewhere, cadId, always);
  pair(former, (part) => part.cadPartId, always);
  for (const known of [listed, former]) {
    for (const clue of LABELS) pair(known, clue, oneEach);
    // A table's identical rows are interchangeable, so any pairing is right.
    pair(known, everything, eitherIsTable);
    // A table joins alike parts that CAD keeps apart, so one of them carries its progress on.
    pair(known, samePartKey, onlyOneIsTable);
    const listings = known.map(({ listing }) => listing);
    pair(
      known,
      unshared((part) => part.partNumber && keyOf(part.partNumber), incoming, listings),
      oneEach,
    );
    pair(
      known.filter(({ partId }) => !numberedElsewhere.has(partId)),
      unshared((part) => keyOf(part.name), incoming, listings),
      oneEach,
    );
  }
  pair(elsewhere, samePartKey, (parts, known) => oneEach(parts, known) && eitherIsTable(parts, known));
  return matches;
}

/** The clue only where no two parts on a side share it, matched ones included: a stock shaft's SKU is on every length. */
function unshared(clue: Clue, ...sides: BomPart[][]): Clue {
  const groups = sides.flatMap((parts) => [...groupBy(parts, clue)]);
  const shared = new Set(groups.filter(([, parts]) => parts.length > 1).map(([key]) => key));
  return (part) => (shared.has(clue(part)) ? null : clue(part));
}
