import type { Selectable } from 'kysely';
import type { ColumnChoices } from '@/domain/cad/bomFile';
import type { PartChanges } from '@/domain/cad/bomPreview';
import type { CadLink, IfMatching, SyncResult } from '@/domain/cad/cadLinks';
import { inScope, ownRow, type Scope } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';

export type LinkRow = Selectable<Tables['cadLinks']>;

/** A cloud sync that stopped to ask, with what it takes to run it again. */
export interface HeldSync {
  url: string;
  ifMatching?: IfMatching;
  wouldRemove: number;
}

const fromColumn = <Value>(json: string | null): Value | null => (json ? (JSON.parse(json) as Value) : null);

export const heldSyncOf = (row: LinkRow): HeldSync | null => fromColumn(row.heldSync);
export const columnChoicesOf = (row: LinkRow): ColumnChoices => fromColumn(row.columnChoices) ?? {};

export async function loadCadLinks(db: Db, scope: Scope): Promise<CadLink[]> {
  const rows = await db
    .selectFrom('cadLinks')
    .selectAll()
    .where(inScope(scope))
    .orderBy('position')
    .execute();
  return rows.map(toCadLink);
}

export async function loadLinkRow(team: { db: Db; teamId: string }, id: string): Promise<LinkRow> {
  const row = await team.db.selectFrom('cadLinks').selectAll().where(ownRow(team, id)).executeTakeFirst();
  return existing(row);
}

export const currentLink = (links: LinkRow[], id: string): LinkRow =>
  existing(links.find((link) => link.id === id));

function existing(link: LinkRow | undefined): LinkRow {
  if (!link) throw notFound('That link no longer exists.');
  return link;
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
    lastSyncResult: fromColumn<SyncResult>(row.lastSyncResult),
    lastSyncParts: fromColumn<PartChanges>(row.lastSyncParts),
    wouldRemove: heldSyncOf(row)?.wouldRemove ?? null,
    matchesLinkId: row.matchesLinkId,
  };
}
