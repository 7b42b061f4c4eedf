import { randomUUID } from 'node:crypto';
import { MATCHES_EXISTING_LINK, type IfMatching } from '@/domain/cad/cadLinks';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { Refusal } from '@/server/core/http/refusal';
import type { Bom } from './bom/bom';
import { looseSubsystemOf, type BomFile } from './bom/readBomFile';
import { hashOf } from './hash';
import { loadLinkRow, loadRobotLinks, type LinkRow } from './load';
import { matchParts } from './reconcile/matchParts';
import { reconcile } from './reconcile/reconcile';
import { loadShares } from './reconcile/shares';

/** A link with no sync running and no question open. */
export const SETTLED = { syncId: null, leaseUntil: null, matchesLinkId: null, lastSyncError: null } as const;

export async function createLink(tx: TeamTransaction, robotId: string, name: string): Promise<LinkRow> {
  const id = randomUUID();
  await tx.db
    .insertInto('cadLinks')
    .values({ id, teamId: tx.teamId, robotId, name, position: tx.version, lastSyncStatus: 'running' })
    .execute();
  return loadLinkRow(tx, id);
}

export async function updateLink(
  tx: TeamTransaction,
  link: LinkRow,
  changes: Partial<LinkRow>,
): Promise<LinkRow> {
  await tx.db.updateTable('cadLinks').set(changes).where('id', '=', link.id).execute();
  return { ...link, ...changes };
}

/** Imports a BOM into a link, and records the good sync. */
export async function importBom(
  tx: TeamTransaction,
  link: LinkRow,
  bom: Bom,
  source: { name: string; url: string | null; looseSubsystem: string },
): Promise<LinkRow> {
  const parts = bom.parts.map((part) => ({
    ...part,
    subsystems: part.subsystems.map((subsystem) => ({
      ...subsystem,
      name: subsystem.name ?? source.looseSubsystem,
    })),
  }));
  const result = await reconcile(tx, link, parts);
  return updateLink(tx, link, {
    ...source,
    ...SETTLED,
    documentId: bom.documentId,
    workspaceId: bom.workspaceId,
    elementId: bom.elementId,
    fingerprint: fingerprintOf(bom),
    partCount: parts.length,
    lastSyncAt: tx.now,
    lastSyncStatus: 'ok',
    lastSyncResult: JSON.stringify(result),
  });
}

const fingerprintOf = ({ parts }: Bom): string =>
  hashOf(parts.map(({ cadPartId, quantity }) => `${cadPartId} ${quantity}`).sort());

export function importFile(tx: TeamTransaction, link: LinkRow, file: BomFile): Promise<LinkRow> {
  const looseSubsystem = file.bom.assemblyName ?? link.looseSubsystem ?? looseSubsystemOf(file);
  return importBom(tx, link, file.bom, { name: file.fileName, url: null, looseSubsystem });
}

/** Adds a file as a new link, unless it is one that the robot has: the very same BOM resyncs that link unasked. */
export async function linkFile(
  tx: TeamTransaction,
  robotId: string,
  file: BomFile,
  ifMatching?: IfMatching,
): Promise<LinkRow> {
  const links = await loadRobotLinks(tx.db, tx.teamId, robotId);
  const fingerprint = fingerprintOf(file.bom);
  const same = links.find((link) => !link.url && link.fingerprint === fingerprint);
  if (same) return importFile(tx, same, file);

  const matching = ifMatching === 'add' ? undefined : await findMatchingLink(tx, robotId, file.bom);
  if (matching && !ifMatching) throw new Refusal(409, MATCHES_EXISTING_LINK, describeMatch(matching));
  return importFile(tx, matching?.link ?? (await createLink(tx, robotId, file.fileName)), file);
}

export interface LinkMatch {
  link: LinkRow;
  matched: number;
}

/** Fewer parts than this in common with a larger BOM are just shared hardware. */
const FEWEST_CONTAINED = 5;

/** The robot's link that has most of this BOM's parts, or whose parts are mostly in this BOM. */
export async function findMatchingLink(
  { db, teamId }: TeamTransaction,
  robotId: string,
  bom: Bom,
): Promise<LinkMatch | undefined> {
  const shares = await loadShares(db, { teamId, robotId });
  const matches = (await loadRobotLinks(db, teamId, robotId)).map((link) => {
    const listed = shares.filter(({ linkId, present }) => present && linkId === link.id);
    return { link, matched: matchParts(bom.parts, { listed, former: [], elsewhere: [] }).size };
  });
  return matches
    .sort((a, b) => b.matched - a.matched)
    .find(
      ({ link, matched }) =>
        matched > bom.parts.length / 2 || (matched > link.partCount / 2 && matched >= FEWEST_CONTAINED),
    );
}

export const describeMatch = ({ link, matched }: LinkMatch): string =>
  `“${link.name}” already has ${matched.toLocaleString('en-US')} of these parts. Replacing it keeps their progress; adding both counts them twice.`;

/** Takes the link's share off the robot. Its parts stay, flagged as removed unless another link has them. */
export async function unlink(tx: TeamTransaction, link: LinkRow): Promise<void> {
  await reconcile(tx, link, []);
  await deleteLink(tx, link);
}

export async function deleteLink(tx: TeamTransaction, link: LinkRow): Promise<void> {
  await tx.db.deleteFrom('cadLinks').where('id', '=', link.id).execute();
}
