import { setTimeout as sleep } from 'node:timers/promises';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import type { CadAddress } from '@/domain/cad/cadLinks';
import { LIMITS } from '@/domain/common/limits';
import { asOneLine } from '@/server/core/spreadsheets/rows';
import { isZip } from '@/server/core/spreadsheets/xlsx';
import { readAssemblyBom } from '../bom/assemblyBom';
import type { Bom, CadModel } from '../bom/bom';
import { clipped } from '../bom/details';
import { overLimit, type CadClient } from './client';
import { CadFailure, cutOff, ifRefused, interrupted, LastingFailure } from './failures';

const segments = (...values: string[]): string =>
  values.map((value) => `/${encodeURIComponent(value)}`).join('');

const tabPath = (kind: string, { documentId, wvmType, wvmId, elementId }: CadAddress): string =>
  segments(kind, 'd', documentId, wvmType, wvmId, 'e', elementId);

export async function fetchBom(client: CadClient, address: CadAddress): Promise<Bom> {
  const { host, configuration } = address;
  const query = { indented: 'true', multiLevel: 'true', generateIfAbsent: 'true', configuration };
  const path = `${tabPath('assemblies', address)}/bom`;
  return readAssemblyBom(
    await client.json({ host, path, query }, z.looseObject({ rows: z.array(z.unknown()) })),
    address,
  );
}

/** Only a part in another document is reached through the robot's. */
const linkDocumentOf = (model: CadModel): string | null =>
  model.linkDocumentId === model.documentId ? null : model.linkDocumentId;

const ISOMETRIC = '0.707,0.707,0,0,-0.408,0.408,0.816,0,0.577,-0.577,0.577,0';
const THUMBNAIL_PIXELS = '300';
const shadedViewsSchema = z.object({ images: z.array(z.union([z.string(), z.array(z.string())])) });

export async function fetchThumbnail(client: CadClient, model: CadModel): Promise<Buffer> {
  const subject = model.partId
    ? tabPath('parts', model) + segments('partid', model.partId)
    : tabPath('assemblies', model);
  const query = {
    viewMatrix: ISOMETRIC,
    pixelSize: '0',
    outputWidth: THUMBNAIL_PIXELS,
    outputHeight: THUMBNAIL_PIXELS,
    configuration: model.configuration,
    linkDocumentId: linkDocumentOf(model),
  };
  const { images } = await client.json(
    { host: model.host, path: `${subject}/shadedviews`, query },
    shadedViewsSchema,
  );
  return Buffer.from(images.flat()[0] ?? '', 'base64');
}

export async function fetchStep(client: CadClient, model: CadModel): Promise<Buffer> {
  const job = await startExport(client, model.partId ? 'partstudios' : 'assemblies', model, {
    formatName: 'STEP',
    partIds: model.partId || undefined,
    configuration: model.configuration ?? undefined,
    linkDocumentId: linkDocumentOf(model) ?? undefined,
  });
  return finishExport(client, model, job, /\.ste?p$/i);
}

export async function fetchDrawing(
  client: CadClient,
  drawing: CadAddress,
): Promise<{ bytes: Buffer; revision: string | null }> {
  const job = await startExport(client, 'drawings', drawing, { formatName: 'PDF' });
  const revisionOf = await fetchRevisions(client, drawing).catch(ifRefused(null));
  return {
    bytes: await finishExport(client, drawing, job, /\.pdf$/i),
    revision: revisionOf?.(drawing) ?? null,
  };
}

const tabsSchema = z.array(z.object({ id: z.string(), microversionId: z.string().nullish() }));

/** Gives what each tab of this workspace is at now, in one call. A version never changes, so it takes none. */
export async function fetchRevisions(
  client: CadClient,
  { host, documentId, wvmType, wvmId }: CadAddress,
): Promise<(tab: CadAddress) => string> {
  if (wvmType !== 'w') return ({ elementId }) => `${elementId}:${wvmId}`;
  const path = segments('documents', 'd', documentId, wvmType, wvmId, 'elements');
  const tabs = await client.json({ host, path }, tabsSchema);
  const microversions = new Map(tabs.map(({ id, microversionId }) => [id, microversionId]));
  return ({ elementId }) => `${elementId}:${microversions.get(elementId) ?? 'gone'}`;
}

const translationSchema = z.object({
  id: z.string(),
  requestState: z.string(),
  failureReason: z.string().nullish(),
  documentId: z.string().nullish(),
  resultExternalDataIds: z.array(z.string()).nullish(),
});
type Translation = z.infer<typeof translationSchema>;

/** Each poll costs a call. Together they stay within the time that the app waits for a file. */
const POLL_AFTER_SECONDS = [3, 5, 8, 12, 20, 30, 40];

function startExport(
  client: CadClient,
  kind: string,
  tab: CadAddress,
  options: object,
): Promise<Translation> {
  if (tab.wvmType === 'm') {
    throw new CadFailure(
      'Onshape can’t export from a point in a document’s history. Link its workspace or a version.',
    );
  }
  // Without `storeInDocument: false`, every export adds a tab to the team's document.
  const body = { ...options, storeInDocument: false };
  return client.json({ host: tab.host, path: `${tabPath(kind, tab)}/translations`, body }, translationSchema);
}

async function finishExport(
  client: CadClient,
  tab: CadAddress,
  started: Translation,
  fileName: RegExp,
): Promise<Buffer> {
  const { host } = tab;
  let job = started;
  for (const seconds of POLL_AFTER_SECONDS) {
    if (job.requestState !== 'ACTIVE') break;
    await sleep(seconds * 1000, undefined, { signal: client.stopping }).catch(() =>
      Promise.reject(interrupted()),
    );
    job = await client.json({ host, path: segments('translations', job.id) }, translationSchema);
  }

  const [resultId] = job.resultExternalDataIds ?? [];
  if (job.requestState === 'ACTIVE')
    throw new LastingFailure('Onshape took too long over the export. A mentor can upload the file instead.');
  if (job.requestState !== 'DONE' || !resultId) {
    const reason = clipped(asOneLine(job.failureReason ?? 'no reason given'));
    throw new LastingFailure(`Onshape couldn’t export it (${reason}). A mentor can upload the file instead.`);
  }
  const path = segments('documents', 'd', job.documentId ?? tab.documentId, 'externaldata', resultId);
  const bytes = await client.file({ host, path });
  return isZip(bytes) ? firstInZip(bytes, fileName) : bytes;
}

function firstInZip(zip: Buffer, fileName: RegExp): Buffer {
  let size: number | undefined;
  const isFirst = ({ name, originalSize }: { name: string; originalSize: number }): boolean => {
    if (size !== undefined || !fileName.test(name)) return false;
    size = originalSize;
    return size <= LIMITS.mediaBytes;
  };
  try {
    const [file] = Object.values(unzipSync(zip, { filter: isFirst }));
    if (file) return Buffer.from(file);
  } catch {
    throw cutOff();
  }
  throw size === undefined ? cutOff() : overLimit(LIMITS.mediaBytes);
}
