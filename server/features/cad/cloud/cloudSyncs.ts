import { randomUUID } from 'node:crypto';
import { parseCadUrl, type CadLink, type IfMatching } from '@/domain/cad/cadLinks';
import type { Background } from '@/server/core/background';
import { writeTeam, writeTeamAs, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { ownRow } from '@/server/core/db/scope';
import type { Actor } from '@/server/core/http/access';
import { Refusal } from '@/server/core/http/refusal';
import { createLink, failSync, SETTLED, updateLink } from '../links';
import { heldSyncOf, loadRobotLinks, toCadLink, type LinkRow } from '../load';
import { loadKey } from './account';
import { CadClient } from './client';
import { linkAt, prepareCloudImport, UNNAMED, urlToSync, type SyncOrder } from './cloudImport';
import { interrupted } from './failures';

export const HEARTBEAT_MS = 2000;
export const LEASE_MS = 12_000;

interface Sync {
  teamId: string;
  robotId: string;
  linkId: string;
  syncId: string;
}

interface SyncRequest {
  /** Points the link at this assembly, once the sync has succeeded. */
  url?: string;
  ifMatching?: IfMatching;
  /** Confirms a sync that removes most of the link's parts. */
  removeMost?: boolean;
}

/** The robot's link to this assembly, made if there is none. */
export async function linkForUrl(tx: TeamTransaction, robotId: string, url: string): Promise<LinkRow> {
  const address = parseCadUrl(url);
  const same = linkAt(await loadRobotLinks(tx.db, tx.teamId, robotId), url);
  const ids = { documentId: address?.documentId, workspaceId: address?.wvmId, elementId: address?.elementId };
  return same ?? updateLink(tx, await createLink(tx, robotId, UNNAMED), { url, ...ids });
}

/**
 * Syncs cloud links in the background. A sync holds its link by a lease in the database, which its process
 * renews: so a link has one sync at a time across processes, and any of them can end one whose process died.
 */
export class CloudSyncs {
  /** This process's running syncs, by id. */
  private readonly own = new Map<string, AbortController>();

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
  ): Promise<CadLink> {
    const { context, background } = this;
    const syncId = randomUUID();
    return background.run(async () => {
      let order: SyncOrder | undefined;
      const link = await writeTeamAs(context, actor, async (tx) => {
        const found = await findLink(tx);
        const wanted = orderFor(found, request);
        await loadKey(tx.db, context.settings.secretKey, tx.teamId);
        if (wanted.url === found.url && (found.leaseUntil ?? '') > tx.now) return toCadLink(found);
        order = wanted;
        const running = {
          ...SETTLED,
          lastSyncStatus: 'running',
          syncId,
          leaseUntil: this.leaseEnd(),
        } as const;
        return toCadLink(await updateLink(tx, found, running));
      });
      const sync = { teamId: actor.teamId, robotId: link.robotId, linkId: link.id, syncId };
      if (order) background.detach(this.perform(sync, order));
      return link;
    });
  }

  /** Ends a running sync, or one that waits for an answer. Another process lets go of its call at its next heartbeat. */
  async cancel(tx: TeamTransaction, link: LinkRow): Promise<LinkRow> {
    if (!link.syncId && !link.heldSync) return link;
    this.own.get(link.syncId ?? '')?.abort();
    return failSync(tx, link, 'It was cancelled, and no part was changed.');
  }

  private async perform(sync: Sync, order: SyncOrder): Promise<void> {
    const { context, background } = this;
    const cancelling = new AbortController();
    this.own.set(sync.syncId, cancelling);
    try {
      const client = await CadClient.open(
        context,
        sync.teamId,
        AbortSignal.any([background.stopping, cancelling.signal]),
      );
      await this.whileHeld(sync, await prepareCloudImport(context, client, sync, order));
    } catch (error) {
      if (!(error instanceof Refusal)) background.logFault(error);
      const message = error instanceof Refusal ? error.message : 'The server ran into a problem. Sync again.';
      await this.whileHeld(sync, (tx, link) => failSync(tx, link, message));
    } finally {
      this.own.delete(sync.syncId);
    }
  }

  /** Does nothing if the link was meanwhile unlinked or given a file, or the sync was cancelled or overtaken. */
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
    const running = [...this.own];
    if (running.length === 0) return;
    const renewed = await this.context.db
      .updateTable('cadLinks')
      .set({ leaseUntil: this.leaseEnd() })
      .where('syncId', 'in', [...this.own.keys()])
      .returning('syncId')
      .execute();
    const held = new Set(renewed.map(({ syncId }) => syncId));
    for (const [syncId, cancelling] of running) if (!held.has(syncId)) cancelling.abort();
  }

  private async endAbandoned(): Promise<void> {
    const abandoned = await this.context.db
      .selectFrom('cadLinks')
      .select(['teamId', 'robotId', 'id as linkId', 'syncId'])
      .where('leaseUntil', '<', this.context.now().toISOString())
      .$narrowType<{ syncId: string }>()
      .execute();
    for (const sync of abandoned.filter(({ syncId }) => !this.own.has(syncId))) {
      await this.whileHeld(sync, (tx, link) => failSync(tx, link, interrupted().message));
    }
  }
}

/** Confirming a held sync runs that one again, and covers no more parts than it asked about. */
function orderFor(link: LinkRow, { url, ifMatching, removeMost }: SyncRequest): SyncOrder {
  const held = removeMost && !url ? heldSyncOf(link) : null;
  if (held) return { url: held.url, ifMatching: held.ifMatching, mayRemove: held.wouldRemove };
  return { url: urlToSync(link, url), ifMatching, mayRemove: removeMost ? Infinity : 0 };
}
