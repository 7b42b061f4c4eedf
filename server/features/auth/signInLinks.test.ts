import { buildApp } from '@/server/app';
import { startMailbox } from '@/server/testing/mailbox';
import { clientFor, PASSWORD, signUp } from '@/server/testing/people';
import { runCli } from '@/server/testing/process';
import { startServer } from '@/server/testing/server';
import { createSignInLink } from './signInLinks';

const MINUTE_MS = 60_000;
const publicUrl = 'https://parts.example.org';

let mailbox, server, anyone, sam, log;
beforeEach(async () => {
  log = [];
  mailbox = await startMailbox();
  const logStream = { write: (line) => log.push(line) };
  server = await startServer({ smtpUrl: mailbox.url, publicUrl, logRequests: true, logStream });
  anyone = clientFor(server.url);
  sam = await signUp(server, 'Sam Student');
});
afterEach(() => Promise.all([server.stop(), mailbox.stop()]));

const ask = (email) => anyone.call('POST', '/auth/magic-link', { email });
const verify = (token) => anyone.call('POST', '/auth/magic-link/verify', { token });
const logIn = async (password) =>
  (await anyone.call('POST', '/auth/login', { email: sam.email, password })).status;
const mailedToken = async () => (await ask(sam.email)) && (await mailbox.next()).token;
const signInByMail = async () => clientFor(server.url, (await verify(await mailedToken())).body.token);

test('a link is mailed, built from the public address, and signs in once', async () => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/auth/magic-link',
    headers: { host: 'other.example.org' },
    body: { email: ` ${sam.email.toUpperCase()} ` },
  });
  const { to, link, token } = await mailbox.next();
  expect(to).toEqual([sam.email]);
  expect(link).toBe(`${publicUrl}/app/sign-in-link?token=${token}`);
  expect([reply.statusCode, reply.json()]).toEqual([202, { mailsLinks: true }]);

  const replies = await Promise.all([verify(token), verify(token)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(replies.find(({ status }) => status === 200).body.user).toEqual(sam.user);
});

test('a link lasts 15 minutes', async () => {
  const [early, late] = [await mailedToken(), await mailedToken()];
  server.advanceClock(14 * MINUTE_MS);
  expect((await verify(early)).status).toBe(200);
  server.advanceClock(MINUTE_MS);
  expect((await verify(late)).status).toBe(401);
});

test('replies are the same with or without an account, and one address can’t be flooded', async () => {
  const fourReplies = async (email) => {
    const replies = [await ask(email), await ask(email), await ask(email), await ask(email)];
    return replies.map(({ status, body }) => ({ status, body }));
  };
  const forNobody = await fourReplies('nobody@example.org');
  expect(forNobody.map(({ status }) => status)).toEqual([202, 202, 202, 429]);
  expect(await fourReplies(sam.email)).toEqual(forNobody);

  for (let round = 0; round < 4; round++) {
    server.advanceClock(15 * MINUTE_MS);
    await fourReplies(sam.email);
  }
  expect((await ask(sam.email)).status).toBe(429);
  for (let mail = 0; mail < 10; mail++) expect((await mailbox.next()).to).toEqual([sam.email]);
  expect(mailbox.received).toHaveLength(10);
});

test('the first mailed link ends other sessions and clears the password; later ones don’t', async () => {
  const owner = await signInByMail();
  expect((await sam.call('GET', '/teams')).status).toBe(401);
  expect(await logIn(PASSWORD)).toBe(401);

  await owner.put('/account/password', { password: 'a new password' });
  await signInByMail();
  expect((await owner.call('GET', '/teams')).status).toBe(200);
  expect(await logIn('a new password')).toBe(200);
});

test('an account with no password needs a fresh link to set one, or to be deleted', async () => {
  const tablet = await signInByMail();
  server.advanceClock(60 * MINUTE_MS);
  const change = { password: 'a new password' };
  for (const { status, body } of [
    await tablet.call('PUT', '/account/password', change),
    await tablet.call('DELETE', '/account'),
  ]) {
    expect([status, body.message]).toEqual([403, expect.stringContaining('new link')]);
  }
  await (await signInByMail()).put('/account/password', change);
  expect(await logIn(change.password)).toBe(200);
});

test('a printed link proves nothing, and stands in for a forgotten password for an hour', async () => {
  const link = await createSignInLink(server.context, {
    email: sam.email,
    serverUrl: publicUrl,
    delivery: 'printed',
  });
  const linked = clientFor(server.url, (await verify(new URL(link).searchParams.get('token'))).body.token);
  expect(await logIn(PASSWORD)).toBe(200);
  expect((await sam.get('/account')).needsCurrentPassword).toBe(true);
  expect((await linked.get('/account')).needsCurrentPassword).toBe(false);
  server.advanceClock(60 * MINUTE_MS);
  expect((await linked.call('PUT', '/account/password', { password: 'a new password' })).status).toBe(422);
});

test('passwords and tokens never reach the log', async () => {
  await logIn(PASSWORD);
  await logIn('a wrong guess');
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": "${PASSWORD}`,
  });
  await sam.put('/account/password', { currentPassword: PASSWORD, password: 'a new password' });
  const linkToken = await mailedToken();
  await anyone.call('GET', `/app/sign-in-link?token=${linkToken}`);
  const { body } = await verify(linkToken);

  expect(log.join('')).toContain('/app/sign-in-link');
  for (const secret of [PASSWORD, 'a wrong guess', 'a new password', sam.token, linkToken, body.token]) {
    expect(log.join('')).not.toContain(secret);
  }
});

test('a server without mail says so, and one with mail needs its public address', async () => {
  const withSettings = (settings) =>
    buildApp({ ...server.context, settings: { ...server.context.settings, ...settings } });
  const app = await withSettings({ smtpUrl: undefined });
  expect((await app.inject('/auth/options')).json()).toEqual({ mailsLinks: false });
  await app.close();
  await expect(withSettings({ publicUrl: undefined })).rejects.toThrow('needs PUBLIC_URL');
});

test('sign-in-link prints a working link, and names what is wrong otherwise', async () => {
  const { data, databaseUrl } = server.storage;
  const run = (email) =>
    runCli(['sign-in-link', email, '--data', data], {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl,
      SECRET_KEY: server.context.settings.secretKey.toString('hex'),
    });

  const printed = await run(sam.email.toUpperCase());
  expect(printed).toMatchObject({ status: 0, stderr: expect.stringContaining('It works once') });
  const link = new URL(printed.stdout);
  expect(link.origin).toBe(publicUrl);
  expect((await verify(link.searchParams.get('token'))).body).toMatchObject({
    user: sam.user,
    hasPassword: true,
  });
  expect(await run('nobody@example.org')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('No account has the email'),
  });
  expect((await runCli(['sign-in-link', sam.email, '--data', `${data}/typo`])).stderr).toContain(
    'There is no database in',
  );
});
