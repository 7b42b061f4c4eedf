import { randomUUID } from 'node:crypto';
import { adjustStock, itemGone } from '@/domain/writes/adjustStock';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadRobots } from '../robots/load';
import { findItem, saveItem } from './items';
import { loadBins } from './load';

export const adjustStockHandler = handleWrite(adjustStock, {
  async load(tx, { inventoryItemId }) {
    const { db, teamId } = tx;
    const item = await findItem(tx, inventoryItemId);
    if (!item) return itemGone();
    return {
      subject: { item, bins: await loadBins(db, { teamId }), robots: await loadRobots(db, { teamId }) },
    };
  },

  async save(tx, item, { write: { delta, reason, binId, robotId }, author: { userId }, at }) {
    await saveItem(tx, item);
    const owner = { id: randomUUID(), teamId: tx.teamId, inventoryItemId: item.id };
    await tx.db
      .insertInto('stockAdjustments')
      .values({ ...owner, delta, reason, binId, robotId, userId, at })
      .execute();
  },
});
