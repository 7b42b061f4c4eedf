import { groupBy } from '@/domain/common/collections';
import { counted } from '@/domain/common/wording';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notify } from '../notifications/notify';
import type { Draft } from './draftEdit';

/** One notification for each person who was given work, however many parts it covers. */
export async function notifyAssignments(
  tx: TeamTransaction,
  editorId: string,
  drafts: Draft[],
): Promise<void> {
  const assignments = drafts.flatMap((draft) =>
    [...newlyAssigned(draft)].filter((userId) => userId !== editorId).map((userId) => ({ userId, draft })),
  );
  // In id order, so that two teams' transactions can't lock the same people in opposite orders.
  const byPerson = [...groupBy(assignments, ({ userId }) => userId)].sort(([a], [b]) => a.localeCompare(b));
  for (const [userId, assigned] of byPerson) {
    const only = assigned.length === 1 ? assigned[0]?.draft : undefined;
    const work = only ? nameWork(only, userId) : counted(assigned.length, 'part');
    await notify(tx, userId, {
      kind: 'assigned',
      message: `You were assigned ${work}.`,
      partId: only?.row.id ?? null,
    });
  }
}

function newlyAssigned({ changes, stepChanges: { added, changed } }: Draft): Set<string> {
  const onSteps = [...added, ...changed].flatMap(({ designerId, assigneeId }) => [designerId, assigneeId]);
  return new Set([changes.designerId, changes.fabricatorId, ...onSteps].flatMap((userId) => userId ?? []));
}

/** The part, led by the step where that one step is all that they were given. */
function nameWork({ row, changes, steps, stepChanges: { added, changed } }: Draft, userId: string): string {
  const { name, partNumber } = { ...row, ...changes };
  const part = `${name} (${partNumber})`;
  const [step, ...others] = [...added, ...changed].filter(({ designerId, assigneeId }) =>
    [designerId, assigneeId].includes(userId),
  );
  if (!step || others.length > 0 || [changes.designerId, changes.fabricatorId].includes(userId)) return part;
  return `${step.name ?? steps.find(({ id }) => id === step.id)?.name} on ${part}`;
}
