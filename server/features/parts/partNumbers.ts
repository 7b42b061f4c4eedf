import { partNumberKey } from '@/domain/parts/parts';
import { retiredNumber } from '@/domain/parts/retiredNumbers';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { invalid } from '@/server/core/http/refusal';
import type { PartRow } from './load';

/** Makes sure that a part can take this number. One that was removed from CAD gives it up to a live part. */
export async function freePartNumber(
  { db, now }: TeamTransaction,
  part: Pick<PartRow, 'id' | 'robotId' | 'removedFromCad'>,
  partNumber: string,
): Promise<void> {
  const onRobot = db.selectFrom('parts').where('robotId', '=', part.robotId);
  const holder = await onRobot
    .select(['id', 'name', 'partNumber', 'removedFromCad'])
    .where('partNumberKey', '=', partNumberKey(partNumber))
    .executeTakeFirst();
  if (!holder || holder.id === part.id) return;
  if (!holder.removedFromCad || part.removedFromCad) {
    throw invalid(`${partNumber} is already the number of ${holder.name} on this robot.`, 'partNumber');
  }

  const taken = new Set((await onRobot.select('partNumberKey').execute()).map((row) => row.partNumberKey));
  const retired = retiredNumber(holder.partNumber, (candidate) => taken.has(partNumberKey(candidate)));
  await db
    .updateTable('parts')
    .set({ partNumber: retired, partNumberKey: partNumberKey(retired), updatedAt: now })
    .where('id', '=', holder.id)
    .execute();
}
