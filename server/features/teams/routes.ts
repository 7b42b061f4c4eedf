import { randomUUID } from 'node:crypto';
import { teamCalls } from '@/domain/api/teams';
import { JOIN_CODE_LENGTH } from '@/domain/teams/teams';
import { writeTeam, writeTeamAs, writeTeamIn } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { limitGuesses } from '@/server/core/http/rateLimits';
import { notFound } from '@/server/core/http/refusal';
import { commitOnce } from '@/server/core/http/repeats';
import type { Routes } from '@/server/core/http/routes';
import { startUpkeep } from '@/server/core/upkeep';
import { randomCode } from './codes';
import { clearDeletedTeams, closeTeam } from './deleteTeam';
import { editTeam } from './editTeam';
import { findTeamIdByCode, joinWithCode, unknownCode } from './joining';
import { withdrawRequest } from './joinRequests';
import { loadMyTeams, loadTeam } from './load';
import { addMember, requireRoomForTeam } from './members';
import { rosterRoutes } from './rosterRoutes';

const AS_ADMIN = { role: 'admin', of: 'teams' } as const;

export function teamRoutes(routes: Routes, context: Context): void {
  const upkeep = startUpkeep(routes.app, (stopping) => clearDeletedTeams(context, stopping));

  routes.read(teamCalls.list, 'signedIn', (db, { userId }) => loadMyTeams(db, userId));

  routes.add(teamCalls.create, 'signedIn', (request) =>
    commitOnce(context, request, async (db) => {
      const { body, userId } = request;
      // Rewriting the user's row holds their other creations off until this one can be counted.
      await db
        .updateTable('users')
        .set((row) => ({ createdAt: row.ref('createdAt') }))
        .where('id', '=', userId)
        .execute();
      await requireRoomForTeam(db, userId);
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

  routes.write(teamCalls.edit, AS_ADMIN, async (tx, { actor, body }) => {
    await editTeam(tx, body);
    return { ...(await loadTeam(tx.db, tx.teamId)), role: actor.role };
  });

  routes.add(teamCalls.remove, AS_ADMIN, async ({ actor }) => {
    await writeTeamAs(context, actor, closeTeam);
    await upkeep.run(() => clearDeletedTeams(context, upkeep.stopping));
  });

  joiningRoutes(routes, context);
  rosterRoutes(routes, context);
}

/** For someone who isn't on the team yet. */
function joiningRoutes(routes: Routes, context: Context): void {
  routes.add(teamCalls.join, 'signedIn', async (request) => {
    const { body, userId, ip } = request;
    const teamId = await limitGuesses(context, { codesPerUser: userId, codesPerNetwork: ip }, () =>
      findTeamIdByCode(context.db, body.code),
    );
    if (!teamId) throw unknownCode();
    return writeTeam(context, teamId, (tx) => joinWithCode(tx, userId, body.code), request);
  });

  routes.add(teamCalls.withdrawRequest, 'signedIn', async (request) => {
    const { requestId } = request.body;
    const { teamId } = await context.db
      .selectFrom('joinRequests')
      .select('teamId')
      .where('id', '=', requestId)
      .where('userId', '=', request.userId)
      .executeTakeFirstOrThrow(() => notFound('That request no longer exists.'));
    await writeTeam(context, teamId, (tx) => withdrawRequest(tx, requestId), request);
  });
}
