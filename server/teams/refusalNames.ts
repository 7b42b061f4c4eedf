import type { TeamTransaction } from '../changes/teamTransaction';

/** The ways that a refused write names a person. Whole phrases, so that "Sam" doesn't match "Sam Lee". */
const MENTIONS: ((name: string) => string)[] = [
  (name) => ` by ${name} at `,
  (name) => ` by ${name}. `,
  (name) => ` to ${name}. `,
];

/** Refusals are stored for resends. Keeping their names current is what lets a deletion find them all. */
export async function renameInRefusals(
  { db, teamId }: TeamTransaction,
  from: string,
  to: string,
): Promise<void> {
  for (const mention of MENTIONS) {
    await db
      .updateTable('writeOutcomes')
      .set(({ fn, val }) => ({ message: fn('replace', ['message', val(mention(from)), val(mention(to))]) }))
      .where('teamId', '=', teamId)
      .where('message', 'is not', null)
      .execute();
  }
}
