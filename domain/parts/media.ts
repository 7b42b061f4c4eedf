import { z } from 'zod';

export const mediaKindSchema = z.enum(['thumbnail', 'drawing', 'cadFile']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const MEDIA_KEY_FIELDS = {
  thumbnail: 'thumbnailKey',
  drawing: 'drawingKey',
  cadFile: 'cadFileKey',
} as const satisfies Record<MediaKind, string>;

export interface FileFormat {
  label: string;
  /** A download gets the first. */
  extensions: readonly [string, ...string[]];
  mimeType: string;
}

/** The formats that each kind of file may have. A part's `cadFileFormat` is a key of `cadFile`. */
export const FILE_FORMATS = {
  thumbnail: {
    png: { label: 'PNG', extensions: ['.png'], mimeType: 'image/png' },
    jpeg: { label: 'JPEG', extensions: ['.jpg', '.jpeg'], mimeType: 'image/jpeg' },
  },
  drawing: { pdf: { label: 'PDF', extensions: ['.pdf'], mimeType: 'application/pdf' } },
  cadFile: {
    step: { label: 'STEP', extensions: ['.step', '.stp'], mimeType: 'model/step' },
    dxf: { label: 'DXF', extensions: ['.dxf'], mimeType: 'image/vnd.dxf' },
    stl: { label: 'STL', extensions: ['.stl'], mimeType: 'model/stl' },
    '3mf': { label: '3MF', extensions: ['.3mf'], mimeType: 'model/3mf' },
  },
} as const satisfies Record<MediaKind, Record<string, FileFormat>>;

export const formatsOf = (kind: MediaKind): Record<string, FileFormat> => FILE_FORMATS[kind];

/** "STEP, DXF, STL or 3MF" */
export function describeFormats(kind: MediaKind): string {
  const labels = Object.values(formatsOf(kind)).map(({ label }) => label);
  return labels.join(', ').replace(/, (\w+)$/, ' or $1');
}

/** With no format stated it is STEP, which is all that cloud CAD gives. A newer server may know more formats. */
export function cadFormat(name: string | null): FileFormat {
  if (name === null) return FILE_FORMATS.cadFile.step;
  const unknown = {
    label: name.toUpperCase(),
    extensions: [`.${name}`],
    mimeType: 'application/octet-stream',
  } as const;
  return formatsOf('cadFile')[name] ?? unknown;
}

/** Later pages are only in the PDF. */
export const MOST_DRAWN_PAGES = 20;
