import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { RELEASE } from '@/domain/common/release';
import { clientFor, fileForm } from '@/server/testing/people';
import { startProcess } from '@/server/testing/process';
import { createStorage } from '@/server/testing/storage';
import { runDevice } from './testing/runDevice';

const releases = readdirSync(__dirname).filter((name) => /^\d/.test(name));

test('this release has saved its formats', () => expect(releases).toContain(RELEASE));

test.each(releases)('the database and the device queue that %s saved open whole', async (release) => {
  const read = (file) => readFileSync(join(__dirname, release, file));
  const { email, password, teamId, partId, itemId, queue, records } = JSON.parse(String(read('saved.json')));
  const storage = await createStorage({ postgres: false });
  writeFileSync(join(storage.data, 'robot-parts.sqlite'), gunzipSync(read('robot-parts.sqlite.gz')));
  const server = await startProcess(storage);
  try {
    const session = await clientFor(server.url).post('/auth/login', { email, password });
    const mentor = clientFor(server.url, session.token);
    expect(await mentor.get(`/teams/${teamId}/changes`)).toMatchObject(records);

    expect(queue).toHaveLength(4);
    const device = { url: server.url, token: session.token, userId: session.user.id, teamId };
    // The first fetches the copy that settles the queue, which then goes before the second.
    const refreshTwice = (sync) => sync.refresh().then(() => sync.refresh());
    expect((await runDevice(device, { queue }, refreshTwice)).queue).toEqual([]);
    const { steps, drawingKey, drawingVersion } = await mentor.get(`/parts/${partId}`);
    expect(steps).toMatchObject([
      { status: 'done', made: 1 },
      { status: 'done', made: 1 },
      { status: 'todo', undoCount: 1 },
    ]);
    expect(String(await mentor.get(`/media/${drawingKey}`))).toBe('%PDF-1.4 plate');
    const sameDrawing = fileForm('plate.pdf', '%PDF-1.4 plate');
    expect(await mentor.post(`/parts/${partId}/media/drawing`, sameDrawing)).toMatchObject({
      drawingVersion,
    });
    const { items } = await mentor.get(`/teams/${teamId}/inventory`);
    expect(items.find(({ id }) => id === itemId)).toMatchObject({ onHand: 8, reserved: 3 });
  } finally {
    await server.kill();
    await storage.remove();
  }
});

test.each(releases)(
  'the copy and the queue that %s saved open with no signal, and take a mark',
  async (release) => {
    const saved = JSON.parse(readFileSync(join(__dirname, release, 'saved.json'), 'utf8'));
    const { steps } = saved.records.parts.find(({ id }) => id === saved.partId);
    const { state, queue } = await runDevice(saved, saved, (sync) =>
      sync.enqueue({ type: 'completeStep', stepId: steps[2].id }),
    );

    expect(queue).toHaveLength(5);
    expect(state.notices).toEqual([]);
    expect([...state.view.parts.values()]).toHaveLength(saved.records.parts.length);
    expect(state.view.parts.get(saved.partId)).toMatchObject({ status: 'done', queued: true });
    expect(state.view.inventoryItems.get(saved.itemId).onHand).toBe(8);
  },
);
