import type { Selectable } from 'kysely';
import { groupBy } from '@/domain/common/collections';
import { partSchema, stepSchema, type Part, type Step } from '@/domain/parts/parts';
import { deriveStatus } from '@/domain/parts/status';
import { inChunks } from '@/server/core/db/bulk';
import { recordReader } from '@/server/core/db/records';
import { inScope, scopedQuery, type Scope } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';

export type PartRow = Selectable<Tables['parts']>;

/** The fields that have a column of their own. The rest are worked out. */
export const storedPartSchema = partSchema.omit({ status: true, steps: true });
export const storedStepSchema = stepSchema.omit({ status: true });

export const STEP_COLUMNS = storedStepSchema.keyof().options;
const readPart = recordReader(storedPartSchema);
const readStep = recordReader(storedStepSchema);

const partGone = (): Error => notFound('That part no longer exists.');

const selectParts = scopedQuery((db, scope) => db.selectFrom('parts').selectAll().where(inScope(scope)));
const selectSteps = scopedQuery((db, scope) =>
  db
    .selectFrom('steps')
    .select(STEP_COLUMNS)
    .where(inScope(scope, 'partId'))
    .where('removedAt', 'is', null)
    .orderBy('order'),
);

export async function loadParts(db: Db, scope: Scope): Promise<Part[]> {
  const parts = await selectParts(db, scope);
  const stepsByPart = groupBy(await selectSteps(db, scope), (step) => step.partId);
  return parts.map((part) => toPart(part, (stepsByPart.get(part.id) ?? []).map(toStep)));
}

export async function loadPart(db: Db, teamId: string, id: string): Promise<Part> {
  const [part] = await loadParts(db, { teamId, ids: [id] });
  if (!part) throw partGone();
  return part;
}

export async function loadPartRows(
  { db, teamId }: { db: Db; teamId: string },
  partIds: readonly string[],
): Promise<PartRow[]> {
  const rows = await inChunks(partIds, (ids) =>
    db.selectFrom('parts').selectAll().where(inScope({ teamId, ids })).execute(),
  );
  if (rows.length < partIds.length) throw partGone();
  return rows;
}

export function toStep(row: Parameters<typeof readStep>[0]): Step {
  return Object.assign(readStep(row), { status: row.completionId ? 'done' : 'todo' } as const);
}

function toPart(row: PartRow, steps: Step[]): Part {
  const part = Object.assign(readPart(row), { steps });
  return Object.assign(part, { status: deriveStatus(part) });
}
