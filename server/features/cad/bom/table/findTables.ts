import type { ColumnChoices, SkippedRow } from '@/domain/cad/bomFile';
import { groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import { anyHeadingOf, headingKey } from '@/server/core/spreadsheets/headings';
import { readSheets } from '@/server/core/spreadsheets/readSheets';
import {
  badFile,
  filledCells,
  HEADER_SEARCH_ROWS,
  tooManyRows,
  type Row,
  type Sheet,
} from '@/server/core/spreadsheets/rows';
import { clipped } from '../details';
import { HEADINGS, isCommonHeading, LAST_RESORT_QUANTITY, QUANTITY } from './headings';

export interface SheetTable {
  sheet: Sheet;
  /** The sheet's name where the file has several. */
  label: string | null;
  header: Row;
  /** One for each column, no two alike. Empty for a column that holds nothing. */
  headings: string[];
  titles: Row[];
  body: Row[];
}

export const skippedRow = (label: string | null, row: Row, reason: string, odd = false): SkippedRow => ({
  row: row.number,
  sheet: label,
  text: clipped(filledCells(row).join(', '), 100),
  reason,
  odd,
});

const isNameHeading = anyHeadingOf([...HEADINGS.name, ...HEADINGS.partNumber, ...HEADINGS.description]);
const isQuantityHeading = (cell: string): boolean => QUANTITY.test(cell) || LAST_RESORT_QUANTITY.test(cell);

export const isNumeric = (cell: string): boolean => /^[^\p{L}\d]*\d[^\p{L}]*$/u.test(cell);

/** A sheet that repeats the others' parts. */
const OVERVIEW =
  /^(master|all|summary|overview|totals?|full|whole|combined|complete|overall)( (bom|parts?|list|robot|sheet|assembly))*$/i;

/** The tables that hold the BOM, and a line for each sheet that was left out. */
export async function findTables(
  bytes: Uint8Array,
  choices: ColumnChoices,
): Promise<{ tables: SheetTable[]; skipped: SkippedRow[] }> {
  const isChosenName = anyHeadingOf([choices.name ?? [], choices.partNumber ?? []].flat());
  const isChosenQuantity = anyHeadingOf([choices.quantity ?? []].flat());
  const isHeader = (row: Row): boolean => {
    const cells = filledCells(row).filter((cell) => cell.length <= LIMITS.textLength);
    return (
      cells.length > 1 &&
      cells.some((cell) => isNameHeading(cell) || isChosenName(cell)) &&
      cells.some((cell) => isQuantityHeading(cell) || isChosenQuantity(cell))
    );
  };
  const sheets = (await readSheets(bytes, isHeader)).filter(({ rows }) => rows.length > 0);
  const labelOf = ({ name }: Sheet): string | null => (sheets.length > 1 ? name : null);
  const tablesUnder = (findHeader: (rows: Row[]) => Row | undefined): SheetTable[] =>
    sheets.flatMap((sheet) => {
      const header = !sheet.hidden && findHeader(sheet.rows.slice(0, HEADER_SEARCH_ROWS));
      return header ? tableUnder(header, sheet, labelOf(sheet)) : [];
    });

  const headed = tablesUnder((rows) => rows.find(isHeader));
  const tables = mainTables(headed.length > 0 ? headed : tablesUnder(likeliestHeader));
  if (tables.length === 0) {
    throw badFile(
      'No header row was found. The table needs a first row of headings, such as “Name” and “Quantity”, in a “CSV UTF-8” or XLSX file.',
    );
  }
  if (rowCount(tables) > LIMITS.tableRows) throw tooManyRows();

  const skipped = sheets
    .filter((sheet) => !tables.some((table) => table.sheet === sheet))
    .map((sheet) => {
      const mayHoldParts = headed.some((table) => table.sheet === sheet && table.body.length > 0);
      return skippedRow(labelOf(sheet), sheet.rows[0] as Row, whyLeftOut(sheet, mayHoldParts), mayHoldParts);
    });
  return { tables, skipped };
}

function whyLeftOut({ hidden, name }: Sheet, mayHoldParts: boolean): string {
  if (hidden) return 'The whole sheet is hidden.';
  if (!mayHoldParts) return 'The whole sheet has no list of parts.';
  return OVERVIEW.test(name)
    ? 'The whole sheet seems to repeat the other sheets’ parts.'
    : 'The whole sheet has other columns than the rest. Upload it as a file of its own.';
}

/** Where no headings are known, the fullest row of words. Titles have fewer cells, and parts have numbers. */
function likeliestHeader(rows: Row[]): Row | undefined {
  const weight = (row: Row): number => filledCells(row).length + row.cells.filter(isCommonHeading).length;
  const firstData = rows.findIndex((row) => filledCells(row).length > 2 && row.cells.some(isNumeric));
  const isWords = (row: Row): boolean => filledCells(row).length > 1 && !row.cells.some(isNumeric);
  const above = rows.slice(0, Math.max(firstData, 0)).filter(isWords);
  return (above.length > 0 ? above : rows.filter(isWords)).sort((a, b) => weight(b) - weight(a))[0];
}

function tableUnder(header: Row, sheet: Sheet, label: string | null): SheetTable {
  const at = sheet.rows.indexOf(header);
  const body = sheet.rows.slice(at + 1);
  const width = Math.max(header.cells.length, ...(sheet.name ? body.map(({ cells }) => cells.length) : []));
  const taken = new Set<string>();
  const headings = Array.from({ length: width }, (_, position) => {
    const written = clipped(header.cells[position] ?? '');
    if (!written && !body.some(({ cells }) => cells[position])) return '';
    const column = `Column ${columnLetters(position)}`;
    const heading = taken.has(written) ? `${written} (${column})` : written || column;
    taken.add(heading);
    return heading;
  });
  return { sheet, label, header, headings, titles: sheet.rows.slice(0, at), body };
}

const columnLetters = (position: number): string =>
  (position < 26 ? '' : columnLetters(Math.floor(position / 26) - 1)) +
  String.fromCharCode(65 + (position % 26));

const rowCount = (tables: SheetTable[]): number => tables.reduce((sum, { body }) => sum + body.length, 0);

/** The largest family of sheets that head their names and quantities alike. */
function mainTables(tables: SheetTable[]): SheetTable[] {
  const shapeOf = ({ header }: SheetTable): string => {
    const telling = header.cells.filter((cell) => isNameHeading(cell) || isQuantityHeading(cell));
    return (telling.length > 1 ? telling : filledCells(header)).map(headingKey).sort().join();
  };
  const filled = tables.filter(({ body }) => body.length > 0);
  const [family = tables.slice(0, 1)] = [...groupBy(filled, shapeOf).values()].sort(
    (a, b) => rowCount(b) - rowCount(a),
  );
  const detailed = family.filter(({ sheet }) => !OVERVIEW.test(sheet.name));
  return detailed.length > 0 ? detailed : family;
}
