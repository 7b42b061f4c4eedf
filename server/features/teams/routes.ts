import { randomUUID } from 'node:crypto';
import { teamCalls } from '@/domain/api/teams';
import { JOIN_CODE_LENGTH } from '@/domain/teams/teams';
import { writeTeam, writeTeamIn } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { limitGuesses } from '@/server/core/http/rateLimits';
import { commitOnce } from '@/server/core/http/repeats';
import type { Routes } from '@/server/core/http/routes';
import { randomCode } from './codes';
import { findTeamIdByCode, joinWithCode, unknownCode } from './joining';
import { loadMyTeams } from './load';
import { addMember } from './members';
import { rosterRoutes } from './rosterRoutes';

export function teamRoutes(routes: Routes, context: Context): void {
  routes.read(teamCalls.list, 'signedIn', (db, { userId }) => loadMyTeams(db, userId));

  routes.add(teamCalls.create, 'signedIn', (request) =>
    commitOnce(context, request, async (db) => {
      const { body, userId } = request;
      const joinCode = randomCode(JOIN_CODE_LENGTH);
      const team = { ...body, id: randomUUID(), joinCode, createdAt: context.now().toISOString() };
      await db
        .insertInto('teams')
        .values({ ...team, version: 0 })
        .execute();
      await writeTeamIn({ ...context, db }, team.id, async (tx) => {
        await addMember(tx, userId, 'admin');
        await tx.emit('teamCreated', {});
      });
      return { ...team, role: 'admin' as const };
    }),
  );

  routes.add(teamCalls.join, 'signedIn', async (request) => {
    const {
      body: { code },
      userId,
      ip,
    } = request;
    const teamId = await limitGuesses(context, { codesPerUser: userId, codesPerNetwork: ip }, () =>
      findTeamIdByCode(context.db, code),
    );
    if (!teamId) throw unknownCode();
    return writeTeam(context, teamId, (tx) => joinWithCode(tx, userId, code), request);
  });

  rosterRoutes(routes, context);
}
