import { inflateSync } from 'node:zlib';
import { addDays, dayReader } from '@/domain/analytics/days';
import { standingOf } from '@/domain/parts/myParts';
import { PART_STATUSES } from '@/domain/parts/parts';
import { progressOf } from '@/domain/parts/progress';
import { isAssignedTo } from '@/domain/parts/status';
import { clientFor, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { seedSampleTeam } from './seed';

let server, admin, teamId, copy;

async function signIn(email) {
  const { token, user } = await clientFor(server.url).post('/auth/login', { email, password: PASSWORD });
  return { id: user.id, ...clientFor(server.url, token) };
}

beforeAll(async () => {
  server = await startServer();
  await seedSampleTeam((request) => server.app.inject(request), server.context, PASSWORD);
  admin = await signIn('dana@example.org');
  teamId = (await admin.get('/teams')).teams[0].id;
  copy = await admin.get(`/teams/${teamId}/changes`);
});
afterAll(() => server.stop());

it('is a robot in mid-season, with parts in every status', () => {
  expect(copy.parts).toHaveLength(60);
  expect(copy.subsystems).toHaveLength(5);
  const { percent, partsByStatus, customWithoutSteps } = progressOf(copy.parts);
  expect(percent).toBeGreaterThan(40);
  expect(percent).toBeLessThan(80);
  expect(PART_STATUSES.filter((status) => partsByStatus[status] === 0)).toEqual([]);
  expect(customWithoutSteps).toBe(2);
});

it.each(['maya', 'leo'])('gives %s ready, waiting, blocked and finished parts', async (name) => {
  const { id } = await signIn(`${name}@example.org`);
  const standings = copy.parts
    .filter((part) => isAssignedTo(part, id))
    .map((part) => standingOf(part, id).kind);
  expect(new Set(standings)).toEqual(new Set(['ready', 'waitingOnOther', 'blocked', 'finished']));
});

it('has two weeks of history, none of it in the future, and gives the clock back', async () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const to = dayReader()(Date.now());
  const query = new URLSearchParams({ from: addDays(to, -13), to, timeZone });
  const { burndown, cycleTimes } = await admin.get(`/robots/${copy.robots[0].id}/analytics?${query}`);
  expect(burndown.filter(({ done }) => done > 0).length).toBeGreaterThanOrEqual(12);
  expect(cycleTimes).toHaveLength(6);

  const times = copy.parts.flatMap(({ steps }) => steps.map(({ doneAt }) => doneAt)).filter(Boolean);
  expect(times.filter((time) => time >= copy.serverTime)).toEqual([]);
  expect(server.context.now().getTime()).toBeGreaterThanOrEqual(Date.parse(copy.serverTime));
});

it('has stock, bins, reservations, things to buy, and linked and unmatched parts', async () => {
  const { items, bins } = await admin.get(`/teams/${teamId}/inventory`);
  expect(bins.map(({ label }) => label)).toEqual(['Unsorted', 'Parts wall', 'Kestrel box']);
  expect(items.find(({ name }) => name.startsWith('Kraken X60'))).toMatchObject({
    onHand: 10,
    reserved: 8,
    toBuy: 0,
  });
  expect(items.filter(({ toBuy }) => toBuy > 0)).toHaveLength(5);

  const linked = new Set(copy.catalogLinks.map(({ id }) => id));
  const unmatched = copy.parts.filter(
    ({ id, classification }) => classification !== 'custom' && !linked.has(id),
  );
  expect(unmatched.map(({ name }) => name).sort()).toEqual(['Swerve module', 'Winch rope, 20 ft']);
});

describe('media', () => {
  const download = (field) =>
    admin.get(`/media/${copy.parts.find(({ name }) => name === 'Flywheel mass')[field]}`);

  it('every part has a picture, solid in places and clear around', async () => {
    expect(copy.parts.filter(({ thumbnailKey }) => !thumbnailKey)).toEqual([]);
    const png = await download('thumbnailKey');
    const rows = inflateSync(png.subarray(png.indexOf('IDAT') + 4));
    const alphaAt = (x, y) => rows[y * (1 + 4 * 256) + 4 * x + 4];
    expect([alphaAt(2, 2), alphaAt(70, 128)]).toEqual([0, 255]);
  });

  it('a drawing’s index finds each of its objects', async () => {
    const pdf = (await download('drawingKey')).toString();
    const index = pdf.slice(Number(/startxref\n(\d+)/.exec(pdf)[1]));
    const found = [...index.matchAll(/(\d{10}) 00000 n/g)].map(
      ([, at]) => pdf.slice(Number(at)).split('\n')[0],
    );
    expect(found).toEqual([1, 2, 3, 4, 5].map((number) => `${number} 0 obj`));
    expect(pdf).toContain('(Flywheel mass)');
  });

  it('a STEP solid is closed: each edge is used once in each direction', async () => {
    const step = (await download('cadFileKey')).toString();
    const edges = [...step.matchAll(/(#\d+)=EDGE_CURVE/g)].map(([, edge]) => edge);
    const reversedLoops = new Set([...step.matchAll(/BOUND\('',(#\d+),\.F\.\)/g)].map(([, loop]) => loop));
    const uses = [...step.matchAll(/(#\d+)=EDGE_LOOP\('',\((.*)\)\)/g)].flatMap(([, loop, members]) =>
      members.split(',').map((member) => {
        const [, edge, sense] = new RegExp(`${member}=ORIENTED_EDGE.*,(#\\d+),\\.(.)`).exec(step);
        return `${edge} ${(sense === 'T') !== reversedLoops.has(loop)}`;
      }),
    );
    // A round outline and a hexagonal bore, with three edges to each corner.
    expect(edges).toHaveLength(3 * (2 + 6));
    expect(uses.sort()).toEqual(edges.flatMap((edge) => [`${edge} true`, `${edge} false`]).sort());
  });
});
