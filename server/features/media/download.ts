import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { Db, Tables } from '@/server/core/db/tables';
import { Refusal } from '@/server/core/http/refusal';
import { readContents, type ByteRange } from './contents';

const STALLED_MS = 120_000;

/** Null for a header that is missing, malformed or asks for several ranges: HTTP lets those have the whole file. */
export function rangeAskedFor(header: string | undefined, size: number): ByteRange | null {
  const [, from = '', to = ''] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (!from) return to ? { first: Math.max(0, size - Number(to)), last: size - 1 } : null;
  if (to && Number(to) < Number(from)) return null;
  return { first: Number(from), last: Math.min(to ? Number(to) : size, size - 1) };
}

/** Sends a file no faster than its reader takes it, so that a slow one costs a chunk or two of memory. */
export function sendMedia(
  db: Db,
  { id, size, contentType }: Tables['media'],
  reply: FastifyReply,
): FastifyReply {
  const range = rangeAskedFor(reply.request.headers.range, size);
  const { first, last } = range ?? { first: 0, last: size - 1 };
  if (first > last) {
    void reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'bad_range', `That file has only ${size} bytes.`);
  }
  if (range) void reply.code(206).header('content-range', `bytes ${first}-${last}/${size}`);
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());

  // Fastify would read the whole of a stream just to answer HEAD.
  const chunks = reply.request.method === 'HEAD' ? [] : readContents(db, id, { first, last });
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': 'attachment',
      'content-length': last + 1 - first,
      etag: `"${id}"`,
    })
    .type(contentType)
    .send(Readable.from(chunks, { objectMode: false }));
}
