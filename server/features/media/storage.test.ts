import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import fc from 'fast-check';
import { migrate } from '@/server/core/db/migrate';
import { withOldDatabase } from '@/server/testing/oldDatabase';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { STORED_BYTES } from './allowance';
import { CHUNK_BYTES, readWhole, sweepSlice } from './contents';
import { choresDone } from './testing/chores';

let server, shop, part;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  shop = await openShop(server);
  part = await shop.addPart();
});
afterAll(() => server.stop());

const stepFile = (size) => Buffer.concat([Buffer.from('ISO-10303-21;'), randomBytes(size)], size);
const upload = (bytes, person = shop.mentor, { id } = part) =>
  person.call('POST', `/parts/${id}/media/cadFile`, fileForm('a.step', bytes));
const store = async (bytes) => (await upload(bytes)).body.cadFileKey;
const chunksOf = (db, id) =>
  db.selectFrom('mediaChunks').select('position').where('contentsId', '=', id).execute();
const signedIn = () => ({ authorization: `Bearer ${shop.member.token}` });

describe('downloads', () => {
  async function ask(key, range, method = 'GET') {
    const reply = await fetch(`${server.url}/media/${key}`, { method, headers: { ...signedIn(), range } });
    const { status, headers } = reply;
    return {
      status,
      headers,
      range: headers.get('content-range'),
      bytes: Buffer.from(await reply.arrayBuffer()),
    };
  }

  test('any range gives just those bytes', async () => {
    const file = stepFile(2 * CHUNK_BYTES + 7);
    const key = await store(file);
    const nearAnEdge = fc
      .tuple(fc.nat(2), fc.integer({ min: -2, max: 6 }))
      .map(([chunk, off]) => Math.max(0, chunk * CHUNK_BYTES + off));
    const property = fc.asyncProperty(nearAnEdge, nearAnEdge, async (...ends) => {
      const [first, last] = ends.sort((a, b) => a - b);
      const { status, range, bytes } = await ask(key, `bytes=${first}-${last}`);
      expect([status, range]).toEqual([206, `bytes ${first}-${last}/${file.length}`]);
      expect(bytes.equals(file.subarray(first, last + 1))).toBe(true);
    });
    await fc.assert(property, { seed: 19, numRuns: 40 });
  });

  test.each([
    ['bytes=90-', 206, 'bytes 90-99/100', 10],
    ['bytes=-5', 206, 'bytes 95-99/100', 5],
    ['bytes=-500', 206, 'bytes 0-99/100', 100],
    ['bytes=50-5000', 206, 'bytes 50-99/100', 50],
    ['bytes=0-1,5-6', 200, null, 100],
    ['bytes=9-3', 200, null, 100],
    ['bytes=100-', 416, 'bytes */100', expect.any(Number)],
  ])('%s gets %i', async (header, ...expected) => {
    const { status, range, bytes } = await ask(await store(stepFile(100)), header);
    expect([status, range, bytes.length]).toEqual(expected);
  });

  test('HEAD gives the size', async () => {
    const { headers } = await ask(await store(stepFile(100)), '', 'HEAD');
    expect(headers.get('content-length')).toBe('100');
  });

  test('a stalled download is not read ahead: its file, removed meanwhile, is cut short', async () => {
    const key = await store(stepFile(25 * 1024 * 1024));
    const [stalled] = await once(get(`${server.url}/media/${key}`, { headers: signedIn() }), 'response');
    await shop.mentor.delete(`/parts/${part.id}/media/cadFile`);
    await choresDone(server);
    await expect(stalled.toArray()).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});

test('deleting a robot leaves its files’ bytes to the sweep, which spares the rest', async () => {
  const { db } = server.context;
  const key = await store(stepFile(9 * CHUNK_BYTES));
  const other = await openShop(server);
  const kept = (await upload(stepFile(100), other.mentor, await other.addPart())).body.cadFileKey;

  await db.transaction().execute(async (tx) => {
    await tx.deleteFrom('robots').where('id', '=', shop.robot.id).execute();
    expect(await chunksOf(tx, key)).toHaveLength(9);
  });
  expect((await shop.member.call('GET', `/media/${key}`)).status).toBe(404);
  while (await sweepSlice(db));
  expect([await chunksOf(db, key), await chunksOf(db, kept)]).toEqual([[], [{ position: 0 }]]);
});

describe('limits', () => {
  async function pretendStored(bytes, owners) {
    for (let left = bytes; left > 0; left -= 2 ** 30) {
      const file = { id: randomUUID(), contentType: 'model/step', size: Math.min(left, 2 ** 30), ...owners };
      await server.context.db.insertInto('media').values(file).execute();
    }
  }

  test('a team at its limit can replace a file but not add to it, and loses nothing', async () => {
    await pretendStored(STORED_BYTES.team - 100, { teamId: shop.team.id });
    await store(stepFile(100));
    const key = await store(stepFile(100));
    expect(await upload(stepFile(101))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('This team’s files have reached the limit of 5 GB.') },
    });
    expect(await shop.member.get(`/media/${key}`)).toHaveLength(100);
  });

  test('an account’s uploads to other teams count against it, and against nobody else', async () => {
    const { team } = await openShop(server);
    await pretendStored(STORED_BYTES.account - 100, { teamId: team.id, uploadedBy: shop.mentor.id });
    expect((await upload(stepFile(100))).status).toBe(200);
    expect((await upload(stepFile(20), shop.mentor, await shop.addPart())).body.message).toMatch(
      /^Your uploads.* 10 GB/,
    );
    expect((await upload(stepFile(101), shop.admin)).status).toBe(200);
  });
});

test('files stored by 0.1.0 are kept byte for byte, and its drawings wait to be drawn', () =>
  withOldDatabase('006-refusal-causes', async ({ db, insert }) => {
    const [teamId, at] = ['team', new Date(0).toISOString()];
    const files = { drawing: randomBytes(2 * CHUNK_BYTES + 1), model: randomBytes(CHUNK_BYTES) };
    await insert('robots', { id: 'robot', teamId, name: 'Robot', season: 2026, active: 1, createdAt: at });
    for (const [id, bytes] of Object.entries(files))
      await insert('media', { id, teamId, contentType: 'x', bytes });
    await insert('parts', {
      ...{ id: 'part', teamId, robotId: 'robot', subsystemId: 's', subsystemIds: '["s"]', name: 'Plate' },
      ...{ partNumber: 'A', partNumberKey: 'a', quantity: 1, classification: 'custom', priority: 3 },
      ...{ drawingKey: 'drawing', cadFileKey: 'model', createdAt: at, updatedAt: at },
    });

    await migrate(db);
    const media = await db.selectFrom('media').selectAll().orderBy('id').execute();
    expect(media).toMatchObject([
      { id: 'drawing', partId: 'part', undrawnSince: at },
      { id: 'model', partId: 'part', undrawnSince: null },
    ]);
    for (const file of media) expect((await readWhole(db, file)).equals(files[file.id])).toBe(true);
  }));
