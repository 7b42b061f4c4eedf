import { z } from 'zod';
import { wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { partSchema } from '../parts/parts';
import type { Call } from './call';
import { readChanges } from './sync';

export const remakeSchema = z.object({ pieces: wholeNumberField('Pieces', 1, LIMITS.partQuantity) });

export const workCalls = {
  keep: { method: 'POST', path: '/parts/:id/keep', reply: partSchema, refreshes: [readChanges] },
  remake: {
    method: 'POST',
    path: '/parts/:id/remake',
    body: remakeSchema,
    reply: partSchema,
    refreshes: [readChanges],
  },
} as const satisfies Record<string, Call>;
