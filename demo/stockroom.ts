import type { Changes } from '@/domain/api/changes';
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
  const { admin, teamId, robotId, tap } = workshop;
  const shelf = await admin.call('POST', `/teams/${teamId}/bins`, { label: 'Parts wall' });
  const box = await admin.call('POST', `/teams/${teamId}/bins`, { label: `${ROBOT_NAME} box`, robotId });
  const { catalogLinks, inventoryItems } = await admin.call<Changes>('GET', `/teams/${teamId}/changes`);
  const adjust = (inventoryItemId: string, delta: number, reason: string, binId?: string): Promise<string> =>
    tap('marcus', { type: 'adjustStock', inventoryItemId, delta, reason, binId });

  for (const [name, count] of Object.entries(SUPPLIES)) {
    const { id } = await admin.call('POST', `/teams/${teamId}/inventory`, { name });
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
      await admin.call('PUT', `/parts/${part.saved.id}/catalog-link`, { catalogItemId: link.catalogItemId });
      await admin.call('PUT', `/inventory/${item.id}/reservations/${robotId}`, { qty });
      await admin.call('POST', `/inventory/${item.id}/moves`, { fromBinId: shelf.id, toBinId: box.id, qty });
    });
  }
}
