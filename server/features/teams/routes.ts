import { randomUUID } from 'node:crypto';
import {
  JOIN_CODE_LENGTH,
  joinResultSchema,
  joinSchema,
  myTeamsSchema,
  newTeamSchema,
  teamSchema,
} from '@/domain/teams/teams';
import { inSnapshot } from '@/server/core/changes/readChanges';
import { writeTeam, writeTeamIn } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { limitGuesses } from '@/server/core/http/rateLimits';
import type { App } from '@/server/core/http/types';
import { addUnsortedBin } from '../inventory/bins';
import { randomCode } from './codes';
import { findTeamIdByCode, joinWithCode, unknownCode } from './joining';
import { loadMyTeams } from './load';
import { addMember } from './members';
import { rosterRoutes } from './rosterRoutes';

export function teamRoutes(app: App, context: Context): void {
  app.get(
    '/teams',
    { config: { access: 'signedIn' }, schema: { response: { 200: myTeamsSchema } } },
    ({ userId }) => inSnapshot(context.db, (db) => loadMyTeams(db, userId)),
  );

  app.post(
    '/teams',
    { config: { access: 'signedIn' }, schema: { body: newTeamSchema, response: { 200: teamSchema } } },
    ({ body, userId }) =>
      context.db.transaction().execute(async (db) => {
        const now = context.now();
        const joinCode = randomCode(JOIN_CODE_LENGTH);
        const team = { ...body, id: randomUUID(), joinCode, createdAt: now.toISOString() };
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

  app.post(
    '/join',
    { config: { access: 'signedIn' }, schema: { body: joinSchema, response: { 200: joinResultSchema } } },
    async ({ body: { code }, userId, ip }) => {
      const teamId = await limitGuesses(context, { codesPerUser: userId, codesPerNetwork: ip }, () =>
        findTeamIdByCode(context.db, code),
      );
      if (!teamId) throw unknownCode();
      return writeTeam(context, teamId, (tx) => joinWithCode(tx, userId, code));
    },
  );

  rosterRoutes(app, context);
}
