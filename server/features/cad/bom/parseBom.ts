import type { BomReading } from '@/domain/cad/bomFile';
import { badFile, decodeText } from '@/server/core/spreadsheets/rows';
import { readAssemblyBom } from './assemblyBom';
import type { Bom } from './bom';
import { readTableBom, type Choices } from './table/tableBom';
import { checkHasParts } from './tree';

export interface ParsedBom {
  bom: Bom;
  reading: BomReading;
}

/** Reads the CAD API's JSON, a CSV file or an XLSX workbook, told apart by their bytes. */
export async function parseBom({ bytes, ...choices }: Choices & { bytes: Uint8Array }): Promise<ParsedBom> {
  if (/^\s*(\{|\[\s*[{\]])/.test(new TextDecoder().decode(bytes.subarray(0, 1024)))) {
    const reading = { columns: {}, headings: [], unusedColumns: [], skipped: [], question: null };
    return { bom: readAssemblyBom(parseJson(decodeText(bytes))), reading };
  }
  const { parts, reading } = await readTableBom(bytes, choices);
  if (!reading.question && !reading.skipped.some(({ odd }) => odd)) checkHasParts(parts);
  return {
    bom: { assemblyName: null, documentId: null, workspaceId: null, elementId: null, parts },
    reading,
  };
}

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
