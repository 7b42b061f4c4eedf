import { catalogCalls } from '@/domain/api/catalog';
import { inventoryCalls } from '@/domain/api/inventory';
import { readChanges } from '@/domain/api/sync';
import type { Diary } from './diary';
import type { ImportedPart } from './importRobot';
import { ROBOT_NAME } from './sample/team';
import { sessionsOfWork } from './shopWork';
import type { Workshop } from './workshop';

const SUPPLIES = { 'Zip ties, 8 in': 400, 'Threadlocker, blue': 3, '1/8 in end mill': 5 };

/** Stock arrives as parts are received. What the robot needs is reserved and moved to its box. */
export async function addStock(
  diary: Diary,
  workshop: Workshop,
  parts: readonly ImportedPart[],
): Promise<void> {
  const { admin, teamId, robotId, sendWrite } = workshop;
  const params = { id: teamId };
  const shelf = await admin.call(inventoryCalls.addBin, { params, body: { label: 'Parts wall' } });
  const box = await admin.call(inventoryCalls.addBin, {
    params,
    body: { label: `${ROBOT_NAME} box`, robotId },
  });
  const { catalogLinks, inventoryItems } = await admin.call(readChanges, { params });
  const adjust = (inventoryItemId: string, delta: number, reason: string, binId?: string): Promise<string> =>
    sendWrite('marcus', { type: 'adjustStock', inventoryItemId, delta, reason, binId });

  for (const [name, count] of Object.entries(SUPPLIES)) {
    const { id } = await admin.call(inventoryCalls.addItem, { params, body: { name } });
    await adjust(id, count, 'Start-of-season count');
    diary.add(9.5, () => adjust(id, -Math.ceil(count / 8), 'Used in the shop'));
  }

  for (const [index, part] of parts.entries()) {
    const { inStock, quantity, classification } = part.sample;
    const link = catalogLinks?.find(({ id }) => id === part.saved.id);
    const item = link && inventoryItems?.find(({ catalogItemId }) => catalogItemId === link.catalogItemId);
    if (!item || !inStock) continue;

    const [received] = sessionsOfWork(part, index);
    diary.add(received ?? 0, async () => {
      await adjust(item.id, inStock, received ? 'Order arrived' : 'Start-of-season count', shelf.id);
      if (classification !== 'cots') return;
      const qty = Math.min(inStock, quantity);
      await admin.call(catalogCalls.linkPart, {
        params: { id: link.id },
        body: { catalogItemId: link.catalogItemId },
      });
      await admin.call(inventoryCalls.reserve, { params: { id: item.id, robotId }, body: { qty } });
      await admin.call(inventoryCalls.move, {
        params: { id: item.id },
        body: { fromBinId: shelf.id, toBinId: box.id, qty },
      });
    });
  }
}
