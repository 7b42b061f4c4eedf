import { partCalls } from '@/domain/api/parts';
import { byPartNumber } from '@/domain/parts/parts';
import type { Routes } from '@/server/core/http/routes';
import { ensureSubsystem } from '../robots/subsystems';
import { addPart } from './addPart';
import { editParts } from './editParts';
import { loadPart, loadParts } from './load';
import { planParts } from './planParts';

export function partRoutes(routes: Routes): void {
  routes.read(partCalls.list, { role: 'member', of: 'robots' }, async (db, { actor: { teamId }, params }) => {
    const parts = await loadParts(db, { teamId });
    return { parts: parts.filter((part) => part.robotId === params.id).sort(byPartNumber) };
  });

  routes.write(
    partCalls.add,
    { role: 'mentor', of: 'robots' },
    async (tx, { params: { id: robotId }, body }) => {
      const { subsystem, ...fields } = body;
      const subsystemId = await ensureSubsystem(tx, robotId, subsystem);
      return loadPart(tx.db, tx.teamId, await addPart(tx, { ...fields, robotId, subsystemId }));
    },
  );

  routes.write(
    partCalls.plan,
    { role: 'mentor', of: 'robots' },
    async (tx, { actor, params, body: { partIds, edit } }) => {
      const parts = await planParts(tx, actor.userId, { robotId: params.id, partIds }, edit);
      return { edited: parts.length };
    },
  );

  routes.read(partCalls.read, { role: 'member', of: 'parts' }, (db, { actor, params }) =>
    loadPart(db, actor.teamId, params.id),
  );

  routes.write(partCalls.edit, { role: 'mentor', of: 'parts' }, async (tx, { actor, params, body }) => {
    await editParts(tx, actor.userId, new Map([[params.id, body]]));
    return loadPart(tx.db, tx.teamId, params.id);
  });
}
