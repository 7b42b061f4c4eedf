import { catalogCalls } from '@/domain/api/catalog';
import { inventoryCalls } from '@/domain/api/inventory';
import { byName } from '@/domain/inventory/inventory';
import { reservedFor } from '@/domain/inventory/stock';
import { figuresOf } from '@/domain/inventory/toBuy';
import type { Routes } from '@/server/core/http/routes';
import { addBin, editBin, removeBin } from './bins';
import { changeReservation, moveStock } from './counts';
import { addItem, matchToItem, removeItem, renameItem } from './editItems';
import { loadDemand, withFigures } from './figures';
import { loadHistory } from './history';
import { itemOrGone } from './items';
import { loadBins, loadInventoryItems } from './load';

const OF_TEAM = { role: 'mentor', of: 'teams' } as const;
const OF_ITEM = { role: 'mentor', of: 'inventoryItems' } as const;
const OF_BIN = { role: 'mentor', of: 'bins' } as const;
const OF_PART = { role: 'mentor', of: 'parts' } as const;

export function inventoryRoutes(routes: Routes): void {
  routes.read(inventoryCalls.list, OF_TEAM, async (db, { actor: { teamId } }) => {
    const items = await loadInventoryItems(db, { teamId });
    const bins = await loadBins(db, { teamId });
    const demand = await loadDemand(db, teamId, items);
    return {
      items: items.map((item) => ({ ...item, ...figuresOf(item, demand) })).sort(byName),
      bins: bins.sort((a, b) => a.position - b.position),
      unmatched: demand.unmatched.sort(byName),
    };
  });

  routes.write(inventoryCalls.addItem, OF_TEAM, async (tx, { body }) =>
    withFigures(tx, await addItem(tx, body.name)),
  );
  routes.write(inventoryCalls.editItem, OF_ITEM, async (tx, { params, body }) =>
    withFigures(tx, await renameItem(tx, params.id, body)),
  );
  routes.write(inventoryCalls.removeItem, OF_ITEM, (tx, { params }) => removeItem(tx, params.id));
  routes.write(catalogCalls.matchToItem, OF_PART, (tx, { params, body }) => matchToItem(tx, params.id, body));

  routes.write(inventoryCalls.addBin, OF_TEAM, (tx, { body }) => addBin(tx, body));
  routes.write(inventoryCalls.editBin, OF_BIN, (tx, { params, body }) => editBin(tx, params.id, body));
  routes.write(inventoryCalls.removeBin, OF_BIN, (tx, { params, actor }) =>
    removeBin(tx, params.id, actor.userId),
  );

  routes.write(inventoryCalls.changeReservation, OF_ITEM, async (tx, { params, body, actor }) =>
    withFigures(tx, await changeReservation(tx, await itemOrGone(tx, params.id), body, actor.userId)),
  );
  routes.write(inventoryCalls.reserve, OF_ITEM, async (tx, { params: { id, robotId }, body, actor }) => {
    const item = await itemOrGone(tx, id);
    const delta = body.qty - reservedFor(item, robotId);
    return withFigures(tx, await changeReservation(tx, item, { robotId, delta }, actor.userId));
  });
  routes.write(inventoryCalls.move, OF_ITEM, async (tx, { params, body, actor }) =>
    withFigures(tx, await moveStock(tx, await itemOrGone(tx, params.id), body, actor.userId)),
  );

  routes.read(inventoryCalls.history, OF_ITEM, (db, { actor, params, query }) =>
    loadHistory(db, actor.teamId, params.id, query.page),
  );
}
