import type { Row } from './rows';

/** Equal for headings that differ only in case, spaces and punctuation. */
export const headingKey = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');

/** "Quantity (pcs)" is also known as "Quantity". */
export const keysOf = (heading: string): string[] => [
  headingKey(heading),
  headingKey(heading.replace(/[([].*/, '')),
];

/** A test for whether a heading is one of these. */
export function anyHeadingOf(headings: readonly string[]): (heading: string) => boolean {
  const known = new Set(headings.map(headingKey));
  return (heading) => keysOf(heading).some((key) => known.has(key));
}

/** The columns that go by one of the wanted headings: the best heading first, then left to right. */
export function positionsOf(wanted: readonly string[], headings: string[]): number[] {
  const keys = headings.map(keysOf);
  const matching = (key: string, form: number): number[] =>
    keys.flatMap((forms, position) => (forms[form] === key ? position : []));
  return [...new Set(wanted.map(headingKey).flatMap((key) => [...matching(key, 0), ...matching(key, 1)]))];
}

export const repeatsHeader = (header: Row, { cells }: Row): boolean =>
  header.cells.every((heading, position) => heading === (cells[position] ?? ''));
