import { LIMITS } from '@/domain/common/limits';
import type { Refusal } from '../http/refusal';
import { readCsv } from './csv';
import { badFile, checkFileSize, decodeText, HEADER_SEARCH_ROWS, tooManyRows, type Row } from './rows';
import { isZip, readXlsx, type Sheet } from './xlsx';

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
  has: (column: Column) => boolean;
  /** A refusal that points at a cell: `Row 7, column “Qty”: ${problem}` */
  faultAt: (rowNumber: number, column: Column, problem: string) => Refusal;
}

/** Reads a CSV file or an XLSX workbook, told apart by their bytes. Whatever is wrong is thrown as a `Refusal`. */
export async function readTable<Column extends string>(
  bytes: Buffer,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  checkFileSize(bytes);
  const isHeader = (row: Row): boolean => {
    const positions = findColumns(row, shape);
    return shape.required.every((choices) => choices.some((column) => positions.has(column)));
  };
  const sheets: Sheet[] = isZip(bytes)
    ? await readXlsx(bytes)
    : [{ name: '', rows: readCsv(decodeText(bytes), isHeader) }];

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
  return toTable(table.header, table.body, shape);
}

const headingKey = (heading: string): string => heading.toLowerCase().replace(/[^\p{L}\p{N}#]/gu, '');

const isUnder = (header: Row, row: Row): boolean =>
  row.number > header.number && header.cells.some((heading, index) => heading !== row.cells[index]);

function findColumns<Column extends string>(row: Row, { headings }: TableShape<Column>): Map<Column, number> {
  const keys = row.cells.map(headingKey);
  const positions = new Map<Column, number>();
  for (const column of Object.keys(headings) as Column[]) {
    const position = headings[column]
      .map((heading) => keys.indexOf(headingKey(heading)))
      .find((at) => at >= 0);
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
  const overlong = body.find(({ cells }) => cells.slice(header.cells.length).some(Boolean));
  if (overlong) {
    throw badFile(
      `Row ${overlong.number}, column ${overlong.cells.length}: the row has more cells than the header. Put quotes around any text that holds a comma or semicolon.`,
    );
  }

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
    has: (column) => positions.has(column),
    faultAt: (rowNumber, column, problem) =>
      badFile(
        `Row ${rowNumber}, column “${cellOf(header, column) || shape.headings[column][0]}”: ${problem}`,
      ),
  };
}
