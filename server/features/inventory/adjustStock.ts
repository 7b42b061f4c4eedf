import { binsChanged } from '@/domain/inventory/stock';
import { isManager } from '@/domain/teams/roles';
import { adjustStock, itemGone, stockDenied } from '@/domain/writes/adjustStock';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadRobots } from '../robots/load';
import { addToHistory } from './history';
import { findItem, saveItem } from './items';
import { loadBins } from './load';

export const adjustStockHandler = handleWrite(adjustStock, {
  async load(tx, { inventoryItemId }, { author }) {
    if (!isManager(author.role)) return stockDenied();
    const { db, teamId } = tx;
    const item = await findItem(tx, inventoryItemId);
    if (!item) return itemGone();
    return {
      subject: { item, bins: await loadBins(db, { teamId }), robots: await loadRobots(db, { teamId }) },
    };
  },

  async save(tx, item, { write: { delta, reason, robotId }, subject, author: { userId }, at }) {
    await saveItem(tx, item);
    await addToHistory(tx, item.id, {
      delta,
      reason,
      bins: binsChanged(subject.item, item),
      robotId,
      userId,
      at,
    });
  },
});
