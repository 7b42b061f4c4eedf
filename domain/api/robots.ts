import { newRobotSchema, robotEditSchema, robotSchema } from '../parts/robots';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

export const robotCalls = {
  add: {
    method: 'POST',
    path: '/teams/:id/robots',
    body: newRobotSchema,
    reply: robotSchema,
    refreshes: [readChanges],
  },
  edit: {
    method: 'PATCH',
    path: '/robots/:id',
    body: robotEditSchema,
    reply: robotSchema,
    refreshes: [readChanges],
  },
  remove: { method: 'DELETE', path: '/robots/:id', slow: true, reply: NOTHING, refreshes: [readChanges] },
} as const satisfies Record<string, Call>;
