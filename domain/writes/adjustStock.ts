import { z } from 'zod';
import { defineRefusal } from '../common/refusals';
import { stockChangeSchema, type Bin, type InventoryItem } from '../inventory/inventory';
import { adjustItem, refuseAdjustment } from '../inventory/stock';
import type { Robot } from '../parts/robots';
import { isManager } from '../teams/roles';
import { stampSchema, type Target, type WriteKind } from './kind';

const schema = stampSchema.extend({ type: z.literal('adjustStock'), ...stockChangeSchema.shape });
export type AdjustStock = z.infer<typeof schema>;

interface Subject {
  item: InventoryItem;
  bins: readonly Bin[];
  robots: readonly Pick<Robot, 'id'>[];
}

export const itemGone = defineRefusal('itemGone', 404, () => 'That item no longer exists.');
const robotGone = defineRefusal('robotGone', 404, () => 'That robot no longer exists.');
export const stockDenied = defineRefusal(
  'stockDenied',
  403,
  () => 'Only mentors and admins can adjust stock.',
);

export const adjustStock: WriteKind<AdjustStock, Subject, InventoryItem> = {
  type: 'adjustStock',
  schema,

  target: {
    collection: 'inventoryItems',
    namedId: ({ inventoryItemId }) => inventoryItemId,
    recordId: ({ inventoryItemId }) => inventoryItemId,
    subjectIn: (item, _write, { records }) => ({
      item,
      bins: [...records.bins.values()],
      robots: [...records.robots.values()],
    }),
    merge: (_item, changed) => changed,
    gone: itemGone(),
  } satisfies Target<AdjustStock, Subject, InventoryItem, 'inventoryItems'>,

  check({ item, bins, robots }, change, { author }) {
    if (!isManager(author.role)) return stockDenied();
    if (change.robotId && !robots.some(({ id }) => id === change.robotId)) return robotGone();
    return refuseAdjustment(item, change, bins);
  },

  apply: ({ item, bins }, change) => adjustItem(item, change, bins),

  askAgain: ({ inventoryItemId, delta, reason, binId, robotId, putBack }) => ({
    inventoryItemId,
    delta,
    reason,
    binId,
    robotId,
    putBack,
  }),
  typed: ({ reason }) => reason,
  label: ({ item }, { delta }) => `${delta > 0 ? 'Add' : 'Take'} ${Math.abs(delta)} of ${item.name}`,
};
