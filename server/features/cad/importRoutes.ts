import { z } from 'zod';
import { cadCalls } from '@/domain/api/cad';
import { bomPreviewSchema, type BomPreview } from '@/domain/cad/bomPreview';
import { cadLinkSchema, type CadLink } from '@/domain/cad/cadLinks';
import type { Background } from '@/server/core/background';
import type { Context } from '@/server/core/context';
import { invalid } from '@/server/core/http/refusal';
import type { RequestOf, Routes } from '@/server/core/http/routes';
import { readUpload } from '@/server/core/http/upload';
import { CadClient } from './cloud/client';
import { previewCloudImport, urlToSync } from './cloud/cloudImport';
import { linkForUrl, type CloudSyncs } from './cloud/cloudSyncs';
import { importFile, previewFile } from './fileImport';
import type { Destination } from './imports';
import { loadLinkRow } from './load';

type Request = RequestOf<typeof cadCalls.link>;

/** A BOM is sent to a robot as a new link, or to the link that it replaces. */
const TARGETS = [
  { of: 'robots', call: cadCalls.link, previewCall: cadCalls.previewLink },
  { of: 'cadLinks', call: cadCalls.sync, previewCall: cadCalls.previewSync },
] as const;

export function importRoutes(
  routes: Routes,
  context: Context,
  background: Background,
  syncs: CloudSyncs,
): void {
  async function destinationOf(
    of: 'robots' | 'cadLinks',
    { actor: { teamId }, params }: Request,
  ): Promise<Destination> {
    if (of === 'robots') return { teamId, robotId: params.id };
    const link = await loadLinkRow({ db: context.db, teamId }, params.id);
    return { teamId, robotId: link.robotId, link };
  }

  async function preview(request: Request, destination: Destination): Promise<BomPreview> {
    const { query, body } = request;
    if (request.isMultipart())
      return previewFile(context, destination, await readUpload(request, cadCalls.link), query);
    const url = urlToSync(destination.link, body?.url);
    return background.run(async () => {
      const client = await CadClient.open(context, destination.teamId, background.stopping);
      return previewCloudImport(context, client, destination, url, query.ifMatching);
    });
  }

  async function importBom(request: Request, destination: Destination): Promise<CadLink> {
    const { actor, query, body } = request;
    const { robotId, link } = destination;
    if (request.isMultipart()) {
      return importFile(context, actor, destination, await readUpload(request, cadCalls.link), query);
    }
    if (query.pairs) throw invalid('Only a file’s parts can be paired.', 'pairs');
    return syncs.start(
      actor,
      (tx) => (link ? loadLinkRow(tx, link.id) : linkForUrl(tx, robotId, urlToSync(undefined, body?.url))),
      { ...query, url: link && body?.url },
    );
  }

  for (const { of, call, previewCall } of TARGETS) {
    const access = { role: 'mentor', of } as const;
    routes.add({ ...call, reply: z.union([cadLinkSchema, bomPreviewSchema]) }, access, async (request) =>
      (request.query.preview ? preview : importBom)(request, await destinationOf(of, request)),
    );
    routes.add(previewCall, access, async (request) => preview(request, await destinationOf(of, request)));
  }
}
