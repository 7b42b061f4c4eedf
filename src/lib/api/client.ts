import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { errorBodySchema } from '@/domain/api/errors';
import { parseJson } from '../json';
import { deviceTiming } from '../timing';
import { garbled, problemFromReply, timedOut, unreachable } from './problem';

export const TIMEOUT_MS = 20_000;

/** For calls that carry a file of up to 25 MB over a shop's Wi-Fi. */
export const TRANSFER_TIMEOUT_MS = 180_000;

export interface CallOptions extends Pick<AxiosRequestConfig, 'params' | 'data' | 'responseType'> {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Makes one call and checks the reply against `schema`. Throws only `ApiProblem`s. */
export type Api = <Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  schema: z.ZodType<Reply>,
  options?: CallOptions,
) => Promise<Reply>;

export function createApi(
  serverUrl: string,
  token?: string,
  config: AxiosRequestConfig = {},
  schedule = deviceTiming.schedule,
): Api {
  const http = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...config,
  });

  return async (method, url, schema, { signal, timeoutMs = TIMEOUT_MS, ...request } = {}) => {
    // axios's own timeout doesn't fire when a reply stalls mid-body.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const cancelDeadline = schedule(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    const response = await http
      .request<unknown>({ ...request, method, url, signal: controller.signal })
      .catch(() => {
        throw controller.signal.aborted && !signal?.aborted ? timedOut() : unreachable();
      })
      .finally(() => {
        cancelDeadline();
        signal?.removeEventListener('abort', abort);
      });

    if (response.status >= 300) throw problemFromReply(response.status, errorBody(response.data));
    // We never answer a call with a page, so one mustn't pass for a file's bytes or an empty reply.
    if (String(response.headers['content-type']).includes('text/html')) throw garbled();
    const reply = schema.safeParse(response.data);
    if (!reply.success) throw garbled();
    return reply.data;
  };
}

/** A call that asked for bytes gets its error as bytes too. */
function errorBody(data: unknown): unknown {
  return data instanceof ArrayBuffer ? parseJson(errorBodySchema, new TextDecoder().decode(data)) : data;
}
