import type { SkippedRow } from '@/domain/cad/bomFile';
import { CLASSIFICATIONS } from '@/domain/parts/parts';
import { isFooterLabel } from '@/server/core/spreadsheets/footers';
import { headingKey } from '@/server/core/spreadsheets/headings';
import { filledCells, type Row } from '@/server/core/spreadsheets/rows';
import { clipped, meaningful, wholeNumber } from '../details';
import type { Columns } from './columns';
import { isNumeric, skippedRow, type SheetTable } from './findTables';
import { isCommonHeading } from './headings';

/** A row that should be a part or an assembly, with the subsystem that the sheet's layout puts it in. */
export interface Entry {
  row: Row;
  /** From the subsystem column, which is often filled only on a group's first row. */
  group?: string;
  /** From the heading row above. */
  section?: string;
  multiplier: string;
}

/** A `lone` row has one cell of text: a heading, a note, or a part that lacks its quantity. */
type Kind = 'entry' | 'lone' | 'heading' | 'group' | 'filler' | keyof typeof REASONS;

const REASONS = {
  title: 'A title above the table.',
  header: 'The header again.',
  footer: 'A total or a charge, not a part.',
  note: 'A note, not a part.',
  otherTable: 'Part of a second table.',
};

interface Line {
  row: Row;
  kind: Kind;
  /** A blank row or a total stands above it. */
  setApart: boolean;
}

/** Tells a table's parts from its headings, totals and notes. */
export function readLayout(table: SheetTable, columns: Columns): { entries: Entry[]; skipped: SkippedRow[] } {
  const lines = sortRows(table, columns);
  settleLoneRows(lines, columns);

  const entries: Entry[] = [];
  const skipped = table.titles.map((row) => skippedRow(table.label, row, REASONS.title));
  let group: string | undefined;
  let section = openingSection(table, lines);
  let groupMultiplier = '';
  for (const { row, kind } of lines) {
    const subsystem = row.cells[columns.at.subsystem ?? -1];
    const multiplier = row.cells[columns.at.multiplier ?? -1] ?? '';
    if (kind === 'heading') [group, section] = [undefined, sectionName(row)];
    if ((kind === 'group' || kind === 'entry') && subsystem && subsystem !== group) {
      [group, groupMultiplier] = [meaningful(subsystem) ?? undefined, multiplier];
    }

    if (kind === 'entry')
      entries.push({ row, group, section, multiplier: multiplier || (group ? groupMultiplier : '') });
    else if (kind === 'heading' || kind === 'group')
      skipped.push(skippedRow(table.label, row, 'A heading for the parts under it.'));
    else if (kind !== 'filler' && kind !== 'lone') skipped.push(skippedRow(table.label, row, REASONS[kind]));
  }
  return { entries, skipped };
}

/** What a template's formulas and tick boxes leave in a row that nobody filled in. */
const LEFTOVER = /^(false|[$€£]? ?(0([.,]0+)?|-))$/i;
const typedCells = (row: Row): string[] => filledCells(row).filter((cell) => !LEFTOVER.test(cell));

const sectionName = (row: Row): string | undefined =>
  clipped(typedCells(row)[0] ?? '').replace(/^[-=*#_ ]+|[-=*#_: ]+$/g, '') || undefined;

function sortRows({ header, body }: SheetTable, columns: Columns): Line[] {
  const { name, partNumber, description, quantity } = columns.at;
  const telling = [name ?? partNumber ?? description, quantity].map((position) => position ?? -1);
  const repeatsHeader = ({ cells }: Row): boolean =>
    telling.every(
      (position) => headingKey(cells[position] ?? '') === headingKey(header.cells[position] ?? ''),
    );

  let above: Line | undefined;
  return body.map((row) => {
    const setApart =
      row.number > (above?.row ?? header).number + 1 || above?.kind === 'footer' || above?.kind === 'filler';
    const isOtherTable = above?.kind === 'otherTable' || isHeaderLike(row);
    const kind = repeatsHeader(row) ? 'header' : isOtherTable ? 'otherTable' : kindOf(row, columns);
    return (above = { row, kind, setApart });
  });
}

function isHeaderLike(row: Row): boolean {
  const cells = filledCells(row);
  if (cells.some(isNumeric)) return false;
  return cells.filter(isCommonHeading).length >= Math.max(2, cells.length / 2);
}

function kindOf(row: Row, { at }: Columns): Kind {
  const cell = (position = -1): string => row.cells[position] ?? '';
  const label = cell(at.name) || cell(at.description) || cell(at.partNumber) || cell(at.vendorNumber);
  const typed = typedCells(row);
  const isClassified = CLASSIFICATIONS.some((known) => known === cell(at.classification).toLowerCase());
  const hasCount = wholeNumber(cell(at.quantity)) > 0;

  if (label && isFooterLabel(label)) return isClassified && hasCount ? 'entry' : 'footer';
  if ((!label || (!hasCount && isNumeric(label))) && typed.some(isFooterLabel)) return 'footer';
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
  const leaders = lines.filter(({ kind }, index) => kind === 'lone' && leadsParts(index));
  const opensInSections = lines[0]?.kind === 'lone' && leaders.length > 1;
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

/** Where each section repeats the header under its heading, the first one's heading is above the table. */
function openingSection({ titles }: SheetTable, lines: Line[]): string | undefined {
  const title = titles.at(-1);
  const headsHeaders = lines.some(
    ({ kind }, index) => kind === 'heading' && lines[index + 1]?.kind === 'header',
  );
  return title && headsHeaders ? sectionName(title) : undefined;
}
