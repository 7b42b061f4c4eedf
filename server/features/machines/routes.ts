import { randomUUID } from 'node:crypto';
import { machineCalls } from '@/domain/api/machines';
import type { Routes } from '@/server/core/http/routes';
import { editMachine, removeMachine } from './editMachine';

export function machineRoutes(routes: Routes): void {
  routes.write(machineCalls.add, { role: 'mentor', of: 'teams' }, async ({ db, teamId }, { body }) => {
    const machine = { ...body, id: randomUUID(), teamId };
    await db.insertInto('machines').values(machine).execute();
    return machine;
  });

  routes.write(machineCalls.edit, { role: 'mentor', of: 'machines' }, (tx, { params, body }) =>
    editMachine(tx, params.id, body),
  );

  routes.write(machineCalls.remove, { role: 'mentor', of: 'machines' }, (tx, { params }) =>
    removeMachine(tx, params.id),
  );
}
