import { randomUUID } from 'node:crypto';
import { adjustItem } from '@/domain/inventory/stock';
import { isManager } from '@/domain/teams/roles';
import type { AdjustStock } from '@/domain/writes';
import { ACCEPTED, refused, type Outcome, type Tap } from '@/server/core/changes/outcomes';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { belongsToTeam } from '../teams/ownership';
import { findItem, saveItem } from './items';
import { loadBins } from './load';

export async function adjustStock(
  tx: TeamTransaction,
  { actor, at }: Tap,
  write: AdjustStock,
): Promise<Outcome> {
  const { db, teamId } = tx;
  if (!isManager(actor.role)) return refused(403, 'Only mentors and admins can adjust stock.');

  const item = await findItem(tx, write.inventoryItemId);
  if (!item) return refused(404, 'That item no longer exists.');
  if (!(await belongsToTeam(tx, 'bins', [write.binId]))) return refused(404, 'That bin no longer exists.');
  if (!(await belongsToTeam(tx, 'robots', [write.robotId])))
    return refused(404, 'That robot no longer exists.');

  const adjusted = adjustItem(item, write, await loadBins(db, { teamId }));
  if ('refusal' in adjusted) return refused(422, adjusted.refusal);

  await saveItem(tx, adjusted.item);
  const { delta, reason, binId, robotId } = write;
  await db
    .insertInto('stockAdjustments')
    .values({
      id: randomUUID(),
      teamId,
      inventoryItemId: item.id,
      delta,
      reason,
      binId,
      robotId,
      userId: actor.userId,
      at,
    })
    .execute();
  return ACCEPTED;
}
