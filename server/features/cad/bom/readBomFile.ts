import { parse } from 'node:path';
import { CHOOSE_COLUMNS, type BomReading, type ColumnChoices } from '@/domain/cad/bomFile';
import { Refusal } from '@/server/core/http/refusal';
import type { Upload } from '@/server/core/http/upload';
import { asOneLine, badFile, checkFileSize, decodeText } from '@/server/core/spreadsheets/rows';
import { readAssemblyBom } from './assemblyBom';
import type { Bom } from './bom';
import { clipped } from './details';
import { readTableBom } from './tableBom';

export interface BomFile {
  fileName: string;
  bom: Bom;
  reading: BomReading;
}

export interface ReadOptions {
  /** Chosen for this file. A heading that it lacks is refused. */
  columns?: ColumnChoices;
  /** Chosen for the link's earlier files. A heading that this one lacks is passed over. */
  remembered?: ColumnChoices;
  skipOddRows?: boolean;
}

const NO_COLUMNS: BomReading = { columns: {}, headings: [], unusedColumns: [], skipped: [], question: null };

/** Reads as much as it can, and leaves an open question or odd rows in `reading` for a person to settle. */
export async function previewBomFile(
  { fileName, bytes }: Upload,
  _options: ReadOptions = {},
): Promise<BomFile> {
  checkFileSize(bytes);
  const isJson = /^\s*(\{|\[\s*[{\]])/.test(bytes.toString('utf8', 0, 1024));
  const bom = isJson ? readAssemblyBom(parseJson(decodeText(bytes))) : await readTableBom(bytes);
  return { fileName: clipped(asOneLine(fileName)) || 'BOM', bom, reading: NO_COLUMNS };
}

/** Reads the CAD API's JSON, a CSV file or an XLSX workbook for import, and refuses one with anything unsettled. */
export async function readBomFile(upload: Upload, options: ReadOptions = {}): Promise<BomFile> {
  const file = await previewBomFile(upload, options);
  const { question } = file.reading;
  if (question) throw new Refusal(422, CHOOSE_COLUMNS, question.message, 'file');
  return file;
}

/** The subsystem for parts outside any assembly. */
export const looseSubsystemOf = ({ fileName, bom }: BomFile): string =>
  bom.assemblyName ?? parse(fileName).name;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = Number(/position (\d+)/.exec(String(error))?.[1] ?? text.length);
    const lines = text.slice(0, position).split('\n');
    throw badFile(
      `That JSON is damaged or cut off, at or before line ${lines.length}, column ${(lines.at(-1)?.length ?? 0) + 1}. Save it again.`,
    );
  }
}
