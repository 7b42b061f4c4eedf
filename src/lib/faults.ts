import { joinDetails } from '@/domain/common/wording';
import { StorageFailure } from '../sync/storageFailure';
import { ApiProblem } from './api/problem';

/** Ids, tokens, emails and addresses. */
const IDENTIFYING = /\S+@\S+|https?:\/\/[^/\s]+|\?\S+|[\w-]{32,}/g;
const STACK_FRAMES = 4;

/** An error as the log keeps it. Messages are left out where they could hold a name or anything typed. */
export function describeFault(error: unknown): string {
  if (error instanceof ApiProblem) return joinDetails('Server', error.kind, error.code);
  if (error instanceof StorageFailure)
    return joinDetails('Storage', error.isFull ? 'full' : 'failed', (error.cause as Error | null)?.name);
  if (!(error instanceof Error)) return `Bug · threw ${typeof error}`;

  // The engine words these itself, from names in the code.
  const isEngineMade = error instanceof TypeError || error instanceof ReferenceError;
  const frames = (error.stack ?? '').replace(error.message, '').match(/[\w.-]+:\d+:\d+/g) ?? [];
  return joinDetails(
    'Bug',
    error.name,
    isEngineMade && error.message,
    ...frames.slice(0, STACK_FRAMES),
  ).replace(IDENTIFYING, '…');
}
