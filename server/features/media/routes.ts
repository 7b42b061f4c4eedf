import { idParams } from '@/domain/common/fields';
import { LIMITS } from '@/domain/common/limits';
import { mediaKindSchema, type MediaKind } from '@/domain/parts/media';
import { partSchema, type Part } from '@/domain/parts/parts';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Actor } from '@/server/core/http/access';
import { notFound } from '@/server/core/http/refusal';
import type { App } from '@/server/core/http/types';
import { readUpload } from '@/server/core/http/upload';
import { loadPart } from '../parts/load';
import { setPartMedia } from './store';

const partMediaRoute = {
  config: { access: { role: 'mentor', of: 'parts' } },
  schema: { params: idParams.extend({ kind: mediaKindSchema }), response: { 200: partSchema } },
} as const;

export function mediaRoutes(app: App, context: Context): void {
  const save = (actor: Actor, partId: string, kind: MediaKind, bytes: Buffer | null): Promise<Part> =>
    writeTeamAs(context, actor, async (tx) => {
      await setPartMedia(tx, partId, kind, bytes);
      return loadPart(tx.db, tx.teamId, partId);
    });

  app.get(
    '/media/:id',
    { config: { access: { role: 'member', of: 'media' } }, schema: { params: idParams } },
    async ({ params }, reply) => {
      const media = await context.db
        .selectFrom('media')
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!media) throw notFound('That file was replaced or removed.');
      return reply.header('content-disposition', 'attachment').type(media.contentType).send(media.bytes);
    },
  );

  app.post('/parts/:id/media/:kind', partMediaRoute, async (request) => {
    const { bytes } = await readUpload(request, LIMITS.mediaBytes);
    return save(request.actor, request.params.id, request.params.kind, bytes);
  });

  app.delete('/parts/:id/media/:kind', partMediaRoute, ({ actor, params }) =>
    save(actor, params.id, params.kind, null),
  );
}
