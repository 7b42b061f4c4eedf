import type { ImportOptions } from '@/domain/api/cad';
import type { BomPreview } from '@/domain/cad/bomPreview';
import { MATCHES_EXISTING_LINK, type CadLink } from '@/domain/cad/cadLinks';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Actor } from '@/server/core/http/access';
import { Refusal } from '@/server/core/http/refusal';
import type { Upload } from '@/server/core/http/upload';
import {
  looseSubsystemOf,
  previewBomFile,
  readBomFile,
  type BomFile,
  type ReadOptions,
} from './bom/readBomFile';
import { planImport, saveImport, type Destination, type PlannedImport } from './imports';
import { createLink } from './links';
import { columnChoicesOf, currentLink, toCadLink } from './load';
import { describeMatch, findSameLink } from './matchingLink';
import { emptyPreview, previewImport } from './previews';
import { planAhead, readRobotState, type RobotState } from './reconcile/robotState';

const readOptionsFor = ({ link }: Destination, { columns, skipOddRows }: ImportOptions): ReadOptions => ({
  columns,
  remembered: link && columnChoicesOf(link),
  skipOddRows,
});

/** The very same BOM as one of the robot's links resyncs that link unasked. */
function planFile(
  state: RobotState,
  { link }: Destination,
  file: BomFile,
  options: ImportOptions,
): PlannedImport {
  const { fileName: name, bom } = file;
  return planImport(
    state,
    link ? currentLink(state.links, link.id) : findSameLink(state, file),
    {
      name,
      url: null,
      bom,
      looseSubsystemIn: (replaced) => bom.assemblyName ?? replaced?.looseSubsystem ?? looseSubsystemOf(file),
    },
    options,
  );
}

export async function previewFile(
  { db }: Context,
  destination: Destination,
  upload: Upload,
  options: ImportOptions,
): Promise<BomPreview> {
  const file = await previewBomFile(upload, readOptionsFor(destination, options));
  if (file.bom.parts.length === 0) return emptyPreview(file.reading);
  return previewImport(
    planFile(await readRobotState(db, destination), destination, file, options),
    file.reading,
  );
}

export async function importFile(
  context: Context,
  actor: Actor,
  destination: Destination,
  upload: Upload,
  options: ImportOptions,
): Promise<CadLink> {
  const reading = readOptionsFor(destination, options);
  const file = await readBomFile(upload, reading);
  const columnChoices = JSON.stringify({ ...reading.remembered, ...reading.columns });
  const planIn = await planAhead(context.db, destination, (state) =>
    planFile(state, destination, file, options),
  );

  return writeTeamAs(context, actor, async (tx) => {
    const planned = await planIn(tx);
    const { match, replaces, record } = planned;
    if (match && !options.ifMatching) throw new Refusal(409, MATCHES_EXISTING_LINK, describeMatch(match));
    const link = replaces ?? (await createLink(tx, destination.robotId, file.fileName));
    return toCadLink(await saveImport(tx, link, { ...planned, record: { ...record, columnChoices } }));
  });
}
