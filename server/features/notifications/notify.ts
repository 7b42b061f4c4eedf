import { KEPT_NOTIFICATIONS } from '@/domain/teams/notifications';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Tables } from '@/server/core/db/tables';

type Notice = Pick<Tables['notifications'], 'kind' | 'message' | 'partId'>;

/** Raising the user's own counter locks their row, so their notifications commit in order, with no gaps. */
export async function notify(
  { db, teamId, now }: TeamTransaction,
  userId: string,
  notice: Notice,
): Promise<void> {
  const { notificationCount: sequence } = await db
    .updateTable('users')
    .set((row) => ({ notificationCount: row('notificationCount', '+', 1) }))
    .where('id', '=', userId)
    .returning('notificationCount')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('notifications')
    .values({ ...notice, userId, sequence, teamId, createdAt: now })
    .execute();
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('sequence', '<=', sequence - KEPT_NOTIFICATIONS)
    .execute();
}
