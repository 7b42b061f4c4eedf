import { notificationCalls } from '@/domain/api/notifications';
import type { NotificationFeed } from '@/domain/teams/notifications';
import type { Context } from '@/server/core/context';
import type { Db } from '@/server/core/db/tables';
import { signedOut } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';

export function notificationRoutes(routes: Routes, { db }: Context): void {
  routes.add(notificationCalls.feed, 'signedIn', ({ userId, query }) =>
    readFeed(db, userId, Number(query.since)),
  );

  routes.add(notificationCalls.markRead, 'signedIn', async ({ userId, body: { upTo } }) => {
    await db
      .updateTable('users')
      .set({ notificationsRead: upTo })
      .where('id', '=', userId)
      .where('notificationsRead', '<', upTo)
      .where('notificationCount', '>=', upTo)
      .execute();
  });
}

async function readFeed(db: Db, userId: string, since: number): Promise<NotificationFeed> {
  const user = await db
    .selectFrom('users')
    .select(['notificationCount', 'notificationsRead'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  // No cursor, or one from before a restored backup, gives everything.
  const after = Number.isInteger(since) && since >= 0 && since <= user.notificationCount ? since : 0;
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('teams', 'teams.id', 'notifications.teamId')
    .select(['sequence', 'kind', 'message', 'partId', 'notifications.createdAt', 'teamId', 'name', 'number'])
    .where('userId', '=', userId)
    .where('sequence', '>', after)
    .where('sequence', '<=', user.notificationCount)
    .orderBy('sequence')
    .execute();
  return {
    cursor: String(user.notificationCount),
    notifications: rows.map(({ sequence, teamId, name, number, ...notification }) => ({
      ...notification,
      id: sequence,
      team: { id: teamId, name, number },
      read: sequence <= user.notificationsRead,
    })),
  };
}
