import type { Selectable } from 'kysely';
import type { CadLink, SyncResult } from '@/domain/cad/cadLinks';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inScope, ownRow, type Scope } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';

export type LinkRow = Selectable<Tables['cadLinks']>;

export async function loadCadLinks(db: Db, scope: Scope): Promise<CadLink[]> {
  const rows = await db
    .selectFrom('cadLinks')
    .selectAll()
    .where(inScope(scope))
    .orderBy('position')
    .execute();
  return rows.map(toCadLink);
}

export async function loadLinkRow(tx: TeamTransaction, id: string): Promise<LinkRow> {
  const row = await tx.db.selectFrom('cadLinks').selectAll().where(ownRow(tx, id)).executeTakeFirst();
  if (!row) throw notFound('That link no longer exists.');
  return row;
}

export function loadRobotLinks(db: Db, teamId: string, robotId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('cadLinks')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('robotId', '=', robotId)
    .orderBy('position')
    .execute();
}

export function toCadLink(row: LinkRow): CadLink {
  return {
    id: row.id,
    robotId: row.robotId,
    kind: row.url ? 'cloud' : 'file',
    name: row.name,
    documentId: row.documentId,
    workspaceId: row.workspaceId,
    elementId: row.elementId,
    partCount: row.partCount,
    lastSyncAt: row.lastSyncAt,
    lastSyncStatus: row.lastSyncStatus,
    lastSyncError: row.lastSyncError,
    lastSyncResult: row.lastSyncResult ? (JSON.parse(row.lastSyncResult) as SyncResult) : null,
    matchesLinkId: row.matchesLinkId,
  };
}
