import {
  addIndex,
  mayReferTo,
  ownedBy,
  primaryKey,
  required,
  startsAtZero,
  teamTable,
  type Schema,
} from './columns';

export async function createParts(schema: Schema): Promise<void> {
  await teamTable(schema, 'robots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('season', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await teamTable(schema, 'subsystems')
    .addColumn('id', 'text', primaryKey)
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('name', 'text', required)
    .addColumn('cadElementId', 'text')
    .execute();

  await teamTable(schema, 'machines')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('removedAt', 'text')
    .execute();

  await teamTable(schema, 'media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('contentType', 'text', required)
    .addColumn('bytes', 'bytea', required)
    .execute();

  await teamTable(schema, 'parts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('robotId', 'text', ownedBy('robots'))
    .addColumn('subsystemId', 'text', required)
    .addColumn('subsystemIds', 'text', required)
    .addColumn('cadPartId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('partNumber', 'text', required)
    .addColumn('partNumberKey', 'text', required)
    .addColumn('description', 'text')
    .addColumn('vendor', 'text')
    .addColumn('material', 'text')
    .addColumn('quantity', 'integer', required)
    .addColumn('classification', 'text', required)
    .addColumn('priority', 'integer', required)
    .addColumn('blocked', 'integer', startsAtZero)
    .addColumn('designerId', 'text', mayReferTo('users'))
    .addColumn('fabricatorId', 'text', mayReferTo('users'))
    .addColumn('thumbnailKey', 'text')
    .addColumn('drawingKey', 'text')
    .addColumn('cadFileKey', 'text')
    .addColumn('drawingUrl', 'text')
    .addColumn('inCloudCad', 'integer', startsAtZero)
    .addColumn('removedFromCad', 'integer', startsAtZero)
    .addColumn('cadName', 'text')
    .addColumn('cadPartNumber', 'text')
    .addColumn('cadMaterial', 'text')
    .addColumn('cadQuantity', 'integer')
    .addColumn('cadClassification', 'text')
    .addColumn('editedFields', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('stepsVersion', 'integer', startsAtZero)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addUniqueConstraint('parts_number', ['robotId', 'partNumberKey'])
    .execute();

  await teamTable(schema, 'steps')
    .addColumn('id', 'text', primaryKey)
    .addColumn('partId', 'text', ownedBy('parts'))
    .addColumn('order', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('machineId', 'text', mayReferTo('machines'))
    .addColumn('assigneeId', 'text', mayReferTo('users'))
    .addColumn('designerId', 'text', mayReferTo('users'))
    .addColumn('doneBy', 'text', mayReferTo('users'))
    .addColumn('doneAt', 'text')
    .addColumn('completionId', 'text')
    .addColumn('undoCount', 'integer', startsAtZero)
    .addColumn('createdAt', 'text', required)
    .addColumn('removedAt', 'text')
    .addColumn('shelved', 'integer', startsAtZero)
    .execute();
  await addIndex(schema, 'steps', 'partId');

  await teamTable(schema, 'completions')
    .addColumn('stepId', 'text', ownedBy('steps'))
    .addColumn('round', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('machineId', 'text', mayReferTo('machines'))
    .addColumn('doneBy', 'text', mayReferTo('users'))
    .addColumn('doneAt', 'text', required)
    .addColumn('undoId', 'text')
    .addColumn('undoneBy', 'text', mayReferTo('users'))
    .addColumn('undoneAt', 'text')
    .addPrimaryKeyConstraint('completions_key', ['stepId', 'round'])
    .execute();

  for (const table of ['robots', 'subsystems', 'machines', 'media', 'parts', 'steps', 'completions']) {
    await addIndex(schema, table, 'teamId');
  }
}
