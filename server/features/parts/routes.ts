import { z } from 'zod';
import { idParams } from '@/domain/common/fields';
import { bulkEditReplySchema, bulkEditSchema, newPartSchema, partEditSchema } from '@/domain/parts/partEdit';
import { byPartNumber, partSchema } from '@/domain/parts/parts';
import { inSnapshot } from '@/server/core/changes/readChanges';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { App } from '@/server/core/http/types';
import { ensureSubsystem } from '../robots/subsystems';
import { addPart } from './addPart';
import { editParts } from './editParts';
import { loadPart, loadParts } from './load';
import { planParts } from './planParts';

export function partRoutes(app: App, context: Context): void {
  app.get(
    '/robots/:id/parts',
    {
      config: { access: { role: 'member', of: 'robots' } },
      schema: { params: idParams, response: { 200: z.object({ parts: z.array(partSchema) }) } },
    },
    async ({ actor: { teamId }, params }) => {
      const parts = await inSnapshot(context.db, (db) => loadParts(db, { teamId }));
      return { parts: parts.filter((part) => part.robotId === params.id).sort(byPartNumber) };
    },
  );

  app.post(
    '/robots/:id/parts',
    {
      config: { access: { role: 'mentor', of: 'robots' } },
      schema: { params: idParams, body: newPartSchema, response: { 200: partSchema } },
    },
    ({ actor, params: { id: robotId }, body: { subsystem, ...fields } }) =>
      writeTeamAs(context, actor, async (tx) => {
        const subsystemId = await ensureSubsystem(tx, robotId, subsystem);
        return loadPart(tx.db, tx.teamId, await addPart(tx, { ...fields, robotId, subsystemId }));
      }),
  );

  app.patch(
    '/robots/:id/parts',
    {
      config: { access: { role: 'mentor', of: 'robots' } },
      schema: { params: idParams, body: bulkEditSchema, response: { 200: bulkEditReplySchema } },
    },
    ({ actor, params: { id: robotId }, body: { partIds, edit } }) =>
      writeTeamAs(context, actor, async (tx) => {
        const parts = await planParts(tx, actor.userId, { robotId, partIds }, edit);
        return { edited: parts.length };
      }),
  );

  app.get(
    '/parts/:id',
    {
      config: { access: { role: 'member', of: 'parts' } },
      schema: { params: idParams, response: { 200: partSchema } },
    },
    ({ actor, params }) => inSnapshot(context.db, (db) => loadPart(db, actor.teamId, params.id)),
  );

  app.patch(
    '/parts/:id',
    {
      config: { access: { role: 'mentor', of: 'parts' } },
      schema: { params: idParams, body: partEditSchema, response: { 200: partSchema } },
    },
    ({ actor, params, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        await editParts(tx, actor.userId, new Map([[params.id, body]]));
        return loadPart(tx.db, tx.teamId, params.id);
      }),
  );
}
