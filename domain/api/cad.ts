import { z } from 'zod';
import { columnChoicesSchema } from '../cad/bomFile';
import { bomPreviewSchema, pairsField } from '../cad/bomPreview';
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

const switchField = (name: string): z.ZodOptional<z.ZodCodec<z.ZodString, z.ZodBoolean>> =>
  z.stringbool(`${name} must be true or false.`).optional();

const columnsField = z
  .string()
  .transform((text, { issues }): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      issues.push({ code: 'custom', input: text, message: 'columns must be JSON, like {"name":"Piece"}.' });
      return z.NEVER;
    }
  })
  .pipe(columnChoicesSchema);

const importOptionsSchema = z.object({
  preview: switchField('preview'),
  skipOddRows: switchField('skipOddRows'),
  removeMost: switchField('removeMost'),
  ifMatching: ifMatchingSchema.optional(),
  columns: columnsField.optional(),
  pairs: pairsField.optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** Takes a BOM file, or JSON for cloud CAD. */
const sendBom = {
  method: 'POST',
  query: importOptionsSchema,
  body: assemblyUrlSchema.partial().nullish(),
  uploadBytes: LIMITS.tableFileBytes,
} as const;
const importBom = { ...sendBom, reply: cadLinkSchema, refreshes: [readChanges] } as const;

/** The same as `?preview=true`, at an address of its own: a server too old to know that option would import the file. */
const previewBom = { ...sendBom, reply: bomPreviewSchema } as const;

export const cadCalls = {
  links: {
    method: 'GET',
    path: '/robots/:id/cad-links',
    reply: z.object({ cadLinks: z.array(cadLinkSchema) }),
  },
  link: { path: '/robots/:id/cad-links', ...importBom },
  sync: { path: '/cad-links/:id/sync', ...importBom },
  previewLink: { path: '/robots/:id/cad-links/preview', ...previewBom },
  previewSync: { path: '/cad-links/:id/sync/preview', ...previewBom },
  cancelSync: {
    method: 'DELETE',
    path: '/cad-links/:id/sync',
    reply: cadLinkSchema,
    refreshes: [readChanges],
  },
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
