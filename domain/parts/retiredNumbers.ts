import { LIMITS } from '../common/limits';

/** What a removed part is numbered once it has given its number up: "26-INT-003 (removed)", then "(removed 2)". */
export function retiredNumber(number: string, isTaken: (candidate: string) => boolean): string {
  for (let repeat = 1; ; repeat += 1) {
    const suffix = repeat > 1 ? ` (removed ${repeat})` : ' (removed)';
    const stem = number.slice(0, LIMITS.partNumberLength - suffix.length).replace(/[\s\uD800-\uDBFF]+$/, '');
    if (!isTaken(stem + suffix)) return stem + suffix;
  }
}

export const isRetiredNumber = (number: string): boolean => / \(removed( \d+)?\)$/.test(number);
