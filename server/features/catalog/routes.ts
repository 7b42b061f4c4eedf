import { catalogCalls } from '@/domain/api/catalog';
import type { Context } from '@/server/core/context';
import type { Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { editListing, removeListing } from './edit';
import { chooseListing, unlinkPart } from './links';
import { readCatalogFile } from './readCatalogFile';
import { importListings, saveListing } from './save';
import { searchCatalog } from './search';

const OF_TEAM = { role: 'mentor', of: 'teams' } as const;
const OF_PART = { role: 'mentor', of: 'parts' } as const;

export function catalogRoutes(routes: Routes, context: Context): void {
  routes.add(catalogCalls.search, OF_TEAM, ({ actor, query }) =>
    searchCatalog(context.db, actor.teamId, query),
  );

  routes.write(catalogCalls.save, OF_TEAM, (tx, { body }) => saveListing(tx, body));
  routes.write(catalogCalls.edit, OF_TEAM, (tx, { params, body }) => editListing(tx, params.listingId, body));
  routes.write(catalogCalls.remove, OF_TEAM, (tx, { params }) => removeListing(tx, params.listingId));

  routes.add(catalogCalls.importFile, OF_TEAM, async (request) => {
    const { bytes } = await readUpload(request, catalogCalls.importFile);
    const entries = await readCatalogFile(bytes);
    return importListings(context, request.actor, entries);
  });

  routes.write(catalogCalls.linkPart, OF_PART, (tx, { params, body }) => chooseListing(tx, params.id, body));

  routes.write(catalogCalls.unlinkPart, OF_PART, (tx, { params, query }) => unlinkPart(tx, params.id, query));
}
