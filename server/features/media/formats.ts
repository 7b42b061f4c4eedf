import { describeFormats, formatsOf, type FILE_FORMATS, type MediaKind } from '@/domain/parts/media';
import { invalid } from '@/server/core/http/refusal';

type FormatName = { [Kind in MediaKind]: keyof (typeof FILE_FORMATS)[Kind] }[MediaKind];

const STL = { headerBytes: 80, countBytes: 4, triangleBytes: 50, paddingBytes: 512 };
/** A zip lists its files at its end. */
const ZIP_LISTING_BYTES = 256 * 1024;

const opensWith =
  (signature: RegExp, within = 1024) =>
  (bytes: Buffer): boolean =>
    signature.test(bytes.toString('latin1', 0, within));

/** It has no signature, only a count of triangles that must match its length. */
function isBinaryStl(bytes: Buffer): boolean {
  const start = STL.headerBytes + STL.countBytes;
  const triangles = bytes.length > start ? bytes.readUInt32LE(STL.headerBytes) : 0;
  const spare = bytes.length - start - triangles * STL.triangleBytes;
  return triangles > 0 && spare >= 0 && spare <= STL.paddingBytes;
}

const isTextStl = opensWith(/^(\xEF\xBB\xBF)?\s*solid\b.*\s+facet\s/i);
const isZip = opensWith(/^PK\x03\x04/);

const IS_FORMAT: Record<FormatName, (bytes: Buffer) => boolean> = {
  png: opensWith(/^\x89PNG/),
  jpeg: opensWith(/^\xFF\xD8\xFF/),
  pdf: opensWith(/%PDF-/),
  step: opensWith(/ISO-10303-21/),
  // Comments can come before the first section.
  dxf: opensWith(/^AutoCAD Binary DXF|^(\xEF\xBB\xBF)? *0 *[\r\n]+SECTION/m, 8192),
  stl: (bytes) => isTextStl(bytes) || isBinaryStl(bytes),
  '3mf': (bytes) =>
    isZip(bytes) && /3D\/[^\0]{1,200}\.model/i.test(bytes.subarray(-ZIP_LISTING_BYTES).toString('latin1')),
};

const EXPECTED: Record<MediaKind, string> = {
  thumbnail: `A thumbnail must be a ${describeFormats('thumbnail')} picture.`,
  drawing: `A drawing must be a ${describeFormats('drawing')}.`,
  cadFile: `A CAD file must be a ${describeFormats('cadFile')} file.`,
};

/** The bytes decide a file's type, never its name or header: nothing that a browser would run gets in. */
export function identify(kind: MediaKind, bytes: Buffer): { name: string; mimeType: string } {
  const found = Object.entries(formatsOf(kind)).find(([name]) => IS_FORMAT[name as FormatName](bytes));
  if (!found) throw invalid(EXPECTED[kind], 'file');
  const [name, { mimeType }] = found;
  return { name, mimeType };
}
