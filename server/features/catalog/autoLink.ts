import { groupBy } from '@/domain/common/collections';
import { isBought } from '@/domain/inventory/demand';
import { fitOf, isSameLength, lengthOf } from '@/domain/inventory/lengths';
import { exactNameKey } from '@/domain/inventory/names';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { editedFieldsOf } from '../parts/cadFields';
import type { PartRow } from '../parts/load';
import { matchKey, matchTo, replaceLinks, type Match, type NewLink } from './links';
import { loadMatcher, loadShelf, type ShelfItem } from './load';
import type { Described, Matcher } from './matcher';

type LinkedPart = Awaited<ReturnType<typeof loadLinkedParts>>[number];

interface Proposal {
  part: LinkedPart;
  /** With the product's name. */
  to: (Match & { name: string }) | undefined;
  /** A person chose it, or it leads to stock. */
  settled: boolean;
}

const loadLinkedParts = ({ db, teamId }: TeamTransaction) =>
  db
    .selectFrom('parts')
    .leftJoin('partCatalogLinks', 'partId', 'id')
    .select(['id', 'name', 'description', 'lengthInches', 'vendor', 'classification'])
    .select(['partNumber', 'cadPartId', 'cadPartNumber', 'vendorNumber', 'editedFields'])
    .select(['catalogItemId', 'inventoryItemId', 'confirmed', 'matchedAs'])
    .where('parts.teamId', '=', teamId)
    .where('removedFromCad', '=', 0)
    .where((row) => row.or([row('confirmed', '=', 0), row('classification', '!=', 'custom')]))
    .execute();

/**
 * Matches the team's bought parts to the catalog, or else to the inventory item of their name. A link that a
 * person made, confirmed or removed is theirs to change.
 */
export async function autoLinkParts(tx: TeamTransaction, prepared?: Matcher): Promise<void> {
  const parts = await loadLinkedParts(tx);
  if (parts.every(({ confirmed }) => confirmed)) return;

  const propose = proposer(prepared ?? (await loadMatcher(tx.db, tx.teamId)), await loadShelf(tx));
  const relisted = new Map<string, NewLink | null>();
  const changed = new Map<string, NewLink | null>();
  for (const { part, to } of withOneLengthEach(parts.map(propose))) {
    const matchedAs = to ? labelsOf(part) : null;
    if (part.confirmed || (matchKey(to) === matchKey(part) && matchedAs === part.matchedAs)) continue;
    // The same part under a better listing keeps its item, for which stock may be waiting in someone's queue.
    const links = part.catalogItemId && to?.catalogItemId && isAsMatched(part) ? relisted : changed;
    links.set(part.id, to ? { ...to, linkType: 'auto', confirmed: 0, matchedAs } : null);
  }
  await replaceLinks(tx, changed, 'matcher');
  await replaceLinks(tx, relisted, 'correction');
}

function proposer(matcher: Matcher, shelf: readonly ShelfItem[]): (part: LinkedPart) => Proposal {
  const kept = shelf.filter((item) => !item.hidden && (item.stocked || !item.catalogItemId));
  const keptByMatch = new Map(kept.map((item) => [matchKey(matchTo(item)), item]));
  const keptByName = groupBy(kept, ({ name }) => exactNameKey(name));
  const stockedListings = new Set(kept.flatMap(({ catalogItemId }) => catalogItemId ?? []));
  const toItem = (item?: ShelfItem): Proposal['to'] => item && { ...matchTo(item), name: item.name };

  return (part) => {
    if (part.confirmed) return { part, to: { ...part, name: '' }, settled: true };
    if (!isBought(part)) return { part, to: undefined, settled: false };

    const inches = lengthOf(part);
    const listing = matcher.find({ ...part, numbers: numbersOf(part), inches }, stockedListings);
    const namesakes = keptByName.get(exactNameKey(part.name)) ?? [];
    // Only a change to the part itself takes its link away from stock. A change to the catalog never does.
    const current = isAsMatched(part) ? keptByMatch.get(matchKey(part)) : undefined;
    // An item added by hand under the part's name goes with it to a listing of the same thing.
    const comesAlong =
      current &&
      !current.catalogItemId &&
      namesakes.includes(current) &&
      listing &&
      fitOf(inches, listing.name) !== 'cut';
    if (current && !comesAlong) return { part, to: toItem(current), settled: current.stocked };

    const to = listing
      ? { catalogItemId: listing.id, inventoryItemId: null, name: listing.name }
      : toItem(namesakes.find(({ catalogItemId }) => !catalogItemId) ?? namesakes[0]);
    return { part, to, settled: false };
  };
}

/** Parts of different lengths can't all be a product that states none. Only a length that is settled on is. */
function withOneLengthEach(proposals: Proposal[]): Proposal[] {
  return [...groupBy(proposals, ({ to }) => matchKey(to)).values()].flatMap((rivals) => {
    const productName = rivals.find(({ settled }) => !settled)?.to?.name;
    if (!productName || rivals.length === 1) return rivals;
    const lengths = rivals.flatMap(({ part }) => lengthOf(part) ?? []);
    const [first = 0] = lengths;
    if (lengths.every((inches) => isSameLength(inches, first)) || fitOf(first, productName) !== 'unknown')
      return rivals;

    const chosen = rivals.flatMap(({ part, settled }) => (settled && lengthOf(part)) || []);
    return rivals.map((rival) => {
      const inches = lengthOf(rival.part);
      const stays = rival.settled || !inches || chosen.some((other) => isSameLength(inches, other));
      return stays ? rival : { ...rival, to: undefined };
    });
  });
}

/** All that a part is matched by. */
const labelsOf = (part: LinkedPart): string => JSON.stringify([part.name, ...numbersOf(part)]);

const isAsMatched = (part: LinkedPart): boolean => part.matchedAs === labelsOf(part);

/** A number that a sync made up to be unique is no SKU, even where it looks like one. */
export function numbersOf(
  part: Pick<PartRow, 'partNumber' | 'cadPartId' | 'cadPartNumber' | 'vendorNumber' | 'editedFields'>,
): Described['numbers'] {
  const isTyped = part.cadPartId === null || editedFieldsOf(part).includes('partNumber');
  return [part.vendorNumber, isTyped ? part.partNumber : null, part.cadPartNumber].filter(
    (number) => number !== null,
  );
}
