import { buildApp } from '@/server/app';
import { clientFor, PASSWORD, signUp } from '@/server/testing/people';
import { startProcess } from '@/server/testing/process';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { RATE_LIMITS } from './rateLimits';

let server, shop;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterEach(() => server.stop());

const logIn = ({ email }, password) => clientFor(server.url).call('POST', '/auth/login', { email, password });
const register = ({ email }) =>
  clientFor(server.url).call('POST', '/auth/register', { email, displayName: 'Twin', password: PASSWORD });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('60 people on one address sign up, mistype, sign in and join at once, with no refusal', async () => {
  const replies = await times(60, async (index) => {
    const student = await signUp(server, `Student ${index}`);
    const mistakes = [
      await register(student),
      await logIn(student, 'typo'),
      await student.call('POST', '/join', { code: 'AAAAAAAA' }),
    ];
    const joining = [
      await logIn(student, PASSWORD),
      await student.call('POST', '/join', { code: shop.team.joinCode }),
    ];
    return [...mistakes, ...joining].map(({ status }) => status);
  });
  expect(replies).toEqual(Array(60).fill([409, 401, 404, 200, 200]));
});

test('ten wrong passwords, even at once, close one account’s sign-in for five minutes', async () => {
  const guesses = await times(25, () => logIn(shop.member, 'wrong'));
  expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([10, 15]);
  expect((await logIn(shop.member, PASSWORD)).body.message).toBe(
    'Too many wrong passwords. Try again in 5 minutes.',
  );
  expect((await logIn(shop.teammate, PASSWORD)).status).toBe(200);
  expect((await shop.member.call('GET', '/teams')).status).toBe(200);

  server.advanceClock(4 * 60_000);
  await logIn(shop.member, 'refused guesses don’t lengthen the wait');
  server.advanceClock(60_000);
  expect((await logIn(shop.member, PASSWORD)).status).toBe(200);
});

test('an email with no account is limited alike', async () => {
  expect(countOf(await times(11, () => logIn({ email: 'nobody@example.org' }, 'wrong')), 429)).toBe(1);
});

test('the current password can’t be guessed from a device left signed in', async () => {
  const guesses = await times(11, () => shop.member.call('DELETE', '/account', { currentPassword: 'wrong' }));
  expect([countOf(guesses, 422), countOf(guesses, 429)]).toEqual([10, 1]);
});

test('ten wrong codes stop that person only', async () => {
  const [guesser, other] = [await signUp(server, 'Gus'), await signUp(server, 'Olive')];
  const join = (person, code) => person.call('POST', '/join', { code });
  expect(countOf(await times(10, () => join(guesser, 'AAAAAAAA')), 404)).toBe(10);
  expect((await join(guesser, shop.team.joinCode)).status).toBe(429);
  expect((await join(other, shop.team.joinCode)).status).toBe(200);
});

test('a network’s wrong codes stop only people who typed one', async () => {
  const join = (person, code) => person.call('POST', '/join', { code });
  const { codesPerNetwork, codesPerUser } = RATE_LIMITS;
  await times(codesPerNetwork.max / codesPerUser.max, async () => {
    const guesser = await signUp(server, 'Gus');
    await times(codesPerUser.max, () => join(guesser, 'AAAAAAAA'));
  });
  const [careful, careless] = [await signUp(server, 'Olive'), await signUp(server, 'Otto')];
  expect((await join(careful, shop.team.joinCode)).status).toBe(200);
  await join(careless, 'AAAAAAAA');
  expect((await join(careless, shop.team.joinCode)).status).toBe(429);
});

test('past its limit, sign-up stops telling a network which emails are taken', async () => {
  const { max, minutes } = RATE_LIMITS.takenEmailsPerNetwork;
  const fresh = { email: 'fresh@example.org' };
  expect(countOf(await times(max, () => register(shop.member)), 409)).toBe(max);
  const taken = await register(shop.member);
  expect(taken.status).toBe(429);
  expect((await register(fresh)).body).toEqual(taken.body);
  expect((await logIn(shop.member, PASSWORD)).status).toBe(200);
  server.advanceClock(minutes * 60_000);
  expect((await register(fresh)).status).toBe(200);
});

test('another process on the same database shares the count', async () => {
  await times(10, () => logIn(shop.member, 'wrong'));
  const env = { SECRET_KEY: server.context.settings.secretKey.toString('hex') };
  const other = await startProcess({ ...server.storage, env });
  const { status } = await clientFor(other.url)
    .call('POST', '/auth/login', { email: shop.member.email, password: PASSWORD })
    .finally(other.stop);
  expect(status).toBe(429);
});

describe('the limit by network', () => {
  let afterTest;
  afterEach(() => afterTest());

  const serverWith = async (settings) => {
    const app = await buildApp({ ...server.context, settings: { ...server.context.settings, ...settings } });
    afterTest = () => app.close();
    return async (email, password, forwardedFor = '192.0.2.1') => {
      const headers = { 'x-forwarded-for': forwardedFor };
      return (await app.inject({ method: 'POST', url: '/auth/login', headers, body: { email, password } }))
        .statusCode;
    };
  };

  test.each([
    ['behind a trusted proxy counts each network apart', '127.0.0.1', 200],
    ['with no proxy ignores X-Forwarded-For', undefined, 429],
  ])('%s', async (_, trustProxy, statusElsewhere) => {
    const tryPassword = await serverWith({ trustProxy });
    await times(RATE_LIMITS.passwordsPerNetwork.max, (index) =>
      tryPassword(`student${index}@example.org`, 'wrong'),
    );
    expect(await tryPassword(shop.teammate.email, PASSWORD)).toBe(200);
    await tryPassword(shop.member.email, 'wrong');
    expect(await tryPassword(shop.member.email, PASSWORD)).toBe(429);
    expect(await tryPassword(shop.member.email, PASSWORD, '192.0.2.2')).toBe(statusElsewhere);
  });
});
