import { groupBy } from '@/domain/common/collections';
import { changesAfter, describeChange, type Design } from '@/domain/parts/designChanges';
import type { DesignChange, Part } from '@/domain/parts/parts';
import { withCounts } from '@/domain/parts/pieces';
import { hasWork } from '@/domain/parts/status';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks } from '@/server/core/db/bulk';
import { toColumns } from '@/server/core/db/records';
import { ownRow } from '@/server/core/db/scope';
import type { TeamEvents } from '@/server/core/features';
import { loadPart, loadParts, toStep } from '../parts/load';
import { saveStep } from './saveStep';
import { tellPeopleOf } from './tellPeople';

type Revision = TeamEvents['partsRevised']['revisions'][number];

const WATCHED = ['quantity', 'blocked', 'name', 'material', 'description', 'lengthInches'] as const;

/** Keeps work true to parts that have changed: steps follow the quantity, design changes are flagged, people are told. */
export async function followRevisions(
  tx: TeamTransaction,
  { revisions, bySync, editorId }: TeamEvents['partsRevised'],
): Promise<void> {
  await recordAbsences(tx, revisions);
  const revised = await thatConcernWork(tx, revisions);
  const befores = new Map(revised.map(({ before }) => [before.id, before]));
  const parts = await inChunks([...befores.keys()], (ids) => loadParts(tx.db, { teamId: tx.teamId, ids }));
  const reopenedIds = await followQuantities(tx, revised);

  await flagChanges(tx, parts, (part) => befores.get(part.id) ?? part, { flagsNew: bySync, editorId });
  await tellPeopleOf(
    tx,
    parts.filter(({ id }) => reopenedIds.has(id)),
    editorId,
    'reopened',
    {
      one: ({ quantity }) => `the quantity is now ${quantity}, so its finished steps are open again`,
      several: 'need more pieces, so their finished steps are open again',
    },
  );
  await tellPeopleOf(
    tx,
    parts.filter(({ id, blocked }) => blocked && !befores.get(id)?.blocked),
    editorId,
    'blocked',
    {
      one: ({ blockedReason }) => `blocked${blockedReason ? `. ${blockedReason.replace(/\.$/, '')}` : ''}`,
      several: 'are blocked',
    },
  );
}

/** Most parts of a big sync have no work yet, and loading them all would hold the database for long. */
async function thatConcernWork({ db }: TeamTransaction, revisions: Revision[]): Promise<Revision[]> {
  const revised = revisions.filter(({ before, after }) =>
    WATCHED.some((field) => before[field] !== after[field]),
  );
  const begun = await inChunks(
    revised.map(({ after }) => after.id),
    (ids) =>
      db.selectFrom('steps').select('partId').where('partId', 'in', ids).where('made', '>', 0).execute(),
  );
  const begunIds = new Set(begun.map(({ partId }) => partId));
  return revised.filter(
    ({ before, after }) => begunIds.has(after.id) || after.blocked || before.changedSinceWork !== '[]',
  );
}

export async function flagReplacedDrawing(
  tx: TeamTransaction,
  { before }: TeamEvents['drawingReplaced'],
): Promise<void> {
  await flagChanges(tx, [await loadPart(tx.db, tx.teamId, before.id)], () => before);
}

/** For work that reaches the server after the design that its author saw has changed. */
export async function flagOlderDesign(
  tx: TeamTransaction,
  present: Design & Pick<Part, 'id'>,
  shown: Design,
): Promise<void> {
  if (changesAfter([], shown, present, { flagsNew: true }).length === 0) return;
  await flagChanges(tx, [await loadPart(tx.db, tx.teamId, present.id)], () => shown);
}

/** Brings the parts' warnings up to date, and tells their people what is news. */
async function flagChanges(
  tx: TeamTransaction,
  parts: Part[],
  earlierDesignOf: (part: Part) => Design,
  { flagsNew = true, editorId }: { flagsNew?: boolean; editorId?: string } = {},
): Promise<void> {
  const changed: Part[] = [];
  for (const part of parts) {
    const flagged = part.changedSinceWork;
    const changes = changesAfter(flagged, earlierDesignOf(part), part, {
      flagsNew: flagsNew && hasWork(part),
    });
    if (JSON.stringify(changes) === JSON.stringify(flagged)) continue;
    await saveDesignChanges(tx, part.id, changes);
    const isNews = changes.some(
      ({ field, to }) => !flagged.some((old) => old.field === field && old.to === to),
    );
    if (isNews) changed.push({ ...part, changedSinceWork: changes });
  }
  await tellPeopleOf(tx, changed, editorId, 'partChanged', {
    one: ({ changedSinceWork }) =>
      `changed since work began. ${changedSinceWork.map(describeChange).join('. ')}`,
    several: 'have changed since work began',
  });
}

export async function saveDesignChanges(
  tx: TeamTransaction,
  partId: string,
  changedSinceWork: DesignChange[],
): Promise<void> {
  await tx.db
    .updateTable('parts')
    .set(toColumns({ changedSinceWork, updatedAt: tx.now }))
    .where(ownRow(tx, partId))
    .execute();
}

/** Returns the parts on which a step was reopened. Steps put aside by a change to or from COTS follow too. */
async function followQuantities(tx: TeamTransaction, revisions: Revision[]): Promise<Set<string>> {
  const quantities = new Map(
    revisions
      .filter(({ before, after }) => before.quantity !== after.quantity)
      .map(({ after }) => [after.id, after.quantity]),
  );
  const rows = await inChunks([...quantities.keys()], (ids) =>
    tx.db
      .selectFrom('steps')
      .selectAll()
      .where('partId', 'in', ids)
      .where('made', '>', 0)
      .where((step) => step('removedAt', 'is', null).or('shelved', '=', 1))
      .execute(),
  );
  const reopenedIds = new Set<string>();
  for (const row of rows) {
    const before = toStep(row);
    const after = withCounts(before, before.counts, quantities.get(row.partId) ?? 1);
    await saveStep(tx, before, after, { reopenedAt: tx.now, reopenedBy: null });
    if (before.status === 'done' && after.status === 'todo' && !row.removedAt) reopenedIds.add(row.partId);
  }
  return reopenedIds;
}

/** Notes when parts leave CAD and come back, so that the burndown's past days stay as they were. */
async function recordAbsences({ db, now }: TeamTransaction, revisions: Revision[]): Promise<void> {
  const moved = revisions.filter(({ before, after }) => before.removedFromCad !== after.removedFromCad);
  const byAbsences = groupBy(moved, ({ before, after }) => {
    const ended = (JSON.parse(before.absences) as { from: string; to: string | null }[]).map(
      ({ from, to }) => ({ from, to: to ?? now }),
    );
    return JSON.stringify(after.removedFromCad ? [...ended, { from: now, to: null }] : ended);
  });
  for (const [absences, group] of byAbsences) {
    await inChunks(
      group.map(({ after }) => after.id),
      (ids) => db.updateTable('parts').set({ absences }).where('id', 'in', ids).execute(),
    );
  }
}
