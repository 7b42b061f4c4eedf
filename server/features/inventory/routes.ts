import { z } from 'zod';
import { idField, idParams, wholeNumberField } from '@/domain/common/fields';
import {
  binMoveSchema,
  binSchema,
  byName,
  countedItemSchema,
  newBinSchema,
  newInventoryItemSchema,
  reservationSchema,
  stockHistorySchema,
  type CountedItem,
  type InventoryItem,
} from '@/domain/inventory/inventory';
import { moveItem, reserveItem } from '@/domain/inventory/stock';
import { figuresOf } from '@/domain/inventory/toBuy';
import { inSnapshot } from '@/server/core/changes/readChanges';
import { writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Actor } from '@/server/core/http/access';
import { notFound } from '@/server/core/http/refusal';
import type { App } from '@/server/core/http/types';
import { belongsToTeam } from '../teams/ownership';
import { addBin } from './bins';
import { loadItemCounter } from './figures';
import { addItem, changeItem } from './items';
import { loadBins, loadHistory, loadInventoryItems } from './load';

const OF_TEAM = { access: { role: 'mentor', of: 'teams' } } as const;
const OF_ITEM = { access: { role: 'mentor', of: 'inventoryItems' } } as const;

const inventorySchema = z.object({ items: z.array(countedItemSchema), bins: z.array(binSchema) });
const historyQuery = z.object({
  page: z.coerce
    .number()
    .pipe(wholeNumberField('The page', 0, 100_000))
    .default(0),
});

export function inventoryRoutes(app: App, context: Context): void {
  const writeItem = (
    actor: Actor,
    work: (tx: TeamTransaction) => Promise<InventoryItem>,
  ): Promise<CountedItem> =>
    writeTeamAs(context, actor, async (tx) => {
      const item = await work(tx);
      return (await loadItemCounter(tx.db, tx.teamId))(item);
    });

  app.get(
    '/teams/:id/inventory',
    { config: OF_TEAM, schema: { params: idParams, response: { 200: inventorySchema } } },
    ({ actor: { teamId } }) =>
      inSnapshot(context.db, async (db) => {
        const items = await loadInventoryItems(db, { teamId });
        const bins = await loadBins(db, { teamId });
        return {
          items: items.map(await loadItemCounter(db, teamId)).sort(byName),
          bins: bins.sort((a, b) => a.position - b.position),
        };
      }),
  );

  app.post(
    '/teams/:id/inventory',
    {
      config: OF_TEAM,
      schema: { params: idParams, body: newInventoryItemSchema, response: { 200: countedItemSchema } },
    },
    async ({ actor, body }) => {
      const item = await writeTeamAs(context, actor, (tx) => addItem(tx, body.name));
      // No part is linked to a new item, so nothing requires it.
      return { ...item, ...figuresOf(item, new Map()) };
    },
  );

  app.post(
    '/teams/:id/bins',
    { config: OF_TEAM, schema: { params: idParams, body: newBinSchema, response: { 200: binSchema } } },
    ({ actor, body }) => writeTeamAs(context, actor, (tx) => addBin(tx, body)),
  );

  app.put(
    '/inventory/:id/reservations/:robotId',
    {
      config: OF_ITEM,
      schema: {
        params: idParams.extend({ robotId: idField }),
        body: reservationSchema,
        response: { 200: countedItemSchema },
      },
    },
    ({ actor, params: { id, robotId }, body }) =>
      writeItem(actor, async (tx) => {
        if (!(await belongsToTeam(tx, 'robots', [robotId]))) throw notFound('That robot no longer exists.');
        return changeItem(tx, id, (item) => reserveItem(item, robotId, body.qty));
      }),
  );

  app.post(
    '/inventory/:id/moves',
    {
      config: OF_ITEM,
      schema: { params: idParams, body: binMoveSchema, response: { 200: countedItemSchema } },
    },
    ({ actor, params, body }) =>
      writeItem(actor, async (tx) => {
        const bins = await loadBins(tx.db, { teamId: tx.teamId });
        return changeItem(tx, params.id, (item) => moveItem(item, body, bins));
      }),
  );

  app.get(
    '/inventory/:id/adjustments',
    {
      config: OF_ITEM,
      schema: { params: idParams, querystring: historyQuery, response: { 200: stockHistorySchema } },
    },
    ({ params, query }) => loadHistory(context.db, params.id, query.page),
  );
}
