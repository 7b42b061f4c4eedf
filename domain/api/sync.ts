import { z } from 'zod';
import { writeBatchSchema, writeReplySchema } from '../writes/batch';
import type { Call } from './call';
import { changesSchema } from './changes';

/** Keeps a device's copy of the team. A call that lists it under `refreshes` changes that copy. */
export const readChanges = {
  method: 'GET',
  path: '/teams/:id/changes',
  query: z.object({ since: z.string().optional(), wait: z.coerce.number().min(0).default(0) }),
  reply: changesSchema,
} as const satisfies Call;

export const sendWrites = {
  method: 'POST',
  path: '/teams/:id/writes',
  body: writeBatchSchema,
  reply: writeReplySchema,
} as const satisfies Call;
