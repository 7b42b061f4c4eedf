import { z } from 'zod';
import { optionalTextField } from '../common/fields';
import { LIMITS } from '../common/limits';
import {
  catalogEntrySchema,
  catalogImportSchema,
  catalogItemSchema,
  catalogLinkSchema,
  catalogSearchSchema,
  linkChoiceSchema,
} from '../inventory/catalog';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

const search = {
  method: 'GET',
  path: '/teams/:id/catalog',
  query: z.object({ search: optionalTextField('The search').default('') }),
  reply: catalogSearchSchema,
} as const;

export const catalogCalls = {
  search,
  save: {
    method: 'POST',
    path: '/teams/:id/catalog',
    body: catalogEntrySchema,
    reply: catalogItemSchema,
    refreshes: [readChanges, search],
  },
  importFile: {
    method: 'POST',
    path: '/teams/:id/catalog/import',
    uploadBytes: LIMITS.tableFileBytes,
    reply: catalogImportSchema,
    refreshes: [readChanges, search],
  },
  linkPart: {
    method: 'PUT',
    path: '/parts/:id/catalog-link',
    body: linkChoiceSchema,
    reply: catalogLinkSchema,
    refreshes: [readChanges],
  },
  unlinkPart: { method: 'DELETE', path: '/parts/:id/catalog-link', reply: NOTHING, refreshes: [readChanges] },
} as const satisfies Record<string, Call>;
