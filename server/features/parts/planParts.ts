import type { BulkEdit } from '@/domain/parts/partEdit';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { notFound } from '@/server/core/http/refusal';
import type { Edit } from './draftEdit';
import { editParts } from './editParts';

/** Gives several of a robot's parts the same plan, and returns how many. Those removed from CAD are left out. */
export async function planParts(
  tx: TeamTransaction,
  editorId: string,
  robotId: string,
  { partIds, edit, append, expected: seenById = {} }: BulkEdit,
): Promise<number> {
  const rows = await tx.db
    .selectFrom('parts')
    .select(['id', 'removedFromCad'])
    .where('robotId', '=', robotId)
    .execute();
  const isRemoved = new Map(rows.map(({ id, removedFromCad }) => [id, removedFromCad]));
  const edits = new Map<string, Edit>();
  for (const id of partIds) {
    if (!isRemoved.has(id)) throw notFound('One of those parts is not on this robot.');
    const { stepsVersion, ...expected } = seenById[id] ?? {};
    if (!isRemoved.get(id)) edits.set(id, { ...edit, stepsVersion, expected });
  }
  await editParts(tx, editorId, edits, append ? 'append' : 'byName');
  return edits.size;
}
