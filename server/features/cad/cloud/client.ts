import type { z } from 'zod';
import { isOnshapeUrl, type CadKey } from '@/domain/cad/cadLinks';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import type { Context } from '@/server/core/context';
import { Refusal } from '@/server/core/http/refusal';
import { countCall, loadKey, pauseMedia } from './account';
import { CadFailure, cutOff, failureFor, interrupted, LastingFailure } from './failures';
import { signedHeaders } from './signing';

const API_ROOT = '/api/v16';
/** A large assembly's BOM takes minutes to generate. */
const TIMEOUT_MS = 300_000;
const MOST_REDIRECTS = 3;

export interface CadCall {
  host: string;
  path: string;
  /** Null values are left out. */
  query?: Record<string, string | null>;
  /** Makes the call a POST. */
  body?: object;
}

/** Calls cloud CAD with one team's key, counting each call. Throws only `Refusal`s. */
export class CadClient {
  private constructor(
    private readonly context: Context,
    private readonly teamId: string,
    private readonly key: CadKey,
    /** Aborts when the server is stopping, or the work is cancelled. */
    readonly stopping: AbortSignal,
  ) {}

  static async open(context: Context, teamId: string, stopping: AbortSignal): Promise<CadClient> {
    return new CadClient(
      context,
      teamId,
      await loadKey(context.db, context.settings.secretKey, teamId),
      stopping,
    );
  }

  async json<Reply>(call: CadCall, schema: z.ZodType<Reply>): Promise<Reply> {
    const bytes = await this.exchange(call, 'application/json', LIMITS.tableUnpackedBytes);
    try {
      return schema.parse(JSON.parse(bytes.toString()));
    } catch {
      throw cutOff();
    }
  }

  file(call: CadCall): Promise<Buffer> {
    return this.exchange(call, 'application/octet-stream', LIMITS.mediaBytes);
  }

  private async exchange(call: CadCall, accept: string, maxBytes: number): Promise<Buffer> {
    if (this.stopping.aborted) throw interrupted();
    const controller = new AbortController();
    const stop = (): void => controller.abort(interrupted());
    const deadline = setTimeout(
      () => controller.abort(new CadFailure('Onshape took too long to answer. Try again.')),
      TIMEOUT_MS,
    );
    this.stopping.addEventListener('abort', stop);
    try {
      const response = await this.send(call, accept, controller.signal);
      if (response.ok) return await readBody(response, maxBytes);
      const failure = failureFor(response);
      if (failure.pauseSeconds) await pauseMedia(this.context, this.teamId, failure.pauseSeconds);
      throw failure;
    } catch (error) {
      throw controller.signal.aborted ? controller.signal.reason : error;
    } finally {
      clearTimeout(deadline);
      this.stopping.removeEventListener('abort', stop);
      // Lets go of any body that wasn't read.
      controller.abort();
    }
  }

  /** Follows redirects itself, since each must be checked and signed anew. */
  private async send(
    { host, path, query = {}, body }: CadCall,
    accept: string,
    signal: AbortSignal,
  ): Promise<Response> {
    const method = body ? 'POST' : 'GET';
    let url = new URL(`https://${host}${API_ROOT}${path}`);
    for (const [name, value] of Object.entries(query)) if (value !== null) url.searchParams.set(name, value);

    for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects += 1) {
      const target = destinationFor(url, this.context.settings.onshapeStandInUrl);
      const response = await fetch(target, {
        method,
        headers: { ...signedHeaders(this.key, method, target), Accept: accept },
        body: body && JSON.stringify(body),
        redirect: 'manual',
        signal,
      }).catch(() => {
        throw new CadFailure(
          'The server couldn’t reach Onshape. Check its internet connection, or upload the BOM as a file.',
        );
      });
      // Onshape counts only the calls that succeed or redirect.
      if (response.status < 400) await countCall(this.context, this.teamId);
      const location = response.status >= 300 && response.status < 400 && response.headers.get('location');
      if (!location || !URL.canParse(location, url.href)) return response;
      url = new URL(location, url);
    }
    throw new CadFailure('Onshape kept redirecting the call. Try again in a few minutes.');
  }
}

/** A key goes only to Onshape over HTTPS or, where the operator has set a stand-in, only to that. */
function destinationFor(url: URL, standInUrl: string | undefined): URL {
  const standIn = standInUrl && new URL(standInUrl).origin;
  if (!isOnshapeUrl(url) && url.origin !== standIn) {
    throw new CadFailure(
      'The call was redirected outside onshape.com, and the API key was not sent there. Try again later.',
    );
  }
  return new URL(`${standIn || url.origin}${url.pathname}${url.search}`);
}

export const overLimit = (maxBytes: number): CadFailure =>
  new LastingFailure(`That is over the limit of ${inMegabytes(maxBytes)}. Export it from Onshape yourself.`);

async function readBody({ body }: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
      size += chunk.length;
      if (size > maxBytes) throw overLimit(maxBytes);
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof Refusal ? error : cutOff();
  }
  return Buffer.concat(chunks);
}
