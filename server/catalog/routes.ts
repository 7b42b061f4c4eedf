import { z } from 'zod';
import {
  CATALOG_PAGE,
  catalogEntrySchema,
  catalogImportSchema,
  catalogItemSchema,
  catalogLinkSchema,
  catalogSearchSchema,
  linkChoiceSchema,
} from '@/domain/catalog';
import { idParams, optionalTextField } from '@/domain/fields';
import { byName } from '@/domain/inventory';
import { LIMITS } from '@/domain/limits';
import { searchFor } from '@/domain/search';
import { writeTeamAs } from '../changes/teamTransaction';
import type { Context } from '../context';
import type { App } from '../http/types';
import { readUpload } from '../http/upload';
import { catalogItemId } from './identity';
import { chooseLink, unlinkPart } from './links';
import { findCatalogItem, loadCatalog } from './load';
import { readCatalogFile } from './readCatalogFile';
import { saveCatalogEntries } from './save';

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
    async ({ actor: { teamId }, query: { search } }) => {
      const matches = searchFor(search);
      const catalog = await loadCatalog(context.db, { teamId });
      const found = [...catalog.values()]
        .filter(({ name, sku, vendor }) => matches(name, sku, vendor))
        .sort(byName);
      return { items: found.slice(0, CATALOG_PAGE), total: found.length };
    },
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
