import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { RELEASE } from '@/domain/common/release';
import { eventually } from '@/server/testing/eventually';
import { fileForm, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { adjust, mark, openShop, undo } from '@/server/testing/shop';
import { createStorage } from '@/server/testing/storage';
import { markTap, stockTap } from '@/src/sync/testing/device';
import { runDevice } from './runDevice';

/** Saves a small database, and a device's copy and unsent queue, as this release writes them. */
async function save() {
  const server = await startServer();
  const shop = await openShop(server);
  const { admin, mentor, team, robot } = shop;
  const router = await admin.post(`/teams/${team.id}/machines`, { name: 'Router', type: 'router' });
  await admin.post(
    `/robots/${robot.id}/cad-links`,
    fileForm('Arm.csv', 'Name,Qty\nGusset,4\nBearing (WCP-0783),2\n'),
  );
  const part = await shop.addPart([{ name: 'Cut', machineId: router.id }, 'Deburr', 'Tap'], {
    fabricatorId: mentor.id,
  });
  await admin.post(`/parts/${part.id}/media/drawing`, fileForm('plate.pdf', '%PDF-1.4 plate'));
  const item = await admin.post(`/teams/${team.id}/inventory`, { name: 'Rivets' });
  const [first, second] = [mark(part.steps[0]), mark(part.steps[0])];
  await shop.send(mentor, first, undo(first), second, adjust(item, 10));
  await admin.put(`/inventory/${item.id}/reservations/${robot.id}`, { qty: 3 });

  const device = { url: server.url, token: mentor.token, userId: mentor.id, teamId: team.id };
  const { queue, sent, copy } = await runDevice(device, {}, async (sync, cutSignal) => {
    await sync.refresh();
    await sync.enqueue({ type: 'addNote', partId: part.id, text: 'Use the 1/8" bit', problem: true });
    await eventually(async () => (await mentor.get(`/parts/${part.id}`)).notes.length > 0);
    await sync.refresh();
    cutSignal();
    await sync.enqueue(markTap(part, 1));
    const undone = await sync.enqueue(markTap(part, 2));
    await sync.enqueue({ ...markTap(part, 2), type: 'undoStep', completionId: undone.clientId });
    await sync.enqueue(stockTap(item, -2));
  });

  const { cursor, serverTime, ...records } = await mentor.get(`/teams/${team.id}/changes`);
  const saved = {
    email: mentor.email,
    password: PASSWORD,
    teamId: team.id,
    partId: part.id,
    itemId: item.id,
    userId: mentor.id,
    queue,
    sent,
    copy,
    records,
  };
  const scratch = await createStorage({ postgres: false });
  await sql`vacuum into ${join(scratch.data, 'copy')}`.execute(server.context.db);

  const folder = join(__dirname, '..', RELEASE);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'robot-parts.sqlite.gz'), gzipSync(readFileSync(join(scratch.data, 'copy'))));
  writeFileSync(join(folder, 'saved.json'), JSON.stringify(saved, null, 2));
  await Promise.all([server.stop(), scratch.remove()]);
}

void save();
