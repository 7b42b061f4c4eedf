import { CLASSIFICATIONS, type Classification } from '@/domain/parts/parts';
import {
  BOUGHT,
  FASTENERS,
  MADE,
  MADE_FILLERS,
  OWN_MAKE,
  QUALIFIERS,
  STOCK_PARTS,
} from './classificationWords';

export interface Clues {
  name: string;
  partNumber: string | null;
  vendor: string | null;
  material: string | null;
  /** The cell of a make-or-buy column. */
  stated: string;
  vendorNumber?: string | null;
  steps?: string[];
}

const VENDOR_SKUS = [
  /(wcp|ttb|am)-\d{4}/,
  /rev-\d\d-\d{4}/,
  // VEX
  /217-\d{4}(?!-?\d)/,
  // goBILDA
  /\d{4}-\d{4}-\d{4}(?![a-z\d])/,
  // McMaster-Carr, but not an aluminium temper such as 6061T6
  /(?!\d{4}t([3-8]|651)(?![a-z\d]))\d{4,5}[aknt]\d{1,3}(?![a-z\d])/,
];
const VENDOR_SKU = new RegExp(`(?<![a-z0-9-])(${VENDOR_SKUS.map(({ source }) => source).join('|')})`, 'i');

/** Fasteners often go by their standard and thread alone: "ISO 4762 M5 x 25". */
const FASTENER_STANDARD = /^(iso|din|asme|ansi)[ _-]?b?\d.*?(?<![a-z])(m\d|#\d|\d-\d)/i;

/** Where a name stops naming and starts describing: "Plate for motor", "Screw, socket head". */
const DESCRIBING = /[(,[]| [-–] | (?:with|without|for|w\/|to) /i;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];

/** Whether a cell is a way of making something, rather than a shop that has such a word in its name. */
export function namesProcess(cell: string): boolean {
  const words = wordsOf(cell).filter((word) => !MADE_FILLERS.includes(word) && !/^\d+$/.test(word));
  return words.length > 0 && words.every((word) => MADE.includes(word));
}

/** What a make-or-buy cell says, or null if it says neither. */
export function readMakeOrBuy(cell: string): Classification | 'bought' | null {
  const words = wordsOf(cell);
  const named = CLASSIFICATIONS.find((known) => words.includes(known));
  if (named) return named;
  if (words.some((word) => BOUGHT.includes(word))) return 'bought';
  return namesProcess(cell) ? 'custom' : null;
}

/** "Buy" or "3D printed" in the vendor column is an answer to make-or-buy, and no vendor. */
export const isVendor = (cell: string): boolean =>
  !namesProcess(cell) && (wordsOf(cell).length > 1 || readMakeOrBuy(cell) === null);

/** English puts the thing last, so a "Drive motor" is a motor and a "Motor plate" is a plate. */
function classifyByName(name: string): Classification | null {
  const [naming = ''] = name
    .replace(/^\(.*?\)/, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .split(DESCRIBING);
  const last = wordsOf(naming).findLast((word) => !/\d|^.$/.test(word) && !QUALIFIERS.includes(word));
  const thing = last?.replace(/(?<!hc)s$/, '') ?? '';
  if (FASTENERS.includes(thing)) return 'hardware';
  if (STOCK_PARTS.includes(thing)) return 'cots';
  return FASTENER_STANDARD.test(name) ? 'hardware' : null;
}

export function classify({
  name,
  partNumber,
  vendor,
  material,
  stated,
  vendorNumber,
  steps = [],
}: Clues): Classification {
  const byName = classifyByName(name);
  const said =
    readMakeOrBuy(stated) ??
    (vendor && !isVendor(vendor) ? readMakeOrBuy(vendor) : null) ??
    (steps.length === 1 && !namesProcess(steps.join()) ? readMakeOrBuy(steps.join()) : null);
  if (said) return said === 'bought' ? (byName ?? 'cots') : said;

  if (vendorNumber || VENDOR_SKU.test(`${name} ${partNumber}`)) return byName ?? 'cots';
  // Then the vendor sells only the material.
  if (steps.some(namesProcess)) return 'custom';
  if (vendor) return byName ?? 'cots';
  const isOwnMake = wordsOf(`${name} ${material}`).some((word) => OWN_MAKE.includes(word));
  return isOwnMake ? 'custom' : (byName ?? 'custom');
}
