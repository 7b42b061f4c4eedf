import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { startStandIn } from '@/server/features/cad/testing/standIn';
import { everythingStored } from '@/server/testing/everythingStored';
import { PASSWORD, signUp } from '@/server/testing/people';
import { startServerWithRoutes } from '@/server/testing/routeTable';
import { playSeason } from '@/server/testing/season';
import { seedTeam } from '@/server/testing/seed';
import { openShop } from '@/server/testing/shop';
import { routeOf, STORIES, storyCaller } from '@/server/testing/stories';
import { pruneFirstReplies } from './repeats';

const SIZE = 30;
const END_THE_SESSION = ['POST /auth/logout', 'DELETE /account'];

let server, routes, standIn;
beforeAll(async () => {
  standIn = await startStandIn();
  ({ server, routes } = await startServerWithRoutes({ onshapeStandInUrl: standIn.url }));
});
afterAll(async () => {
  await server.stop();
  await standIn.stop();
});

const keptReplies = ({ id }) =>
  server.context.db.selectFrom('firstReplies').selectAll().where('userId', '=', id).execute();
const robotsOf = async ({ admin, team }) => (await admin.get(`/teams/${team.id}/changes`)).robots;

test('repeating any signed-in write gives the first reply and changes nothing', async () => {
  const seeded = await seedTeam(server, { parts: SIZE, members: 2 });
  const { made, bought } = await playSeason(server, seeded);
  const keyed = routes
    .filter(({ verb, access }) => verb !== 'GET' && access !== 'anyone')
    .map(({ name }) => name);
  const repeated = new Set();

  const call = (name, params, body?, options: any = {}) => {
    const as = (options.as ?? seeded.admin).withKey(randomUUID());
    const around = async (_, send) => {
      const first = await send();
      if (!keyed.includes(routeOf(name))) return first;
      repeated.add(routeOf(name));
      // Work in the background, such as fetching thumbnails, can come between the two looks. A repeat's own effect would every time.
      for (let triesLeft = 20; ; triesLeft -= 1) {
        const before = await everythingStored(server);
        if (END_THE_SESSION.includes(name)) await expect(send()).rejects.toThrow('401');
        else expect([name, await send()]).toEqual([name, first]);
        const unchanged = (await everythingStored(server)) === before;
        if (unchanged) return first;
        if (triesLeft === 0) throw new Error(`Repeating ${name} changed something.`);
      }
    };
    return storyCaller(as, around)(name, params, body, { ...options, as });
  };
  for (const { story } of STORIES)
    await story({ ...seeded, call, server, standIn, made, bought, size: SIZE, round: 0 });

  expect(keyed.filter((name) => !repeated.has(name))).toEqual([]);
}, 120_000);

test('tries that arrive together have one effect, and a new key has another', async () => {
  const shop = await openShop(server);
  const add = (key) =>
    shop.admin.withKey(key).post(`/teams/${shop.team.id}/robots`, { name: key, season: 2027 });
  const replies = await Promise.all([add('One'), add('One'), add('One'), add('Two')]);
  expect(new Set(replies.map(({ id }) => id)).size).toBe(2);
  expect(await robotsOf(shop)).toHaveLength(3);
});

test('a write whose key can’t be stored has no effect', async () => {
  const shop = await openShop(server);
  const { db } = server.context;
  const add = () =>
    shop.admin.withKey('k').call('POST', `/teams/${shop.team.id}/robots`, { name: 'B', season: 2027 });
  const logged = jest.spyOn(server.app.log, 'child').mockReturnValue({ error() {}, info() {} });
  await sql`alter table "firstReplies" rename column "createdAt" to broken`.execute(db);
  expect((await add()).status).toBe(500);
  await sql`alter table "firstReplies" rename column broken to "createdAt"`.execute(db);
  logged.mockRestore();
  expect(await robotsOf(shop)).toHaveLength(1);
  expect((await add()).status).toBe(200);
  expect(await robotsOf(shop)).toHaveLength(2);
});

test('a key belongs to one person and one request', async () => {
  const [ann, ben] = [await signUp(server, 'Ann'), await signUp(server, 'Ben')];
  const team = await ann.withKey('k').post('/teams', { name: 'A', number: 1 });
  expect((await ben.withKey('k').post('/teams', { name: 'A', number: 1 })).id).not.toBe(team.id);
  expect((await ann.withKey('k').call('POST', '/teams', { name: 'B', number: 1 })).status).toBe(422);
  expect((await ben.withKey('k').call('POST', `/teams/${team.id}/join-code`)).status).toBe(404);
  expect((await ann.withKey('k'.repeat(201)).call('POST', '/teams', { name: 'B', number: 1 })).status).toBe(
    422,
  );
});

test('a refusal isn’t kept, so the same key works once its cause has gone', async () => {
  const { admin, mentor, team } = await openShop(server);
  const stepDown = () =>
    admin.withKey('k').call('PATCH', `/teams/${team.id}/members/${admin.id}`, { role: 'member' });
  expect((await stepDown()).status).toBe(422);
  await admin.patch(`/teams/${team.id}/members/${mentor.id}`, { role: 'admin' });
  expect([(await stepDown()).status, (await stepDown()).status]).toEqual([200, 200]);
});

test('a kept reply can’t be read from the database, and goes with its account or after a day', async () => {
  const { mentor, admin, team } = await openShop(server);
  const invite = (person) =>
    person.withKey('the-key').post(`/teams/${team.id}/invites`, { role: 'member', days: 1 });
  const { code } = await invite(mentor);
  const [kept] = await keptReplies(mentor);
  expect(JSON.stringify(kept) + Buffer.from(kept.sealed, 'base64')).not.toMatch(
    new RegExp(`${code}|the-key`),
  );

  await invite(admin);
  await mentor.delete('/account', { currentPassword: PASSWORD });
  expect(await keptReplies(mentor)).toEqual([]);

  await pruneFirstReplies(server.context);
  expect(await keptReplies(admin)).toHaveLength(1);
  server.advanceClock(25 * 60 * 60_000);
  await pruneFirstReplies(server.context);
  expect(await keptReplies(admin)).toEqual([]);
});
