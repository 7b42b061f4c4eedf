import type { Part } from '@/domain/parts/parts';

/** A shorter number may be in the name by chance. */
const SHORTEST_REPEAT = 3;

const wordsOf = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** What the part number adds to the name. One that the name already holds adds nothing, or only its "#2". */
export function distinctNumber({ name, partNumber }: Pick<Part, 'name' | 'partNumber'>): string | null {
  const [stem = '', repeat = null] = partNumber.split(/ (#\d+)$/);
  const [named, numbered] = [wordsOf(name), wordsOf(stem)];
  const repeatsName =
    numbered.length < SHORTEST_REPEAT ? named === numbered : ` ${named} `.includes(` ${numbered} `);
  return repeatsName ? repeat : partNumber;
}
