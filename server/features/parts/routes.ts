import { partCalls } from '@/domain/api/parts';
import { byPartNumber } from '@/domain/parts/parts';
import type { Context } from '@/server/core/context';
import type { Routes } from '@/server/core/http/routes';
import { findRobot } from '../robots/load';
import { ensureSubsystem } from '../robots/subsystems';
import { addPart } from './addPart';
import { deleteHandAddedPart } from './deleteParts';
import { editParts } from './editParts';
import { loadPart, loadParts } from './load';
import { movePart } from './movePart';
import { planParts } from './planParts';

/** Room for what the author saw of each of the most parts that a plan can cover. */
const PLAN_BODY_BYTES = 3 * 2 ** 20;

export function partRoutes(routes: Routes, context: Context): void {
  routes.read(partCalls.list, { role: 'member', of: 'robots' }, async (db, { actor: { teamId }, params }) => {
    const parts = await loadParts(db, { teamId });
    return { parts: parts.filter((part) => part.robotId === params.id).sort(byPartNumber) };
  });

  routes.write(
    partCalls.add,
    { role: 'mentor', of: 'robots' },
    async (tx, { params: { id: robotId }, body }) => {
      const { subsystem, ...fields } = body;
      await findRobot(tx, robotId);
      const subsystemId = await ensureSubsystem(tx, robotId, subsystem);
      return loadPart(tx.db, tx.teamId, await addPart(tx, { ...fields, robotId, subsystemId }));
    },
  );

  routes.add(
    partCalls.plan,
    { role: 'mentor', of: 'robots' },
    ({ actor, params, body }) => planParts(context, actor, params.id, body),
    { bodyLimit: PLAN_BODY_BYTES },
  );

  routes.read(partCalls.read, { role: 'member', of: 'parts' }, (db, { actor, params }) =>
    loadPart(db, actor.teamId, params.id),
  );

  routes.write(partCalls.edit, { role: 'mentor', of: 'parts' }, async (tx, { actor, params, body }) => {
    const { subsystem, expected: { subsystem: seenIn, ...expected } = {}, ...edit } = body;
    if (subsystem) await movePart(tx, params.id, subsystem, seenIn);
    await editParts(tx, actor.userId, new Map([[params.id, { ...edit, expected }]]));
    return loadPart(tx.db, tx.teamId, params.id);
  });

  routes.write(partCalls.remove, { role: 'mentor', of: 'parts' }, (tx, { params }) =>
    deleteHandAddedPart(tx, params.id),
  );
}
