import { randomUUID } from 'node:crypto';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import { countTo } from '@/domain/parts/pieces';
import { hasWork } from '@/domain/parts/status';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { invalid } from '@/server/core/http/refusal';
import { saveDesignChanges } from './revisions';
import { saveStep } from './saveStep';
import { tellPeopleOf } from './tellPeople';

/** Takes pieces off every step of a part, for scrap or for a design change. */
export async function remake(tx: TeamTransaction, part: Part, pieces: number, userId: string): Promise<void> {
  if (pieces > part.quantity)
    throw invalid(`${part.partNumber} has only ${counted(part.quantity, 'piece')}.`, 'pieces');
  const at = tx.now;
  const sentBack = { by: userId, at, reason: `Remake ${counted(pieces, 'piece')}` };
  for (const step of part.steps.filter(({ made }) => made > 0)) {
    const count = { id: randomUUID(), userId, at, remake: true };
    await saveStep(tx, step, countTo({ ...step, sentBack }, part.quantity, step.made - pieces, count), {
      reopenedAt: at,
      reopenedBy: userId,
    });
  }
  // On open steps too: the mark that finished one may still be waiting on a device.
  for (const { id, undoCount } of part.steps)
    await tx.db
      .updateTable('steps')
      .set({ undoCount: undoCount + 1, remadeInRound: undoCount, remadeAt: at, remadeBy: userId })
      .where('id', '=', id)
      .execute();
  await saveDesignChanges(tx, part.id, []);
  if (hasWork(part))
    await tellPeopleOf(tx, [part], userId, 'reopened', {
      one: () => `${counted(pieces, 'piece')} to remake`,
      several: 'have pieces to remake',
    });
}
