import { pieceName } from './packs';

/** Words and measures in order, without case or punctuation. 1/2 and 1.2 stay apart. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}+|\.?\d+(?:[./⁄]\d+)*/gu) ?? [];

/** What a part and a listing are compared by: a name's words, without its pack size. */
export const nameKey = (name: string): string => wordsOf(pieceName(name)).join(' ');

/** The same name, case and spacing aside. Punctuation counts: "Wire +" and "Wire -" are two things. */
export const exactNameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();

const singularsOf = (text: string): Set<string> =>
  new Set(wordsOf(text).map((word) => word.replace(/(\p{L}{3})s$/u, '$1')));

/** Scores how much each candidate's text is like `wanted`. A word counts for more, the fewer of them have it. */
export function likenessTo<Candidate>(
  wanted: string,
  candidates: readonly Candidate[],
  textOf: (candidate: Candidate) => string,
): Map<Candidate, number> {
  const wantedWords = singularsOf(wanted);
  const holders = new Map<string, number>();
  const compared = candidates.map((candidate) => {
    const words = singularsOf(textOf(candidate));
    const shared = [...wantedWords].filter((word) => words.has(word));
    for (const word of shared) holders.set(word, (holders.get(word) ?? 0) + 1);
    return { candidate, shared, wordCount: words.size };
  });
  const weightOf = (word: string): number => Math.log(1 + candidates.length / (holders.get(word) ?? 1));
  return new Map(
    compared.map(({ candidate, shared, wordCount }) => [
      candidate,
      // A long name shares more words by chance.
      shared.reduce((sum, word) => sum + weightOf(word), 0) / Math.log(10 + wordCount),
    ]),
  );
}
