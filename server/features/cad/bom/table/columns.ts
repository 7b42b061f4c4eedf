import { BOM_FIELDS, type BomField, type BomReading, type ColumnChoices } from '@/domain/cad/bomFile';
import { anyHeadingOf, headingKey, positionsOf } from '@/server/core/spreadsheets/headings';
import { readMakeOrBuy } from '../classify';
import { wholeNumber } from '../details';
import { isMOrB, readLength, readYesOrNo } from './cells';
import { isNumeric, type SheetTable } from './findTables';
import * as known from './headings';
import { isAllAssemblies, treeKindOf } from './itemTree';

/** Where each field is in a table, by position. */
export interface Columns {
  at: Partial<Record<BomField, number>>;
  /** Every step column in order; `at.steps` is one of them. */
  steps: number[];
  alsoIn: number[];
  question: BomReading['question'];
}

export const quoted = (headings: string[], joiner = ', '): string =>
  headings.map((heading) => `“${heading}”`).join(joiner);

/** The column under a heading that a person chose, or -1. */
export function chosenPosition({ headings }: SheetTable, heading: string): number {
  if (heading && headings.includes(heading)) return headings.indexOf(heading);
  return headings.findIndex((other) => other && headingKey(other) === headingKey(heading));
}

const mostly = (values: string[], test: (value: string) => boolean): boolean =>
  values.filter(test).length > values.length / 2;

const isItemNumber = anyHeadingOf(known.ITEM_NUMBER);
const isNumbering = (value: string): boolean =>
  isNumeric(value) || /^\p{L}{0,2}[-. ]?[\d.]+\p{L}?$/u.test(value);

/** Takes the columns that were chosen, and finds the rest by their headings and what stands under them. */
export function findColumns(table: SheetTable, choices: ColumnChoices): Columns {
  const { headings, body } = table;
  const at: Columns['at'] = {};
  const open = new Set(BOM_FIELDS);
  for (const field of BOM_FIELDS) {
    const heading = choices[field];
    const position = heading ? chosenPosition(table, heading) : -1;
    if (position >= 0) at[field] = position;
    if (position >= 0 || heading === null) open.delete(field);
  }

  const headingOf = (position: number): string => headings[position] ?? '';
  const valuesOf = (position: number): string[] => body.flatMap(({ cells }) => cells[position] || []);
  const isFree = (position: number): boolean => !Object.values(at).includes(position);
  const headed = (wanted: string[]): number[] => positionsOf(wanted, headings);
  const matching = (pattern: RegExp): number[] =>
    headings.flatMap((heading, position) => (pattern.test(heading) ? position : []));
  function take(
    field: BomField,
    candidates: number[],
    fits: (values: string[], heading: string, position: number) => boolean = () => true,
  ): void {
    const position = open.has(field)
      ? candidates.find((one) => isFree(one) && fits(valuesOf(one), headingOf(one), one))
      : undefined;
    if (position === undefined) return;
    at[field] = position;
    open.delete(field);
  }

  take('multiplier', matching(known.MULTIPLIER), (values) => values.some(wholeNumber));
  const quantities = open.has('quantity') ? possibleQuantities(table, matching(/./).filter(isFree)) : [];
  if (quantities.length === 1) take('quantity', quantities);
  // A total has been multiplied already.
  if (!choices.multiplier && known.WHOLE_ROBOT_QUANTITY.test(headingOf(at.quantity ?? -1)))
    delete at.multiplier;

  take(
    'name',
    headed(known.HEADINGS.name),
    (values, heading) => !isItemNumber(heading) || (values.length > 0 && !mostly(values, isNumbering)),
  );
  for (const field of ['partNumber', 'vendorNumber', 'description', 'material', 'vendor'] as const) {
    take(field, headed(known.HEADINGS[field]));
  }
  take(
    'subsystem',
    headed(known.HEADINGS.subsystem),
    (values) => !mostly(values, (value) => readYesOrNo(value) !== null),
  );
  take('length', headed(known.HEADINGS.length), (values, heading) =>
    values.some((value) => readLength(value, heading)),
  );
  take('steps', stepCandidates(headings), (values) => !mostly(values, isNumeric));
  take('classification', headed([...known.YES_MEANS.make, ...known.YES_MEANS.buy]), (values) =>
    mostly(values, (value) => readYesOrNo(value) !== null),
  );
  take(
    'classification',
    headed(known.HEADINGS.classification),
    (values) => values.some(readMakeOrBuy) || mostly(values, isMOrB),
  );
  take('classification', matching(/./), (values) =>
    mostly(values, (value) => /^(make|made|buy|bought|purchased?|cots|custom)$/i.test(value)),
  );

  const named = at.name ?? at.partNumber ?? at.description;
  take('item', matching(/./), (values, heading, position) => {
    const kind = known.NEVER_A_TREE.test(heading) ? null : treeKindOf(values, heading);
    if (kind !== 'levels') return kind === 'dotted';
    // Small whole numbers could be anything, so they need one more sign.
    return position < (named ?? 0) || headed(known.LEVEL).includes(position) || isAllAssemblies(values);
  });
  take('item', headed(known.ITEM_NUMBER));

  return {
    at,
    steps: at.steps === undefined ? [] : stepColumns(headings, at.steps),
    alsoIn: at.subsystem === undefined ? [] : numbered(headings, known.ALSO_IN),
    question: questionFor(table, named === undefined, at.quantity === undefined && quantities.map(headingOf)),
  };
}

/** Columns that say the same on every row leave nothing to ask, so they count once. */
function possibleQuantities({ headings, body }: SheetTable, free: number[]): number[] {
  const headedAs = (test: (heading: string) => boolean): number[] =>
    free.filter(
      (position) => test(headings[position] ?? '') && !known.NOT_THE_QUANTITY.test(headings[position] ?? ''),
    );
  const likely = headedAs(
    (heading) => known.QUANTITY.test(heading) && !known.LAST_RESORT_QUANTITY.test(heading),
  );
  const lastResort = headedAs((heading) => known.LAST_RESORT_QUANTITY.test(heading));

  const countsOf = (position: number): number[] =>
    body.map(({ cells }) => wholeNumber(cells[position] ?? ''));
  const filled = [likely, lastResort]
    .map((positions) => positions.filter((position) => countsOf(position).some(Boolean)))
    .find((positions) => positions.length > 0);
  if (!filled) return likely.slice(0, 1);
  const distinct = new Map(filled.reverse().map((position) => [countsOf(position).join(), position]));
  return [...distinct.values()].sort((a, b) => a - b);
}

const ORDINAL =
  /^(\d(st|nd|rd|th)|first|second|third|fourth|final|primary|secondary|tertiary) | [a-f]$| \(Column \w+\)$/i;
const stemOf = (heading: string): string => headingKey(heading.replace(ORDINAL, '')).replace(/#?\d+$/, '');
const numberOf = (heading = ''): number => Number(/\d+$/.exec(headingKey(heading))?.[0] ?? 0);

/** "Process", "Process 1", "Process #2", "3rd process" and so on, in order. */
const numbered = (headings: string[], like: string): number[] =>
  headings
    .flatMap((heading, position) => (heading && stemOf(heading) === stemOf(like) ? position : []))
    .sort((a, b) => numberOf(headings[a]) - numberOf(headings[b]));

const stepCandidates = (headings: string[]): number[] =>
  known.STEPS.flatMap((stem) => numbered(headings, stem));

const stepColumns = (headings: string[], position: number): number[] => [
  ...new Set([
    ...positionsOf(known.BEFORE_STEPS, headings),
    ...numbered(headings, headings[position] ?? ''),
    ...positionsOf(known.AFTER_STEPS, headings),
  ]),
];

/** `quantities` is false once the quantity is settled. */
function questionFor(
  { headings }: SheetTable,
  lacksName: boolean,
  quantities: string[] | false,
): Columns['question'] {
  const fields = [lacksName ? 'name' : [], quantities ? 'quantity' : []].flat();
  if (fields.length === 0) return null;
  const message =
    quantities && quantities.length > 1 && !lacksName
      ? `Which column says how many the robot needs: ${quoted(quantities, ' or ')}? Choose it as the quantity.`
      : `No column was recognised as the ${fields.join(' or the ')}. Choose from the file’s headings: ${quoted(headings.filter(Boolean))}.`;
  return { message, fields };
}
