import { joinDetails } from '@/domain/common/wording';
import type { BinMove, InventoryItem } from '@/domain/inventory/inventory';
import { moveItem, reserveItem } from '@/domain/inventory/stock';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { belongsToTeam } from '@/server/core/db/scope';
import { notFound } from '@/server/core/http/refusal';
import { loadRobots } from '../robots/load';
import { saveOutcome } from './items';
import { loadBins } from './load';

export async function changeReservation(
  tx: TeamTransaction,
  item: InventoryItem,
  { robotId, delta }: { robotId: string; delta: number },
  userId: string,
): Promise<InventoryItem> {
  if (!(await belongsToTeam(tx, 'robots', robotId))) throw notFound('That robot no longer exists.');
  if (delta === 0) return item;
  const reason = delta > 0 ? `Reserved ${delta}` : `Released ${-delta}`;
  return saveOutcome(tx, reserveItem(item, robotId, delta), { reason, robotId, userId });
}

export async function moveStock(
  tx: TeamTransaction,
  item: InventoryItem,
  move: BinMove,
  userId: string,
): Promise<InventoryItem> {
  const { db, teamId } = tx;
  const bins = await loadBins(db, { teamId });
  const robots = await loadRobots(db, { teamId });
  const [from, to] = [move.fromBinId, move.toBinId].map((binId) => {
    const bin = bins.find(({ id }) => id === binId);
    return joinDetails(bin?.label, robots.find(({ id }) => id === bin?.robotId)?.name);
  });
  return saveOutcome(tx, moveItem(item, move, bins), {
    reason: `Moved ${move.qty} from ${from} to ${to}`,
    userId,
  });
}
