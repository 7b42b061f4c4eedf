import type { Completion, RobotHistory, Span } from '@/domain/analytics/history';
import { isSameText } from '@/domain/parts/designChanges';
import { RECEIVED_STEP, type PieceCount } from '@/domain/parts/parts';
import { wasUndone } from '@/domain/parts/pieces';
import type { Db } from '@/server/core/db/tables';

const toSpan = (from: string, to: string | null): Span => ({
  from: Date.parse(from),
  to: to === null ? Infinity : Date.parse(to),
});

const toSpans = (stored: string): Span[] =>
  (JSON.parse(stored) as { from: string; to: string | null }[]).map(({ from, to }) => toSpan(from, to));

export async function loadRobotHistory(db: Db, teamId: string, robotId: string): Promise<RobotHistory> {
  const steps = await db
    .selectFrom('parts')
    .innerJoin('steps', 'steps.partId', 'parts.id')
    .select(['steps.id', 'steps.partId', 'steps.order', 'steps.name', 'steps.createdAt', 'steps.removedAt'])
    .select(['steps.absences', 'parts.absences as partAbsences'])
    .where('parts.robotId', '=', robotId)
    .execute();
  const completions = await loadCompletionsByStep(db, robotId);
  const machines = await db
    .selectFrom('machines')
    .select(['id', 'teamId', 'name', 'type'])
    .where('teamId', '=', teamId)
    .execute();

  return {
    people: await loadPeople(db, teamId),
    machines,
    steps: steps.map((row) => ({
      partId: row.partId,
      order: row.order,
      isReceived: isSameText(row.name, RECEIVED_STEP),
      planned: toSpan(row.createdAt, row.removedAt),
      absences: [...toSpans(row.absences), ...toSpans(row.partAbsences)],
      completions: completions.get(row.id) ?? [],
    })),
  };
}

async function loadCompletionsByStep(db: Db, robotId: string): Promise<Map<string, Completion[]>> {
  const rows = await db
    .selectFrom('parts')
    .innerJoin('steps', 'steps.partId', 'parts.id')
    .innerJoin('completions', 'completions.stepId', 'steps.id')
    .select(['completions.id', 'completions.doneAt', 'completions.doneBy', 'completions.machineId'])
    .select(['stepId', 'standsFrom', 'reopenedAt', 'steps.counts'])
    .where('parts.robotId', '=', robotId)
    .where('undoId', 'is', null)
    .orderBy('round')
    .execute();
  const byStep = new Map<string, Completion[]>();
  for (const { id, stepId, doneAt, doneBy, machineId, standsFrom, reopenedAt, counts } of rows) {
    // An undo on a step that had already reopened shows only in its counts.
    if (reopenedAt && wasUndone(JSON.parse(counts) as PieceCount[], id)) continue;
    const { from, to } = toSpan(standsFrom ?? doneAt, reopenedAt);
    const completion = { id, from, to, doneAt: Date.parse(doneAt), doneBy, machineId };
    byStep.set(stepId, [...(byStep.get(stepId) ?? []), completion]);
  }
  return byStep;
}

function loadPeople(db: Db, teamId: string): Promise<RobotHistory['people']> {
  const userIds = db
    .selectFrom('memberships')
    .select('userId')
    .where('teamId', '=', teamId)
    .union(db.selectFrom('formerMembers').select('userId').where('teamId', '=', teamId));
  return db.selectFrom('users').select(['id', 'displayName as name']).where('id', 'in', userIds).execute();
}
