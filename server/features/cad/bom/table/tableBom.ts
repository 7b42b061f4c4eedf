import { BOM_FIELDS, CHOOSE_COLUMNS, type BomReading, type ColumnChoices } from '@/domain/cad/bomFile';
import { Refusal } from '@/server/core/http/refusal';
import type { BomPart } from '../bom';
import { meaningful } from '../details';
import { chosenPosition, findColumns, quoted, type Columns } from './columns';
import { EXPORT_COLUMNS, isExport } from './exportColumns';
import { findTables, type SheetTable } from './findTables';
import { partsOf } from './identify';
import { readLayout } from './layout';
import { RowReader } from './readRows';

export interface Choices {
  /** Chosen for this file. A heading that it lacks is refused. */
  columns?: ColumnChoices;
  /** Chosen for the link's earlier files. A heading that this one lacks is passed over. */
  remembered?: ColumnChoices;
}

/** Reads a CSV file or an XLSX workbook as far as it can be read without asking. */
export async function readTableBom(
  bytes: Uint8Array,
  { columns: chosen = {}, remembered }: Choices,
): Promise<{ parts: BomPart[]; reading: BomReading }> {
  const { tables, skipped: skippedSheets } = await findTables(bytes, { ...remembered, ...chosen });
  const headings = [...new Set(tables.flatMap((table) => table.headings))].filter(Boolean);
  for (const heading of Object.values(chosen)) {
    if (heading && tables.every((table) => chosenPosition(table, heading) < 0)) {
      const message = `That file has no column headed “${heading}”. Its headings are ${quoted(headings)}.`;
      throw new Refusal(422, CHOOSE_COLUMNS, message, 'file');
    }
  }

  const exported = isExport(headings);
  const choices = { ...(exported ? EXPORT_COLUMNS : remembered), ...chosen };
  const found = tables.map((table) => ({ table, columns: findColumns(table, choices) }));
  const question = found.find(({ columns }) => columns.question)?.columns.question ?? null;
  const sheets = (question ? [] : found).map(({ table, columns }) => {
    const { entries, skipped } = readLayout(table, columns);
    const subsystem = tables.length > 1 ? meaningful(table.sheet.name) : null;
    const reader = new RowReader(table, columns, entries, subsystem ?? undefined);
    const leaves = reader.readLeaves();
    return { leaves, skipped: [...skipped, ...reader.skipped].sort((a, b) => a.row - b.row) };
  });

  const used = new Set(found.flatMap(usedHeadings));
  const parts = partsOf(sheets.flatMap(({ leaves }) => leaves));
  return {
    parts: exported ? parts.map((part) => ({ ...part, exported })) : parts,
    reading: {
      columns: Object.fromEntries(found.toReversed().flatMap(headingsByField)),
      headings,
      unusedColumns: headings.filter((heading) => !used.has(heading)),
      skipped: [...sheets.flatMap(({ skipped }) => skipped), ...skippedSheets],
      question,
    },
  };
}

interface Found {
  table: SheetTable;
  columns: Columns;
}

const usedHeadings = ({ table, columns: { at, steps, alsoIn } }: Found): (string | undefined)[] =>
  [...Object.values(at), ...steps, ...alsoIn].map((position) => table.headings[position]);

const headingsByField = ({ table, columns }: Found): [string, string][] =>
  BOM_FIELDS.flatMap((field) => {
    const heading = table.headings[columns.at[field] ?? -1];
    return heading ? [[field, heading]] : [];
  });
