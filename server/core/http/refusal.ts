import { SIGNED_OUT, TEAM_NOT_FOUND } from '@/domain/api/errors';

/** A request turned down on purpose. Its message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export const signedOut = (): Refusal =>
  new Refusal(401, SIGNED_OUT, 'Your session has ended. Sign in again.');
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const notFound = (message: string): Refusal => new Refusal(404, 'not_found', message);
export const teamNotFound = (): Refusal => new Refusal(404, TEAM_NOT_FOUND, 'You are not on that team.');
export const conflict = (message: string, field?: string): Refusal =>
  new Refusal(409, 'conflict', message, field);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(422, 'invalid', message, field);
