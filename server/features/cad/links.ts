import { randomUUID } from 'node:crypto';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { loadLinkRow, type LinkRow } from './load';
import { planSync } from './reconcile/planSync';
import { loadRobotState } from './reconcile/robotState';
import { saveSync } from './reconcile/saveSync';

/** A link with no sync running and no question open. */
export const SETTLED = {
  syncId: null,
  leaseUntil: null,
  matchesLinkId: null,
  heldSync: null,
  lastSyncError: null,
} as const;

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

/** Ends a sync with no part changed. `question` holds what a person needs in order to run it again. */
export function failSync(
  tx: TeamTransaction,
  link: LinkRow,
  lastSyncError: string,
  question: Partial<LinkRow> = {},
): Promise<LinkRow> {
  return updateLink(tx, link, {
    ...SETTLED,
    lastSyncAt: tx.now,
    lastSyncStatus: 'error',
    lastSyncError,
    ...question,
  });
}

/** Takes the link's share off the robot. Its parts stay, flagged as removed unless another link has them. */
export async function unlink(tx: TeamTransaction, link: LinkRow): Promise<void> {
  await saveSync(tx, link.id, planSync(await loadRobotState(tx.db, link), link, []));
  await deleteLink(tx, link);
}

export async function deleteLink(tx: TeamTransaction, link: LinkRow): Promise<void> {
  await tx.db.deleteFrom('cadLinks').where('id', '=', link.id).execute();
}

export async function deleteRobotLinks({ db, teamId }: TeamTransaction, robotId: string): Promise<void> {
  await db.deleteFrom('cadLinks').where('teamId', '=', teamId).where('robotId', '=', robotId).execute();
}
