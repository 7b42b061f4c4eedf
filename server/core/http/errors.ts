import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { DISK_FULL, type ErrorBody } from '@/domain/api/errors';
import { describeIssue } from '@/domain/common/fields';
import { inMegabytes } from '@/domain/common/limits';
import { diskFull, isFullDiskError } from '../host/disk';
import { invalid, Refusal, tooLarge } from './refusal';

export const JSON_BODY_BYTES = 1024 * 1024;
const NUL_IN_POSTGRES_TEXT = '22021';

/** Every failure leaves as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field, details } = asRefusal(error);
  if (status === 500) request.log.error(error);
  if (code === DISK_FULL) request.log.error({ cause: error.code }, message);
  void reply.code(status).send({ code, message, field, details } satisfies ErrorBody);
}

/** For bytes that never became a request, which Node leaves us to answer on the socket. */
export function refuseConnection(_error: Error, socket: Socket): void {
  const body = JSON.stringify({
    code: 'bad_request',
    message: 'That request is not valid HTTP, or its headers are too long.',
  } satisfies ErrorBody);
  const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
  if (socket.writable) socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isFullDiskError(error)) return diskFull();
  const [issue] = hasZodFastifySchemaValidationErrors(error) ? error.validation : [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return invalid(describeIssue(issue.message ?? 'Invalid input', field), field);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`That request is over the limit of ${inMegabytes(JSON_BODY_BYTES)}.`);
  }
  if (error.code === NUL_IN_POSTGRES_TEXT) return invalid('Text can’t contain the NUL character.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', error.message);
  return new Refusal(500, 'server_error', 'The server ran into a problem. Try again in a moment.');
}
