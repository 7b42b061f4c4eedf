import { cadCalls } from '@/domain/api/cad';
import type { CadAccount, CadKey } from '@/domain/cad/cadLinks';
import { Background } from '@/server/core/background';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { inSnapshot } from '@/server/core/db/transactions';
import type { Actor } from '@/server/core/http/access';
import type { Routes } from '@/server/core/http/routes';
import { loadPart } from '../parts/load';
import { loadAccount, saveKey } from './cloud/account';
import { fetchThumbnailsWhenAssigned } from './cloud/assignedThumbnails';
import { CloudMedia } from './cloud/cloudMedia';
import { CloudSyncs } from './cloud/cloudSyncs';
import { exportRoute } from './export/exportRoute';
import { setDrawingUrl } from './fetchedMedia';
import { importRoutes } from './importRoutes';
import { unlink } from './links';
import { loadCadLinks, loadLinkRow, toCadLink } from './load';

export function cadRoutes(routes: Routes, context: Context): void {
  const { app } = routes;
  const background = new Background((error) => app.log.error(error));
  app.addHook('preClose', () => background.stop());
  const media = new CloudMedia(context, background);
  fetchThumbnailsWhenAssigned(context, background, media);
  const syncs = new CloudSyncs(context, background);

  importRoutes(routes, context, background, syncs);
  exportRoute(routes, context);
  linkRoutes(routes, syncs);
  keyRoutes(routes, context);
  partFileRoutes(routes, context, media);
}

function linkRoutes(routes: Routes, syncs: CloudSyncs): void {
  routes.read(
    cadCalls.links,
    { role: 'member', of: 'robots' },
    async (db, { actor: { teamId }, params }) => ({
      cadLinks: (await loadCadLinks(db, { teamId })).filter(({ robotId }) => robotId === params.id),
    }),
  );

  routes.write(cadCalls.cancelSync, { role: 'mentor', of: 'cadLinks' }, async (tx, { params }) =>
    toCadLink(await syncs.cancel(tx, await loadLinkRow(tx, params.id))),
  );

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
