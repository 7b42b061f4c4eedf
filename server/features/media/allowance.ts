import type { Db } from '@/server/core/db/tables';
import { tooLarge } from '@/server/core/http/refusal';

const GIGABYTE = 1024 ** 3;

/** A season's files come to a few hundred megabytes. An account's are counted across all of its teams. */
export const STORED_BYTES = { team: 5 * GIGABYTE, account: 10 * GIGABYTE };

async function storedBy(db: Db, owner: 'teamId' | 'uploadedBy', id: string): Promise<number> {
  const { total } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum('size').as('total'))
    .where(owner, '=', id)
    .executeTakeFirstOrThrow();
  return Number(total);
}

export async function requireAllowance(
  db: Db,
  { teamId, uploadedBy }: { teamId: string; uploadedBy: string | null },
  addedBytes: number,
): Promise<void> {
  const advice = 'Remove files that are no longer needed, or delete an old robot.';
  if ((await storedBy(db, 'teamId', teamId)) + addedBytes > STORED_BYTES.team)
    throw tooLarge(
      `This team’s files have reached the limit of ${STORED_BYTES.team / GIGABYTE} GB. ${advice}`,
    );
  if (uploadedBy && (await storedBy(db, 'uploadedBy', uploadedBy)) + addedBytes > STORED_BYTES.account)
    throw tooLarge(`Your uploads have reached the limit of ${STORED_BYTES.account / GIGABYTE} GB. ${advice}`);
}
