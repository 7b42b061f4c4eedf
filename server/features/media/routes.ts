import { mediaCalls } from '@/domain/api/media';
import type { MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { Background } from '@/server/core/background';
import { TeamTransaction, writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import { notFound } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { loadPart } from '../parts/load';
import { startChores } from './chores';
import { sendMedia } from './download';
import { setPartMedia } from './store';

async function saveFile(
  tx: TeamTransaction,
  { id, kind }: { id: string; kind: MediaKind },
  bytes: Buffer | null,
  userId?: string,
): Promise<Part> {
  await setPartMedia(tx, id, kind, bytes, userId);
  return loadPart(tx.db, tx.teamId, id);
}

export function mediaRoutes(routes: Routes, context: Context): void {
  const { app } = routes;
  const background = new Background((error) => app.log.error(error));
  app.addHook('preClose', () => background.stop());
  startChores(context, background);

  routes.add(
    mediaCalls.download,
    { role: 'member', of: 'media' },
    async ({ actor, params }, reply) => {
      const media = await context.db
        .selectFrom('media')
        .selectAll()
        .where(ownRow(actor, params.id))
        .executeTakeFirst();
      if (!media) throw notFound('That file was replaced or removed.');
      return sendMedia(context.db, media, reply);
    },
    { compress: false },
  );

  routes.add(mediaCalls.upload, { role: 'mentor', of: 'parts' }, async (request) => {
    const { bytes } = await readUpload(request, mediaCalls.upload);
    return writeTeamAs(context, request.actor, (tx, { userId }) =>
      saveFile(tx, request.params, bytes, userId),
    );
  });

  routes.write(mediaCalls.remove, { role: 'mentor', of: 'parts' }, (tx, { params }) =>
    saveFile(tx, params, null),
  );
}
