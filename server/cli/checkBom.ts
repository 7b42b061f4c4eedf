import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { InvalidArgumentError, type Command } from 'commander';
import {
  BOM_FIELDS,
  CHOOSE_COLUMNS,
  ODD_ROWS,
  type BomReading,
  type ColumnChoices,
} from '@/domain/cad/bomFile';
import { LIMITS } from '@/domain/common/limits';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import { Refusal } from '@/server/core/http/refusal';
import {
  describeSkipped,
  looseSubsystemOf,
  readBomFile,
  type ReadOptions,
} from '@/server/features/cad/bom/readBomFile';
import { assignPartNumbers } from '@/server/features/cad/reconcile/partNumbers';

type CheckedPart = Pick<Part, 'name' | 'partNumber' | 'quantity' | 'material' | 'classification'> & {
  subsystems: string[];
  steps: string[];
};

type Checked = Pick<BomReading, 'skipped' | 'unusedColumns'> & { parts: CheckedPart[] };

interface Flags {
  json?: boolean;
  skipOddRows?: boolean;
  column?: ColumnChoices;
}

export function addCheckBomCommand(program: Command): void {
  program
    .command('check-bom <file>')
    .description('show what a BOM file (CSV, XLSX or Onshape JSON) would import')
    .option('--json', 'print the result as JSON')
    .option('--skip-odd-rows', 'leave out the rows that can’t be read')
    .option(
      '--column <field=heading>',
      `read a field from that column; repeat it for ${BOM_FIELDS.join(', ')}`,
      addChoice,
    )
    .action(async (path: string, { json, skipOddRows, column }: Flags) => {
      const checked = await checkBom(path, { skipOddRows, columns: column }).catch(withHint);
      console.log(json ? JSON.stringify(checked, null, 2) : describe(checked));
    });
}

/** With nothing after the "=", the field is read from no column. */
function addChoice(text: string, choices: ColumnChoices = {}): ColumnChoices {
  const [, named, heading] = /^(.*?)=(.*)$/s.exec(text) ?? [];
  const field = BOM_FIELDS.find((known) => known.toLowerCase() === named?.trim().toLowerCase());
  if (!field)
    throw new InvalidArgumentError(
      `Write it as FIELD=HEADING, where FIELD is one of ${BOM_FIELDS.join(', ')}.`,
    );
  return { ...choices, [field]: heading?.trim() || null };
}

const HINTS: Record<string, string> = {
  [CHOOSE_COLUMNS]: 'To choose, add --column name=HEADING or --column quantity=HEADING.',
  [ODD_ROWS]: 'To confirm, add --skip-odd-rows.',
};

function withHint(error: unknown): never {
  if (error instanceof Refusal && error.code in HINTS) error.message += `\n${HINTS[error.code]}`;
  throw error;
}

async function checkBom(path: string, options: ReadOptions): Promise<Checked> {
  // One byte past the limit is enough to be refused.
  const bytes = await buffer(createReadStream(path, { end: LIMITS.tableFileBytes })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        code === 'ENOENT' ? `There is no file at ${path}.` : `Could not read ${path} (${code}).`,
      );
    },
  );
  const file = await readBomFile({ fileName: basename(path), bytes }, options);
  const numbers = assignPartNumbers(file.bom.parts, []);
  const parts = file.bom.parts.map((part) => ({
    name: part.name,
    partNumber: numbers.get(part) ?? '',
    quantity: part.quantity,
    material: part.material,
    classification: part.classification,
    subsystems: part.subsystems.map(({ name }) => name ?? looseSubsystemOf(file)),
    steps: part.steps ?? [],
  }));
  return { parts, skipped: file.reading.skipped, unusedColumns: file.reading.unusedColumns };
}

function describe({ parts, skipped, unusedColumns }: Checked): string {
  const numberWidth = Math.max(...parts.map(({ partNumber }) => partNumber.length));
  const lines = parts.map(({ quantity, partNumber, classification, name, subsystems, steps }) =>
    `${String(quantity).padStart(3)}  ${partNumber.padEnd(numberWidth)}  ${classification.padEnd(8)}  ${name}  [${subsystems.join(', ')}]  ${steps.join(' → ')}`.trimEnd(),
  );
  const pieces = parts.reduce((sum, { quantity }) => sum + quantity, 0);
  const subsystems = new Set(parts.flatMap((part) => part.subsystems.map((name) => name.toLowerCase())));
  const totals = [
    counted(parts.length, 'part'),
    counted(pieces, 'piece'),
    counted(subsystems.size, 'subsystem'),
  ];
  const leftOut = [
    ...skipped.map((row) => `Left out: ${describeSkipped(row)}`),
    ...(unusedColumns.length > 0 ? [`Columns not used: ${unusedColumns.join(', ')}`] : []),
  ];
  return [lines, leftOut, [totals.join(', ')]]
    .filter((block) => block.length > 0)
    .map((block) => block.join('\n'))
    .join('\n\n');
}
