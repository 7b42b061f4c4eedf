import { groupBy } from '@/domain/common/collections';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import type { Member } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { TeamEvents } from '@/server/core/features';
import { notify, type NewNotification } from '../notifications/notify';
import { loadMembers } from '../teams/load';

/** Everyone who designs or makes the part, or has worked on it. */
export const peopleOf = ({ designerId, fabricatorId, steps }: Part): (string | null)[] => [
  designerId,
  fabricatorId,
  ...steps.flatMap((step) => [step.designerId, step.assigneeId, ...step.counts.map(({ userId }) => userId)]),
];

export const namePart = ({ name, partNumber }: Pick<Part, 'name' | 'partNumber'>): string =>
  `${name} (${partNumber})`;

/** One notification for each of these parts' people who is still on the team, however many parts it covers. */
export async function tellPeopleOf(
  tx: TeamTransaction,
  parts: readonly Part[],
  exceptUserId: string | undefined,
  kind: NewNotification['kind'],
  wording: { one: (part: Part) => string; several: string },
): Promise<void> {
  if (parts.length === 0) return;
  const byPerson = groupBy(
    parts.flatMap((part) => [...new Set(peopleOf(part))].map((userId) => ({ userId, part }))),
    ({ userId }) => userId,
  );
  await notifyMembers(tx, ({ id }) => {
    const [first, ...others] = id === exceptUserId ? [] : (byPerson.get(id) ?? []);
    if (!first) return null;
    return others.length === 0
      ? { kind, partId: first.part.id, message: `${namePart(first.part)}: ${wording.one(first.part)}.` }
      : { kind, partId: null, message: `${counted(others.length + 1, 'part')} of yours ${wording.several}.` };
  });
}

export function tellOfLostWrite(
  tx: TeamTransaction,
  { userId, label }: TeamEvents['heldWriteRefused'],
): Promise<void> {
  const message = `The server was restored from a backup, and this couldn’t be put back: ${label}.`;
  return notifyMembers(tx, ({ id }) => (id === userId ? { kind: 'other', partId: null, message } : null));
}

/** Sends each member what `noticeFor` gives them. In id order, so that two teams can't lock people in opposite orders. */
export async function notifyMembers(
  tx: TeamTransaction,
  noticeFor: (member: Member) => NewNotification | null,
): Promise<void> {
  const members = await loadMembers(tx.db, { teamId: tx.teamId });
  for (const member of members.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const notice = noticeFor(member);
    if (notice) await notify(tx, member.id, notice);
  }
}
