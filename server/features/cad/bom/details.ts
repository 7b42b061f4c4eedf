import { LIMITS } from '@/domain/common/limits';
import { CLASSIFICATIONS, type Classification } from '@/domain/parts/parts';
import type { Refusal } from '@/server/core/http/refusal';
import type { PartDetails } from './bom';

export type Cells = Record<keyof PartDetails | 'quantity', string>;

/** Makes the refusal for one of a row's cells. */
export type Fault = (column: 'name' | 'quantity', problem: string) => Refusal;

const DESCRIPTION_LENGTH = 1000;
const PLACEHOLDER = /^[-–— ]*(n\/a|none|no material|material <not specified>)?[-–— ]*$/i;

const VENDOR_SKUS = [
  /(wcp|ttb|am)-\d{4}/,
  /rev-\d\d-\d{4}/,
  // VEX
  /217-\d{4}(?!-?\d)/,
  // goBILDA
  /\d{4}-\d{4}-\d{4}\b/,
  // McMaster-Carr, but not an aluminium temper such as 6061T6
  /(?!\d{4}t([3-8]|651)\b)\d{4,5}[aknt]\d{1,3}\b/,
];
const VENDOR_SKU = new RegExp(`(?<![a-z0-9-])(${VENDOR_SKUS.map(({ source }) => source).join('|')})`, 'i');

/** Cuts between characters, never inside one. */
export const clipped = (text: string, length: number = LIMITS.textLength): string =>
  text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();

/** Null for CAD's ways of saying "nothing". */
export function meaningful(text: string, length?: number): string | null {
  const kept = clipped(text, length);
  return PLACEHOLDER.test(kept) ? null : kept;
}

export function readDetails(cells: Cells, fault: Fault): PartDetails {
  if (cells.name.length > LIMITS.textLength) {
    throw fault('name', `a name can be up to ${LIMITS.textLength} characters.`);
  }
  const partNumber = meaningful(cells.partNumber);
  const name = cells.name || (meaningful(cells.description) ?? partNumber);
  if (!name) throw fault('name', 'the row needs a name or a part number.');
  const vendor = meaningful(cells.vendor);
  const guess: Classification = vendor || VENDOR_SKU.test(`${name} ${partNumber}`) ? 'cots' : 'custom';
  return {
    name,
    partNumber,
    description: meaningful(cells.description, DESCRIPTION_LENGTH),
    vendor,
    material: meaningful(cells.material),
    classification: CLASSIFICATIONS.find((known) => known === cells.classification.toLowerCase()) ?? guess,
  };
}

/** Undoes a spreadsheet's scientific format (1.1E+00) and a keyboard's full-width digits. */
export function plainDigits(text: string): string {
  const narrow = text.normalize('NFKC');
  return /^\d(\.\d+)?e[+-]\d+$/i.test(narrow) ? String(Number(narrow)) : narrow;
}

export function readQuantity(text: string, fault: Fault): number {
  // Exactly three zeros could be a thousand, so "1.000" isn't taken for 1.
  const quantity = Number(/^\+?(\d+)(?:[.,](?!000$)0+)?$/.exec(plainDigits(text))?.[1]);
  if (quantity >= 1 && quantity <= LIMITS.partQuantity) return quantity;
  const found = text ? `not “${clipped(text, 40)}”` : 'and it is empty';
  throw fault('quantity', `the quantity must be a whole number from 1 to ${LIMITS.partQuantity}, ${found}.`);
}
