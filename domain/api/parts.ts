import { z } from 'zod';
import { bulkEditReplySchema, bulkEditSchema, newPartSchema, partEditSchema } from '../parts/partEdit';
import { partSchema } from '../parts/parts';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

export const partCalls = {
  list: { method: 'GET', path: '/robots/:id/parts', reply: z.object({ parts: z.array(partSchema) }) },
  add: {
    method: 'POST',
    path: '/robots/:id/parts',
    body: newPartSchema,
    reply: partSchema,
    refreshes: [readChanges],
  },
  plan: {
    method: 'PATCH',
    path: '/robots/:id/parts',
    body: bulkEditSchema,
    reply: bulkEditReplySchema,
    refreshes: [readChanges],
  },
  read: { method: 'GET', path: '/parts/:id', reply: partSchema },
  edit: {
    method: 'PATCH',
    path: '/parts/:id',
    body: partEditSchema,
    reply: partSchema,
    refreshes: [readChanges],
  },
  remove: { method: 'DELETE', path: '/parts/:id', reply: NOTHING, refreshes: [readChanges] },
} as const satisfies Record<string, Call>;
