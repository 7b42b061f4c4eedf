import { isDeepStrictEqual } from 'node:util';
import { isMostOf, type BomPreview } from '@/domain/cad/bomPreview';
import { CALL_BUDGET, callsTowardBudget, parseCadUrl, type IfMatching } from '@/domain/cad/cadLinks';
import { groupBy } from '@/domain/common/collections';
import { counted } from '@/domain/common/wording';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { invalid } from '@/server/core/http/refusal';
import type { Bom } from '../bom/bom';
import { loadFetchedFiles, type DrawingRevisions } from '../fetchedMedia';
import { planImport, saveImport, type Destination, type PlannedImport } from '../imports';
import { deleteLink, failSync, updateLink } from '../links';
import { currentLink, type HeldSync, type LinkRow } from '../load';
import { describeMatch } from '../matchingLink';
import { previewImport } from '../previews';
import type { Known } from '../reconcile/matchParts';
import { planAhead, readRobotState, type RobotRef, type RobotState } from '../reconcile/robotState';
import { liftStops, loadAccount } from './account';
import type { CadClient } from './client';
import { ifRefused } from './failures';
import { fetchBom, fetchRevisions } from './requests';

export const UNNAMED = 'Onshape assembly';

export interface SyncOrder {
  url: string;
  ifMatching?: IfMatching;
  /** How many parts a person has agreed to lose. */
  mayRemove: number;
}

export const linkAt = (links: LinkRow[], url: string): LinkRow | undefined =>
  links.find((link) => link.url && isDeepStrictEqual(parseCadUrl(link.url), parseCadUrl(url)));

/** The address that was sent, or else the link's own. */
export function urlToSync(link: LinkRow | undefined, sent: string | undefined): string {
  const url = sent ?? link?.url;
  if (url) return url;
  throw link
    ? invalid('This link is a file. Attach the new one, as the multipart field "file".', 'file')
    : invalid('Attach a BOM as the multipart field "file", or send an Onshape link as "url".');
}

function fetchBomAt(client: CadClient, url: string): Promise<Bom> {
  const address = parseCadUrl(url);
  if (!address) throw invalid('That is not an Onshape link. Paste it again.');
  return fetchBom(client, address);
}

/** A link that has never been synced is still a new one, which may match another. */
function planCloud(
  state: RobotState,
  link: LinkRow | undefined,
  bom: Bom,
  { url, ifMatching }: Omit<SyncOrder, 'mayRemove'>,
): PlannedImport {
  const name = bom.assemblyName ?? UNNAMED;
  const synced = link?.fingerprint ? link : undefined;
  return planImport(state, synced, { name, url, bom, looseSubsystemIn: () => name }, { ifMatching });
}

export async function previewCloudImport(
  { db }: Context,
  client: CadClient,
  destination: Destination,
  url: string,
  ifMatching?: IfMatching,
): Promise<BomPreview> {
  const bom = await fetchBomAt(client, url);
  const state = await readRobotState(db, destination);
  const link = destination.link ? currentLink(state.links, destination.link.id) : linkAt(state.links, url);
  return previewImport(planCloud(state, link, bom, { url, ifMatching }));
}

/**
 * Makes a sync's calls and works it out, and returns the rest of it, to do under the team's lock. Only now
 * are its parts known, so any question about them is left on the link.
 */
export async function prepareCloudImport(
  context: Context,
  client: CadClient,
  sync: RobotRef & { linkId: string },
  order: SyncOrder,
): Promise<(tx: TeamTransaction, link: LinkRow) => Promise<LinkRow>> {
  const bom = await fetchBomAt(client, order.url);
  const drawings = await checkDrawings(context, client, sync);
  const planIn = await planAhead(context.db, sync, (state) =>
    planCloud(state, currentLink(state.links, sync.linkId), bom, order),
  );

  return async (tx, link) => {
    await liftStops(tx);
    const planned = await planIn(tx);
    const { match, replaces, record } = planned;
    if (match && !order.ifMatching) {
      return failSync(tx, link, describeMatch(match), { name: record.name, matchesLinkId: match.link.id });
    }
    const { dropped } = planned.sync;
    if (replaces && isMostOf(dropped.length, replaces.partCount) && dropped.length > order.mayRemove) {
      const held: HeldSync = { url: order.url, ifMatching: order.ifMatching, wouldRemove: dropped.length };
      return failSync(tx, link, describeRemoval(dropped, replaces), { heldSync: JSON.stringify(held) });
    }
    const importing = replaces && replaces.id !== link.id ? await takeOver(tx, link, replaces) : link;
    return saveImport(tx, importing, planned, drawings);
  };
}

const EXAMPLES = 3;

function describeRemoval(dropped: Known[], { name, partCount }: LinkRow): string {
  const examples = dropped.slice(0, EXAMPLES).map(({ listing }) => `“${listing.name}”`);
  return `This sync would remove ${dropped.length.toLocaleString('en-US')} of the ${counted(partCount, 'part')} in “${name}”, such as ${examples.join(', ')}. Nothing has been changed. Check that it is the right assembly.`;
}

async function takeOver(tx: TeamTransaction, link: LinkRow, replaced: LinkRow): Promise<LinkRow> {
  await tx.db.updateTable('cadShares').set({ linkId: link.id }).where('linkId', '=', replaced.id).execute();
  await deleteLink(tx, replaced);
  return updateLink(tx, link, { position: replaced.position });
}

/** Asks what the robot's fetched drawings are at now, once for each workspace. One that can't be asked fails no sync. */
async function checkDrawings(
  context: Context,
  client: CadClient,
  { teamId, robotId }: RobotRef,
): Promise<DrawingRevisions> {
  const revisions = new Map<string, string>();
  const { callsThisYear } = await loadAccount(context, teamId);
  if (callsTowardBudget(callsThisYear) >= CALL_BUDGET.files) return revisions;

  const drawings = (await loadFetchedFiles(context.db, teamId, robotId)).flatMap(({ kind, drawingUrl }) => {
    const tab = kind === 'drawing' && drawingUrl && parseCadUrl(drawingUrl);
    return tab ? { url: drawingUrl, tab } : [];
  });
  for (const together of groupBy(drawings, ({ tab }) => `${tab.documentId} ${tab.wvmId}`).values()) {
    const [first] = together;
    const revisionOf = first && (await fetchRevisions(client, first.tab).catch(ifRefused(null)));
    if (revisionOf) for (const { url, tab } of together) revisions.set(url, revisionOf(tab));
  }
  return revisions;
}
