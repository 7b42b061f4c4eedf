import { chownSync, copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { runCli, startProcess, withDatabase } from '../testing/process';
import { mark, openShop } from '../testing/shop';
import { createStorage } from '../testing/storage';
import { databaseFileIn } from './dataFolder';

const env = { BACKUPS_KEPT: '0' };
let storage, server, shop, part, backup, database;

/** A running server whose backup holds the first of its two marks. */
async function markAroundBackup() {
  storage = await createStorage({ postgres: false });
  [backup, database] = [join(storage.data, 'backup.sqlite'), databaseFileIn(storage.data)];
  server = await startProcess({ ...storage, env });
  shop = await withDatabase(storage, server, openShop);
  part = await shop.addPart();
  await shop.send(shop.member, mark(part.steps[0]));
  await runCli(['backup', backup, '--data', storage.data]);
  await shop.send(shop.member, mark(part.steps[1]));
}

async function cleanUp() {
  await server.kill();
  await storage.remove();
}

const restore = (file = backup, data = storage.data) => runCli(['restore', file, '--data', data]);
const keptFile = ({ stdout }) => /kept as (.+)\n/.exec(stdout)[1];
const refusal = (words) => ({ status: 1, stdout: '', stderr: expect.stringContaining(words) });

function inSqlite(file, work) {
  const sqlite = new Sqlite(file);
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

const marksServed = async () =>
  (await shop.member.get(`/parts/${part.id}`)).steps.filter(({ status }) => status === 'done').length;

async function marksAfterRestart(data = storage.data) {
  server = await startProcess({ data, port: server.port, env });
  const marks = await marksServed();
  await server.stop();
  expect(inSqlite(databaseFileIn(data), (sqlite) => sqlite.pragma('integrity_check', { simple: true }))).toBe(
    'ok',
  );
  return marks;
}

describe('restoring', () => {
  beforeEach(markAroundBackup);
  afterEach(cleanUp);

  test('after a crash gives the backup’s moment, and keeps the replaced database whole in one file', async () => {
    await server.kill();
    expect(statSync(`${database}-wal`).size).toBeGreaterThan(0);
    const original = readFileSync(backup);
    const kept = keptFile(await restore());
    expect(readdirSync(storage.data).join()).not.toMatch(/-wal|-shm|partial/);
    expect(await marksAfterRestart()).toBe(1);
    expect(readFileSync(backup).equals(original)).toBe(true);

    expect(await restore(kept)).toMatchObject({ status: 0 });
    expect(await marksAfterRestart()).toBe(2);
  });

  test('by copying the backup over the database after a crash works too', async () => {
    await server.kill();
    copyFileSync(backup, database);
    expect(await marksAfterRestart()).toBe(1);
  });

  test('over a ruined database keeps the ruin', async () => {
    await server.stop();
    writeFileSync(database, 'ruined'.repeat(1000));
    expect(readFileSync(keptFile(await restore()), 'utf8')).toBe('ruined'.repeat(1000));
    expect(await marksAfterRestart()).toBe(1);
  });

  test('a crashed server’s database into a new folder brings the writes in its log', async () => {
    await server.kill();
    const data = join(storage.data, 'new');
    expect(await restore(database, data)).toMatchObject({ stdout: `Restored ${database} to ${data}\n` });
    expect(await marksAfterRestart(data)).toBe(2);
  });

  test('is refused while a server runs, or another program has the database open', async () => {
    expect(await restore()).toMatchObject(refusal(`A server is running on ${storage.data}.`));
    expect(await marksServed()).toBe(2);
    await server.stop();

    expect(await withDatabase(storage, {}, () => restore())).toMatchObject(refusal('has the database open'));
    expect(readdirSync(storage.data).join()).not.toMatch(/replaced|partial/);
    expect(await marksAfterRestart()).toBe(2);
  });

  (process.getuid?.() === 0 ? test : test.skip)(
    'as root leaves the files to the folder’s owner',
    async () => {
      await server.stop();
      chownSync(storage.data, 1234, 1234);
      await restore();
      for (const file of [database, join(storage.data, 'server.lock')])
        expect([statSync(file).uid, statSync(file).mode & 0o777]).toEqual([1234, 0o600]);
    },
  );
});

describe('nothing changes given', () => {
  beforeAll(async () => {
    await markAroundBackup();
    await server.kill();
  });
  afterAll(cleanUp);

  const altered = (change) => (file) => {
    copyFileSync(backup, file);
    inSqlite(file, (sqlite) => sqlite.exec(change));
  };

  test.each([
    ['no file', 'no such file', () => {}],
    ['an empty file', 'not a Robot Parts backup', (file) => writeFileSync(file, '')],
    ['a spreadsheet', 'not a database', (file) => writeFileSync(file, 'Part,Quantity\n'.repeat(100))],
    ['another program’s database', 'not a Robot Parts backup', altered('drop table kysely_migration')],
    [
      'half a backup',
      'damaged',
      (file) => writeFileSync(file, readFileSync(backup).subarray(0, statSync(backup).size / 2)),
    ],
    [
      'a backup with a hole',
      'damaged',
      (file) =>
        writeFileSync(
          file,
          readFileSync(backup).fill(0, statSync(backup).size / 2, statSync(backup).size / 2 + 8192),
        ),
    ],
    [
      'a newer version’s backup',
      'newer Robot Parts',
      altered(`insert into kysely_migration values ('999-future', '2099')`),
    ],
  ])('%s', async (name, words, make) => {
    const file = join(storage.data, name);
    make(file);
    const files = () =>
      readdirSync(storage.data).map((each) => [each, readFileSync(join(storage.data, each), 'hex')]);
    const before = files();
    expect(await restore(file)).toMatchObject(refusal(words));
    expect(files()).toEqual(before);
  });

  test('the database itself', async () => {
    expect(await restore(database)).toMatchObject(refusal('the database itself'));
  });

  test('PostgreSQL', async () => {
    const args = ['restore', backup, '--data', storage.data];
    expect(await runCli(args, { DATABASE_URL: 'postgres://unused' })).toMatchObject(refusal('pg_restore'));
  });
});
