import { mediaCalls } from '@/domain/api/media';
import type { MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { TeamTransaction, writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import { notFound } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { loadPart } from '../parts/load';
import { setPartMedia } from './store';

async function saveFile(
  tx: TeamTransaction,
  { id, kind }: { id: string; kind: MediaKind },
  bytes: Buffer | null,
): Promise<Part> {
  await setPartMedia(tx, id, kind, bytes);
  return loadPart(tx.db, tx.teamId, id);
}

export function mediaRoutes(routes: Routes, context: Context): void {
  routes.add(mediaCalls.download, { role: 'member', of: 'media' }, async ({ actor, params }, reply) => {
    const media = await context.db
      .selectFrom('media')
      .selectAll()
      .where(ownRow(actor, params.id))
      .executeTakeFirst();
    if (!media) throw notFound('That file was replaced or removed.');
    return reply.header('content-disposition', 'attachment').type(media.contentType).send(media.bytes);
  });

  routes.add(mediaCalls.upload, { role: 'mentor', of: 'parts' }, async (request) => {
    const { bytes } = await readUpload(request, mediaCalls.upload);
    return writeTeamAs(context, request.actor, (tx) => saveFile(tx, request.params, bytes));
  });

  routes.write(mediaCalls.remove, { role: 'mentor', of: 'parts' }, (tx, { params }) =>
    saveFile(tx, params, null),
  );
}
