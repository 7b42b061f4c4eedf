import { cadCalls } from '@/domain/api/cad';
import { mediaCalls } from '@/domain/api/media';
import { partCalls } from '@/domain/api/parts';
import type { MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { describeTeam } from '@/domain/teams/teams';
import { formWith } from './client';
import { drawSheet } from './media/drawing';
import { writeStepFile } from './media/stepFile';
import { drawThumbnail } from './media/thumbnail';
import type { SamplePart, SampleSubsystem } from './sample/part';
import { SUBSYSTEMS } from './sample/robot';
import { ROBOT_NAME, TEAM } from './sample/team';
import type { Workshop } from './workshop';

/** A sample part, with the record that the import made of it. */
export interface ImportedPart {
  sample: SamplePart;
  subsystem: SampleSubsystem;
  saved: Part;
}

function bomCsv(season: number): string {
  const rows = SUBSYSTEMS.flatMap(({ name: subsystem, code, parts }) =>
    parts.map(({ name, quantity, material = '', vendor = '', sku }, index) => {
      const ownNumber = `${String(season).slice(2)}-${code}-${String(index + 1).padStart(3, '0')}`;
      return [subsystem, name, sku ?? ownNumber, quantity, material, vendor];
    }),
  );
  const header = ['Subsystem', 'Name', 'Part Number', 'Quantity', 'Material', 'Vendor'];
  return [header, ...rows].map((cells) => cells.map((cell) => `"${cell}"`).join()).join('\n');
}

/** Uploads the BOM as a CSV file, then each part's picture, and each custom part's drawing and solid. */
export async function importRobot({ admin, robotId, season }: Workshop): Promise<ImportedPart[]> {
  const params = { id: robotId };
  await admin.call(cadCalls.link, { params, form: formWith(`${ROBOT_NAME} BOM.csv`, bomCsv(season)) });
  const { parts } = await admin.call(partCalls.list, { params });
  const imported = SUBSYSTEMS.flatMap((subsystem) =>
    subsystem.parts.map((sample) => {
      const saved = parts.find(({ name }) => name === sample.name);
      if (!saved) throw new Error(`The sample BOM's ${sample.name} wasn't imported.`);
      return { sample, subsystem, saved };
    }),
  );

  for (const { sample, saved } of imported) {
    const { shape, colour, name, quantity, material = '' } = sample;
    const { id, partNumber } = saved;
    const attach = (kind: MediaKind, extension: string, bytes: Buffer): Promise<Part> =>
      admin.call(mediaCalls.upload, {
        params: { id, kind },
        form: formWith(`${partNumber}.${extension}`, bytes),
      });

    await attach('thumbnail', 'png', drawThumbnail(shape, colour));
    if (sample.classification !== 'custom' || sample.steps.length === 0) continue;
    const steps = sample.steps.map((step) => step.name);
    const title = { team: describeTeam(TEAM), name, partNumber, material, quantity, steps };
    await attach('drawing', 'pdf', drawSheet(shape, title));
    await attach('cadFile', 'step', writeStepFile(shape, partNumber));
  }
  return imported;
}
