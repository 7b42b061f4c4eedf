import { randomUUID } from 'node:crypto';
import { UNSORTED_BIN } from '@/domain/inventory';
import type { TeamTransaction } from '../changes/teamTransaction';

export async function addUnsortedBin(tx: TeamTransaction): Promise<void> {
  const id = randomUUID();
  await tx.db
    .insertInto('bins')
    .values({ id, teamId: tx.teamId, label: UNSORTED_BIN, position: 0 })
    .execute();
  tx.touch('bins', [id]);
}
