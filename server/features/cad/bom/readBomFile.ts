import { parse } from 'node:path';
import type { Upload } from '@/server/core/http/upload';
import { asOneLine, badFile, checkFileSize, decodeText } from '@/server/core/spreadsheets/rows';
import { readAssemblyBom } from './assemblyBom';
import type { Bom } from './bom';
import { clipped } from './details';
import { readTableBom } from './tableBom';

export interface BomFile {
  fileName: string;
  bom: Bom;
}

/** Reads the CAD API's JSON, a CSV file or an XLSX workbook, told apart by their bytes. */
export async function readBomFile({ fileName, bytes }: Upload): Promise<BomFile> {
  checkFileSize(bytes);
  const isJson = /^\s*(\{|\[\s*[{\]])/.test(bytes.toString('utf8', 0, 1024));
  const bom = isJson ? readAssemblyBom(parseJson(decodeText(bytes))) : await readTableBom(bytes);
  return { fileName: clipped(asOneLine(fileName)) || 'BOM', bom };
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
