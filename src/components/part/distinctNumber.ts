import { LIMITS } from '@/domain/common/limits';
import { isSameText } from '@/domain/parts/designChanges';
import type { Part } from '@/domain/parts/parts';

/** The part number, unless it only repeats the name: a part with no number in CAD takes its name, cut to fit. */
export const distinctNumber = ({ name, partNumber }: Pick<Part, 'name' | 'partNumber'>): string | null =>
  isSameText(partNumber, name.slice(0, LIMITS.partNumberLength)) ? null : partNumber;
