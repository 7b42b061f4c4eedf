import { partSchema } from '@/domain/parts/parts';

/** Hand-made records, for testing the copy with no server. */
export function samplePart(id, name = 'Plate') {
  const unset = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));
  return partSchema.parse({
    ...unset('cadPartId', 'description', 'vendor', 'material', 'designerId', 'fabricatorId', 'thumbnailKey'),
    ...unset('drawingKey', 'cadFileKey', 'drawingUrl', 'cadPartNumber', 'cadMaterial', 'cadQuantity'),
    id,
    name,
    partNumber: id,
    robotId: 'robot',
    subsystemId: 'intake',
    subsystemIds: ['intake'],
    quantity: 1,
    classification: 'custom',
    priority: 3,
    blocked: false,
    status: 'not_started',
    inCloudCad: false,
    removedFromCad: false,
    stepsVersion: 1,
    updatedAt: '2027-01-06T00:00:00.000Z',
    steps: [0, 1, 2].map((order) => ({
      ...unset('machineId', 'assigneeId', 'designerId', 'doneBy', 'doneAt', 'completionId'),
      id: `${id}/${order}`,
      partId: id,
      order,
      name: 'Cut',
      status: 'todo',
      undoCount: 0,
    })),
  });
}

export const sampleChanges = (fields) => ({
  cursor: 'start',
  reset: false,
  role: 'member',
  serverTime: '2027-01-06T00:00:00.000Z',
  includedWrites: [],
  ...fields,
});
