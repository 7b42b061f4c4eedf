import { setImmediate as letOthersIn } from 'node:timers/promises';
import { exportBom } from '@/domain/api/bomExport';
import { byPartNumber } from '@/domain/parts/parts';
import { nameOf } from '@/domain/teams/teams';
import type { Context } from '@/server/core/context';
import { inChunks } from '@/server/core/db/bulk';
import type { Db } from '@/server/core/db/tables';
import { inSnapshot } from '@/server/core/db/transactions';
import type { Routes } from '@/server/core/http/routes';
import { loadParts } from '@/server/features/parts/load';
import { loadSubsystems } from '@/server/features/robots/load';
import { loadMembers } from '@/server/features/teams/load';
import type { RobotRef } from '../reconcile/robotState';
import { bomCsv, type ExportedPart, type NameOf } from './bomCsv';

export function exportRoute(routes: Routes, { db }: Context): void {
  routes.add(exportBom, { role: 'member', of: 'robots' }, async ({ actor: { teamId }, params }, reply) => {
    const parts = await loadLiveParts(db, { teamId, robotId: params.id });
    let csv = '';
    for (const piece of bomCsv(parts, await loadNames(db, teamId))) {
      csv += piece;
      await letOthersIn();
    }
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="parts.csv"')
      .send(csv);
  });
}

/** Read in slices, so that other teams don't wait. Each part is read whole, at one moment. */
async function loadLiveParts(db: Db, { teamId, robotId }: RobotRef): Promise<ExportedPart[]> {
  const rows = await db
    .selectFrom('parts')
    .select(['id', 'vendorNumber'])
    .where((row) => row.and({ teamId, robotId, removedFromCad: 0 }))
    .execute();
  const vendorNumbers = new Map(rows.map(({ id, vendorNumber }) => [id, vendorNumber]));
  const parts = await inChunks([...vendorNumbers.keys()], async (ids) => {
    await letOthersIn();
    return inSnapshot(db, (snapshot) => loadParts(snapshot, { teamId, ids }));
  });
  return parts
    .map((part) => Object.assign(part, { vendorNumber: vendorNumbers.get(part.id) ?? null }))
    .sort(byPartNumber);
}

async function loadNames(db: Db, teamId: string): Promise<NameOf> {
  const members = new Map((await loadMembers(db, { teamId })).map((member) => [member.id, member]));
  // A finished step keeps its machine after that has been removed.
  const machines = await db
    .selectFrom('machines')
    .select(['id', 'name'])
    .where('teamId', '=', teamId)
    .execute();
  const things = [...machines, ...(await loadSubsystems(db, { teamId }))];
  const names = new Map(things.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? nameOf(members, id);
}
