import { COLLECTION_NAMES } from '@/domain/api/changes';
import { startStandIn } from '@/server/features/cad/testing/standIn';
import { startServerWithRoutes } from '@/server/testing/routeTable';
import { playSeason } from '@/server/testing/season';
import { seedTeam } from '@/server/testing/seed';
import { routeOf, STORIES, storyCaller } from '@/server/testing/stories';
import { applyChanges } from '@/src/sync/teamCopy';

const SIZE = 30;

const byId = (copy) => COLLECTION_NAMES.map((name) => [name, Object.fromEntries(copy.records[name])]);

test('whatever any write route changes reaches a second device, as a fresh copy would have it', async () => {
  const standIn = await startStandIn();
  const { server, routes } = await startServerWithRoutes({ onshapeStandInUrl: standIn.url });
  try {
    const seeded = await seedTeam(server, { parts: SIZE, members: 2 });
    const { made, bought } = await playSeason(server, seeded);
    const { admin } = seeded;
    const copies = new Map();

    async function catchUp(teamId, route) {
      const path = `/teams/${teamId}/changes`;
      const held = copies.get(teamId) ?? null;
      const changes = await admin.get(`${path}?since=${held?.cursor}`);
      const [copy, fresh] = [applyChanges(held, changes, 0), applyChanges(null, await admin.get(path), 0)];
      copies.set(teamId, copy);
      // Work in the background, such as fetching a thumbnail, came between the two reads.
      if (copy.cursor !== fresh.cursor) return catchUp(teamId, route);
      expect([route, changes.reset, byId(copy)]).toEqual([route, held === null, byId(fresh)]);
    }

    const called = new Set();
    const call = storyCaller(admin, async (name, send) => {
      const reply = await send();
      called.add(routeOf(name));
      for (const { id } of (await admin.get('/teams')).teams) await catchUp(id, name);
      return reply;
    });
    for (const { story } of STORIES)
      await story({ ...seeded, call, server, standIn, made, bought, size: SIZE, round: 0 });

    const withoutStory = routes.filter(({ verb, name }) => verb !== 'GET' && !called.has(name));
    expect(withoutStory.map(({ name }) => name)).toEqual([]);
  } finally {
    await server.stop();
    await standIn.stop();
  }
});
