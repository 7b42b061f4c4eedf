import { groupBy } from '@/domain/common/collections';
import { hasDefaultName, keyOf, type BomPart } from '../bom/bom';
import { place, type Known } from './matchParts';

/** A word that more parts share says little, and looking through them all would make the work grow with their square. */
const MOST_SHARING_A_WORD = 30;
const LEAST_LIKENESS = 0.5;

const wordsOf = (part: BomPart): Set<string> =>
  new Set(hasDefaultName(part) ? [] : keyOf(part.name).match(/\p{L}+|\d+(?:[./]\d+)?/gu));

const allButName = ({ listing }: Known): string => keyOf(listing.quantity, listing.material, place(listing));

/** For removed parts' ids, the id of the added part that each probably became. No added part is offered twice. */
export function likelyPairs(removed: Known[], added: Known[]): Map<string, string> {
  const pairs = new Map<string, string>();
  const taken = new Set<string>();
  const pair = (from: Known, to: Known): void => {
    if (pairs.has(from.partId) || taken.has(to.partId)) return;
    pairs.set(from.partId, to.partId);
    taken.add(to.partId);
  };

  for (const { from, to } of alikeInName(removed, added)) pair(from, to);
  // With a wholly new name, only the one part that is otherwise the same is likely.
  const addedAlike = groupBy(
    added.filter(({ partId }) => !taken.has(partId)),
    allButName,
  );
  for (const [key, [from, ...others]] of groupBy(
    removed.filter(({ partId }) => !pairs.has(partId)),
    allButName,
  )) {
    const [to, ...rivals] = addedAlike.get(key) ?? [];
    if (from && to && others.length + rivals.length === 0) pair(from, to);
  }
  return pairs;
}

/** Pairs whose names share at least half their words, likeliest first. */
function alikeInName(removed: Known[], added: Known[]): { from: Known; to: Known }[] {
  const uses = added.flatMap((part) => {
    const candidate = { part, words: wordsOf(part.listing), rest: allButName(part) };
    return [...candidate.words].map((word) => ({ word, candidate }));
  });
  const byWord = groupBy(uses, ({ word }) => word);

  return removed
    .flatMap((from) => {
      const [words, rest] = [[...wordsOf(from.listing)], allButName(from)];
      const sharing = words
        .map((word) => byWord.get(word) ?? [])
        .filter(({ length }) => length <= MOST_SHARING_A_WORD);
      return [...new Set(sharing.flat().map(({ candidate }) => candidate))].flatMap((to) => {
        const likeness =
          (2 * words.filter((word) => to.words.has(word)).length) / (words.length + to.words.size);
        return likeness < LEAST_LIKENESS
          ? []
          : { from, to: to.part, rank: likeness + Number(to.rest === rest) };
      });
    })
    .sort((a, b) => b.rank - a.rank);
}
