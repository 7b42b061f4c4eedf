import type { SkippedRow } from '@/domain/cad/bomFile';
import type { Row } from '@/server/core/spreadsheets/rows';
import { clipped, meaningful } from '../details';
import type { Columns } from './columns';
import { skippedRow, type SheetTable } from './findTables';
import { readLines, REASONS, typedCells, type Line } from './rowKinds';

/** A row that should be a part or an assembly, with the subsystem that the sheet's layout puts it in. */
export interface Entry {
  row: Row;
  /** From the subsystem column, which is often filled only on a group's first row. */
  group?: string;
  /** From the heading row above. */
  section?: string;
  multiplier: string;
}

/** A table's entries under their headings, and the rows that are none. */
export function readLayout(table: SheetTable, columns: Columns): { entries: Entry[]; skipped: SkippedRow[] } {
  const lines = readLines(table, columns);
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

const sectionName = (row: Row): string | undefined =>
  clipped(typedCells(row)[0] ?? '').replace(/^[-=*#_ ]+|[-=*#_: ]+$/g, '') || undefined;

/** Where each section repeats the header under its heading, the first one's heading is above the table. */
function openingSection({ titles }: SheetTable, lines: Line[]): string | undefined {
  const title = titles.at(-1);
  const headsHeaders = lines.some(
    ({ kind }, index) => kind === 'heading' && lines[index + 1]?.kind === 'header',
  );
  return title && headsHeaders ? sectionName(title) : undefined;
}
