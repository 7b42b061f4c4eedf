import { randomUUID } from 'node:crypto';
import { robotCalls } from '@/domain/api/robots';
import { toColumns } from '@/server/core/db/records';
import { notFound } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { loadRobots } from './load';

export function robotRoutes(routes: Routes): void {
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
    async ({ db, teamId }, { params: { id }, body }) => {
      const [saved] = await loadRobots(db, { teamId, ids: [id] });
      if (!saved) throw notFound('That robot no longer exists.');
      const { name, season, active } = { ...saved, ...body };
      await db.updateTable('robots').set(toColumns({ name, season, active })).where('id', '=', id).execute();
      return { ...saved, name, season, active };
    },
  );
}
