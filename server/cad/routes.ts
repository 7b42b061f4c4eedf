import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { cadLinkSchema, drawingUrlSchema, ifMatchingSchema } from '@/domain/cadLinks';
import { idParams } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { partSchema } from '@/domain/parts';
import { writeTeamAs } from '../changes/teamTransaction';
import type { Context } from '../context';
import type { App } from '../http/types';
import { readUpload } from '../http/upload';
import { loadPart } from '../parts/load';
import { readBomFile, type BomFile } from './bom/readBomFile';
import { setDrawingUrl } from './fetchedMedia';
import { importFile, linkFile, unlink } from './links';
import { loadLinkRow, toCadLink } from './load';

const syncSchema = {
  params: idParams,
  querystring: z.object({ ifMatching: ifMatchingSchema.optional() }),
  response: { 200: cadLinkSchema },
};

const uploadedBom = async (request: FastifyRequest): Promise<BomFile> =>
  readBomFile(await readUpload(request, LIMITS.tableFileBytes));

export function cadRoutes(app: App, context: Context): void {
  const onLink = { access: { role: 'mentor', of: 'cadLinks' } } as const;

  app.post(
    '/robots/:id/cad-links',
    { config: { access: { role: 'mentor', of: 'robots' } }, schema: syncSchema },
    async (request) => {
      const { actor, params, query } = request;
      const file = await uploadedBom(request);
      return toCadLink(
        await writeTeamAs(context, actor, (tx) => linkFile(tx, params.id, file, query.ifMatching)),
      );
    },
  );

  app.post('/cad-links/:id/sync', { config: onLink, schema: syncSchema }, async (request) => {
    const { actor, params } = request;
    const file = await uploadedBom(request);
    return toCadLink(
      await writeTeamAs(context, actor, async (tx) =>
        importFile(tx, await loadLinkRow(tx.db, params.id), file),
      ),
    );
  });

  app.delete(
    '/cad-links/:id',
    { config: onLink, schema: { params: idParams } },
    async ({ actor, params }) => {
      await writeTeamAs(context, actor, async (tx) => unlink(tx, await loadLinkRow(tx.db, params.id)));
      return {};
    },
  );

  app.put(
    '/parts/:id/drawing-url',
    {
      config: { access: { role: 'mentor', of: 'parts' } },
      schema: { params: idParams, body: drawingUrlSchema, response: { 200: partSchema } },
    },
    ({ actor, params, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        await setDrawingUrl(tx, params.id, body.url);
        return loadPart(tx.db, tx.teamId, params.id);
      }),
  );
}
