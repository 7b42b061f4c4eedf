import { pipeline, Readable } from 'node:stream';
import { createGunzip, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { holdsPacked, Packed } from '../http/packedJson';

/** Smaller gains nothing. Larger is left to the compression plugin, which works off the main thread. */
const GZIP_FROM = 512;
const GZIP_UP_TO = 32 * 1024;
const UNPACKED_CHUNK_BYTES = 256 * 1024;

const encodings = new WeakMap<object, { json: string; gzip?: Buffer }>();

const acceptsGzip = ({ request }: FastifyReply): boolean =>
  /\bgzip\s*(,|$)/.test(request.headers['accept-encoding'] ?? '');

/** Serialises and compresses an answer once, however many polls it goes to. */
export function sendChanges(reply: FastifyReply, answer: object): FastifyReply {
  void reply.type('application/json; charset=utf-8');
  if (holdsPacked(answer)) return sendPacked(reply, Packed.object(answer));

  const encoded = encodings.get(answer) ?? { json: JSON.stringify(answer) };
  encodings.set(answer, encoded);
  const { length } = encoded.json;
  if (!acceptsGzip(reply) || length < GZIP_FROM || length > GZIP_UP_TO) return reply.send(encoded.json);
  encoded.gzip ??= gzipSync(encoded.json);
  return reply.header('content-encoding', 'gzip').send(encoded.gzip);
}

/** As a stream, so that a slow reader holds no copy of its own. */
function sendPacked(reply: FastifyReply, packed: Packed): FastifyReply {
  const gzip = Readable.from(packed.toGzip(), { objectMode: false });
  if (acceptsGzip(reply)) return reply.header('content-encoding', 'gzip').send(gzip);
  // Fastify hears of a failure from the stream itself.
  return reply.send(pipeline(gzip, createGunzip({ chunkSize: UNPACKED_CHUNK_BYTES }), () => {}));
}
