import type { Note } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { toColumns } from '@/server/core/db/records';
import { toStep } from '../parts/load';
import { saveNotes } from './writes/notes';

/** A deleted account's work stays, as a former member's. What they typed goes with them. */
export async function forgetPerson(tx: TeamTransaction, { userId }: { userId: string }): Promise<void> {
  const { db, teamId } = tx;
  const mention = `%"${userId}"%`;
  const others = (id: string | null): string | null => (id === userId ? null : id);

  const parts = await db
    .selectFrom('parts')
    .select(['id', 'notes'])
    .where('teamId', '=', teamId)
    .where('notes', 'like', mention)
    .execute();
  for (const { id, notes } of parts) {
    const kept = (JSON.parse(notes) as Note[]).filter(({ authorId }) => authorId !== userId);
    await saveNotes(tx, id, kept);
  }

  const steps = await db
    .selectFrom('steps')
    .selectAll()
    .where('teamId', '=', teamId)
    .where((step) => step('counts', 'like', mention).or('sentBack', 'like', mention))
    .execute();
  for (const { id, doneBy, counts, sentBack } of steps.map(toStep)) {
    const fields = {
      doneBy: others(doneBy),
      counts: counts.map((count) => ({ ...count, userId: others(count.userId) })),
      sentBack: sentBack?.by === userId ? { ...sentBack, by: null, reason: null } : sentBack,
    };
    await db.updateTable('steps').set(toColumns(fields)).where('id', '=', id).execute();
  }
}
