import { catalogCalls } from '@/domain/api/catalog';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { catalogItemId } from './identity';
import { chooseLink, unlinkPart } from './links';
import { findCatalogItem } from './load';
import { readCatalogFile } from './readCatalogFile';
import { saveCatalogEntries } from './save';
import { searchCatalog } from './search';

const OF_TEAM = { role: 'mentor', of: 'teams' } as const;
const OF_PART = { role: 'mentor', of: 'parts' } as const;

export function catalogRoutes(routes: Routes, context: Context): void {
  routes.add(catalogCalls.search, OF_TEAM, ({ actor, query }) =>
    searchCatalog(context.db, actor.teamId, query.search),
  );

  routes.write(catalogCalls.save, OF_TEAM, async (tx, { body }) => {
    const id = catalogItemId(body);
    await saveCatalogEntries(tx, new Map([[id, body]]));
    return findCatalogItem(tx, id);
  });

  routes.add(catalogCalls.importFile, OF_TEAM, async (request) => {
    const { bytes } = await readUpload(request, catalogCalls.importFile);
    const entries = await readCatalogFile(bytes);
    return writeTeamAs(context, request.actor, (tx) => saveCatalogEntries(tx, entries));
  });

  routes.write(catalogCalls.linkPart, OF_PART, (tx, { params, body }) =>
    chooseLink(tx, params.id, body.catalogItemId),
  );

  routes.write(catalogCalls.unlinkPart, OF_PART, (tx, { params }) => unlinkPart(tx, params.id));
}
