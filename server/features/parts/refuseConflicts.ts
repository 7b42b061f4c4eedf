import { counted } from '@/domain/common/wording';
import { describeValue, labelOfField, type EditConflict } from '@/domain/parts/editConflicts';
import { nameOf } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { Refusal } from '@/server/core/http/refusal';
import { loadMembers } from '../teams/load';

/** Answers any conflicts with a 409. Its message shows both sides of the first, and its details hold them all. */
export async function refuseConflicts(
  { db, teamId }: TeamTransaction,
  conflicts: EditConflict[],
): Promise<void> {
  const [first] = conflicts;
  if (!first) return;
  const { partNumber, field } = first;
  const members = new Map((await loadMembers(db, { teamId })).map((member) => [member.id, member]));
  const [theirs, yours] = [first.theirs, first.yours].map((value) =>
    describeValue(field, value, (userId) => nameOf(members, userId)),
  );
  const otherParts = new Set(conflicts.map(({ partId }) => partId)).size - 1;
  const message =
    `Someone else has changed ${partNumber}. ${labelOfField(field)}: theirs is “${theirs}”, and yours is “${yours}”.` +
    (otherParts > 0 ? ` ${counted(otherParts, 'other part has', 'other parts have')} changed too.` : '');
  throw new Refusal(409, 'conflict', message, field, { conflicts });
}
