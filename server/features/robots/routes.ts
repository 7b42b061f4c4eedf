import { randomUUID } from 'node:crypto';
import { idParams } from '@/domain/common/fields';
import { newRobotSchema, robotEditSchema, robotSchema } from '@/domain/parts/robots';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { toFlag } from '@/server/core/db/tables';
import type { App } from '@/server/core/http/types';

export function robotRoutes(app: App, context: Context): void {
  app.post(
    '/teams/:id/robots',
    {
      config: { access: { role: 'mentor', of: 'teams' } },
      schema: { params: idParams, body: newRobotSchema, response: { 200: robotSchema } },
    },
    ({ actor, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        const robot = { ...body, id: randomUUID(), teamId: tx.teamId };
        await tx.db
          .insertInto('robots')
          .values({ ...robot, active: 1, createdAt: tx.now })
          .execute();
        tx.touch('robots', [robot.id]);
        return { ...robot, active: true };
      }),
  );

  app.patch(
    '/robots/:id',
    {
      config: { access: { role: 'mentor', of: 'robots' } },
      schema: { params: idParams, body: robotEditSchema, response: { 200: robotSchema } },
    },
    ({ actor, params: { id }, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        const saved = await tx.db
          .selectFrom('robots')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        const { name, season, active } = { ...saved, active: saved.active === 1, ...body };
        await tx.db
          .updateTable('robots')
          .set({ name, season, active: toFlag(active) })
          .where('id', '=', id)
          .execute();
        tx.touch('robots', [id]);
        return { ...saved, name, season, active };
      }),
  );
}
