import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  assemblyUrlSchema,
  cadAccountSchema,
  cadKeySchema,
  cadLinkSchema,
  drawingUrlSchema,
  ifMatchingSchema,
  type CadAccount,
  type CadKey,
} from '@/domain/cad/cadLinks';
import { idParams } from '@/domain/common/fields';
import { LIMITS } from '@/domain/common/limits';
import { mediaKindSchema } from '@/domain/parts/media';
import { partSchema } from '@/domain/parts/parts';
import { Background } from '@/server/core/background';
import { inSnapshot } from '@/server/core/changes/readChanges';
import { writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Actor } from '@/server/core/http/access';
import { invalid } from '@/server/core/http/refusal';
import type { App } from '@/server/core/http/types';
import { readUpload } from '@/server/core/http/upload';
import { loadPart } from '../parts/load';
import { readBomFile, type BomFile } from './bom/readBomFile';
import { loadAccount, saveKey } from './cloud/account';
import { fetchThumbnailsWhenAssigned } from './cloud/assignedThumbnails';
import { CloudMedia } from './cloud/cloudMedia';
import { CloudSyncs, linkForUrl } from './cloud/cloudSyncs';
import { setDrawingUrl } from './fetchedMedia';
import { importFile, linkFile, unlink } from './links';
import { loadCadLinks, loadLinkRow, toCadLink, type LinkRow } from './load';

export function cadRoutes(app: App, context: Context): void {
  const background = new Background((error) => app.log.error(error));
  app.addHook('preClose', () => background.stop());
  const media = new CloudMedia(context, background);
  fetchThumbnailsWhenAssigned(context, background, media);

  linkRoutes(app, context, new CloudSyncs(context, background));
  keyRoutes(app, context);
  partFileRoutes(app, context, media);
}

/** The body is a multipart `file`, which leaves it empty here, or JSON. */
const syncSchema = {
  params: idParams,
  querystring: z.object({ ifMatching: ifMatchingSchema.optional() }),
  body: assemblyUrlSchema.partial().nullish(),
  response: { 200: cadLinkSchema },
};

const uploadedBom = async (request: FastifyRequest): Promise<BomFile> =>
  readBomFile(await readUpload(request, LIMITS.tableFileBytes));

function linkRoutes(app: App, context: Context, syncs: CloudSyncs): void {
  const onLink = { access: { role: 'mentor', of: 'cadLinks' } } as const;

  app.get(
    '/robots/:id/cad-links',
    {
      config: { access: { role: 'member', of: 'robots' } },
      schema: { params: idParams, response: { 200: z.object({ cadLinks: z.array(cadLinkSchema) }) } },
    },
    async ({ actor: { teamId }, params }) => ({
      cadLinks: (await loadCadLinks(context.db, { teamId })).filter(({ robotId }) => robotId === params.id),
    }),
  );

  app.post(
    '/robots/:id/cad-links',
    { config: { access: { role: 'mentor', of: 'robots' } }, schema: syncSchema },
    async (request) => {
      const { actor, params, query, body } = request;
      if (request.isMultipart()) {
        const file = await uploadedBom(request);
        return toCadLink(
          await writeTeamAs(context, actor, (tx) => linkFile(tx, params.id, file, query.ifMatching)),
        );
      }
      const url = body?.url;
      if (!url)
        throw invalid('Attach a BOM as the multipart field "file", or send an Onshape link as "url".');
      return toCadLink(await syncs.start(actor, (tx) => linkForUrl(tx, params.id, url), query));
    },
  );

  app.post('/cad-links/:id/sync', { config: onLink, schema: syncSchema }, async (request) => {
    const { actor, params, query, body } = request;
    const findLink = (tx: TeamTransaction): Promise<LinkRow> => loadLinkRow(tx.db, params.id);
    if (!request.isMultipart()) return toCadLink(await syncs.start(actor, findLink, { ...query, ...body }));
    const file = await uploadedBom(request);
    return toCadLink(
      await writeTeamAs(context, actor, async (tx) => importFile(tx, await findLink(tx), file)),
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
}

function keyRoutes(app: App, context: Context): void {
  const config = { access: { role: 'mentor', of: 'teams' } } as const;
  const schema = { params: idParams, response: { 200: cadAccountSchema } };
  const save = async (actor: Actor, key: CadKey | null): Promise<CadAccount> => {
    await writeTeamAs(context, actor, (tx) => saveKey(tx, context.settings.secretKey, key, actor.userId));
    return loadAccount(context, actor.teamId);
  };

  app.get('/teams/:id/cad-key', { config, schema }, ({ actor }) => loadAccount(context, actor.teamId));
  app.put('/teams/:id/cad-key', { config, schema: { ...schema, body: cadKeySchema } }, ({ actor, body }) =>
    save(actor, body),
  );
  app.delete('/teams/:id/cad-key', { config, schema }, ({ actor }) => save(actor, null));
}

function partFileRoutes(app: App, context: Context, media: CloudMedia): void {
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

  app.post(
    '/parts/:id/cad-media/:kind',
    {
      config: { access: { role: 'member', of: 'parts' } },
      schema: { params: idParams.extend({ kind: mediaKindSchema }), response: { 200: partSchema } },
    },
    async ({ actor: { teamId }, params }) => {
      await media.ensure(teamId, params.id, params.kind);
      return inSnapshot(context.db, (db) => loadPart(db, teamId, params.id));
    },
  );
}
