import type { Background } from '@/server/core/background';
import type { Context } from '@/server/core/context';
import type { Db } from '@/server/core/db/tables';
import { Refusal } from '@/server/core/http/refusal';
import type { CloudMedia } from './cloudMedia';

export const LOOK_EVERY_MS = 1000;

/**
 * Fetches a part's thumbnail once it is assigned, so that My Parts can show it offline. That happens once
 * for a part: fetching again after each change to a model would spend the year's calls in a few weeks.
 */
export function fetchThumbnailsWhenAssigned(
  context: Context,
  background: Background,
  media: CloudMedia,
): void {
  const changedTeams = new Set<string>();
  context.commits.onCommit((teamId) => changedTeams.add(teamId));

  async function fetchFor(teamId: string): Promise<void> {
    if (!(await media.canSpareThumbnails(teamId))) return;
    for (const { id } of await assignedWithoutThumbnail(context.db, teamId)) {
      await media.ensure(teamId, id, 'thumbnail');
    }
  }

  background.repeat(LOOK_EVERY_MS, async () => {
    const teamIds = [...changedTeams];
    changedTeams.clear();
    for (const teamId of teamIds) {
      // After a refusal, the rest wait for the team's next change.
      await fetchFor(teamId).catch((error: unknown) => {
        if (!(error instanceof Refusal)) background.logFault(error);
      });
    }
  });
}

function assignedWithoutThumbnail(db: Db, teamId: string): Promise<{ id: string }[]> {
  const assignedSteps = db
    .selectFrom('steps')
    .select('partId')
    .where('teamId', '=', teamId)
    .where('removedAt', 'is', null)
    .where((step) => step('assigneeId', 'is not', null).or('designerId', 'is not', null));
  return db
    .selectFrom('parts')
    .select('id')
    .where('teamId', '=', teamId)
    .where('inCloudCad', '=', 1)
    .where('thumbnailKey', 'is', null)
    .where('id', 'not in', db.selectFrom('cadThumbnailTries').select('partId').where('teamId', '=', teamId))
    .where((part) =>
      part('designerId', 'is not', null).or('fabricatorId', 'is not', null).or('id', 'in', assignedSteps),
    )
    .execute();
}
