import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS } from '@/domain/common/limits';
import { badFile, filledCells, filledRow, HEADER_SEARCH_ROWS, tooManyRows, type Row } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];

/** Blank rows aren't held against the limit, but reading has to stop somewhere. */
const MOST_RECORDS = LIMITS.tableRows * 3;

/** Reads with the delimiter under which the file has the wanted header, or else the one that splits most rows. */
export function readCsv(text: string, isHeader: (row: Row) => boolean): Row[] {
  const trials = DELIMITERS.map((delimiter) => {
    const rows = toRows(parseRecords(text, delimiter, HEADER_SEARCH_ROWS, true));
    return { delimiter, rows, split: rows.filter((row) => filledCells(row).length > 1).length };
  });
  const { delimiter } =
    trials.find(({ rows }) => rows.some(isHeader)) ??
    trials.reduce((best, trial) => (trial.split >= best.split && trial.split > 0 ? trial : best));
  try {
    const records = parseRecords(withoutBlankEnd(text, delimiter), delimiter, MOST_RECORDS + 1);
    if (records.length > MOST_RECORDS) throw tooManyRows();
    return toRows(records);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `Row ${Number(error.records) + 1}, column ${Number(error.index) + 1}: a quote (") opens here and is never closed. Close it or remove it.`,
    );
  }
}

const toRows = (records: string[][]): Row[] =>
  records.flatMap((texts, index) => filledRow(index + 1, texts) ?? []);

/** A spreadsheet writes a line of bare delimiters for each row that was only formatted. */
function withoutBlankEnd(text: string, delimiter: string): string {
  let end = text.length;
  while (end > 0 && `${delimiter}\r\n`.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function parseRecords(text: string, delimiter: string, count: number, skipBroken = false): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    to: count,
    ltrim: true,
    // Inch marks, as in 1/2" Hex, are typed without quoting.
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: skipBroken,
  });
}
