import { z } from 'zod';
import { idField, idParams, optionalTextField } from '../common/fields';
import { LIMITS } from '../common/limits';
import {
  catalogEditSchema,
  catalogEntrySchema,
  catalogImportSchema,
  catalogItemSchema,
  catalogLinkSchema,
  catalogSearchSchema,
  itemChoiceSchema,
  linkChoiceSchema,
} from '../inventory/catalog';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

const search = {
  method: 'GET',
  path: '/teams/:id/catalog',
  query: z.object({
    search: optionalTextField('The search').default(''),
    /** Puts this part's listing first, then the likeliest for it. */
    partId: idField.optional(),
  }),
  reply: catalogSearchSchema,
} as const;

/** A listing's id is unique only within its team. */
const oneListing = {
  path: '/teams/:id/catalog/:listingId',
  params: idParams.extend({ listingId: idField }),
  refreshes: [readChanges, search],
} as const;

export const catalogCalls = {
  search,
  save: {
    method: 'POST',
    path: '/teams/:id/catalog',
    body: catalogEntrySchema.extend({ onlyIfNew: z.boolean().optional() }),
    reply: catalogItemSchema,
    refreshes: [readChanges, search],
  },
  edit: { ...oneListing, method: 'PATCH', body: catalogEditSchema, reply: catalogItemSchema },
  remove: { ...oneListing, method: 'DELETE', reply: NOTHING },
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
  matchToItem: {
    method: 'PUT',
    path: '/parts/:id/inventory-item',
    body: itemChoiceSchema,
    reply: NOTHING,
    refreshes: [readChanges],
  },
  unlinkPart: {
    method: 'DELETE',
    path: '/parts/:id/catalog-link',
    query: z.object({ leaveStock: z.stringbool().optional() }),
    reply: NOTHING,
    refreshes: [readChanges],
  },
} as const satisfies Record<string, Call>;
