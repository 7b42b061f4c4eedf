import { idParams } from '../common/fields';
import { LIMITS } from '../common/limits';
import { mediaKindSchema } from '../parts/media';
import { partSchema } from '../parts/parts';
import { BYTES, type Call } from './call';
import { readChanges } from './sync';

export const partMediaParams = idParams.extend({ kind: mediaKindSchema });

export const mediaCalls = {
  download: { method: 'GET', path: '/media/:id', slow: true, reply: BYTES },
  upload: {
    method: 'POST',
    path: '/parts/:id/media/:kind',
    params: partMediaParams,
    uploadBytes: LIMITS.mediaBytes,
    reply: partSchema,
    refreshes: [readChanges],
  },
  remove: {
    method: 'DELETE',
    path: '/parts/:id/media/:kind',
    params: partMediaParams,
    reply: partSchema,
    refreshes: [readChanges],
  },
} as const satisfies Record<string, Call>;
