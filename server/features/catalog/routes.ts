import { z } from 'zod';
import { idParams, optionalTextField } from '@/domain/common/fields';
import { LIMITS } from '@/domain/common/limits';
import {
  catalogEntrySchema,
  catalogImportSchema,
  catalogItemSchema,
  catalogLinkSchema,
  catalogSearchSchema,
  linkChoiceSchema,
} from '@/domain/inventory/catalog';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { App } from '@/server/core/http/types';
import { readUpload } from '@/server/core/http/upload';
import { catalogItemId } from './identity';
import { chooseLink, unlinkPart } from './links';
import { findCatalogItem } from './load';
import { readCatalogFile } from './readCatalogFile';
import { saveCatalogEntries } from './save';
import { searchCatalog } from './search';

const OF_TEAM = { access: { role: 'mentor', of: 'teams' } } as const;
const OF_PART = { access: { role: 'mentor', of: 'parts' } } as const;

const searchQuery = z.object({ search: optionalTextField('The search').default('') });

export function catalogRoutes(app: App, context: Context): void {
  app.get(
    '/teams/:id/catalog',
    {
      config: OF_TEAM,
      schema: { params: idParams, querystring: searchQuery, response: { 200: catalogSearchSchema } },
    },
    ({ actor, query }) => searchCatalog(context.db, actor.teamId, query.search),
  );

  app.post(
    '/teams/:id/catalog',
    {
      config: OF_TEAM,
      schema: { params: idParams, body: catalogEntrySchema, response: { 200: catalogItemSchema } },
    },
    ({ actor, body }) =>
      writeTeamAs(context, actor, async (tx) => {
        const id = catalogItemId(body);
        await saveCatalogEntries(tx, new Map([[id, body]]));
        return findCatalogItem(tx, id);
      }),
  );

  app.post(
    '/teams/:id/catalog/import',
    { config: OF_TEAM, schema: { params: idParams, response: { 200: catalogImportSchema } } },
    async (request) => {
      const { bytes } = await readUpload(request, LIMITS.tableFileBytes);
      const entries = await readCatalogFile(bytes);
      return writeTeamAs(context, request.actor, (tx) => saveCatalogEntries(tx, entries));
    },
  );

  app.put(
    '/parts/:id/catalog-link',
    {
      config: OF_PART,
      schema: { params: idParams, body: linkChoiceSchema, response: { 200: catalogLinkSchema } },
    },
    ({ actor, params, body }) =>
      writeTeamAs(context, actor, (tx) => chooseLink(tx, params.id, body.catalogItemId)),
  );

  app.delete(
    '/parts/:id/catalog-link',
    { config: OF_PART, schema: { params: idParams } },
    async ({ actor, params }) => {
      await writeTeamAs(context, actor, (tx) => unlinkPart(tx, params.id));
      return {};
    },
  );
}
