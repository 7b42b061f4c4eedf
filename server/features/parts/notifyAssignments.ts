import { groupBy } from '@/domain/common/collections';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notify } from '../notifications/notify';
import type { PartChange } from './editParts';

/** One notification for each person who was given work, however many parts it covers. */
export async function notifyAssignments(
  tx: TeamTransaction,
  editorId: string,
  changes: PartChange[],
): Promise<void> {
  const assignments = changes.flatMap((change) =>
    [...newlyAssigned(change)]
      .filter((userId) => userId !== editorId)
      .map((userId) => ({ userId, part: change.after })),
  );
  // In id order, so that two teams' transactions can't lock the same people in opposite orders.
  const byPerson = [...groupBy(assignments, ({ userId }) => userId)].sort(([a], [b]) => a.localeCompare(b));
  for (const [userId, assigned] of byPerson) {
    const only = assigned.length === 1 ? assigned[0]?.part : undefined;
    const work = only ? `${only.name} (${only.partNumber})` : counted(assigned.length, 'part');
    await notify(tx, userId, {
      kind: 'assigned',
      message: `You were assigned ${work}.`,
      partId: only?.id ?? null,
    });
  }
}

function newlyAssigned({ before, after }: PartChange): Set<string> {
  const previous = new Map(jobsOn(before));
  return new Set(
    jobsOn(after).flatMap(([job, userId]) => (userId && userId !== previous.get(job) ? [userId] : [])),
  );
}

function jobsOn(part: Part): (readonly [job: string, userId: string | null])[] {
  return [
    ['designer', part.designerId],
    ['fabricator', part.fabricatorId],
    ...part.steps.flatMap((step) => [
      [`designer ${step.id}`, step.designerId] as const,
      [`fabricator ${step.id}`, step.assigneeId] as const,
    ]),
  ];
}
