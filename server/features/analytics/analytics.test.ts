import { PASSWORD, signUp } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { CHICAGO, playWorkedCase } from './testing/workedCase';

const HOUR = 3_600_000;

let server, shop, worked;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  worked = await playWorkedCase(server, shop);
});
afterEach(() => server.stop());

const path = (query = {}, robot = shop.robot) =>
  `/robots/${robot.id}/analytics?${new URLSearchParams({ from: '2024-01-07', to: '2024-01-12', timeZone: CHICAGO, ...query })}`;
const read = (query?, robot?) => shop.mentor.get(path(query, robot));
const column = (rows, name) => rows.map((row) => row[name]);
const lines = (tallies) => tallies.map(({ name, steps }) => `${name}: ${steps}`);

it('matches the case worked by hand, with an undo, a late replay and an evening mark', async () => {
  const { burndown, cycleTimes, byMember, byMachine } = await read();
  expect(burndown).toEqual([
    { day: '2024-01-07', remaining: 0, done: 0 },
    { day: '2024-01-08', remaining: 4, done: 1 },
    { day: '2024-01-09', remaining: 3, done: 1 },
    { day: '2024-01-10', remaining: 1, done: 2 },
    { day: '2024-01-11', remaining: 1, done: 1 },
    { day: '2024-01-12', remaining: 1, done: 0 },
  ]);
  expect(cycleTimes).toEqual([
    { type: null, medianMs: 48 * HOUR, steps: 1 },
    { type: 'lathe', medianMs: 25.75 * HOUR, steps: 2 },
    { type: 'router', medianMs: 1.5 * HOUR, steps: 2 },
  ]);
  expect(lines(byMember)).toEqual(['Sam Student: 3', 'Tia Teammate: 2']);
  expect(lines(byMachine)).toEqual(['Big router: 2', 'Old lathe: 2', 'No machine: 1']);
});

it('puts the evening marks on the next day for a viewer in UTC', async () => {
  const { burndown } = await read({ timeZone: 'UTC' });
  expect(column(burndown, 'done')).toEqual([0, 1, 0, 2, 2, 0]);
});

it('times a step from a completion that lies before the range', async () => {
  const { burndown, cycleTimes } = await read({ from: '2024-01-10', to: '2024-01-10' });
  expect(burndown).toEqual([{ day: '2024-01-10', remaining: 1, done: 2 }]);
  expect(column(cycleTimes, 'medianMs')).toEqual([48 * HOUR, 22 * HOUR]);
});

it('keeps a deleted machine’s name, and a removed member’s', async () => {
  await shop.admin.delete(`/machines/${worked.lathe.id}`);
  await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.teammate.id}`);
  const { byMember, byMachine, cycleTimes } = await read();
  expect(lines(byMember)).toEqual(['Sam Student: 3', 'Tia Teammate: 2']);
  expect(lines(byMachine)).toContain('Old lathe: 2');
  expect(column(cycleTimes, 'type')).toContain('lathe');
});

it('calls only a deleted account a former member', async () => {
  const { admin, teammate, team } = shop;
  await admin.delete(`/teams/${team.id}/members/${teammate.id}`);
  await teammate.delete('/account', { currentPassword: PASSWORD });
  expect((await read()).byMember).toEqual([
    { id: shop.member.id, name: 'Sam Student', steps: 3 },
    { id: null, name: 'Former member', steps: 2 },
  ]);
});

it('keeps the past when steps are taken off a part, and stops the burndown at today', async () => {
  const before = await read();
  server.context.now = () => new Date('2024-01-13T18:00:00Z');
  await shop.admin.patch(`/parts/${worked.plate.id}`, { steps: [] });

  expect(await read()).toEqual(before);
  const { burndown } = await read({ from: '2024-01-12', to: '2024-01-31' });
  expect(column(burndown, 'remaining')).toEqual([1, 0]);
  expect((await read({ from: '2024-02-01', to: '2024-02-02' })).burndown).toEqual([]);
});

it('counts only the chosen robot', async () => {
  const other = await shop.admin.post(`/teams/${shop.team.id}/robots`, { name: 'Practice', season: 2027 });
  const { burndown, ...rest } = await read({}, other);
  expect(column(burndown, 'remaining')).toEqual([0, 0, 0, 0, 0, 0]);
  expect(rest).toEqual({ cycleTimes: [], received: null, byMember: [], byMachine: [] });
});

it('is closed to members, and doesn’t exist for outsiders', async () => {
  const outsider = await signUp(server, 'Otto Outsider');
  expect((await shop.member.call('GET', path())).status).toBe(403);
  expect((await outsider.call('GET', path())).status).toBe(404);
});

it.each([
  [{ timeZone: 'Mars/Olympus' }, 'IANA name'],
  [{ from: '2022-01-01' }, 'up to 366 days'],
  [{ to: 'soon' }, 'written like 2027-01-09'],
])('refuses %j', async (query, message) => {
  const { status, body } = await shop.mentor.call('GET', path(query));
  expect(status).toBe(422);
  expect(body.message).toContain(message);
});
