import { inventoryCalls } from '@/domain/api/inventory';
import { byName, type CountedItem, type InventoryItem } from '@/domain/inventory/inventory';
import { moveItem, reserveItem } from '@/domain/inventory/stock';
import { figuresOf } from '@/domain/inventory/toBuy';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { belongsToTeam } from '@/server/core/db/scope';
import { notFound } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { addBin } from './bins';
import { loadItemCounter } from './figures';
import { addItem, changeItem } from './items';
import { loadBins, loadHistory, loadInventoryItems } from './load';

const OF_TEAM = { role: 'mentor', of: 'teams' } as const;
const OF_ITEM = { role: 'mentor', of: 'inventoryItems' } as const;

const withFigures = async ({ db, teamId }: TeamTransaction, item: InventoryItem): Promise<CountedItem> =>
  (await loadItemCounter(db, teamId))(item);

export function inventoryRoutes(routes: Routes): void {
  routes.read(inventoryCalls.list, OF_TEAM, async (db, { actor: { teamId } }) => {
    const items = await loadInventoryItems(db, { teamId });
    const bins = await loadBins(db, { teamId });
    return {
      items: items.map(await loadItemCounter(db, teamId)).sort(byName),
      bins: bins.sort((a, b) => a.position - b.position),
    };
  });

  routes.write(inventoryCalls.addItem, OF_TEAM, async (tx, { body }) => {
    const item = await addItem(tx, body.name);
    // No part is linked to a new item, so nothing requires it.
    return { ...item, ...figuresOf(item, new Map()) };
  });

  routes.write(inventoryCalls.addBin, OF_TEAM, (tx, { body }) => addBin(tx, body));

  routes.write(inventoryCalls.reserve, OF_ITEM, async (tx, { params: { id, robotId }, body }) => {
    if (!(await belongsToTeam(tx, 'robots', robotId))) throw notFound('That robot no longer exists.');
    return withFigures(tx, await changeItem(tx, id, (item) => reserveItem(item, robotId, body.qty)));
  });

  routes.write(inventoryCalls.move, OF_ITEM, async (tx, { params, body }) => {
    const bins = await loadBins(tx.db, { teamId: tx.teamId });
    return withFigures(tx, await changeItem(tx, params.id, (item) => moveItem(item, body, bins)));
  });

  routes.read(inventoryCalls.history, OF_ITEM, (db, { actor, params, query }) =>
    loadHistory(db, actor.teamId, params.id, query.page),
  );
}
