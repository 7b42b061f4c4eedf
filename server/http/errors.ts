import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ErrorBody } from '@/domain/errors';
import { invalid, Refusal } from './refusal';

/** Every failure leaves as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = asRefusal(error);
  if (status === 500) request.log.error(error);
  void reply.code(status).send({ code, message, field } satisfies ErrorBody);
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = hasZodFastifySchemaValidationErrors(error) ? error.validation : [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return invalid(describeIssue(issue.message ?? 'Invalid input', field), field);
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', error.message);
  return new Refusal(500, 'server_error', 'The server ran into a problem. Try again in a moment.');
}

/** Our own messages are whole sentences; zod's stock ones don't say which field they mean. */
export function describeIssue(message: string, field: string | undefined): string {
  return field && !message.endsWith('.') ? `${field}: ${message}` : message;
}
