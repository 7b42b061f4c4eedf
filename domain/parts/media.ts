import { z } from 'zod';

export const mediaKindSchema = z.enum(['thumbnail', 'drawing', 'cadFile']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const MEDIA_KEY_FIELDS = {
  thumbnail: 'thumbnailKey',
  drawing: 'drawingKey',
  cadFile: 'cadFileKey',
} as const satisfies Record<MediaKind, string>;
