import type { Part } from '@/domain/parts/parts';

/** A number that was made from a long name keeps at least this much of it. */
const SHORTEST_CUT = 10;

const wordsOf = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** What the part number adds to the name. One that was made from the name adds nothing, or only its "#2". */
export function distinctNumber({ name, partNumber }: Pick<Part, 'name' | 'partNumber'>): string | null {
  const [stem = '', repeat = null] = partNumber.split(/ (#\d+)$/);
  const [named, numbered] = [wordsOf(name), wordsOf(stem)];
  const repeatsName =
    numbered.length < SHORTEST_CUT ? named === numbered : `${named} `.startsWith(`${numbered} `);
  return repeatsName ? repeat : partNumber;
}
