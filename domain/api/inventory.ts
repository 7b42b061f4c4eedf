import { z } from 'zod';
import { idField, idParams, wholeNumberField } from '../common/fields';
import {
  binEditSchema,
  binMoveSchema,
  binSchema,
  countedItemSchema,
  itemEditSchema,
  newBinSchema,
  newInventoryItemSchema,
  reservationChangeSchema,
  reservationSchema,
  stockHistorySchema,
  unmatchedNeedSchema,
} from '../inventory/inventory';
import { NOTHING, type Call } from './call';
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
    reply: z.object({
      items: z.array(countedItemSchema),
      bins: z.array(binSchema),
      unmatched: z.array(unmatchedNeedSchema).default([]),
    }),
  },
  addItem: {
    method: 'POST',
    path: '/teams/:id/inventory',
    body: newInventoryItemSchema,
    reply: countedItemSchema,
    refreshes: [readChanges],
  },
  editItem: {
    method: 'PATCH',
    path: '/inventory/:id',
    body: itemEditSchema,
    reply: countedItemSchema,
    refreshes: [readChanges],
  },
  removeItem: { method: 'DELETE', path: '/inventory/:id', reply: NOTHING, refreshes: [readChanges] },
  addBin: {
    method: 'POST',
    path: '/teams/:id/bins',
    body: newBinSchema,
    reply: binSchema,
    refreshes: [readChanges],
  },
  editBin: {
    method: 'PATCH',
    path: '/bins/:id',
    body: binEditSchema,
    reply: binSchema,
    refreshes: [readChanges],
  },
  removeBin: { method: 'DELETE', path: '/bins/:id', reply: NOTHING, refreshes: [readChanges] },
  changeReservation: {
    method: 'POST',
    path: '/inventory/:id/reservations',
    body: reservationChangeSchema,
    reply: countedItemSchema,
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
