import crypto from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@/domain/common/time';
import { everythingStored } from '@/server/testing/everythingStored';
import { clientFor, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop, undo } from '@/server/testing/shop';
import { TEST_DATABASE_URL } from '@/server/testing/storage';

let server, shop, anyone, team, admin, member;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  anyone = clientFor(server.url);
  ({ team, admin, member } = shop);
});
afterEach(() => server.stop());

const logIn = (email, password) => anyone.call('POST', '/auth/login', { email, password });
const changes = (since = '') => admin.get(`/teams/${team.id}/changes?since=${since}`);
const deleteAccount = (person, fields = {}) =>
  person.call('DELETE', '/account', { currentPassword: PASSWORD, ...fields });

describe('signing in', () => {
  test('emails ignore case and outer spaces', async () => {
    const email = ` ${member.email.toUpperCase()} `;
    expect((await logIn(email, PASSWORD)).body).toEqual({ token: expect.any(String), user: member.user });
    const again = await anyone.call('POST', '/auth/register', {
      email,
      displayName: 'Twin',
      password: PASSWORD,
    });
    expect([again.status, again.body.field]).toEqual([409, 'email']);
  });

  test('an unknown email gets a wrong password’s reply, after the same hashing', async () => {
    const scrypt = jest.spyOn(crypto, 'scrypt');
    const replies = [await logIn(member.email, 'wrong'), await logIn('nobody@example.org', 'wrong')];
    const costs = scrypt.mock.calls.map(([, , , options]) => options);
    scrypt.mockRestore();
    expect(replies.map(({ status, body }) => [status, body.message])).toEqual(
      Array(2).fill([401, 'Wrong email or password.']),
    );
    expect(costs).toHaveLength(2);
    expect(costs[1]).toEqual(costs[0]);
  });

  test('the database holds no password or token', async () => {
    const stored = await everythingStored(server);
    expect(stored).toContain(member.email);
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(member.token);
  });

  test('a session ends on sign-out or after 90 days unused, and lasts while in use', async () => {
    await shop.teammate.post('/auth/logout');
    expect((await shop.teammate.call('GET', '/teams')).status).toBe(401);
    server.advanceClock(60 * DAY_MS);
    await admin.get('/teams');
    server.advanceClock(31 * DAY_MS);
    expect((await admin.call('GET', '/teams')).status).toBe(200);
    expect((await member.call('GET', '/teams')).status).toBe(401);
  });
});

test('a new name reaches teammates’ devices', async () => {
  const { cursor } = await changes();
  expect(await member.patch('/account', { displayName: ' Sammy ' })).toEqual({
    ...member.user,
    displayName: 'Sammy',
  });
  expect((await changes(cursor)).members).toEqual([{ id: member.id, displayName: 'Sammy', role: 'member' }]);
});

test('a new password takes the current one, and ends other sessions', async () => {
  const elsewhere = clientFor(server.url, (await logIn(member.email, PASSWORD)).body.token);
  const change = (currentPassword) =>
    member.call('PUT', '/account/password', { currentPassword, password: 'a new password' });
  expect((await change(undefined)).body.field).toBe('currentPassword');
  expect((await change('wrong')).body.field).toBe('currentPassword');
  expect((await change(PASSWORD)).status).toBe(200);

  expect((await member.call('GET', '/teams')).status).toBe(200);
  expect((await elsewhere.call('GET', '/teams')).status).toBe(401);
  expect((await logIn(member.email, PASSWORD)).status).toBe(401);
  expect((await logIn(member.email, 'a new password')).status).toBe(200);
});

describe('deleting an account', () => {
  const leave = () => member.delete(`/teams/${team.id}/members/${member.id}`);
  test.each([
    ['', async () => {}],
    [' after a change of name', () => member.patch('/account', { displayName: 'Sam Renamed' })],
    [' after leaving the team', leave],
  ])('leaves no trace of the person%s, and keeps their completions', async (_, beforehand) => {
    const part = await shop.addPart(['Cut', 'Drill', { name: 'Tap', assigneeId: member.id }]);
    const [cut, drill, tap] = part.steps;
    const [cutMark, drillMark] = [mark(cut), mark(drill)];
    await shop.send(member, cutMark, drillMark, undo(drillMark));
    const refusedWrites = [mark(cut), undo(cutMark), undo(drillMark), mark(tap)];
    const messages = async () =>
      (await shop.send(shop.teammate, ...refusedWrites)).map(({ message }) => message);
    expect(await messages()).toEqual(Array(4).fill(expect.stringContaining('Sam Student')));
    await beforehand();
    const { cursor } = await changes();

    expect((await deleteAccount(member)).status).toBe(200);

    expect((await changes(cursor)).parts[0].steps).toMatchObject([
      { status: 'done', doneBy: null },
      {},
      { assigneeId: null },
    ]);
    expect(await messages()).toEqual(Array(4).fill(expect.stringContaining('Former member')));
    expect(await everythingStored(server)).not.toMatch(new RegExp(`Sam |${member.email}`));
    expect((await member.call('GET', '/teams')).status).toBe(401);
  });

  (TEST_DATABASE_URL ? test.skip : test)('leaves no name or email in SQLite’s files', async () => {
    const { data } = server.storage;
    const traces = () => {
      const bytes = readdirSync(data)
        .map((name) => readFileSync(join(data, name), 'latin1'))
        .join();
      return [member.email, member.displayName].filter((text) => bytes.includes(text));
    };
    expect(traces()).toHaveLength(2);
    await deleteAccount(member);
    expect(traces()).toEqual([]);
  });

  test('is refused for the last admin of a team with other people, and changes nothing', async () => {
    const solo = await admin.post('/teams', { name: 'Solo', number: 1 });
    const before = await everythingStored(server);
    const { status, body } = await deleteAccount(admin, { teamIds: [team.id, solo.id] });
    expect([status, body.message]).toEqual([422, expect.stringContaining('Test Team (9999) must keep')]);
    expect(await everythingStored(server)).toBe(before);
  });

  test('deletes a team that has nobody else, once that is confirmed', async () => {
    await shop.send(admin, mark((await shop.addPart()).steps[0]));
    for (const { id } of [shop.mentor, member, shop.teammate])
      await admin.delete(`/teams/${team.id}/members/${id}`);
    expect((await admin.get('/account')).soleTeams).toEqual([
      { id: team.id, name: 'Test Team', number: 9999 },
    ]);
    expect((await deleteAccount(admin)).status).toBe(409);
    expect((await deleteAccount(admin, { teamIds: [team.id] })).status).toBe(200);
    expect(await everythingStored(server)).not.toContain(team.id);
  });

  test('takes the password', async () => {
    expect((await member.call('DELETE', '/account')).body.message).toBe('Enter your current password.');
  });
});
