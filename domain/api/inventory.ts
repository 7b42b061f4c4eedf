import { z } from 'zod';
import { idField, idParams, wholeNumberField } from '../common/fields';
import {
  binMoveSchema,
  binSchema,
  countedItemSchema,
  newBinSchema,
  newInventoryItemSchema,
  reservationSchema,
  stockHistorySchema,
} from '../inventory/inventory';
import type { Call } from './call';
import { readChanges } from './sync';

const historyQuery = z.object({
  page: z.coerce
    .number()
    .pipe(wholeNumberField('The page', 0, 100_000))
    .default(0),
});

export const inventoryCalls = {
  list: {
    method: 'GET',
    path: '/teams/:id/inventory',
    reply: z.object({ items: z.array(countedItemSchema), bins: z.array(binSchema) }),
  },
  addItem: {
    method: 'POST',
    path: '/teams/:id/inventory',
    body: newInventoryItemSchema,
    reply: countedItemSchema,
    refreshes: [readChanges],
  },
  addBin: {
    method: 'POST',
    path: '/teams/:id/bins',
    body: newBinSchema,
    reply: binSchema,
    refreshes: [readChanges],
  },
  reserve: {
    method: 'PUT',
    path: '/inventory/:id/reservations/:robotId',
    params: idParams.extend({ robotId: idField }),
    body: reservationSchema,
    reply: countedItemSchema,
    refreshes: [readChanges],
  },
  move: {
    method: 'POST',
    path: '/inventory/:id/moves',
    body: binMoveSchema,
    reply: countedItemSchema,
    refreshes: [readChanges],
  },
  history: {
    method: 'GET',
    path: '/inventory/:id/adjustments',
    query: historyQuery,
    reply: stockHistorySchema,
  },
} as const satisfies Record<string, Call>;
