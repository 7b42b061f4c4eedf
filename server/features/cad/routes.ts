import { cadCalls } from '@/domain/api/cad';
import type { CadAccount, CadKey } from '@/domain/cad/cadLinks';
import { Background } from '@/server/core/background';
import { writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { inSnapshot } from '@/server/core/db/transactions';
import type { Actor } from '@/server/core/http/access';
import { invalid } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { loadPart } from '../parts/load';
import { readBomFile } from './bom/readBomFile';
import { loadAccount, saveKey } from './cloud/account';
import { fetchThumbnailsWhenAssigned } from './cloud/assignedThumbnails';
import { CloudMedia } from './cloud/cloudMedia';
import { CloudSyncs, linkForUrl } from './cloud/cloudSyncs';
import { setDrawingUrl } from './fetchedMedia';
import { importFile, linkFile, unlink } from './links';
import { loadCadLinks, loadLinkRow, toCadLink, type LinkRow } from './load';

export function cadRoutes(routes: Routes, context: Context): void {
  const { app } = routes;
  const background = new Background((error) => app.log.error(error));
  app.addHook('preClose', () => background.stop());
  const media = new CloudMedia(context, background);
  fetchThumbnailsWhenAssigned(context, background, media);

  linkRoutes(routes, context, new CloudSyncs(context, background));
  keyRoutes(routes, context);
  partFileRoutes(routes, context, media);
}

function linkRoutes(routes: Routes, context: Context, syncs: CloudSyncs): void {
  routes.read(
    cadCalls.links,
    { role: 'member', of: 'robots' },
    async (db, { actor: { teamId }, params }) => ({
      cadLinks: (await loadCadLinks(db, { teamId })).filter(({ robotId }) => robotId === params.id),
    }),
  );

  routes.add(cadCalls.link, { role: 'mentor', of: 'robots' }, async (request) => {
    const { actor, params, query, body } = request;
    if (request.isMultipart()) {
      const file = await readBomFile(await readUpload(request, cadCalls.link));
      return toCadLink(
        await writeTeamAs(context, actor, (tx) => linkFile(tx, params.id, file, query.ifMatching)),
      );
    }
    const url = body?.url;
    if (!url) throw invalid('Attach a BOM as the multipart field "file", or send an Onshape link as "url".');
    return toCadLink(await syncs.start(actor, (tx) => linkForUrl(tx, params.id, url), query));
  });

  routes.add(cadCalls.sync, { role: 'mentor', of: 'cadLinks' }, async (request) => {
    const { actor, params, query, body } = request;
    const findLink = (tx: TeamTransaction): Promise<LinkRow> => loadLinkRow(tx, params.id);
    if (!request.isMultipart()) return toCadLink(await syncs.start(actor, findLink, { ...query, ...body }));
    const file = await readBomFile(await readUpload(request, cadCalls.sync));
    return toCadLink(
      await writeTeamAs(context, actor, async (tx) => importFile(tx, await findLink(tx), file)),
    );
  });

  routes.write(cadCalls.unlink, { role: 'mentor', of: 'cadLinks' }, async (tx, { params }) =>
    unlink(tx, await loadLinkRow(tx, params.id)),
  );
}

function keyRoutes(routes: Routes, context: Context): void {
  const access = { role: 'mentor', of: 'teams' } as const;
  const save = async (tx: TeamTransaction, { userId }: Actor, key: CadKey | null): Promise<CadAccount> => {
    await saveKey(tx, context.settings.secretKey, key, userId);
    return loadAccount({ ...context, db: tx.db }, tx.teamId);
  };

  routes.add(cadCalls.account, access, ({ actor }) => loadAccount(context, actor.teamId));
  routes.write(cadCalls.saveKey, access, (tx, { actor, body }) => save(tx, actor, body));
  routes.write(cadCalls.removeKey, access, (tx, { actor }) => save(tx, actor, null));
}

function partFileRoutes(routes: Routes, context: Context, media: CloudMedia): void {
  routes.write(cadCalls.linkDrawing, { role: 'mentor', of: 'parts' }, async (tx, { params, body }) => {
    await setDrawingUrl(tx, params.id, body.url);
    return loadPart(tx.db, tx.teamId, params.id);
  });

  routes.add(cadCalls.fetchMedia, { role: 'member', of: 'parts' }, async ({ actor: { teamId }, params }) => {
    await media.ensure(teamId, params.id, params.kind);
    return inSnapshot(context.db, (db) => loadPart(db, teamId, params.id));
  });
}
