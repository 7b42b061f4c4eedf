import { pathOf, type Call, type CallInput, type InputOf, type ReplyOf } from '@/domain/api/call';

/** Sends one request to the server, with or without a socket. */
export type Send = (request: {
  method: Call['method'];
  url: string;
  headers: Record<string, string>;
  payload?: object;
}) => Promise<{ statusCode: number; body: string }>;

/** The server's clock, which the sample team's past is played out under. */
export interface ServerClock {
  now: () => Date;
}

/** Calls the API as one person, and throws on any refusal. */
export class Client {
  constructor(
    private readonly send: Send,
    private readonly token?: string,
  ) {}

  async call<C extends Call>(call: C, input: InputOf<C>): Promise<ReplyOf<C>> {
    const { params, body, form } = input as CallInput;
    const url = pathOf(call, params);
    const headers: Record<string, string> = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const reply = await this.send({ method: call.method, url, headers, payload: form ?? (body as object) });
    if (reply.statusCode >= 400)
      throw new Error(`The sample team's ${call.method} ${url} failed: ${reply.body}`);
    return JSON.parse(reply.body) as ReplyOf<C>;
  }
}

export function formWith(fileName: string, contents: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(contents)]), fileName);
  return form;
}
