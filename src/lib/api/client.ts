import axios, { type AxiosRequestConfig } from 'axios';
import {
  BYTES,
  pathOf,
  REPEAT_KEY_HEADER,
  type Call,
  type CallInput,
  type InputOf,
  type ReplyOf,
} from '@/domain/api/call';
import { errorBodySchema, RELEASE_HEADER } from '@/domain/api/errors';
import { RELEASE } from '@/domain/common/release';
import { parseJson } from '../json';
import { deviceTiming } from '../timing';
import { garbled, problemFromReply, releasesClash, timedOut, unreachable } from './problem';

const TIMEOUT_MS = 20_000;

/** For calls that carry a file of up to 25 MB over a shop's Wi-Fi. */
const TRANSFER_TIMEOUT_MS = 180_000;

/** Makes one call and checks its reply. Throws only `ApiProblem`s. */
export type Api = <C extends Call>(call: C, input: InputOf<C>, signal?: AbortSignal) => Promise<ReplyOf<C>>;

export function createApi(
  serverUrl: string,
  token?: string,
  config: AxiosRequestConfig = {},
  schedule = deviceTiming.schedule,
): Api {
  const http = axios.create({
    baseURL: serverUrl,
    headers: { [RELEASE_HEADER]: RELEASE, ...(token && { Authorization: `Bearer ${token}` }) },
    validateStatus: null,
    ...config,
  });

  return async <C extends Call>(call: C, input: InputOf<C>, signal?: AbortSignal) => {
    const { params, query, body, form, repeatKey, onProgress } = input as CallInput;
    // axios's own timeout doesn't fire when a reply stalls mid-body.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let isOver = false;
    let cancelDeadline = schedule(abort, form || call.slow ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS);
    // A reply that is still arriving is never cut off, however slow the link.
    const extendDeadline = (): void => {
      cancelDeadline();
      if (isOver) return;
      cancelDeadline = schedule(abort, TIMEOUT_MS);
      onProgress?.();
    };
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    const response = await http
      .request<unknown>({
        method: call.method,
        url: pathOf(call, params),
        params: query,
        headers: repeatKey ? { [REPEAT_KEY_HEADER]: repeatKey } : undefined,
        // A phone labels a POST with no body as a form, which the server refuses.
        data: form ?? body ?? (call.method === 'POST' ? {} : undefined),
        responseType: call.reply === BYTES ? 'arraybuffer' : undefined,
        onDownloadProgress: (call.slow ?? call.large) && extendDeadline,
        signal: controller.signal,
      })
      .catch(() => {
        throw controller.signal.aborted && !signal?.aborted ? timedOut() : unreachable();
      })
      .finally(() => {
        cancelDeadline();
        isOver = true;
        signal?.removeEventListener('abort', abort);
      });

    const serverRelease = response.headers[RELEASE_HEADER] as string | undefined;
    if (response.status >= 300)
      throw problemFromReply(response.status, errorBody(response.data), serverRelease);
    // We never answer a call with a page, so one mustn't pass for a file's bytes or an empty reply.
    if (String(response.headers['content-type']).includes('text/html')) throw garbled();
    const reply = call.reply.safeParse(response.data);
    if (!reply.success) throw serverRelease ? releasesClash(serverRelease) : garbled();
    return reply.data as ReplyOf<C>;
  };
}

/** A call that asked for bytes gets its error as bytes too. */
function errorBody(data: unknown): unknown {
  return data instanceof ArrayBuffer ? parseJson(errorBodySchema, new TextDecoder().decode(data)) : data;
}
