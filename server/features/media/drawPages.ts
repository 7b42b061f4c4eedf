import { join } from 'node:path';
import { FILE_FORMATS } from '@/domain/parts/media';
import { writeTeam, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Tables } from '@/server/core/db/tables';
import { Refusal, tooLarge } from '@/server/core/http/refusal';
import { workerTask } from '@/server/core/workers/workerTask';
import { readWhole } from './contents';
import type drawPdfTask from './drawPdf.worker';
import { addMedia } from './store';

const drawPdf = workerTask<typeof drawPdfTask>({
  file: join(__dirname, 'drawPdf.worker'),
  memoryMb: 128,
  deadlineMs: 90_000,
  overLimit: (limit) => tooLarge(`That drawing takes too much ${limit} to draw.`),
});

/**
 * Makes pictures of the newest drawing that lacks them, so that an upload never waits behind an upgrade's
 * backlog. False once there is none, or no room. Each is tried once: one that fails is left as a PDF to download.
 */
export async function drawNext(context: Context, stopping: AbortSignal): Promise<boolean> {
  const { db } = context;
  const drawing = await db
    .selectFrom('media')
    .selectAll()
    .where('undrawnSince', 'is not', null)
    .orderBy('undrawnSince', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!drawing || !(await context.disk.hasRoomFor(db, drawing.size))) return false;

  try {
    const pages = await drawPdf(await readWhole(db, drawing), stopping);
    if (pages.length > 0) await writeTeam(context, drawing.teamId, (tx) => savePages(tx, drawing, pages));
  } catch (error) {
    if (stopping.aborted) return false;
    if (!(error instanceof Refusal && error.status < 500)) throw error;
  }
  await db.updateTable('media').set({ undrawnSince: null }).where('id', '=', drawing.id).execute();
  return true;
}

async function savePages(tx: TeamTransaction, drawing: Tables['media'], pages: Uint8Array[]): Promise<void> {
  const { id, partId, uploadedBy } = drawing;
  // It may have been replaced meanwhile, or drawn by another process.
  const stillUndrawn = await tx.db
    .updateTable('media')
    .set({ undrawnSince: null })
    .where('id', '=', id)
    .where('undrawnSince', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!stillUndrawn) return;

  const page = { partId, uploadedBy, contentType: FILE_FORMATS.thumbnail.png.mimeType, undrawnSince: null };
  const keys = [];
  for (const png of pages) keys.push(await addMedia(tx, page, Buffer.from(png)));
  await tx.db
    .updateTable('parts')
    .set({ drawingPageKeys: JSON.stringify(keys) })
    .where('id', '=', partId)
    .execute();
}
