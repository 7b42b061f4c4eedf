import { CALL_BUDGET, callsTowardBudget } from '@/domain/cad/cadLinks';
import { describeWait } from '@/domain/common/wording';
import type { Context } from '@/server/core/context';
import type { Tables } from '@/server/core/db/tables';
import { Refusal } from '@/server/core/http/refusal';
import { loadAccount } from './account';
import { CadFailure, LastingFailure } from './failures';

const RETRY_LASTING_MS = 24 * 3_600_000;
const RETRY_PASSING_MS = 5 * 60_000;

type Export = Omit<Tables['cadExportFailures'], 'message' | 'retryAt'>;

/** An export costs up to eleven calls, so none starts that the team can't afford or that is bound to fail. */
export async function refuseWastefulExport(
  context: Context,
  { teamId, partId, kind, source }: Export,
): Promise<void> {
  const { callsThisYear, pauseLeftMs } = await loadAccount(context, teamId);
  if (callsTowardBudget(callsThisYear) >= CALL_BUDGET.files) {
    throw new Refusal(
      422,
      'cad_budget',
      'The team’s last Onshape calls this year are kept for syncing. A mentor can upload the file.',
    );
  }
  if (pauseLeftMs > 0) {
    throw new CadFailure(
      `Onshape is turning the team’s calls away. Try again in ${describeWait(pauseLeftMs)}, or ask a mentor to upload the file or enter another API key.`,
    );
  }

  const now = context.now();
  const failed = await context.db
    .selectFrom('cadExportFailures')
    .select(['message', 'retryAt'])
    .where('partId', '=', partId)
    .where('kind', '=', kind)
    .where('source', '=', source)
    .where('retryAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!failed) return;
  const wait = describeWait(Date.parse(failed.retryAt) - now.getTime());
  throw new CadFailure(`${failed.message} The next try is possible in ${wait}.`);
}

export async function rememberFailure({ db, now }: Context, attempt: Export, error: unknown): Promise<void> {
  // A failure that pauses the key says nothing about this file.
  if (!(error instanceof CadFailure) || error.pauseSeconds > 0) return;
  const waitMs = error instanceof LastingFailure ? RETRY_LASTING_MS : RETRY_PASSING_MS;
  const failure = {
    ...attempt,
    message: error.message,
    retryAt: new Date(now().getTime() + waitMs).toISOString(),
  };
  await db
    .insertInto('cadExportFailures')
    .values(failure)
    .onConflict((conflict) => conflict.columns(['partId', 'kind']).doUpdateSet(failure))
    .execute();
}
