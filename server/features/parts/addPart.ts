import { randomUUID } from 'node:crypto';
import { DEFAULT_PRIORITY, partNumberKey, type Part } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { freePartNumber } from './partNumbers';
import { receivedStepRow } from './steps';

type NewPart = Pick<Part, 'robotId' | 'subsystemId' | 'name' | 'partNumber' | 'quantity' | 'classification'>;

/** A part added by hand belongs to no CAD link, until CAD gains a part of its number. */
export async function addPart(tx: TeamTransaction, part: NewPart): Promise<string> {
  const id = randomUUID();
  await freePartNumber(tx, { id, robotId: part.robotId, removedFromCad: 0 }, part.partNumber);
  await insertAll(tx.db, 'parts', [
    {
      ...part,
      id,
      teamId: tx.teamId,
      subsystemIds: JSON.stringify([part.subsystemId]),
      partNumberKey: partNumberKey(part.partNumber),
      priority: DEFAULT_PRIORITY,
      createdAt: tx.now,
      updatedAt: tx.now,
    },
  ]);
  if (part.classification === 'cots') await insertAll(tx.db, 'steps', [receivedStepRow(tx, id)]);
  if (part.classification !== 'custom') await tx.emit('partsRelabelled', {});
  return id;
}
