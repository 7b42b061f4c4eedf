import { randomUUID } from 'node:crypto';
import { robotCalls } from '@/domain/api/robots';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { toColumns } from '@/server/core/db/records';
import type { Routes } from '@/server/core/http/routes';
import { refuseUnseen } from '@/server/core/http/unseen';
import { startUpkeep } from '@/server/core/upkeep';
import { clearClosedRobots, clearRobot, closeRobot } from './deleteRobot';
import { findRobot } from './load';

export function robotRoutes(routes: Routes, context: Context): void {
  const upkeep = startUpkeep(routes.app, (stopping) => clearClosedRobots(context, stopping));

  routes.write(robotCalls.add, { role: 'mentor', of: 'teams' }, async ({ db, teamId, now }, { body }) => {
    const robot = { ...body, id: randomUUID(), teamId, active: true };
    await db
      .insertInto('robots')
      .values({ ...toColumns(robot), createdAt: now })
      .execute();
    return robot;
  });

  routes.write(
    robotCalls.edit,
    { role: 'mentor', of: 'robots' },
    async ({ db, teamId }, { params: { id }, body: { expected, ...edit } }) => {
      const saved = await findRobot({ db, teamId }, id);
      refuseUnseen(saved, edit, expected, { name: 'name', season: 'season' });
      const { name, season, active } = { ...saved, ...edit };
      await db.updateTable('robots').set(toColumns({ name, season, active })).where('id', '=', id).execute();
      return { ...saved, name, season, active };
    },
  );

  routes.add(robotCalls.remove, { role: 'admin', of: 'robots' }, async ({ actor, params: { id } }) => {
    await writeTeamAs(context, actor, (tx) => closeRobot(tx, id));
    await upkeep.run(() => clearRobot(context, { id, teamId: actor.teamId }, upkeep.stopping));
  });
}
