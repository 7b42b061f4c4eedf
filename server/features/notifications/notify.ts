import { KEPT_NOTIFICATIONS } from '@/domain/teams/notifications';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Tables } from '@/server/core/db/tables';

export type NewNotification = Pick<Tables['notifications'], 'kind' | 'message' | 'partId'> & {
  quotedUserId?: string;
};

/** Raising the user's own counter locks their row, so their notifications commit in order, with no gaps. */
export async function notify(
  { db, teamId, now }: TeamTransaction,
  userId: string,
  notice: NewNotification,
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

/** Notifications of a kind that come this close together are one. */
const BURST_MS = 10 * 60_000;

/** Adds to the person's latest unread notification of this kind if it is recent, in place of sending another. */
export async function notifyOnceForBurst(
  tx: TeamTransaction,
  userId: string,
  notice: NewNotification,
  several: (count: number) => string,
): Promise<void> {
  const { db, teamId, now } = tx;
  const recent = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['sequence', 'eventCount'])
    .where((row) => row.and({ userId, teamId, kind: notice.kind }))
    .whereRef('sequence', '>', 'notificationsRead')
    .where('notifications.createdAt', '>', new Date(Date.parse(now) - BURST_MS).toISOString())
    .executeTakeFirst();
  if (!recent) return notify(tx, userId, notice);

  const eventCount = recent.eventCount + 1;
  await db
    .updateTable('notifications')
    .set({ eventCount, message: several(eventCount), partId: null })
    .where('userId', '=', userId)
    .where('sequence', '=', recent.sequence)
    .execute();
}

/** Takes back the notifications that would open these parts. */
export async function withdrawNotifications(
  { db }: TeamTransaction,
  { partIds }: { partIds: string[] },
): Promise<void> {
  await db.deleteFrom('notifications').where('partId', 'in', partIds).execute();
}
