import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFileIn } from '@/server/cli/dataFolder';
import { eventually } from '@/server/testing/eventually';
import { clientFor, signUp } from '@/server/testing/people';
import { runCli, startProcess, withDatabase } from '@/server/testing/process';
import { createStorage } from '@/server/testing/storage';
import { countMigrations, migrate, MIGRATION_NAMES } from '../db/migrate';
import { openSqlite } from '../db/sqlite';

let storage, server, folder;
beforeEach(async () => {
  storage = await createStorage({ postgres: false });
  folder = join(storage.data, 'backups');
});
afterEach(async () => {
  await server?.kill();
  await storage.remove();
});

const names = () => (existsSync(folder) ? readdirSync(folder).sort() : []);
const daily = (day) => `daily-2027-03-${day}.sqlite`;

function plant(...files) {
  mkdirSync(folder, { recursive: true });
  for (const name of files) writeFileSync(join(folder, name), '');
}

async function signUpAndStop() {
  server = await startProcess(storage);
  return signUp(server, 'Ada Admin').finally(server.stop);
}

const backUpOn = (days, { env = {}, stopping = new AbortController().signal } = {}) =>
  withDatabase({ ...storage, env }, {}, async ({ context }) => {
    for (const day of days) await context.backups?.takeDaily(new Date(`2027-03-${day}T12:00Z`), stopping);
  });

describe('the daily backup', () => {
  test.each([
    ['by default', 'backups', false],
    ['into BACKUP_DIR', 'elsewhere/deep', true],
  ])('is taken %s, and restores', async (_name, path, isSet) => {
    const ada = await signUpAndStop();
    folder = join(storage.data, path);
    server = await startProcess({ ...storage, port: server.port, env: { BACKUP_DIR: isSet ? folder : '' } });
    await eventually(async () => /^daily-[\d-]+\.sqlite$/.test(names().join()));
    await server.stop();

    const [file, data] = [join(folder, names()[0]), join(storage.data, 'new')];
    if (process.platform !== 'win32') expect(statSync(file).mode & 0o777).toBe(0o600);
    await runCli(['restore', file, '--data', data]);
    server = await startProcess({ data, port: server.port });
    expect((await ada.call('GET', '/teams')).status).toBe(200);
  });

  test('keeps 7, and an upgrade’s for 30 days, and leaves other files alone', async () => {
    await signUpAndStop();
    const spared = ['daily-2099-01-01.sqlite', 'mine.sqlite', 'upgrade-2027-02-20-from-9.sqlite'];
    plant(...spared, 'upgrade-2027-02-10-from-5.sqlite', 'daily-2027-03-01.sqlite.99.partial');
    await backUpOn([11, 12, 13, 14, 15, 16, 17, 18, 19]);
    expect(names()).toEqual([...[13, 14, 15, 16, 17, 18, 19].map(daily), ...spared]);
  });

  test('is taken once a day, and follows BACKUPS_KEPT', async () => {
    await signUpAndStop();
    plant(...[11, 12, 13].map(daily));
    await backUpOn([13], { env: { BACKUPS_KEPT: '2' } });
    await backUpOn([14], { env: { BACKUPS_KEPT: '0' } });
    expect(names()).toEqual([12, 13].map(daily));
    expect(statSync(join(folder, daily(13))).size).toBe(0);
  });

  test('cut short by a stop leaves no file, and costs no older one', async () => {
    await signUpAndStop();
    plant(daily(11));
    await backUpOn([12], { env: { BACKUPS_KEPT: '1' }, stopping: AbortSignal.abort() });
    expect(names()).toEqual([daily(11)]);
  });

  test('that fails is named in the log and at /health, and the server goes on', async () => {
    await signUpAndStop();
    writeFileSync(folder, '');
    server = await startProcess(storage);
    await eventually(async () => server.output.stdout.includes('Can’t take the daily backup in'));
    expect(await clientFor(server.url).get('/health')).toMatchObject({ status: 'backup_failed' });
  });
});

describe('an upgrade', () => {
  const inFile = (file, work) => {
    const db = openSqlite(file);
    return work(db).finally(() => db.destroy());
  };
  beforeEach(() => inFile(databaseFileIn(storage.data), (db) => migrate(db, '005-inventory')));

  test('first backs the database up as it was, once', async () => {
    for (let start = 0; start < 2; start++) await (await startProcess(storage)).stop();
    expect(names()).toEqual([expect.stringMatching(/^upgrade-[\d-]+-from-5\.sqlite$/)]);
    expect(await inFile(join(folder, names()[0]), countMigrations)).toBe(5);
    expect(await inFile(databaseFileIn(storage.data), countMigrations)).toBe(MIGRATION_NAMES.length);
  });

  test('that can’t be backed up changes nothing, unless told to go without', async () => {
    writeFileSync(folder, '');
    await expect(startProcess(storage)).rejects.toThrow(/before upgrading it.*BACKUPS_KEPT=0/);
    expect(await inFile(databaseFileIn(storage.data), countMigrations)).toBe(5);

    rmSync(folder);
    server = await startProcess({ ...storage, env: { BACKUPS_KEPT: '0' } });
    expect(names()).toEqual([]);
  });
});
