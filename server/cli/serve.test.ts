import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { version } from '../../package.json';
import { signUp } from '../testing/people';
import { holdPoll } from '../testing/polls';
import { runCli, startProcess, withDatabase } from '../testing/process';
import { openShop } from '../testing/shop';
import { createStorage } from '../testing/storage';
import { networkAddresses } from './serve';

const onPosix = process.platform === 'win32' ? test.skip : test;

let storage, server;
beforeEach(async () => (storage = await createStorage()));
afterEach(async () => {
  await server?.kill();
  await storage.remove();
});

/** What `serve` says when it refuses to start. */
async function refusal(args = [], env = {}) {
  const { status, stdout, stderr } = await runCli(['serve', '--port', '0', '--data', storage.data, ...args], {
    DATABASE_URL: storage.databaseUrl,
    ...env,
  });
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr;
}

test('--version prints the version', async () => {
  expect((await runCli(['--version'])).stdout).toBe(`${version}\n`);
});

onPosix('stopping answers the waiting polls and ends cleanly', async () => {
  server = await startProcess(storage);
  const shop = await withDatabase(storage, server, openShop);
  const poll = await holdPoll(shop.member, shop.team.id);
  const ended = server.stop();
  expect(await poll.reply()).toMatchObject({ status: 200, body: { cursor: poll.cursor } });
  expect(await ended).toMatchObject({ status: 0, stderr: '' });
  expect(readdirSync(storage.data).join()).not.toContain('-wal');
});

onPosix('only the owner can read the data folder and its files', async () => {
  const data = join(storage.data, 'new');
  server = await startProcess({ data });
  const modeOf = (name) => [name, (statSync(join(data, name)).mode & 0o777).toString(8)];
  expect(Object.fromEntries(['.', ...readdirSync(data)].map(modeOf))).toEqual({
    '.': '700',
    'robot-parts.sqlite': '600',
    'robot-parts.sqlite-shm': '600',
    'robot-parts.sqlite-wal': '600',
    'secret.key': '600',
    'server.lock': '600',
  });
});

test('a database from a newer version is refused untouched', async () => {
  const inDatabase = (work) => withDatabase(storage, {}, ({ context }) => work(context.db));
  await inDatabase((db) =>
    sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00Z')`.execute(db),
  );
  const files = () =>
    readdirSync(storage.data)
      .filter((name) => name !== 'server.lock')
      .map((name) => [name, readFileSync(join(storage.data, name), 'hex')]);
  const before = files();
  expect(await refusal()).toContain('newer Robot Parts');
  expect(files()).toEqual(before);
});

test('a second server on one data folder is refused, and a crashed one leaves no lock', async () => {
  const { data } = storage;
  server = await startProcess({ data });
  expect(await refusal([], { DATABASE_URL: '' })).toContain(`already running on ${data}.`);
  const { email } = await signUp(server, 'Ada Admin');

  await server.kill();
  server = await startProcess({ data });
  expect(await runCli(['sign-in-link', email, '--data', data])).toMatchObject({ status: 0 });
});

test('of three servers started together on a new folder, one runs', async () => {
  const starts = await Promise.allSettled([1, 2, 3].map(() => startProcess({ data: storage.data })));
  const running = starts.flatMap((start) => (start.status === 'fulfilled' ? [start.value] : []));
  await Promise.all(running.map(({ kill }) => kill()));
  expect(running).toHaveLength(1);
});

test('a taken port is named', async () => {
  server = await startProcess(storage);
  expect(
    await refusal(['--port', String(server.port), '--data', join(storage.data, 'other')], {
      DATABASE_URL: '',
    }),
  ).toContain(`port ${server.port} of 127.0.0.1. Another program has that port`);
});

test.each(['http', '70000', '-1', '80.5'])('%s is no port', async (port) => {
  expect(await refusal(['--port', port])).toContain('A port is a number from 0 to 65535.');
});

test('a data folder that can’t be written is named', async () => {
  writeFileSync(join(storage.data, 'file'), '');
  const data = join(storage.data, 'file', 'data');
  expect(await refusal(['--data', data])).toContain(`Can’t write to the data folder ${data}.`);
});

test('a damaged key or database is named', async () => {
  writeFileSync(join(storage.data, 'robot-parts.sqlite'), 'Part,Quantity\n'.repeat(100));
  expect(await refusal([], { DATABASE_URL: '' })).toContain(
    'robot-parts.sqlite. That file is not a database.',
  );
  writeFileSync(join(storage.data, 'secret.key'), 'abc');
  expect(await refusal()).toContain('secret.key is damaged');
});

test('every bad setting is named, without its value', async () => {
  const settings = {
    DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/parts',
    SECRET_KEY: 'hunter2',
    PUBLIC_URL: 'parts.example.org',
    SMTP_URL: 'hunter2',
    TRUST_PROXY: 'true',
    LOG_REQUESTS: 'maybe',
  };
  const message = await refusal([], settings);
  for (const name of Object.keys(settings)) expect(message).toContain(`${name} must`);
  expect(message).not.toContain('hunter2');
});

test('a PostgreSQL that hangs up is named, without its password', async () => {
  const rude = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(rude, 'listening');
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${(rude.address() as any).port}/parts`;
  const message = await refusal([], { DATABASE_URL }).finally(() => rude.close());
  expect(message).toContain('Can’t open the PostgreSQL database in DATABASE_URL.');
  expect(message).not.toContain('hunter2');
});

test('listening on every address lists those that a phone can reach', () => {
  const interfaces: any = {
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    wifi: [
      { address: '192.0.2.7', family: 'IPv4', internal: false },
      { address: '2001:db8::7', family: 'IPv6', internal: false },
    ],
  };
  expect(networkAddresses('http://127.0.0.1:8080', '0.0.0.0', interfaces)).toEqual(['http://192.0.2.7:8080']);
  expect(networkAddresses('http://127.0.0.1:8080', '127.0.0.1', interfaces)).toEqual([]);
});
