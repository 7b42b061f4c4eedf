import { anyHeadingOf, headingKey } from '@/server/core/spreadsheets/headings';
import { meaningful } from '../details';
import { YES_MEANS } from './headings';

export function readYesOrNo(cell: string): boolean | null {
  if (/^(y|yes|true|x|1|✓|✔)$/i.test(cell)) return true;
  return /^(n|no|false|0)$/i.test(cell) ? false : null;
}

const asksIfBought = anyHeadingOf([...YES_MEANS.buy, 'Purchased', 'Bought']);

export const isMOrB = (cell: string): boolean => /^[mb]$/i.test(cell);

/** A make-or-buy cell in words: an M, or a yes under "Custom?", is "make". */
export function inMakeOrBuyWords(cell: string, heading: string): string {
  if (isMOrB(cell)) return /m/i.test(cell) ? 'make' : 'buy';
  const isYes = readYesOrNo(cell);
  if (isYes === null) return cell;
  return isYes === asksIfBought(heading) ? 'buy' : 'make';
}

/** A link to the product stands for its shop. */
export const asVendor = (cell: string): string =>
  /^https?:\/\//i.test(cell) && URL.canParse(cell) ? new URL(cell).hostname.replace(/^www\./, '') : cell;

const INCHES_PER_UNIT: Record<string, number> = {
  in: 1,
  inch: 1,
  inches: 1,
  '"': 1,
  '”': 1,
  ft: 12,
  mm: 1 / 25.4,
  cm: 1 / 2.54,
  m: 1 / 0.0254,
};
const LENGTH = /^(?:(\d*\.?\d+|\d+,\d\d?)[ -]?)??(?:(\d+)\/(\d+))? ?([a-z]+|["”])?\.?$/i;

/** In inches, from "12.5 in", "12 1/2"" or "300 mm". A bare number needs its unit in the heading. */
export function readLength(cell: string, heading: string): number | null {
  const [, whole = '0', over = '0', under = '1', unit] = (cell.length < 40 && LENGTH.exec(cell)) || [];
  const unitInHeading = /\b(in|inch|inches|ft|mm|cm|m)\W*$/i.exec(heading)?.[1];
  const perUnit = INCHES_PER_UNIT[(unit ?? unitInHeading ?? '').toLowerCase()] ?? 0;
  const inches = (Number(whole.replace(',', '.')) + Number(over) / Number(under)) * perUnit;
  return inches > 0 && Number.isFinite(inches) ? Number(inches.toFixed(4)) : null;
}

const STEP_SEPARATOR = /\s*(?:[,;→]|-*>| \+ | then )\s*/i;

/** A numbered column holds one step, and any other may hold a list: "Cut, drill". */
export function readSteps(cell: string, heading: string): string[] {
  const isNumbered = /\d\W*$/.test(heading);
  // A template's filler, such as "Pre-process data".
  if (!isNumbered && headingKey(cell).startsWith(headingKey(heading))) return [];
  return (isNumbered ? [cell] : cell.split(STEP_SEPARATOR)).flatMap((step) => meaningful(step) ?? []);
}
