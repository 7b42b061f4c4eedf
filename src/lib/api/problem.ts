import { errorBodySchema, NO_SUCH_CALL, SIGNED_OUT, TEAM_NOT_FOUND } from '@/domain/api/errors';
import { compareReleases, RELEASE } from '@/domain/common/release';

export type ProblemKind =
  /** No connection, or we stopped waiting ourselves. */
  | 'unreachable'
  | 'timeout'
  /** Something answered that isn't our server, such as a Wi-Fi login page. */
  | 'garbled'
  /** The two can't talk until that one is updated. */
  | 'appOutdated'
  | 'serverOutdated'
  | 'rateLimited'
  | 'serverFault'
  | 'signedOut'
  | 'removed'
  | 'refused';

/** Every way that a call can fail. The message is fit to show. */
export class ApiProblem extends Error {
  constructor(
    readonly kind: ProblemKind,
    message: string,
    readonly code?: string,
    readonly field?: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export const unreachable = (): ApiProblem =>
  new ApiProblem('unreachable', 'This needs a connection. Try again once you’re back online.');

export const timedOut = (): ApiProblem => new ApiProblem('timeout', 'The server took too long. Try again.');

export const garbled = (): ApiProblem =>
  new ApiProblem('garbled', 'The answer didn’t come from Robot Parts. This Wi-Fi may need you to log in.');

export const OUTDATED_ADVICE = {
  appOutdated: 'This app is too old for your team’s server. Update the app, or reload it in a browser.',
  serverOutdated: 'Your team’s server is too old for this. Ask whoever runs it to update it.',
};
export type Outdated = keyof typeof OUTDATED_ADVICE;

/** Our own server answered in a way that this app can't use. The first release didn't name itself. */
export function releasesClash(serverRelease = '0'): ApiProblem {
  const order = compareReleases(RELEASE, serverRelease);
  if (order === 0)
    return new ApiProblem('serverFault', 'The server’s answer couldn’t be read. Try again in a moment.');
  const kind = order < 0 ? 'appOutdated' : 'serverOutdated';
  return new ApiProblem(kind, OUTDATED_ADVICE[kind]);
}

export const isProblem = (error: unknown, ...kinds: ProblemKind[]): error is ApiProblem =>
  error instanceof ApiProblem && kinds.includes(error.kind);

export const isOffline = (error: unknown): boolean => isProblem(error, 'unreachable', 'timeout', 'garbled');

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

const UPGRADE_REQUIRED = 426;

/** Only our own error body can sign someone out or remove them: a status alone could be anyone's. */
export function problemFromReply(status: number, body: unknown, serverRelease?: string): ApiProblem {
  const { data: ours } = errorBodySchema.safeParse(body);
  if (status === 429) return new ApiProblem('rateLimited', ours?.message ?? 'Too many tries. Wait a minute.');
  if (status >= 500) {
    return new ApiProblem(
      'serverFault',
      ours?.message ?? 'The server isn’t answering. Try again in a moment.',
      ours?.code,
    );
  }
  if (!ours) return garbled();
  if (status === UPGRADE_REQUIRED || ours.message === NO_SUCH_CALL) return releasesClash(serverRelease);
  if (status === 401 && ours.code === SIGNED_OUT) return new ApiProblem('signedOut', ours.message);
  if (status === 404 && ours.code === TEAM_NOT_FOUND) return new ApiProblem('removed', ours.message);
  return new ApiProblem('refused', ours.message, ours.code, ours.field, ours.details);
}
