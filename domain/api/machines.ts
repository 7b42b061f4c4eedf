import { machineEditSchema, machineSchema, newMachineSchema } from '../parts/machines';
import type { Call } from './call';
import { readChanges } from './sync';

export const machineCalls = {
  add: {
    method: 'POST',
    path: '/teams/:id/machines',
    body: newMachineSchema,
    reply: machineSchema,
    refreshes: [readChanges],
  },
  edit: {
    method: 'PATCH',
    path: '/machines/:id',
    body: machineEditSchema,
    reply: machineSchema,
    refreshes: [readChanges],
  },
  remove: { method: 'DELETE', path: '/machines/:id', reply: machineSchema, refreshes: [readChanges] },
} as const satisfies Record<string, Call>;
