import { copyFileSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCli, startProcess, withDatabase } from '../testing/process';
import { mark, openShop } from '../testing/shop';
import { createStorage } from '../testing/storage';
import { databaseFileIn } from './dataFolder';

let storage, server, file;
beforeEach(async () => {
  storage = await createStorage({ postgres: false });
  file = join(storage.data, 'backup.sqlite');
});
afterEach(async () => {
  await server?.kill();
  await storage.remove();
});

const backUp = (env = {}) => runCli(['backup', file, '--data', storage.data], env);

test('a backup taken while serving restores that moment, and devices that are past it start afresh', async () => {
  server = await startProcess(storage);
  const shop = await withDatabase(storage, server, openShop);
  const part = await shop.addPart();
  await shop.send(shop.member, mark(part.steps[0]));

  let backedUp = false;
  const backup = backUp().finally(() => (backedUp = true));
  while (!backedUp) await shop.addPart();
  expect(await backup).toMatchObject({ status: 0, stdout: `Backed up to ${file}\n` });
  if (process.platform !== 'win32') expect(statSync(file).mode & 0o777).toBe(0o600);

  await shop.send(shop.member, mark(part.steps[1]));
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  await server.kill();

  const data = join(storage.data, 'restored');
  mkdirSync(data);
  copyFileSync(file, databaseFileIn(data));
  server = await startProcess({ data, port: server.port });

  const { reset, parts } = await shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}`);
  expect(reset).toBe(true);
  expect(parts.find(({ id }) => id === part.id).steps.map(({ status }) => status)).toEqual([
    'done',
    'todo',
    'todo',
  ]);
  expect(await shop.send(shop.member, mark(part.steps[1]))).toMatchObject([{ status: 200 }]);
});

test('it never overwrites a file', async () => {
  await withDatabase(storage, {}, () => {});
  writeFileSync(file, 'last week');
  expect(await backUp()).toMatchObject({ status: 1, stderr: expect.stringContaining('already exists') });
  expect(readFileSync(file, 'utf8')).toBe('last week');
});

test('the wrong folder creates neither a database nor a backup', async () => {
  expect(await backUp()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no database'),
  });
  expect(readdirSync(storage.data)).toEqual([]);
});

test('a failed copy leaves no file', async () => {
  writeFileSync(databaseFileIn(storage.data), 'Part,Quantity\n'.repeat(100));
  expect(await backUp()).toMatchObject({ status: 1, stderr: expect.stringContaining('not a database') });
  expect(readdirSync(storage.data)).toEqual(['robot-parts.sqlite']);
});

test('on PostgreSQL it points to pg_dump', async () => {
  const refusal = await backUp({ DATABASE_URL: 'postgres://unused' });
  expect(refusal).toMatchObject({ status: 1, stderr: expect.stringContaining('pg_dump') });
});
