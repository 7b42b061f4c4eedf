import type { App } from '@/server/core/http/types';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH';

/** Calls the server's own routes without a socket, and throws on any refusal. */
export class Client {
  constructor(
    private readonly app: App,
    private readonly token?: string,
  ) {}

  async call<Reply = { id: string }>(method: Method, url: string, payload?: object): Promise<Reply> {
    const headers = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const reply = await this.app.inject({ method, url, headers, payload });
    if (reply.statusCode >= 400) throw new Error(`The sample team's ${method} ${url} failed: ${reply.body}`);
    return reply.json<Reply>();
  }

  async upload(url: string, fileName: string, contents: Buffer | string): Promise<void> {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(contents)]), fileName);
    await this.call('POST', url, form);
  }
}
