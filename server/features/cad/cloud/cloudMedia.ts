import { CALL_BUDGET, callsTowardBudget, parseCadUrl } from '@/domain/cad/cadLinks';
import { MEDIA_KEY_FIELDS, type MediaKind } from '@/domain/parts/media';
import type { Background } from '@/server/core/background';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import { notFound } from '@/server/core/http/refusal';
import { setPartMedia } from '@/server/features/media/store';
import { outdatedFilesOf, sourceOf } from '../fetchedMedia';
import { loadShares, modelAmong } from '../reconcile/shares';
import { loadAccount } from './account';
import { CadClient } from './client';
import { refuseWastefulExport, rememberFailure } from './exportLimits';
import { CadFailure } from './failures';
import { fetchDrawing, fetchStep, fetchThumbnail } from './requests';

const RETRY_THUMBNAIL_MS = 24 * 3_600_000;

interface Missing {
  source: string;
  fetch: (client: CadClient) => Promise<{ bytes: Buffer; revision: string | null }>;
}

/** How to get a file that the part lacks or has an outdated copy of. Null when it needs none, or cloud CAD has none. */
async function findMissing(db: Db, teamId: string, partId: string, kind: MediaKind): Promise<Missing | null> {
  const part = await db.selectFrom('parts').selectAll().where(ownRow({ teamId }, partId)).executeTakeFirst();
  if (!part) throw notFound('That part no longer exists.');
  if (part[MEDIA_KEY_FIELDS[kind]] && !outdatedFilesOf(part).includes(kind)) return null;

  const model = modelAmong(await loadShares(db, { teamId, partId }));
  const source = sourceOf(kind, model, part.drawingUrl);
  if (kind === 'drawing') {
    const drawing = parseCadUrl(part.drawingUrl ?? '');
    return drawing && { source, fetch: (client) => fetchDrawing(client, drawing) };
  }
  const fetchFile = kind === 'thumbnail' ? fetchThumbnail : fetchStep;
  return (
    model && { source, fetch: async (client) => ({ bytes: await fetchFile(client, model), revision: null }) }
  );
}

/** Fetches a part's files from cloud CAD, once each, and stores them as if they had been uploaded. */
export class CloudMedia {
  private readonly underWay = new Map<string, Promise<void>>();

  constructor(
    private readonly context: Context,
    private readonly background: Background,
  ) {}

  /** People who ask for the same file at once share one fetch. */
  ensure(teamId: string, partId: string, kind: MediaKind): Promise<void> {
    const id = `${partId} ${kind}`;
    const fetching =
      this.underWay.get(id) ??
      this.background
        .run(() => this.fetchAndStore(teamId, partId, kind))
        .finally(() => this.underWay.delete(id));
    this.underWay.set(id, fetching);
    return fetching;
  }

  /** Nobody asks for a thumbnail by name, so it is the first thing given up. */
  async canSpareThumbnails(teamId: string): Promise<boolean> {
    const { keySavedAt, pauseLeftMs, callsThisYear } = await loadAccount(this.context, teamId);
    return (
      keySavedAt !== null && pauseLeftMs === 0 && callsTowardBudget(callsThisYear) < CALL_BUDGET.thumbnail
    );
  }

  private async fetchAndStore(teamId: string, partId: string, kind: MediaKind): Promise<void> {
    const { context } = this;
    const missing = await findMissing(context.db, teamId, partId, kind);
    if (!missing) return;
    const attempt = { teamId, partId, kind, source: missing.source };
    if (kind === 'thumbnail') {
      if (!(await this.canSpareThumbnails(teamId))) return;
      if (!(await this.claimThumbnail(teamId, partId, missing.source))) return;
    } else {
      await refuseWastefulExport(context, attempt);
    }

    const client = await CadClient.open(context, teamId, this.background.stopping);
    const { bytes, revision } = await missing.fetch(client).catch(async (error: unknown) => {
      if (kind !== 'thumbnail' && !client.stopping.aborted) await rememberFailure(context, attempt, error);
      throw error;
    });
    await writeTeam(context, teamId, async (tx) => {
      // Someone may have uploaded a file, or changed the model or the link, while this one was on its way.
      const stillMissing = await findMissing(tx.db, teamId, partId, kind);
      if (!stillMissing) return;
      if (stillMissing.source !== missing.source)
        throw new CadFailure('The part changed in CAD just now. Try again.');
      const mediaId = await setPartMedia(tx, partId, kind, bytes);
      if (mediaId)
        await tx.db
          .insertInto('cadMedia')
          .values({ mediaId, partId, kind, source: missing.source, revision })
          .execute();
    });
  }

  /** One try a day for each model, across processes, so that a part that won't render can't drain the budget. */
  private async claimThumbnail(teamId: string, partId: string, source: string): Promise<boolean> {
    const now = this.context.now();
    const attempt = { source, triedAt: now.toISOString() };
    const longAgo = new Date(now.getTime() - RETRY_THUMBNAIL_MS).toISOString();
    const claimed = await this.context.db
      .insertInto('cadThumbnailTries')
      .values({ teamId, partId, ...attempt })
      .onConflict((conflict) =>
        conflict
          .column('partId')
          .doUpdateSet(attempt)
          .where((row) =>
            row('cadThumbnailTries.source', '!=', source).or('cadThumbnailTries.triedAt', '<', longAgo),
          ),
      )
      .returning('partId')
      .executeTakeFirst();
    return claimed !== undefined;
  }
}
