import { randomUUID } from 'node:crypto';
import { idParams } from '@/domain/common/fields';
import { machineEditSchema, machineSchema, newMachineSchema } from '@/domain/parts/machines';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { App } from '@/server/core/http/types';
import { editMachine, removeMachine } from './editMachine';

export function machineRoutes(app: App, context: Context): void {
  app.post(
    '/teams/:id/machines',
    {
      config: { access: { role: 'mentor', of: 'teams' } },
      schema: { params: idParams, body: newMachineSchema, response: { 200: machineSchema } },
    },
    ({ actor, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        const machine = { ...body, id: randomUUID(), teamId: tx.teamId };
        await tx.db.insertInto('machines').values(machine).execute();
        tx.touch('machines', [machine.id]);
        return machine;
      }),
  );

  app.patch(
    '/machines/:id',
    {
      config: { access: { role: 'mentor', of: 'machines' } },
      schema: { params: idParams, body: machineEditSchema, response: { 200: machineSchema } },
    },
    ({ actor, params, body }) => writeTeamAs(context, actor, (tx) => editMachine(tx, params.id, body)),
  );

  app.delete(
    '/machines/:id',
    {
      config: { access: { role: 'mentor', of: 'machines' } },
      schema: { params: idParams, response: { 200: machineSchema } },
    },
    ({ actor, params }) => writeTeamAs(context, actor, (tx) => removeMachine(tx, params.id)),
  );
}
