import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Command } from 'commander';
import { LIMITS } from '@/domain/common/limits';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import { looseSubsystemOf, readBomFile } from '@/server/features/cad/bom/readBomFile';
import { assignPartNumbers } from '@/server/features/cad/reconcile/partNumbers';

type CheckedPart = Pick<Part, 'name' | 'partNumber' | 'quantity' | 'material' | 'classification'> & {
  subsystems: string[];
};

export function addCheckBomCommand(program: Command): void {
  program
    .command('check-bom <file>')
    .description('show what a BOM file (CSV, XLSX or Onshape JSON) would import')
    .option('--json', 'print the parts as JSON')
    .action(async (path: string, { json }: { json?: boolean }) => {
      const parts = await checkBom(path);
      console.log(json ? JSON.stringify({ parts }, null, 2) : describe(parts));
    });
}

async function checkBom(path: string): Promise<CheckedPart[]> {
  // One byte past the limit is enough to be refused.
  const bytes = await buffer(createReadStream(path, { end: LIMITS.tableFileBytes })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        code === 'ENOENT' ? `There is no file at ${path}.` : `Could not read ${path} (${code}).`,
      );
    },
  );
  const file = await readBomFile({ fileName: basename(path), bytes });
  const numbers = assignPartNumbers(file.bom.parts, []);
  return file.bom.parts.map((part) => ({
    name: part.name,
    partNumber: numbers.get(part) ?? '',
    quantity: part.quantity,
    material: part.material,
    classification: part.classification,
    subsystems: part.subsystems.map(({ name }) => name ?? looseSubsystemOf(file)),
  }));
}

function describe(parts: CheckedPart[]): string {
  const numberWidth = Math.max(...parts.map(({ partNumber }) => partNumber.length));
  const lines = parts.map(
    ({ quantity, partNumber, classification, name, subsystems }) =>
      `${String(quantity).padStart(3)}  ${partNumber.padEnd(numberWidth)}  ${classification.padEnd(8)}  ${name}  [${subsystems.join(', ')}]`,
  );
  const pieces = parts.reduce((sum, { quantity }) => sum + quantity, 0);
  const subsystems = new Set(parts.flatMap((part) => part.subsystems.map((name) => name.toLowerCase())));
  const totals = [
    counted(parts.length, 'part'),
    counted(pieces, 'piece'),
    counted(subsystems.size, 'subsystem'),
  ];
  return [...lines, '', totals.join(', ')].join('\n');
}
