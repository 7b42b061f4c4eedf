import { CLASSIFICATIONS } from '@/domain/parts/parts';
import { isFooterLabel } from '@/server/core/spreadsheets/footers';
import { headingKey, positionsOf } from '@/server/core/spreadsheets/headings';
import { filledCells, type Row } from '@/server/core/spreadsheets/rows';
import { wholeNumber } from '../details';
import type { Columns } from './columns';
import { isNumeric, type SheetTable } from './findTables';
import { isCommonHeading, REMARKS } from './headings';

/** A `lone` row has one cell of text: a heading, a note, or a part that lacks its quantity. */
type Kind = 'entry' | 'lone' | 'heading' | 'group' | 'filler' | keyof typeof REASONS;

export const REASONS = {
  title: 'A title above the table.',
  header: 'The header again.',
  footer: 'A total or a charge, not a part.',
  note: 'A note, not a part.',
  otherTable: 'Part of a second table.',
};

export interface Line {
  row: Row;
  kind: Kind;
  /** A blank row or a total stands above it. */
  setApart: boolean;
}

/** What a template's formulas and tick boxes leave in a row that nobody filled in. */
const LEFTOVER = /^(false|[$€£]? ?(0([.,]0+)?|-))$/i;
export const typedCells = (row: Row): string[] => filledCells(row).filter((cell) => !LEFTOVER.test(cell));

/** Tells a table's parts from its headings, totals and notes. */
export function readLines(table: SheetTable, columns: Columns): Line[] {
  const lines = sortRows(table, columns);
  findSums(lines, columns);
  settleLoneRows(lines, columns);
  return lines;
}

/** A heading is still one with a remark beside it. */
function withoutRemarks(row: Row, positions: number[]): Row {
  const cells = row.cells.map((cell, position) => (positions.includes(position) ? '' : cell));
  return cells.some(Boolean) ? { ...row, cells } : row;
}

function sortRows({ header, headings, body }: SheetTable, columns: Columns): Line[] {
  const { name, partNumber, description, quantity } = columns.at;
  const telling = [name ?? partNumber ?? description, quantity].map((position) => position ?? -1);
  const used = Object.values(columns.at);
  const remarks = positionsOf(REMARKS, headings).filter((position) => !used.includes(position));
  const repeatsHeader = ({ cells }: Row): boolean => {
    const agrees = (position: number): boolean =>
      headingKey(cells[position] ?? '') === headingKey(header.cells[position] ?? '');
    return telling.every(agrees) && used.every((position) => !cells[position] || agrees(position));
  };

  let above: Line | undefined;
  let hasParts = false;
  return body.map((row) => {
    const setApart =
      row.number > (above?.row ?? header).number + 1 || above?.kind === 'footer' || above?.kind === 'filler';
    const opensBlock = setApart || (above?.kind === 'lone' && above.setApart);
    const isOtherTable =
      above?.kind === 'otherTable' ||
      isHeaderLike(row) ||
      (hasParts && opensBlock && isAllLabels(row, columns));
    const bare = withoutRemarks(row, remarks);
    const kind = repeatsHeader(row) ? 'header' : isOtherTable ? 'otherTable' : kindOf(bare, columns);
    hasParts ||= kind === 'entry';
    return (above = { row: kind === 'lone' ? bare : row, kind, setApart });
  });
}

function isHeaderLike(row: Row): boolean {
  const cells = filledCells(row);
  if (cells.some(isNumeric)) return false;
  return cells.filter(isCommonHeading).length >= Math.max(2, cells.length / 2);
}

/** What people write for a quantity that they haven't counted. */
const VAGUE_AMOUNT =
  /^(a|ar|as|tb[acd]|n\/?a|none|ref|some|few|many|lots?|several|vari\w+|unknown|enough|bulk|pair|roll|set|pack|box|one|two|three|four|five|six|seven|eight|nine|ten)\b/i;

/** A header in words of the team's own: it has no digits, and a label where the quantity would be. */
function isAllLabels(row: Row, { at }: Columns): boolean {
  const [cells, quantity] = [filledCells(row), row.cells[at.quantity ?? -1] ?? ''];
  const isLabel = /^\p{L}{3}/u.test(quantity) && !VAGUE_AMOUNT.test(quantity);
  return isLabel && cells.length > 1 && !/\d/.test(cells.join());
}

/** Words that make a row a total, once its figure bears them out. */
const SUMMING = /\b(total|sum|count|number of|all|overall|parts|pieces)\b/i;

/** Finds the totals that their label alone doesn't give away, by their being the sum of the rows above. */
function findSums(lines: Line[], { at }: Columns): void {
  const whole = { rows: 0, pieces: 0 };
  let section = { ...whole };
  lines.forEach((line, index) => {
    const count = wholeNumber(line.row.cells[at.quantity ?? -1] ?? '');
    if (line.kind === 'entry' && count > 0) {
      const label = labelIn(line.row, at);
      const maySum = label ? SUMMING.test(label) : lines[index + 1]?.kind !== 'entry';
      if (maySum && [whole, section].some(({ rows, pieces }) => rows > 1 && count === pieces))
        line.kind = 'footer';
    }
    if (line.kind !== 'entry') section = { rows: 0, pieces: 0 };
    else
      for (const sum of [whole, section])
        Object.assign(sum, { rows: sum.rows + 1, pieces: sum.pieces + (count || 0) });
  });
}

const labelIn = ({ cells }: Row, at: Columns['at']): string =>
  [at.name, at.description, at.partNumber, at.vendorNumber]
    .map((position) => cells[position ?? -1])
    .find(Boolean) ?? '';

/** As in a row of units under the header, or a line drawn with dashes. */
const UNIT_OR_RULE = /^[\p{P}\p{S} ]*(pcs|ea|usd|in|mm|g|kg|lbs?)?[\p{P}\p{S}]?$/iu;

function kindOf(row: Row, { at }: Columns): Kind {
  const cell = (position = -1): string => row.cells[position] ?? '';
  const label = labelIn(row, at);
  const typed = typedCells(row);
  const isClassified = CLASSIFICATIONS.some((known) => known === cell(at.classification).toLowerCase());
  const hasCount = wholeNumber(cell(at.quantity)) > 0;

  if (label && isFooterLabel(label)) return isClassified && hasCount ? 'entry' : 'footer';
  if ((!label || (!hasCount && isNumeric(label))) && typed.some(isFooterLabel)) return 'footer';
  if (typed.length > 0 && typed.every((text) => UNIT_OR_RULE.test(text))) return 'note';
  if (!label && !hasCount && cell(at.subsystem)) return 'group';
  if (typed.length === 1 && !isNumeric(typed.join()) && (!label || !cell(at.quantity))) return 'lone';
  if (label || (cell(at.quantity) && !LEFTOVER.test(cell(at.quantity)))) return 'entry';
  return typed.length === 0 || typed.join() === cell(at.item) ? 'filler' : 'note';
}

/**
 * A lone name is a heading only where the sheet shows it: by how it is written or set apart, or because the
 * table opens with one and has more. Otherwise it stays an entry, to be reported for its missing quantity.
 */
function settleLoneRows(allLines: Line[], { at }: Columns): void {
  const lines = allLines.filter(({ kind }) => kind !== 'filler');
  const entries = lines.filter(({ kind }) => kind === 'entry');
  const labelOf = ({ row }: Line): string =>
    row.cells[at.name ?? at.partNumber ?? at.description ?? -1] ?? '';
  const isShouted = (text: string): boolean => /^[\p{Lu} &/]{4,}$/u.test(text);
  const gapsTell = entries.filter(({ setApart }) => setApart).length < entries.length / 2;
  const capitalsTell = !entries.some((entry) => isShouted(labelOf(entry)));
  const standsOut = (line: Line): boolean =>
    !labelOf(line) ||
    /:$|^[-=*#]{2}/.test(labelOf(line)) ||
    (gapsTell && line.setApart) ||
    (capitalsTell && isShouted(labelOf(line)));

  const leadsParts = (index: number): boolean =>
    ['entry', 'header', 'group'].includes(lines[index + 1]?.kind ?? '');
  // Straight under what may be a heading, a plain name is likelier a part that lacks its quantity.
  lines.forEach((line, index) => {
    const [before, after] = [lines[index - 1], lines[index + 1]];
    const isUnderName = before?.kind === 'lone' && labelOf(before) !== '';
    if (line.kind === 'lone' && isUnderName && after?.kind === 'entry' && !standsOut(line))
      line.kind = 'entry';
  });
  const leaders = lines.filter(({ kind }, index) => kind === 'lone' && leadsParts(index));
  const opensInSections = lines.find(({ kind }) => kind !== 'note')?.kind === 'lone' && leaders.length > 1;
  const plainHeadings = opensInSections && !leaders.slice(1).some(standsOut);
  const firstEntry = lines.findIndex(({ kind }) => kind === 'entry');

  lines.forEach((line, index) => {
    if (line.kind !== 'lone') return;
    const [before, after] = [lines[index - 1]?.kind, lines[index + 1]?.kind];
    const isNoPart =
      standsOut(line) ||
      (opensInSections && index < firstEntry) ||
      (plainHeadings && leadsParts(index)) ||
      before === 'note' ||
      after === 'header' ||
      after === 'otherTable';
    line.kind = isNoPart ? (leadsParts(index) ? 'heading' : 'note') : 'entry';
  });
}
