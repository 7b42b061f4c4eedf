import type { Part } from '../parts/parts';

/** What a saw takes out of a bar with each cut. */
const CUT_INCHES = 1 / 8;

/** A measure with no "L" or "long" that is under this is a size across, as in `Hex shaft (1/2")`. */
const SHORTEST_BARE_INCHES = 0.75;
/** The same, where it only ends a phrase, as in `Hex shaft 36"`. */
const SHORTEST_TRAILING_INCHES = 6;

const NUMBER = String.raw`(?<![\w./])(?:(?:(\d+)[- ])?(\d+)/(\d+)|(\d*\.\d+|\d+))`;
const MEASURE = String.raw`${NUMBER} ?("|''|inch(?:es)?\b|in\b\.?|mm\b|cm\b|meters?\b|feet\b|foot\b|ft\b\.?|')`;
const CALLED_A_LENGTH = [
  new RegExp(String.raw`${MEASURE} ?(?:l|lg|long|length)\b`, 'i'),
  new RegExp(String.raw`\b(?:length ?[:=]?|l ?[:=]) ?${MEASURE}`, 'i'),
];
const ENDS_A_PHRASE = new RegExp(`${MEASURE}$`, 'i');

/** By how the unit starts. A bare "M" is no unit here: "5M" is a belt's pitch. */
const INCHES_IN: Record<string, number> = {
  mm: 1 / 25.4,
  cm: 1 / 2.54,
  me: 1 / 0.0254,
  "'": 12,
  ft: 12,
  fe: 12,
  fo: 12,
};

function inchesOf([, whole = '0', top, bottom, decimal, unit = '']: RegExpExecArray): number {
  const amount = decimal ? Number(decimal) : Number(whole) + Number(top) / Number(bottom);
  return amount * (INCHES_IN[unit.slice(0, 2).toLowerCase()] ?? 1);
}

function lengthEnding(phrase: string): number {
  const measure = ENDS_A_PHRASE.exec(phrase.trim());
  if (!measure) return 0;
  const inches = inchesOf(measure);
  return inches >= (measure.index === 0 ? SHORTEST_BARE_INCHES : SHORTEST_TRAILING_INCHES) ? inches : 0;
}

/**
 * The length in inches that a name states: `(3" L, …)`, `36" Long`, `Stock (36")`, `- 47in` or `(10 feet)`.
 * Of `1.75" and 2"`, where CAD doesn't say how many there are of each, it is the longer.
 */
export function statedLength(name: string): number | null {
  const text = name.replace(/[“”″]/g, '"').replace(/[‘’′]/g, "'");
  const called = CALLED_A_LENGTH.map((wording) => wording.exec(text)).find(Boolean);
  const inches = called
    ? inchesOf(called)
    : Math.max(...text.split(/[(),;]| (?:[-–]|and) /).map(lengthEnding));
  return inches > 0 && Number.isFinite(inches) ? inches : null;
}

export type MeasuredPart = Pick<Part, 'name' | 'description' | 'lengthInches'>;

export const lengthOf = ({ lengthInches, name, description }: MeasuredPart): number | null =>
  lengthInches ?? statedLength(name) ?? statedLength(description ?? '');

const SOLD_TO_CUT = /\b(stock|lead ?screw|threaded rod)\b/i;
const USED_WHOLE =
  /\b(screw|bolt|[bfs]hcs|rivet|standoff|pin|spring|bearing|bushing|wheel|gear|pulley|sprocket|motor|cylinder|cable)s?\b/i;

/** How a part compares with a product. Nobody saws a long screw into short ones: that is `another` product. */
export type Fit = 'whole' | 'cut' | 'another' | 'tooLong' | 'unknown';

/** Names round lengths: 1.062" is 1 1/16". */
export const isSameLength = (a: number, b: number): boolean => Math.abs(a - b) < 0.02;

export function fitOf(partInches: number | null, productName: string): Fit {
  const inches = partInches && statedLength(productName);
  if (!partInches || !inches) return 'unknown';
  if (isSameLength(partInches, inches)) return 'whole';
  if (USED_WHOLE.test(productName) && !SOLD_TO_CUT.test(productName)) return 'another';
  return partInches < inches ? 'cut' : 'tooLong';
}

export interface Cut {
  inches: number;
  pieces: number;
}

/** How many bars these pieces fit into, cutting the longest that still fits first. */
export function barsFor(cuts: readonly Cut[], barInches: number): number {
  // Whole numbers, so that pieces which exactly fill a bar aren't lost to rounding.
  const toUnits = (inches: number): number => Math.max(1, Math.round(inches * 16_000));
  const bar = toUnits(barInches);
  let left = cuts
    .map(({ inches, pieces }) => ({ size: Math.min(bar, toUnits(inches + CUT_INCHES)), pieces, perBar: 0 }))
    .sort((a, b) => b.size - a.size);
  let bars = 0;
  while ((left = left.filter(({ pieces }) => pieces > 0)).length > 0) {
    let room = bar;
    let barsAlike = Infinity;
    for (const cut of left) {
      cut.perBar = Math.min(cut.pieces, Math.floor(room / cut.size));
      room -= cut.perBar * cut.size;
      barsAlike = Math.min(barsAlike, Math.floor(cut.pieces / cut.perBar));
    }
    for (const cut of left) cut.pieces -= cut.perBar * barsAlike;
    bars += barsAlike;
  }
  return bars;
}

/** "10.25 in" */
export const describeInches = (inches: number): string => `${Number(inches.toFixed(3))} in`;
