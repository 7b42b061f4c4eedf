import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eventually } from '@/server/testing/eventually';
import { setDatabaseFull } from '@/server/testing/fullDatabase';
import { clientFor, fileForm } from '@/server/testing/people';
import { spawnCli, startProcess, withDatabase } from '@/server/testing/process';
import { startServer } from '@/server/testing/server';
import { mark, note, openShop } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';

const MEGABYTE = 1024 * 1024;
const FULL = {
  status: 507,
  body: { code: 'disk_full', message: expect.stringMatching(/disk is (too )?full/) },
};

let server, shop, part;
const health = () => clientFor(server.url).call('GET', '/health');
const send = (...writes) =>
  shop.member.call('POST', `/teams/${shop.team.id}/writes`, { sentAt: new Date().toISOString(), writes });

/** Runs a command with a 300 MB disk of its own at `folder`, holding a copy of the database beside that folder. */
const onSmallDisk = (folder) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  'mount -t tmpfs -o size=300m none "$0" && cp "$0"/../*.sqlite "$0" && exec "$@"',
  folder,
];
const canMount = spawnSync('unshare', ['--map-root-user', '--mount', 'true']).status === 0;

(canMount ? describe : describe.skip)('on a small disk', () => {
  let storage, disk;
  beforeEach(async () => {
    storage = await createStorage({ postgres: false });
    server = await startProcess(storage);
    shop = await withDatabase(storage, server, openShop);
    part = await shop.addPart();
    await server.stop();

    const data = join(storage.data, 'small');
    mkdirSync(data);
    server = await startProcess({
      data,
      port: server.port,
      env: { BACKUPS_KEPT: '0' },
      through: onSmallDisk(data),
    });
    disk = `/proc/${server.pid}/root${data}`;
  });
  afterEach(async () => {
    await server.kill();
    await storage.remove();
  });

  const freeBytes = () => statfsSync(disk).bavail * statfsSync(disk).bsize;
  const leaveFree = (megabytes) =>
    writeFileSync(join(disk, 'filler'), Buffer.alloc(freeBytes() - megabytes * MEGABYTE), { flag: 'a' });
  const upload = ({ id }) =>
    shop.mentor.call(
      'POST',
      `/parts/${id}/media/cadFile`,
      fileForm('a.step', Buffer.alloc(5 * MEGABYTE, 'ISO-10303-21;\n')),
    );

  test('uploads stop while there is room for marks, and go on once files are removed', async () => {
    expect((await health()).body).toEqual({ status: 'ok' });
    leaveFree(100);
    const parts = [];
    while (parts.length < 24) parts.push(await shop.addPart());
    const replies = await Promise.all(parts.map(upload));
    const stored = parts.filter((_, index) => replies[index].status === 200);

    expect(stored.length).toBeGreaterThan(2);
    for (const reply of replies.filter(({ status }) => status !== 200)) expect(reply).toMatchObject(FULL);
    expect(freeBytes()).toBeGreaterThan(59 * MEGABYTE);
    const bom = fileForm('a.csv', Buffer.alloc(9 * MEGABYTE, 'Name,Quantity\n'));
    expect(await shop.mentor.call('POST', `/robots/${shop.robot.id}/cad-links`, bom)).toMatchObject(FULL);
    expect(await shop.send(shop.member, mark(part.steps[0]))).toMatchObject([{ status: 200 }]);
    expect(await health()).toMatchObject({ status: 200, body: { status: 'disk_low' } });
    expect(server.output.stdout).toContain('disk is too full');

    for (const { id } of stored) await shop.mentor.delete(`/parts/${id}/media/cadFile`);
    await eventually(async () => (await upload(part)).status === 200);
  });

  test('filled by something else, it is named everywhere, and the mark lands once there is room', async () => {
    leaveFree(0);
    expect(await health()).toMatchObject({ status: 503, body: { status: 'disk_full' } });
    const write = mark(part.steps[0]);
    expect(await send(write)).toMatchObject(FULL);
    await eventually(async () => /SQLITE_FULL.*disk is full/.test(server.output.stdout));
    expect((await shop.member.get(`/parts/${part.id}`)).steps[0].status).toBe('todo');

    rmSync(join(disk, 'filler'));
    expect((await send(write)).body.results).toMatchObject([{ status: 200 }]);
    expect(await health()).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test('a backup takes the oldest one’s room, but never the latest’s or that kept for marks', async () => {
    const dailies = () =>
      readdirSync(disk)
        .filter((name) => name.startsWith('daily'))
        .sort();
    const named = (day) => `daily-2027-03-${day}.sqlite`;
    const backUpOn = (day) =>
      withDatabase({ ...storage, env: { BACKUP_DIR: disk } }, {}, ({ context }) =>
        // Stopped once it has made room: SQLite can't open a path into another process's disk.
        context.backups.takeDaily(new Date(`2027-03-${day}`), AbortSignal.abort()),
      );
    for (const day of [11, 12, 13]) writeFileSync(join(disk, named(day)), Buffer.alloc(10 * MEGABYTE));

    leaveFree(55);
    await backUpOn(14);
    expect(dailies()).toEqual([12, 13].map(named));

    leaveFree(45);
    const upgrade = withDatabase({ ...storage, env: { BACKUP_DIR: disk } }, {}, ({ context }) =>
      context.backups.takeBeforeUpgrade(new Date(), 5),
    );
    await expect(upgrade).rejects.toThrow('The disk is too full.');
    expect(dailies()).toEqual([12, 13].map(named));
  });
});

(existsSync('/dev/full') ? test : test.skip)('a log that can’t be written stops nothing', async () => {
  const storage = await createStorage({ postgres: false });
  server = await startProcess(storage);
  await server.stop();
  const args = ['serve', '--port', String(server.port), '--data', storage.data];
  const { child, ended } = spawnCli(args, { LOG_REQUESTS: 'true' }, [
    'sh',
    '-c',
    'exec "$0" "$@" >/dev/full',
  ]);
  try {
    await eventually(() => health().catch(() => child.exitCode !== null));
    for (let count = 0; count < 20; count++) expect((await health()).status).toBe(200);
  } finally {
    child.kill('SIGKILL');
    await ended;
    await storage.remove();
  }
});

describe('when the database says that it is full', () => {
  beforeAll(async () => {
    server = await startServer({ logStream: { write: (line) => log.push(line) } });
    shop = await openShop(server);
    part = await shop.addPart();
  });
  afterAll(() => server.stop());
  const log = [];

  test('the reply, the log and /health say so, and the same writes land later, once', async () => {
    const writes = Array.from({ length: 50 }, () => note(part, 'x'.repeat(500)));
    await setDatabaseFull(server, true);
    expect(await send(...writes)).toMatchObject(FULL);
    expect(log.join()).toContain('disk is full');
    expect(await health()).toMatchObject({ status: 503, body: { status: 'disk_full' } });

    await setDatabaseFull(server, false);
    await send(...writes);
    expect((await shop.member.get(`/parts/${part.id}`)).notes).toHaveLength(50);
    expect((await health()).body).toEqual({ status: 'ok' });
  });
});
