import { LIMITS } from '@/domain/common/limits';
import type { Refusal } from '../http/refusal';
import { positionsOf, repeatsHeader } from './headings';
import { OVERFLOW_PROBLEM, overflows, readSheets } from './readSheets';
import { badFile, HEADER_SEARCH_ROWS, tooManyRows, type Row } from './rows';

export interface TableShape<Column extends string> {
  /** The headings that each column goes by, best first. Case, spaces and punctuation don't matter. */
  headings: Record<Column, readonly string[]>;
  /** A header row has at least one column from each of these lists. */
  required: readonly (readonly NoInfer<Column>[])[];
}

export interface TableRow<Column extends string> {
  /** The number that a spreadsheet shows beside the row. */
  number: number;
  /** One line of trimmed text each; empty for a column that the file lacks. */
  values: Record<Column, string>;
}

export interface Table<Column extends string> {
  /** The rows under the header, less blank ones and repeats of the header. */
  rows: TableRow<Column>[];
  /** A refusal that points at a cell: `Row 7, column “Qty”: ${problem}` */
  faultAt: (rowNumber: number, column: Column, problem: string) => Refusal;
}

/** Reads a file that holds one plain table. Whatever is wrong is thrown as a `Refusal`. */
export async function readTable<Column extends string>(
  bytes: Uint8Array,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  const isHeader = (row: Row): boolean => {
    const positions = findColumns(row, shape);
    return shape.required.every((choices) => choices.some((column) => positions.has(column)));
  };
  const sheets = (await readSheets(bytes, isHeader)).filter(({ hidden }) => !hidden);
  const tables = sheets.flatMap(({ name, rows }) => {
    const header = rows.slice(0, HEADER_SEARCH_ROWS).find(isHeader);
    return header ? [{ name, header, body: rows.filter((row) => isUnder(header, row)) }] : [];
  });
  const filled = tables.filter(({ body }) => body.length > 0);
  if (filled.length > 1) {
    const names = filled.map(({ name }) => `“${name}”`).join(', ');
    throw badFile(`Several sheets hold a table: ${names}. Save the one you mean as a file of its own.`);
  }
  const table = filled[0] ?? tables[0];
  if (!table) throw noHeader(shape);
  const overlong = table.body.find((row) => overflows(table, table.header, row));
  if (overlong) throw badFile(`Row ${overlong.number}, column ${overlong.cells.length}: ${OVERFLOW_PROBLEM}`);
  return toTable(table.header, table.body, shape);
}

const isUnder = (header: Row, row: Row): boolean => row.number > header.number && !repeatsHeader(header, row);

function findColumns<Column extends string>(row: Row, { headings }: TableShape<Column>): Map<Column, number> {
  const positions = new Map<Column, number>();
  for (const column of Object.keys(headings) as Column[]) {
    const [position] = positionsOf(headings[column], row.cells);
    if (position !== undefined) positions.set(column, position);
  }
  return positions;
}

function noHeader<Column extends string>({ headings, required }: TableShape<Column>): Refusal {
  const needs = required.map((choices) => choices.map((column) => `“${headings[column][0]}”`).join(' or '));
  return badFile(
    `No header row was found. The table needs a column headed ${needs.join(', and one headed ')}, in a “CSV UTF-8” or XLSX file.`,
  );
}

function toTable<Column extends string>(header: Row, body: Row[], shape: TableShape<Column>): Table<Column> {
  if (body.length > LIMITS.tableRows) throw tooManyRows();
  const positions = findColumns(header, shape);
  const columns = Object.keys(shape.headings) as Column[];
  const cellOf = ({ cells }: Row, column: Column): string => cells[positions.get(column) ?? -1] ?? '';
  return {
    rows: body.map((row) => ({
      number: row.number,
      values: Object.fromEntries(columns.map((column) => [column, cellOf(row, column)])) as Record<
        Column,
        string
      >,
    })),
    faultAt: (rowNumber, column, problem) =>
      badFile(
        `Row ${rowNumber}, column “${cellOf(header, column) || shape.headings[column][0]}”: ${problem}`,
      ),
  };
}
