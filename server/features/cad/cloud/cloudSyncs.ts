import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { parseCadUrl, type IfMatching } from '@/domain/cad/cadLinks';
import type { Background } from '@/server/core/background';
import { writeTeam, writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import type { Actor } from '@/server/core/http/access';
import { invalid, Refusal } from '@/server/core/http/refusal';
import type { Bom } from '../bom/bom';
import {
  createLink,
  deleteLink,
  describeMatch,
  findMatchingLink,
  importBom,
  SETTLED,
  updateLink,
} from '../links';
import { loadRobotLinks, type LinkRow } from '../load';
import { loadKey } from './account';
import { CadClient } from './client';
import { interrupted } from './failures';
import { fetchBom } from './requests';

export const HEARTBEAT_MS = 2000;
export const LEASE_MS = 12_000;

const UNNAMED = 'Onshape assembly';

interface Sync {
  teamId: string;
  linkId: string;
  syncId: string;
}

interface SyncRequest {
  /** Points the link at this assembly, once the sync has succeeded. */
  url?: string;
  ifMatching?: IfMatching;
}

/** The robot's link to this assembly, made if there is none. */
export async function linkForUrl(tx: TeamTransaction, robotId: string, url: string): Promise<LinkRow> {
  const address = parseCadUrl(url);
  const links = await loadRobotLinks(tx.db, tx.teamId, robotId);
  const same = links.find((link) => link.url && isDeepStrictEqual(parseCadUrl(link.url), address));
  const ids = { documentId: address?.documentId, workspaceId: address?.wvmId, elementId: address?.elementId };
  return same ?? updateLink(tx, await createLink(tx, robotId, UNNAMED), { url, ...ids });
}

/**
 * Syncs cloud links in the background. A sync holds its link by a lease in the database, which its process
 * renews: so a link has one sync at a time across processes, and any of them can end one whose process died.
 */
export class CloudSyncs {
  private readonly own = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly background: Background,
  ) {
    background.repeat(HEARTBEAT_MS, async () => {
      await this.renewLeases();
      await this.endAbandoned();
    });
  }

  /** Returns the link as running. Asking again while it runs costs no second call. */
  start(
    actor: Actor,
    findLink: (tx: TeamTransaction) => Promise<LinkRow>,
    request: SyncRequest,
  ): Promise<LinkRow> {
    const { context, background } = this;
    const syncId = randomUUID();
    return background.run(async () => {
      const link = await writeTeamAs(context, actor, async (tx) => {
        const found = await findLink(tx);
        const url = request.url ?? found.url;
        if (!url)
          throw invalid('This link is a file. Attach the new one, as the multipart field "file".', 'file');
        await loadKey(tx.db, context.settings.secretKey, tx.teamId);
        if (url === found.url && (found.leaseUntil ?? '') > tx.now) return found;
        return updateLink(tx, found, {
          ...SETTLED,
          lastSyncStatus: 'running',
          syncId,
          leaseUntil: this.leaseEnd(),
        });
      });
      if (link.syncId === syncId) {
        const sync = { teamId: link.teamId, linkId: link.id, syncId };
        background.detach(this.perform(sync, request.url ?? link.url ?? '', request.ifMatching));
      }
      return link;
    });
  }

  private async perform(sync: Sync, url: string, ifMatching?: IfMatching): Promise<void> {
    this.own.add(sync.syncId);
    try {
      const address = parseCadUrl(url);
      if (!address) throw invalid('That is not an Onshape link. Paste it again.');
      const bom = await fetchBom(
        await CadClient.open(this.context, sync.teamId, this.background.stopping),
        address,
      );
      await this.whileHeld(sync, (tx, link) => importCloudBom(tx, link, url, bom, ifMatching));
    } catch (error) {
      if (!(error instanceof Refusal)) this.background.logFault(error);
      const message = error instanceof Refusal ? error.message : 'The server ran into a problem. Sync again.';
      await this.whileHeld(sync, (tx, link) => failSync(tx, link, message));
    } finally {
      this.own.delete(sync.syncId);
    }
  }

  /** Does nothing if the link was meanwhile unlinked, given a file, or taken over by another sync. */
  private async whileHeld(
    sync: Sync,
    work: (tx: TeamTransaction, link: LinkRow) => Promise<unknown>,
  ): Promise<void> {
    await writeTeam(this.context, sync.teamId, async (tx) => {
      const link = await tx.db
        .selectFrom('cadLinks')
        .selectAll()
        .where(ownRow(tx, sync.linkId))
        .where('syncId', '=', sync.syncId)
        .executeTakeFirst();
      if (link) await work(tx, link);
    });
  }

  private leaseEnd(): string {
    return new Date(this.context.now().getTime() + LEASE_MS).toISOString();
  }

  private async renewLeases(): Promise<void> {
    if (this.own.size === 0) return;
    await this.context.db
      .updateTable('cadLinks')
      .set({ leaseUntil: this.leaseEnd() })
      .where('syncId', 'in', [...this.own])
      .execute();
  }

  private async endAbandoned(): Promise<void> {
    const abandoned = await this.context.db
      .selectFrom('cadLinks')
      .select(['teamId', 'id as linkId', 'syncId'])
      .where('leaseUntil', '<', this.context.now().toISOString())
      .$narrowType<{ syncId: string }>()
      .execute();
    for (const sync of abandoned.filter(({ syncId }) => !this.own.has(syncId))) {
      await this.whileHeld(sync, (tx, link) => failSync(tx, link, interrupted().message));
    }
  }
}

function failSync(
  tx: TeamTransaction,
  link: LinkRow,
  lastSyncError: string,
  matchesLinkId: string | null = null,
): Promise<LinkRow> {
  return updateLink(tx, link, {
    ...SETTLED,
    lastSyncAt: tx.now,
    lastSyncStatus: 'error',
    lastSyncError,
    matchesLinkId,
  });
}

/** Only now are a new link's parts known, so the question of whether it replaces another is left on the link. */
async function importCloudBom(
  tx: TeamTransaction,
  link: LinkRow,
  url: string,
  bom: Bom,
  ifMatching?: IfMatching,
): Promise<LinkRow> {
  const name = bom.assemblyName ?? UNNAMED;
  const isNew = link.fingerprint === null;
  const matching = isNew && ifMatching !== 'add' ? await findMatchingLink(tx, link.robotId, bom) : undefined;
  if (matching && !ifMatching) {
    return failSync(tx, await updateLink(tx, link, { name }), describeMatch(matching), matching.link.id);
  }
  const importing = matching ? await takeOver(tx, link, matching.link) : link;
  return importBom(tx, importing, bom, { name, url, looseSubsystem: name });
}

async function takeOver(tx: TeamTransaction, link: LinkRow, replaced: LinkRow): Promise<LinkRow> {
  await tx.db.updateTable('cadShares').set({ linkId: link.id }).where('linkId', '=', replaced.id).execute();
  await deleteLink(tx, replaced);
  return updateLink(tx, link, { position: replaced.position });
}
