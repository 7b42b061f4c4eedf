import { z } from 'zod';
import {
  assemblyUrlSchema,
  cadAccountSchema,
  cadKeySchema,
  cadLinkSchema,
  drawingUrlSchema,
  ifMatchingSchema,
} from '../cad/cadLinks';
import { LIMITS } from '../common/limits';
import { partSchema } from '../parts/parts';
import { NOTHING, type Call } from './call';
import { partMediaParams } from './media';
import { readChanges } from './sync';

const account = { method: 'GET', path: '/teams/:id/cad-key', reply: cadAccountSchema } as const;

/** Takes a BOM file, or JSON for cloud CAD. */
const importBom = {
  method: 'POST',
  query: z.object({ ifMatching: ifMatchingSchema.optional() }),
  body: assemblyUrlSchema.partial().nullish(),
  uploadBytes: LIMITS.tableFileBytes,
  reply: cadLinkSchema,
  refreshes: [readChanges],
} as const;

export const cadCalls = {
  links: {
    method: 'GET',
    path: '/robots/:id/cad-links',
    reply: z.object({ cadLinks: z.array(cadLinkSchema) }),
  },
  link: { path: '/robots/:id/cad-links', ...importBom },
  sync: { path: '/cad-links/:id/sync', ...importBom },
  unlink: { method: 'DELETE', path: '/cad-links/:id', reply: NOTHING, refreshes: [readChanges] },
  account,
  saveKey: {
    method: 'PUT',
    path: '/teams/:id/cad-key',
    body: cadKeySchema,
    reply: cadAccountSchema,
    refreshes: [account],
  },
  removeKey: { method: 'DELETE', path: '/teams/:id/cad-key', reply: cadAccountSchema, refreshes: [account] },
  linkDrawing: {
    method: 'PUT',
    path: '/parts/:id/drawing-url',
    body: drawingUrlSchema,
    reply: partSchema,
    refreshes: [readChanges],
  },
  fetchMedia: {
    method: 'POST',
    path: '/parts/:id/cad-media/:kind',
    params: partMediaParams,
    slow: true,
    reply: partSchema,
    refreshes: [readChanges],
  },
} as const satisfies Record<string, Call>;
