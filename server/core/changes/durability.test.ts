import { setTimeout as sleep } from 'node:timers/promises';
import { startProcess, withDatabase } from '@/server/testing/process';
import { adjust, mark, openShop, undo } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';

const KILLS = 20;
const WRITERS = 6;

let storage, server;
beforeAll(async () => {
  storage = await createStorage();
  server = await startProcess(storage);
});
afterAll(async () => {
  await server.stop();
  await storage.remove();
});

/** The `clientId` behind each effect in the database, and the stock that they add up to. */
const readEffects = () =>
  withDatabase(storage, server, async ({ context: { db } }) => {
    const completions = await db.selectFrom('completions').select(['id', 'undoId']).execute();
    const adjustments = await db.selectFrom('stockAdjustments').select('reason').execute();
    const { onHand } = await db.selectFrom('inventoryItems').select('onHand').executeTakeFirstOrThrow();
    const ids = [
      ...completions.flatMap(({ id, undoId }) => [id, undoId]),
      ...adjustments.map(({ reason }) => reason),
    ];
    return { ids: ids.sort(), onHand };
  });

test(`after ${KILLS} kills with SIGKILL under load, every acknowledged write is there, once`, async () => {
  const shop = await withDatabase(storage, server, openShop);
  const item = await shop.admin.post(`/teams/${shop.team.id}/inventory`, { name: 'Bearing' });
  const { steps } = await shop.addPart(Array.from({ length: WRITERS }, (_, index) => `Step ${index}`));
  const writers = steps.map((step) => ({ step, unanswered: null }));
  const acknowledged = [];
  let batchesCutOff = 0;

  /** Like a device, a writer repeats a batch until it is answered. */
  async function sendBatch(writer) {
    const [marking, stocking] = [mark(writer.step), adjust(item, 1)];
    writer.unanswered ??= [marking, { ...stocking, reason: stocking.clientId }, undo(marking)];
    acknowledged.push(...(await shop.send(shop.mentor, ...writer.unanswered)));
    writer.unanswered = null;
  }
  async function sendUntilCutOff(writer) {
    try {
      for (;;) await sendBatch(writer);
    } catch (error) {
      // fetch's own failure, not a refusal.
      expect(error.name).toBe('TypeError');
      batchesCutOff += 1;
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    await Promise.all(writers.map(sendBatch));
    const load = Promise.all(writers.map(sendUntilCutOff));
    await sleep(20 + kill * 7);
    expect((await server.kill()).signal).toBe('SIGKILL');
    await load;
    server = await startProcess({ ...storage, port: server.port });
  }
  await Promise.all(writers.map(sendBatch));

  expect(batchesCutOff).toBe(KILLS * WRITERS);
  expect(acknowledged.filter(({ status }) => status !== 200)).toEqual([]);
  expect(await readEffects()).toEqual({
    ids: acknowledged.map(({ clientId }) => clientId).sort(),
    onHand: acknowledged.length / 3,
  });
}, 300_000);
