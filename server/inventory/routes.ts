import { randomUUID } from 'node:crypto';
import { idParams } from '@/domain/fields';
import { inventoryItemSchema, newInventoryItemSchema } from '@/domain/inventory';
import { writeTeamAs } from '../changes/teamTransaction';
import type { Context } from '../context';
import type { App } from '../http/types';

export function inventoryRoutes(app: App, context: Context): void {
  app.post(
    '/teams/:id/inventory',
    {
      config: { access: { role: 'mentor', of: 'teams' } },
      schema: { params: idParams, body: newInventoryItemSchema, response: { 200: inventoryItemSchema } },
    },
    ({ actor, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        const item = { id: randomUUID(), name: body.name, catalogItemId: null, onHand: 0 };
        await tx.db
          .insertInto('inventoryItems')
          .values({ ...item, teamId: tx.teamId })
          .execute();
        tx.touch('inventoryItems', [item.id]);
        return { ...item, stock: [], reservations: [] };
      }),
  );
}
