import { LIMITS } from '@/domain/common/limits';
import { partNumberKey } from '@/domain/parts/parts';
import type { PartDetails } from '../bom/bom';
import { clipped } from '../bom/details';

type Numberable = Pick<PartDetails, 'name' | 'partNumber'>;

/**
 * A number for each part that none of `taken` or the others has. CAD's own is used where it is free and fits;
 * otherwise it is shortened, or made from the name, and repeats end in " #2", " #3". A repeat also passes over
 * `spared`: numbers that CAD's own may take, but that one made up has no need to.
 */
export function assignPartNumbers<Part extends Numberable>(
  parts: readonly Part[],
  taken: Iterable<string>,
  spared: Iterable<string> = [],
): Map<Part, string> {
  const used = new Set([...taken].map(partNumberKey));
  const avoided = new Set([...spared].map(partNumberKey));
  const numbers = new Map<Part, string>();
  const claim = (part: Part, number: string): boolean => {
    if (number.length > LIMITS.partNumberLength || used.has(partNumberKey(number))) return false;
    used.add(partNumberKey(number));
    numbers.set(part, number);
    return true;
  };

  // Real numbers go first, so that a made-up one never takes a real one's place.
  const rest = parts.filter((part) => !(part.partNumber && claim(part, part.partNumber)));
  const repeats = new Map<string, number>();
  for (const part of rest) {
    const base = part.partNumber ?? fromName(part.name);
    const stem = partNumberKey(fitted(base, ''));
    let repeat = repeats.get(stem) ?? 1;
    for (; ; repeat += 1) {
      const number = fitted(base, repeat > 1 ? ` #${repeat}` : '');
      if ((repeat === 1 || !avoided.has(partNumberKey(number))) && claim(part, number)) break;
    }
    repeats.set(stem, repeat);
  }
  return numbers;
}

const fromName = (name: string): string =>
  (name.toUpperCase().match(/[\p{L}\p{M}\p{N}]+([./]\d+)*/gu) ?? ['PART']).join('-');

/** Drops whole words where it can: 0.375 cut to 0.3 would name another size. */
function fitted(base: string, suffix: string): string {
  const room = LIMITS.partNumberLength - suffix.length;
  if (base.length <= room) return base + suffix;
  return (/^(.{10,})[- ]/.exec(base.slice(0, room + 1))?.[1]?.trimEnd() ?? clipped(base, room)) + suffix;
}
