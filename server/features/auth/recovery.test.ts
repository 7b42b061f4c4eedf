import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { DAY_MS } from '@/domain/common/time';
import { databaseFileIn } from '@/server/cli/dataFolder';
import { pruneSessions } from '@/server/core/http/sessions';
import { addPerson, clientFor, PASSWORD, signUp } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { TEST_DATABASE_URL } from '@/server/testing/storage';

const [PHONE, TABLET, STRANGE] = ['phone', 'tablet', 'strange'].map((name) => name.repeat(5));

let server, team, admin, member;
beforeEach(async () => {
  server = await startServer();
  ({ team, admin, member } = await openShop(server));
});
afterEach(() => server.stop());

const logIn = async (password, deviceId?) =>
  (await clientFor(server.url).call('POST', '/auth/login', { email: member.email, password, deviceId }))
    .status;
const guessTenTimes = (deviceId?) =>
  Promise.all(Array.from({ length: 10 }, () => logIn('a guess', deviceId)));
const linkFor = (person) => admin.call('POST', `/teams/${team.id}/members/${person.id}/sign-in-link`);
const use = ({ body }) =>
  clientFor(server.url).call('POST', '/auth/magic-link/verify', {
    token: new URL(body.url).searchParams.get('token'),
  });

describe('an admin’s sign-in link', () => {
  test('works once, ends the member’s other sessions, and lets them set a password that lifts the lock', async () => {
    await logIn(PASSWORD, TABLET);
    await Promise.all([guessTenTimes(), guessTenTimes(TABLET)]);
    const link = await linkFor(member);
    expect((await member.call('GET', '/teams')).status).toBe(200);
    const { body: session } = await use(link);
    expect([(await member.call('GET', '/teams')).status, (await use(link)).status]).toEqual([401, 401]);

    await clientFor(server.url, session.token).put('/account/password', { password: 'a new password' });
    expect([await logIn('a new password'), await logIn('a new password', TABLET)]).toEqual([200, 200]);
  });

  test.each([
    ['demoted', 'PATCH', { role: 'mentor' }],
    ['removed', 'DELETE', undefined],
  ])('stops working once its maker is %s', async (_how, method, body) => {
    const maker = await addPerson(server, team, 'Max Maker', 'admin');
    const link = await maker.call('POST', `/teams/${team.id}/members/${admin.id}/sign-in-link`);
    await admin.call(method, `/teams/${team.id}/members/${maker.id}`, body);
    expect([(await use(link)).status, (await admin.call('GET', '/teams')).status]).toEqual([401, 200]);
  });

  test('isn’t made for the admin, an outsider, or someone who is on or has asked another team', async () => {
    const outsider = await signUp(server, 'Oli Outsider');
    const other = await outsider.post('/teams', { name: 'Other', number: 1 });
    expect([(await linkFor(admin)).status, (await linkFor(outsider)).status]).toEqual([403, 404]);
    const { joinRequest } = await member.post('/join', { code: other.joinCode });
    expect((await linkFor(member)).status).toBe(403);
    await outsider.patch(`/join-requests/${joinRequest.id}`, { status: 'approved' });
    expect((await linkFor(member)).status).toBe(403);
  });

  test.each([
    ['joins another team', () => member.post('/teams', { name: 'Own', number: 1 })],
    ['is removed', () => admin.delete(`/teams/${team.id}/members/${member.id}`)],
    ['is given a newer one', () => linkFor(member)],
  ])('dies when the member %s', async (_, happen) => {
    const link = await linkFor(member);
    await happen();
    expect((await use(link)).status).toBe(401);
  });
});

test('a classmate’s guesses don’t lock a device where the account has signed in, and each has a limit', async () => {
  await Promise.all([logIn(PASSWORD, PHONE), logIn(PASSWORD, TABLET)]);
  await Promise.all([guessTenTimes(STRANGE), guessTenTimes(TABLET)]);
  const statuses = await Promise.all([PHONE, TABLET, STRANGE, undefined].map((id) => logIn(PASSWORD, id)));
  expect(statuses).toEqual([200, 429, 429, 429]);
});

test('a clock that goes back a day doesn’t lengthen a lock, and guesses are still limited', async () => {
  await guessTenTimes();
  server.advanceClock(-DAY_MS);
  expect(await logIn(PASSWORD)).toBe(200);
  await guessTenTimes();
  await expect(member.post('/auth/login', { email: member.email, password: PASSWORD })).rejects.toThrow(
    'in 5 minutes',
  );
});

test('expired sessions are pruned, and those in use are kept', async () => {
  server.advanceClock(60 * DAY_MS);
  await member.get('/teams');
  server.advanceClock(60 * DAY_MS);
  await pruneSessions(server.context);
  expect(await server.context.db.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: member.id },
  ]);
});

(TEST_DATABASE_URL ? test.skip : test)(
  'an account deleted during a backup leaves the files once the backup ends',
  async () => {
    const file = databaseFileIn(server.storage.data);
    const holdsName = () =>
      [file, `${file}-wal`].some((path) => readFileSync(path).includes(member.displayName));
    const backup = new Sqlite(file, { readonly: true });
    backup.exec('begin; select count(*) from users');
    await member.delete('/account', { currentPassword: PASSWORD });
    expect(holdsName()).toBe(true);

    backup.close();
    for (let look = 0; look < 100 && holdsName(); look += 1)
      await new Promise((resolve) => setTimeout(resolve, 100));
    expect(holdsName()).toBe(false);
  },
);
