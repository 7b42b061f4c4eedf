import type { Selectable } from 'kysely';
import { groupBy } from '@/domain/common/collections';
import type { Part, Step } from '@/domain/parts/parts';
import { deriveStatus } from '@/domain/parts/status';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';

export type PartRow = Selectable<Tables['parts']>;

/** Only what a `Step` needs: over a team's thousands of steps, every column read counts. */
const STEP_COLUMNS = [
  'id',
  'partId',
  'order',
  'name',
  'machineId',
  'assigneeId',
  'designerId',
  'doneBy',
  'doneAt',
  'completionId',
  'undoCount',
] as const;
type StepRow = Pick<Selectable<Tables['steps']>, (typeof STEP_COLUMNS)[number]>;

export async function loadParts(db: Db, scope: Scope): Promise<Part[]> {
  const parts = await db.selectFrom('parts').selectAll().where(inScope(scope)).execute();
  const steps = await db
    .selectFrom('steps')
    .select(STEP_COLUMNS)
    .where(inScope(scope, 'partId'))
    .where('removedAt', 'is', null)
    .orderBy('order')
    .execute();
  const stepsByPart = groupBy(steps, (step) => step.partId);
  return parts.map((part) => toPart(part, (stepsByPart.get(part.id) ?? []).map(toStep)));
}

export async function loadPart(db: Db, teamId: string, id: string): Promise<Part> {
  const [part] = await loadParts(db, { teamId, ids: [id] });
  if (!part) throw notFound('That part no longer exists.');
  return part;
}

function toStep(row: StepRow): Step {
  return {
    id: row.id,
    partId: row.partId,
    order: row.order,
    name: row.name,
    machineId: row.machineId,
    assigneeId: row.assigneeId,
    designerId: row.designerId,
    status: row.completionId ? 'done' : 'todo',
    doneBy: row.doneBy,
    doneAt: row.doneAt,
    completionId: row.completionId,
    undoCount: row.undoCount,
  };
}

function toPart(row: PartRow, steps: Step[]): Part {
  const blocked = row.blocked === 1;
  return {
    id: row.id,
    robotId: row.robotId,
    subsystemId: row.subsystemId,
    subsystemIds: JSON.parse(row.subsystemIds) as string[],
    cadPartId: row.cadPartId,
    name: row.name,
    partNumber: row.partNumber,
    description: row.description,
    vendor: row.vendor,
    material: row.material,
    quantity: row.quantity,
    classification: row.classification,
    priority: row.priority,
    blocked,
    status: deriveStatus({ blocked, designerId: row.designerId, steps }),
    designerId: row.designerId,
    fabricatorId: row.fabricatorId,
    thumbnailKey: row.thumbnailKey,
    drawingKey: row.drawingKey,
    cadFileKey: row.cadFileKey,
    drawingUrl: row.drawingUrl,
    inCloudCad: row.inCloudCad === 1,
    removedFromCad: row.removedFromCad === 1,
    cadPartNumber: row.cadPartNumber,
    cadMaterial: row.cadMaterial,
    cadQuantity: row.cadQuantity,
    stepsVersion: row.stepsVersion,
    steps,
    updatedAt: row.updatedAt,
  };
}
