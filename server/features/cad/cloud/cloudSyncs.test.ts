import { eventually } from '@/server/testing/eventually';
import { clientFor } from '@/server/testing/people';
import { startProcess, withDatabase } from '@/server/testing/process';
import { mark, openShop } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';
import { bomOf, DOCUMENT, item, part, tabId, tabUrl, twelveParts, WORKSPACE } from '../testing/assemblies';
import { openCloudShop } from '../testing/cloudShop';
import { robotOf } from '../testing/robot';
import { KEY, startStandIn } from '../testing/standIn';
import { LEASE_MS } from './cloudSyncs';

let standIn, server, shop, robot, close;
beforeEach(async () => void ({ standIn, server, shop, robot, close } = await openCloudShop()));
afterEach(() => close());

const keyPath = () => `/teams/${shop.team.id}/cad-key`;

test('a sync of 243 parts is one signed call, however often it is asked for while it runs', async () => {
  standIn.setAssembly(
    1,
    Array.from({ length: 243 }, (_, index) => part(`Plate ${index}`)),
  );
  const { release } = standIn.holdNext();
  const url = `${tabUrl(1)}?configuration=Size%3DBig%3BSide%3DLeft&renderMode=0`;
  const link = await shop.admin.post(robot.linksPath, { url });
  expect(link).toMatchObject({
    lastSyncStatus: 'running',
    documentId: DOCUMENT,
    workspaceId: WORKSPACE,
    elementId: tabId(1),
  });
  await shop.mentor.post(`/cad-links/${link.id}/sync`);
  expect((await shop.admin.post(robot.linksPath, { url })).id).toBe(link.id);
  release();

  expect(await robot.settled(link)).toMatchObject({
    kind: 'cloud',
    name: 'Robot',
    lastSyncStatus: 'ok',
    partCount: 243,
  });
  expect((await robot.parts()).filter((one) => one.inCloudCad)).toHaveLength(243);
  expect(standIn.calls.map(({ query }) => [query.configuration, query.renderMode])).toEqual([
    ['Size=Big;Side=Left', undefined],
  ]);
  expect((await shop.admin.get(keyPath())).callsThisYear).toBe(1);
});

const status =
  (code, headers = {}) =>
  (response) =>
    response.writeHead(code, headers).end();

test.each([
  ['401', status(401), /refused the API key. Enter it again/],
  ['402', status(402), /used up its API calls.*upload the file/],
  ['403', status(403), /Share it/],
  ['404', status(404), /paste its link again/],
  ['429', status(429, { 'retry-after': '150' }), /Try again in 3 minutes/],
  ['502', status(502), /error 502\). Try again/],
  [
    'a dropped connection',
    (response) =>
      response.writeHead(200, { 'content-length': 9999 }).write('{"rows":[', () => response.destroy()),
    /cut off.*Try again/,
  ],
  ['a cut-off body', (response) => response.end('{"rows":[{"inde'), /cut off.*Try again/],
  ['an empty BOM', (response) => response.end(JSON.stringify(bomOf([]))), /no parts.*right assembly/],
])('%s says what to do, changes no part, and can be rerun', async (_, respond, message) => {
  const link = await robot.linkTab(1);
  const before = await robot.parts();
  standIn.interceptNext(respond);
  expect(await robot.sync(link)).toMatchObject({
    lastSyncStatus: 'error',
    lastSyncError: expect.stringMatching(message),
  });
  expect([await robot.parts(), standIn.calls.length]).toEqual([before, 2]);
  expect(await robot.sync(link)).toMatchObject({ lastSyncStatus: 'ok', lastSyncError: null });
});

describe('the key', () => {
  test('is encrypted at rest, never sent back, and closed to members', async () => {
    const seen = JSON.stringify([
      await server.context.db.selectFrom('cadKeys').selectAll().execute(),
      await robot.saveKey(),
      await shop.admin.get(keyPath()),
      await shop.admin.get(`/teams/${shop.team.id}/changes`),
    ]);
    expect(seen).not.toMatch(new RegExp(`${KEY.accessKey}|${KEY.secretKey}`));
    for (const method of ['GET', 'PUT', 'DELETE'])
      expect((await shop.member.call(method, keyPath())).status).toBe(403);
  });

  test('must be the right one', async () => {
    await robot.saveKey({ ...KEY, secretKey: 'mistyped' });
    expect((await robot.linkTab(1)).lastSyncError).toMatch(/refused the API key/);
  });

  test('is asked for when there is none, or the server’s secret has changed', async () => {
    server.context.settings.secretKey = Buffer.alloc(32);
    await expect(robot.linkTab(1)).rejects.toThrow(/Enter the key again/);
    await shop.admin.delete(keyPath());
    await expect(robot.linkTab(1)).rejects.toThrow(/has no Onshape API key/);
    expect([await robot.links(), standIn.calls]).toEqual([[], []]);
  });

  test('goes nowhere else, by a pasted link or by a redirect', async () => {
    const other = await startStandIn();
    const pasted = await shop.admin.call('POST', robot.linksPath, {
      url: tabUrl(1).replace('https://cad.onshape.com', other.url),
    });
    standIn.interceptNext(status(307, { location: `${other.url}/bom` }));
    const link = await robot.linkTab(1);
    await other.stop();
    expect(pasted).toMatchObject({ status: 422, body: { field: 'url' } });
    expect([link.lastSyncError, other.calls]).toEqual([expect.stringContaining('outside onshape.com'), []]);
  });
});

describe('moving from a file to the cloud doubles nothing', () => {
  let file, started;
  beforeEach(async () => {
    const twins = [part('Part 1', { partId: 'A' }), part('Part 1', { partId: 'B' })];
    standIn.setAssembly(1, [...twelveParts(), ...twins]);
    const rows = twelveParts().flatMap(({ children }) =>
      children.map((one) => `${one.name},${one.partNumber},1`),
    );
    file = await robot.upload(['Name,Part number,Qty', ...rows, 'Part 1,,1', 'Part 1,,1'].join('\n'));
    started = await shop.admin.patch(`/parts/${(await robot.part('Intake plate')).id}`, {
      steps: [{ name: 'Cut' }],
    });
    await shop.send(shop.member, mark(started.steps[0]));
  });

  async function expectOneCloudRobot() {
    expect(await robot.links()).toMatchObject([{ kind: 'cloud', lastSyncStatus: 'ok' }]);
    expect(await robot.parts()).toMatchObject(
      Array(14).fill({ quantity: 1, inCloudCad: true, removedFromCad: false }),
    );
    expect(await robot.part('Intake plate')).toMatchObject({ id: started.id, status: 'done' });
  }

  test('when the file link is given the address', async () => {
    expect(await robot.sync(file, { url: tabUrl(2) })).toMatchObject({
      kind: 'file',
      lastSyncStatus: 'error',
    });
    await robot.sync(file, { url: tabUrl(1) });
    await expectOneCloudRobot();
  });

  test('when a new link is added, which asks first', async () => {
    const before = await robot.parts();
    const link = await robot.linkTab(1);
    expect([link.matchesLinkId, await robot.parts()]).toEqual([file.id, before]);
    await robot.sync(link, {}, '?ifMatching=replace');
    await expectOneCloudRobot();
  });
});

test('a hanging sync can be cancelled, which hangs up its call and changes no part', async () => {
  const link = await robot.linkTab(1);
  const before = await robot.parts();
  standIn.setAssembly(1, twelveParts('Intake plate'));
  const { arrived } = standIn.holdNext();
  await shop.admin.post(`/cad-links/${link.id}/sync`);
  await arrived;
  const cancelled = await shop.mentor.delete(`/cad-links/${link.id}/sync`);
  expect(cancelled).toMatchObject({
    lastSyncStatus: 'error',
    lastSyncError: expect.stringMatching(/cancelled/),
  });
  await eventually(() => standIn.hungUp);
  expect([await robot.parts(), await robot.links()]).toEqual([before, [cancelled]]);

  const synced = await robot.sync(link);
  expect(synced.lastSyncParts).toMatchObject({ added: [], changed: [], removed: [{ name: 'Intake plate' }] });
  expect(await shop.mentor.delete(`/cad-links/${link.id}/sync`)).toEqual(synced);
});

describe('a sync that would remove most of a link’s parts', () => {
  let link, before;
  const [intake] = twelveParts();
  beforeEach(async () => {
    link = await robot.linkTab(1);
    before = await robot.parts();
    standIn.setAssembly(2, [intake], 'Intake');
    expect(await robot.sync(link, { url: tabUrl(2) })).toMatchObject({
      wouldRemove: 8,
      elementId: tabId(1),
      lastSyncError: expect.stringMatching(/remove 8 of the 12 parts.*“(Shooter|Climber) /),
    });
  });

  test('changes nothing until it is confirmed', async () => {
    expect(await robot.parts()).toEqual(before);
    expect(await robot.sync(link, {}, '?removeMost=true')).toMatchObject({
      wouldRemove: null,
      elementId: tabId(2),
      lastSyncResult: { removed: 8 },
    });
  });

  test('asks again if it would by then remove more', async () => {
    standIn.setAssembly(2, [part('Other')]);
    expect(await robot.sync(link, {}, '?removeMost=true')).toMatchObject({ wouldRemove: 12 });
    expect(await robot.parts()).toEqual(before);
  });

  test('can be cancelled, which keeps the old address', async () => {
    expect(await shop.admin.delete(`/cad-links/${link.id}/sync`)).toMatchObject({ wouldRemove: null });
    expect(await robot.sync(link)).toMatchObject({ elementId: tabId(1), lastSyncResult: { removed: 0 } });
  });
});

test('an assembly can be previewed, which links nothing', async () => {
  standIn.setAssembly(1, [...twelveParts(), item('Grease', 0.5)]);
  const preview = await shop.admin.post(`${robot.linksPath}?preview=true`, { url: tabUrl(1) });
  expect([preview.added.length, await robot.links(), await robot.parts()]).toEqual([13, [], []]);
  expect(await robot.linkTab(1)).toMatchObject({ lastSyncStatus: 'ok', partCount: 13 });
  expect(await robot.part('Grease')).toMatchObject({ inCloudCad: false });
});

test('a sync that is overtaken by an upload imports nothing', async () => {
  const { arrived, release } = standIn.holdNext();
  const link = await shop.admin.post(robot.linksPath, { url: tabUrl(1) });
  await arrived;
  await robot.replace(link, 'Name,Qty\nPlate,1');
  const { cursor } = await shop.admin.get(`/teams/${shop.team.id}/changes`);
  release();
  await eventually(async () => (await shop.admin.get(`/teams/${shop.team.id}/changes`)).cursor !== cursor);
  expect([await robot.links(), await robot.parts()]).toMatchObject([[{ kind: 'file' }], [{ name: 'Plate' }]]);
});

test.each(['stop', 'kill'])(
  'a sync cut off by a %s ends as an error in the next process, and can be rerun',
  async (end) => {
    const storage = { ...(await createStorage()), env: { ONSHAPE_STAND_IN_URL: standIn.url } };
    const first = await startProcess(storage);
    // On SQLite, the next process can start only once this one has ended.
    let second = storage.databaseUrl ? await startProcess(storage) : first;
    try {
      const team = await withDatabase(storage, first, openShop);
      await robotOf(team).saveKey();
      const { arrived } = standIn.holdNext();
      const link = await team.admin.post(robotOf(team).linksPath, { url: tabUrl(1) });
      await arrived;
      await clientFor(second.url, team.admin.token).post(`/cad-links/${link.id}/sync`);
      expect((await first[end]()).stderr).toBe('');
      if (second === first) second = await startProcess(storage);
      const survivor = robotOf({ ...team, admin: clientFor(second.url, team.admin.token) });

      // Stands for the lease running out.
      const leaseUntil = new Date(Date.now() - LEASE_MS).toISOString();
      await withDatabase(storage, second, ({ context }) =>
        context.db.updateTable('cadLinks').set({ leaseUntil }).where('syncId', 'is not', null).execute(),
      );
      expect((await survivor.settled(link)).lastSyncError).toMatch(/restarted/);
      expect([await survivor.parts(), standIn.calls.length]).toEqual([[], 1]);
      expect(await survivor.sync(link)).toMatchObject({ lastSyncStatus: 'ok', partCount: 12 });
    } finally {
      await Promise.all([first.kill(), second.stop()]);
      await storage.remove();
    }
  },
);

test('a slow sync keeps its link by renewing the lease', async () => {
  const { arrived, release } = standIn.holdNext();
  const link = await shop.admin.post(robot.linksPath, { url: tabUrl(1) });
  await arrived;
  server.advanceClock(LEASE_MS);
  await eventually(async () => {
    const { leaseUntil } = await server.context.db.selectFrom('cadLinks').selectAll().executeTakeFirst();
    return leaseUntil > server.context.now().toISOString();
  });
  release();
  expect((await robot.settled(link)).lastSyncStatus).toBe('ok');
});
