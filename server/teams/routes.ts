import { randomUUID } from 'node:crypto';
import { newTeamSchema, teamSchema } from '@/domain/teams';
import { writeTeamIn } from '../changes/teamTransaction';
import type { Context } from '../context';
import type { App } from '../http/types';
import { addUnsortedBin } from '../inventory/bins';
import { randomCode } from './codes';
import { addMember } from './members';

export function teamRoutes(app: App, context: Context): void {
  app.post(
    '/teams',
    { config: { access: 'signedIn' }, schema: { body: newTeamSchema, response: { 200: teamSchema } } },
    ({ body, userId }) =>
      context.db.transaction().execute(async (db) => {
        const now = context.now();
        const team = { ...body, id: randomUUID(), joinCode: randomCode(8), createdAt: now.toISOString() };
        await db
          .insertInto('teams')
          .values({ ...team, version: 0 })
          .execute();
        await writeTeamIn(db, team.id, now, async (tx) => {
          await addMember(tx, userId, 'admin');
          await addUnsortedBin(tx);
        });
        return { ...team, role: 'admin' as const };
      }),
  );
}
