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
import { CadFailure, cutOff, interrupted, LastingFailure } from './failures';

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

export function fetchStep(client: CadClient, model: CadModel): Promise<Buffer> {
  return translate(client, model.partId ? 'partstudios' : 'assemblies', model, /\.ste?p$/i, {
    formatName: 'STEP',
    partIds: model.partId || undefined,
    configuration: model.configuration ?? undefined,
    linkDocumentId: linkDocumentOf(model) ?? undefined,
  });
}

export const fetchDrawing = (client: CadClient, drawing: CadAddress): Promise<Buffer> =>
  translate(client, 'drawings', drawing, /\.pdf$/i, { formatName: 'PDF' });

const translationSchema = z.object({
  id: z.string(),
  requestState: z.string(),
  failureReason: z.string().nullish(),
  documentId: z.string().nullish(),
  resultExternalDataIds: z.array(z.string()).nullish(),
});

/** Each poll costs a call. Together they stay within the time that the app waits for a file. */
const POLL_AFTER_SECONDS = [3, 5, 8, 12, 20, 30, 40];

async function translate(
  client: CadClient,
  kind: string,
  tab: CadAddress,
  fileName: RegExp,
  options: object,
): Promise<Buffer> {
  const { host } = tab;
  if (tab.wvmType === 'm') {
    throw new CadFailure(
      'Onshape can’t export from a point in a document’s history. Link its workspace or a version.',
    );
  }
  // Without `storeInDocument: false`, every export adds a tab to the team's document.
  const body = { ...options, storeInDocument: false };
  let job = await client.json({ host, path: `${tabPath(kind, tab)}/translations`, body }, translationSchema);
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
