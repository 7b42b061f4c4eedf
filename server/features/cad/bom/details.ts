import { LIMITS } from '@/domain/common/limits';
import type { Refusal } from '@/server/core/http/refusal';
import { plainDigits } from '@/server/core/spreadsheets/plainText';
import type { PartDetails } from './bom';
import { classify, isVendor, type Clues } from './classify';

export type Cells = Record<keyof PartDetails | 'quantity', string>;

/** Makes the refusal for one of a row's cells. */
export type Fault = (column: 'name' | 'quantity', problem: string) => Refusal;

const DESCRIPTION_LENGTH = 1000;
const PLACEHOLDER = /^[-–— ]*(n\/a|none|tbd|\?+|no material|material <not specified>)?[-–— ]*$/i;

/** Cuts between characters, never inside one. */
export const clipped = (text: string, length: number = LIMITS.textLength): string =>
  text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();

const looksLikeNothing = (text: string): boolean => PLACEHOLDER.test(text.replace(/^'+/, ''));

/** Null for CAD's ways of saying "nothing". */
export function meaningful(text: string, length?: number): string | null {
  const kept = clipped(text, length);
  if (!looksLikeNothing(kept)) return kept;
  return (kept.startsWith("'") && kept.slice(1)) || null;
}

/** Puts an apostrophe before a "None" that someone typed, so that `meaningful` gives it back. */
export const asMeant = (text: string | null): string | null =>
  text && looksLikeNothing(text) ? `'${text}` : text;

export function readDetails(
  cells: Cells,
  fault: Fault,
  clues: Pick<Clues, 'vendorNumber' | 'steps'> = {},
): PartDetails {
  if (cells.name.length > LIMITS.textLength) {
    throw fault('name', `a name can be up to ${LIMITS.textLength} characters.`);
  }
  const partNumber = meaningful(cells.partNumber);
  const name = cells.name || (meaningful(cells.description) ?? partNumber);
  if (!name) throw fault('name', 'the row needs a name or a part number.');
  const vendor = meaningful(cells.vendor);
  const material = meaningful(cells.material);
  return {
    name,
    partNumber,
    description: meaningful(cells.description, DESCRIPTION_LENGTH),
    vendor: vendor && isVendor(vendor) ? vendor : null,
    material,
    classification: classify({ name, partNumber, vendor, material, stated: cells.classification, ...clues }),
  };
}

const PIECES = /^[x×] ?| ?([x×]|pcs?\.?|pieces?|ea\.?|each|units?)$/i;

/** Reads "2", "2.0" or "2 pcs". Anything else is NaN. */
export function wholeNumber(text: string): number {
  // Exactly three zeros could be a thousand, so "1.000" isn't taken for 1.
  return Number(/^\+?(\d+)(?:[.,](?!000$)0+)?$/.exec(plainDigits(text).replace(PIECES, ''))?.[1]);
}

export function readQuantity(text: string, fault: Fault): number {
  const quantity = wholeNumber(text);
  if (quantity >= 1 && quantity <= LIMITS.partQuantity) return quantity;
  const found = text ? `not “${clipped(text, 40)}”` : 'and it is empty';
  throw fault('quantity', `the quantity must be a whole number from 1 to ${LIMITS.partQuantity}, ${found}.`);
}
