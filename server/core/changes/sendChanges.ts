import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import type { Changes } from '@/domain/api/changes';

/** Smaller gains nothing. Larger is left to the compression plugin, which works off the main thread. */
const GZIP_FROM = 512;
const GZIP_UP_TO = 32 * 1024;

const encodings = new WeakMap<Changes, { json: string; gzip?: Buffer }>();

/** Serialises and compresses an answer once, however many polls it goes to. */
export function sendChanges(reply: FastifyReply, changes: Changes): FastifyReply {
  const encoded = encodings.get(changes) ?? { json: JSON.stringify(changes) };
  encodings.set(changes, encoded);
  void reply.type('application/json; charset=utf-8');

  const { length } = encoded.json;
  const acceptsGzip = /\bgzip\s*(,|$)/.test(reply.request.headers['accept-encoding'] ?? '');
  if (!acceptsGzip || length < GZIP_FROM || length > GZIP_UP_TO) return reply.send(encoded.json);
  encoded.gzip ??= gzipSync(encoded.json);
  return reply.header('content-encoding', 'gzip').send(encoded.gzip);
}
