import { CALL_BUDGET } from '@/domain/cad/cadLinks';
import { LIMITS } from '@/domain/common/limits';
import { eventually } from '@/server/testing/eventually';
import { fileForm } from '@/server/testing/people';
import { assembly, AT_HOME, DOCUMENT, lengthOf, part, shaft, tabId, tabUrl } from '../testing/assemblies';
import { openCloudShop } from '../testing/cloudShop';
import { KEY, PNG } from '../testing/standIn';

let standIn, server, shop, robot, close, link, plate;

const model = (microversion) => [
  part('Plate', { partId: 'R/+D', configuration: 'Length=0.5 meter', microversion }),
  assembly('Swerve module', []),
];

beforeEach(async () => {
  ({ standIn, server, shop, robot, close } = await openCloudShop());
  standIn.setAssembly(1, model('first'));
  link = await robot.linkTab(1);
  plate = await robot.part('Plate');
  standIn.calls.length = 0;
});
afterEach(() => close());

const open = (kind, { id } = plate) => shop.member.post(`/parts/${id}/cad-media/${kind}`);
const download = async (kind) =>
  (await shop.member.get(`/media/${(await open(kind))[`${kind}Key`]}`)).toString('latin1');
const setDrawing = (url) => shop.mentor.put(`/parts/${plate.id}/drawing-url`, { url });
const upload = (kind, contents) =>
  shop.mentor.post(`/parts/${plate.id}/media/${kind}`, fileForm('file', contents));

test('a thumbnail is fetched once, however many people open the part', async () => {
  await Promise.all([open('thumbnail'), open('thumbnail')]);
  await robot.sync(link);
  expect(await download('thumbnail')).toBe(PNG.toString('latin1'));
  expect(standIn.calls).toMatchObject([
    {
      path: expect.stringContaining('/partid/R%2F%2BD/'),
      query: { configuration: 'Length=0.5 meter', linkDocumentId: DOCUMENT },
    },
    { path: expect.stringMatching(/bom$/) },
  ]);
});

test('a thumbnail is fetched when its part is assigned, and no other is', async () => {
  await shop.admin.patch(`/parts/${plate.id}`, { steps: [{ name: 'Cut', assigneeId: shop.member.id }] });
  await eventually(async () => (await robot.part('Plate')).thumbnailKey);
  expect(standIn.calls).toHaveLength(1);
});

test('a STEP file is exported, polled for, followed through a redirect, unzipped and kept', async () => {
  standIn.exportsAtOnce = false;
  expect(await download('cadFile')).toBe('ISO-10303-21; R/+D export 0');
  await download('cadFile');
  expect(standIn.calls).toHaveLength(4);
  expect(standIn.calls[0].body).toMatchObject({ formatName: 'STEP', configuration: 'Length=0.5 meter' });
});

test('an assembly that is one part has its files too', async () => {
  const module = await robot.part('Swerve module');
  await open('thumbnail', module);
  expect(await open('cadFile', module)).toMatchObject({
    thumbnailKey: expect.any(String),
    cadFileKey: expect.any(String),
  });
});

const outdated = async () => (await robot.part('Plate')).outdatedFiles;

test('a file that may be out of date is kept, and says so until its replacement has arrived', async () => {
  await setDrawing(tabUrl(5));
  const first = await download('cadFile');
  await open('drawing');
  const { thumbnailKey, cadFileKey, drawingKey } = await open('thumbnail');
  standIn.setAssembly(1, model('second'));
  await robot.sync(link);
  const kept = { thumbnailKey, cadFileKey, drawingKey, outdatedFiles: ['cadFile', 'thumbnail'] };
  expect(await robot.part('Plate')).toMatchObject(kept);

  standIn.interceptNext((response) => response.writeHead(500).end());
  await expect(open('cadFile')).rejects.toThrow(/error 500/);
  expect(await robot.part('Plate')).toMatchObject(kept);
  await robot.sync(link);
  expect(await download('cadFile')).not.toBe(first);
  expect(await outdated()).toEqual(['thumbnail']);
  expect(await open('thumbnail')).toMatchObject({ outdatedFiles: [] });
});

test('a changed drawing link outdates its file, and no link removes it', async () => {
  await setDrawing(tabUrl(5));
  const { drawingKey } = await open('drawing');
  expect(await setDrawing(tabUrl(6))).toMatchObject({ drawingKey, outdatedFiles: ['drawing'] });
  await robot.sync(link);
  expect(await download('drawing')).toContain(tabId(6));
  expect(await setDrawing(null)).toMatchObject({ drawingKey: null, outdatedFiles: [] });
});

test('a sync notices a revised drawing, with one more call for all of a document’s', async () => {
  const module = await robot.part('Swerve module');
  await shop.mentor.put(`/parts/${module.id}/drawing-url`, { url: tabUrl(6) });
  await setDrawing(tabUrl(5));
  await open('drawing', module);
  expect(await download('drawing')).toContain('revision 1');
  standIn.reviseDrawing(5);
  standIn.calls.length = 0;
  await robot.sync(link);
  expect(standIn.calls).toHaveLength(2);
  expect([await outdated(), (await robot.part(module.name)).outdatedFiles]).toEqual([['drawing'], []]);

  standIn.interceptNext(() => {});
  standIn.interceptNext((response) => response.writeHead(503).end());
  expect([(await robot.sync(link)).lastSyncStatus, await outdated()]).toEqual(['ok', ['drawing']]);
  expect([await download('drawing'), await outdated()]).toEqual([expect.stringContaining('revision 2'), []]);
});

test('files are asked for in a part’s real configuration, from whichever document holds it', async () => {
  standIn.setAssembly(1, [...model('first'), shaft([1.9375]), part('Rail', { source: AT_HOME })]);
  await robot.sync(link);
  standIn.calls.length = 0;
  await open('cadFile', await robot.part('1/2" Hex (1.938" L)'));
  expect(standIn.calls[0].body.configuration).toBe(lengthOf(1.9375));
  const rail = await robot.part('Rail');
  await open('thumbnail', rail);
  expect(await open('cadFile', rail)).toMatchObject({
    thumbnailKey: expect.any(String),
    cadFileKey: expect.any(String),
  });
});

test('calls are counted as Onshape counts them', async () => {
  await open('cadFile');
  standIn.interceptNext((response) => response.writeHead(500).end());
  await robot.sync(link);
  // The link's first sync, then the export's start, redirect and download.
  expect(standIn.billed).toBe(4);
  expect((await shop.admin.get(`/teams/${shop.team.id}/cad-key`)).callsThisYear).toBe(4);
});

test('a sync that succeeds ends the wait after a refusal', async () => {
  standIn.interceptNext((response) => response.writeHead(402).end());
  await expect(open('thumbnail')).rejects.toThrow(/used up/);
  await robot.sync(link);
  expect((await open('thumbnail')).thumbnailKey).not.toBeNull();
});

test('an uploaded file wins over one that was fetched, is on its way, or has changed', async () => {
  await open('cadFile');
  await upload('cadFile', 'ISO-10303-21; ours');
  await setDrawing(tabUrl(5));
  const { arrived, release } = standIn.holdNext();
  const fetching = open('drawing');
  await arrived;
  await upload('drawing', '%PDF-ours');
  release();
  await fetching;
  await setDrawing(tabUrl(6));
  standIn.setAssembly(1, model('second'));
  await robot.sync(link);
  expect([await download('cadFile'), await download('drawing')]).toEqual(['ISO-10303-21; ours', '%PDF-ours']);
});

test('a file whose link changed on its way is not kept', async () => {
  await setDrawing(tabUrl(5));
  const { arrived, release } = standIn.holdNext();
  const fetching = open('drawing');
  await arrived;
  await setDrawing(tabUrl(6));
  release();
  await expect(fetching).rejects.toThrow(/changed in CAD/);
  expect(await download('drawing')).toContain(tabId(6));
});

const failNextExport = () =>
  standIn.interceptNext((response) =>
    response.end(JSON.stringify({ id: '0', requestState: 'FAILED', failureReason: 'Empty part' })),
  );

test.each([
  ['a day has passed', () => server.advanceClock(24 * 3_600_000)],
  ['a new key is entered', () => robot.saveKey()],
  [
    'the model changes',
    () => {
      standIn.setAssembly(1, model('second'));
      return robot.sync(link);
    },
  ],
])('a failed export says why, and costs no more calls until %s', async (_, change) => {
  failNextExport();
  await expect(open('cadFile')).rejects.toThrow(/Empty part/);
  await expect(open('cadFile')).rejects.toThrow(/Empty part.*24 hours/);
  expect(standIn.calls).toHaveLength(1);
  await change();
  expect((await open('cadFile')).cadFileKey).not.toBeNull();
});

test('passing trouble holds one file back for five minutes', async () => {
  await setDrawing(tabUrl(5));
  standIn.interceptNext((response) => response.writeHead(500).end());
  await expect(open('drawing')).rejects.toThrow(/error 500/);
  await expect(open('drawing')).rejects.toThrow(/5 minutes/);
  expect((await open('cadFile')).cadFileKey).not.toBeNull();
  server.advanceClock(5 * 60_000);
  expect((await open('drawing')).drawingKey).not.toBeNull();
});

test.each([
  [402, '24 hours', 24 * 3_600_000],
  [429, '2 minutes', 120_000],
])('files wait out a %i', async (status, wait, waitMs) => {
  await setDrawing(tabUrl(5));
  standIn.interceptNext((response) => response.writeHead(status, { 'retry-after': '120' }).end());
  await expect(open('cadFile')).rejects.toThrow('cad_failed');
  await expect(open('drawing')).rejects.toThrow(`Try again in ${wait}`);
  expect(standIn.calls).toHaveLength(1);
  server.advanceClock(waitMs);
  expect((await open('cadFile')).cadFileKey).not.toBeNull();
});

test('an oversized file names the limit', async () => {
  standIn.interceptNext(() => {});
  standIn.interceptNext((response) => response.end(Buffer.alloc(LIMITS.mediaBytes + 1)));
  await expect(open('cadFile')).rejects.toThrow(/25 MB/);
});

test('thumbnails wait out a 429, and one that failed waits a day', async () => {
  standIn.interceptNext((response) => response.writeHead(429, { 'retry-after': '600' }).end());
  await expect(open('thumbnail')).rejects.toThrow(/10 minutes/);
  const module = await robot.part('Swerve module');
  expect((await open('thumbnail', module)).thumbnailKey).toBeNull();
  server.advanceClock(601_000);
  expect((await open('thumbnail', module)).thumbnailKey).not.toBeNull();
  expect((await open('thumbnail')).thumbnailKey).toBeNull();
  server.advanceClock(24 * 3_600_000);
  expect((await open('thumbnail')).thumbnailKey).not.toBeNull();
});

test('thumbnails stop first, then files, and syncs go on', async () => {
  const spend = (calls) => server.context.db.updateTable('cadCalls').set({ calls }).execute();
  await spend(CALL_BUDGET.thumbnail);
  expect((await open('thumbnail')).thumbnailKey).toBeNull();
  expect((await open('cadFile')).cadFileKey).not.toBeNull();
  await spend(CALL_BUDGET.files);
  await setDrawing(tabUrl(5));
  await expect(open('drawing')).rejects.toThrow(/kept for syncing/);
  expect((await robot.sync(link)).lastSyncStatus).toBe('ok');
});

test.each([
  [
    'another key is entered',
    () => robot.saveKey({ ...KEY, accessKey: 'another' }).then(() => robot.saveKey()),
  ],
  ['a sync succeeds past a free plan’s allowance', () => robot.sync(link)],
])('the budget stops files no longer once %s', async (_, lift) => {
  await server.context.db.updateTable('cadCalls').set({ calls: CALL_BUDGET.yearly }).execute();
  await robot.saveKey();
  await expect(open('cadFile')).rejects.toThrow(/kept for syncing/);
  await lift();
  expect((await open('cadFile')).cadFileKey).not.toBeNull();
});

test('only mentors set a drawing link, and only to Onshape', async () => {
  expect((await shop.member.call('PUT', `/parts/${plate.id}/drawing-url`, { url: null })).status).toBe(403);
  await expect(setDrawing('the blue binder')).rejects.toThrow(/copy the whole address/);
  await setDrawing(tabUrl(5));
  expect((await setDrawing(null)).drawingUrl).toBeNull();
});
