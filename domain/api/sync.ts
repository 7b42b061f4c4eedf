import { z } from 'zod';
import { idField } from '../common/fields';
import { laterRobotsSchema } from '../parts/laterRobots';
import { writeBatchSchema, writeReplySchema } from '../writes/batch';
import type { Call } from './call';
import { changesSchema } from './changes';

/** Keeps a device's copy of the team. A call that lists it under `refreshes` changes that copy. */
export const readChanges = {
  method: 'GET',
  path: '/teams/:id/changes',
  query: z.object({
    since: z.string().optional(),
    wait: z.coerce.number().min(0).default(0),
    /** Which robots a whole copy may leave out. */
    later: laterRobotsSchema.optional(),
    /** A robot that was left out, to send along with the changes. */
    robotId: idField.optional(),
  }),
  large: true,
  reply: changesSchema,
} as const satisfies Call;

export const sendWrites = {
  method: 'POST',
  path: '/teams/:id/writes',
  body: writeBatchSchema,
  large: true,
  reply: writeReplySchema,
} as const satisfies Call;
