import { setImmediate as letOthersIn } from 'node:timers/promises';
import { chunked } from '@/domain/common/collections';
import type { BulkEdit } from '@/domain/parts/partEdit';
import { readHead } from '@/server/core/changes/loadChanges';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ROWS_PER_STATEMENT } from '@/server/core/db/bulk';
import type { Db } from '@/server/core/db/tables';
import type { Actor } from '@/server/core/http/access';
import { notFound, Refusal } from '@/server/core/http/refusal';
import type { Draft, Edit, StepsMode } from './draftEdit';
import { draftEdits, editParts, saveDrafts } from './editParts';
import { loadPartRows } from './load';
import { checkReferences } from './references';
import { reclassifySteps } from './steps';

/** Gives several of a robot's parts the same plan. Those removed from CAD are left out. */
export async function planParts(
  context: Context,
  actor: Actor,
  robotId: string,
  plan: BulkEdit,
): Promise<{ edited: number }> {
  const early = await draftAhead({ db: context.db, teamId: actor.teamId }, robotId, plan);
  return writeTeamAs(context, actor, async (tx) => {
    if (early?.version === tx.version - 1) {
      await checkReferences(tx, [plan.edit]);
      await reclassifySteps(
        tx,
        early.drafts.map(({ row }) => ({
          id: row.id,
          from: row.classification,
          to: plan.edit.classification,
        })),
      );
      await saveDrafts(tx, actor.userId, early.drafts);
      return { edited: early.drafts.length };
    }
    const edits = await editsOf(tx.db, robotId, plan);
    await editParts(tx, actor.userId, edits, modeOf(plan));
    return { edited: edits.size };
  });
}

const modeOf = ({ append }: BulkEdit): StepsMode => (append ? 'append' : 'byName');

async function editsOf(
  db: Db,
  robotId: string,
  { partIds, edit, expected: seenById = {} }: BulkEdit,
): Promise<Map<string, Edit>> {
  const rows = await db
    .selectFrom('parts')
    .select(['id', 'removedFromCad'])
    .where('robotId', '=', robotId)
    .execute();
  const isRemoved = new Map(rows.map(({ id, removedFromCad }) => [id, removedFromCad]));
  const edits = new Map<string, Edit>();
  for (const id of partIds) {
    if (!isRemoved.has(id)) throw notFound('One of those parts is not on this robot.');
    const { stepsVersion, ...expected } = seenById[id] ?? {};
    if (!isRemoved.get(id)) edits.set(id, { stepsVersion, expected, ...edit });
  }
  return edits;
}

/**
 * Works a plan out in slices before the team's lock is taken, which leaves only the saving to hold others up.
 * The drafts stand while the team is still at `version`. A refusal is certain only under the lock, so gives none.
 */
async function draftAhead(
  team: { db: Db; teamId: string },
  robotId: string,
  plan: BulkEdit,
): Promise<{ version: number; drafts: Draft[] } | null> {
  // Which steps a reclassified part has is known only once they have been swapped.
  if (plan.edit.classification && plan.edit.steps) return null;
  try {
    const { version } = await readHead(team.db, team.teamId);
    const edits = await editsOf(team.db, robotId, plan);
    const drafts: Draft[] = [];
    for (const ids of chunked([...edits.keys()], ROWS_PER_STATEMENT)) {
      drafts.push(...(await draftEdits(team, await loadPartRows(team, ids), edits, modeOf(plan))));
      await letOthersIn();
    }
    return { version, drafts };
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
