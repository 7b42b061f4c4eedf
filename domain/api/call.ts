import { z } from 'zod';

/** One call of the HTTP API. The server's route and the app's client are both made from it. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Needed only where the path has more than an `:id`. */
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The call takes a multipart `file` of up to this many bytes. */
  uploadBytes?: number;
  /** The call can outlast the usual deadline, as an export from cloud CAD does. */
  slow?: true;
  /** The reply can be long, so it runs on for as long as it is still arriving. */
  large?: true;
  /** The caller is signed out by it, so a repeat gets 401 and no reply is kept. */
  endsSession?: true;
  /** Where a success isn't 200. */
  status?: 202;
  reply: z.ZodType;
  /** The reads whose answers this call can change. */
  refreshes?: readonly Call[];
}

/** A signed-in write that repeats this header's value gets the first reply, and changes nothing. */
export const REPEAT_KEY_HEADER = 'idempotency-key';

/** The reply of a call that sends a file. */
export const BYTES: z.ZodType<ArrayBuffer> = z.instanceof(ArrayBuffer);
/** The reply of a call that has nothing to say. */
export const NOTHING = z.object({});

export type ParamsOf<C extends Call> = C extends { params: z.ZodType }
  ? z.output<C['params']>
  : C['path'] extends `${string}:id${string}`
    ? { id: string }
    : undefined;
export type QueryOf<C extends Call> = C extends { query: z.ZodType } ? z.output<C['query']> : undefined;
export type BodyOf<C extends Call> = C extends { body: z.ZodType } ? z.output<C['body']> : undefined;
export type ReplyOf<C extends Call> = z.output<C['reply']>;

/** A part of a request that can be left out when it could be empty. */
type Section<Name extends string, Value> = undefined extends Value
  ? { [Key in Name]?: Value }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type InputOf<C extends Call> = Section<'params', ParamsOf<C>> &
  Section<'query', C extends { query: z.ZodType } ? z.input<C['query']> : undefined> &
  Section<'body', C extends { body: z.ZodType } ? z.input<C['body']> : undefined> &
  Section<'form', C extends { uploadBytes: number } ? FormData | undefined : undefined>;

/** Any call's input, as the code that sends it sees it. */
export interface CallInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: FormData;
  repeatKey?: string;
  /** Called as more of a `slow` or `large` call's reply arrives. */
  onProgress?: () => void;
}

export const pathOf = ({ path }: Call, params: CallInput['params'] = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
