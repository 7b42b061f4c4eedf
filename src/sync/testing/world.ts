import { RELEASE_HEADER } from '@/domain/api/errors';
import { Clock } from './clock';
import { htmlPage } from './network';

/** The real server on the test clock, called in process. */
export class World {
  readonly clock = new Clock();
  server;
  isDown = false;
  private readonly heldPolls = new Set<() => void>();
  /** Cursors handed out since the last commit. A poll from one of them has nothing to hear yet. */
  private readonly latestCursors = new Set<string>();

  constructor(server) {
    this.use(server);
  }

  use(server) {
    this.server = server;
    server.context.now = () => new Date(this.clock.now);
    server.context.commits.onCommit(() => this.releasePolls());
    server.context.commits.onGap(() => this.releasePolls());
    this.releasePolls();
  }

  /** Drops whatever is under way. */
  clear() {
    this.heldPolls.clear();
    this.clock.clear();
  }

  /** The server would hold a long poll in real time, so it is held here instead, on the test clock. */
  async serve(request, awaited, onReply) {
    const { since, wait } = request.params ?? {};
    if (!wait || !this.latestCursors.has(since)) return onReply(await this.answer(request));

    const release = () => {
      this.heldPolls.delete(release);
      cancelTimeout();
      this.clock.schedule(async () => awaited() && onReply(await this.answer(request)), 0);
    };
    const cancelTimeout = this.clock.schedule(release, wait * 1000);
    this.heldPolls.add(release);
  }

  async answer({ method, url, params = undefined, body, authorization }) {
    if (this.isDown) return htmlPage(502);
    const reply = await this.server.app.inject({
      method,
      url,
      query: Object.fromEntries(
        Object.entries(params ?? {}).filter(([name, value]) => value && name !== 'wait'),
      ),
      payload: body,
      headers: { authorization },
    });
    const cursor = /"cursor":"([^"]+)"/.exec(reply.body)?.[1];
    if (cursor) this.latestCursors.add(cursor);
    return {
      status: reply.statusCode,
      data: reply.body,
      headers: {
        'content-type': reply.headers['content-type'],
        [RELEASE_HEADER]: reply.headers[RELEASE_HEADER],
      },
    };
  }

  /** A call by someone with a perfect connection. Throws on a refusal. */
  async call(person, method, url, body?) {
    const { status, data } = await this.answer({
      method,
      url,
      body,
      authorization: `Bearer ${person.token}`,
    });
    if (status >= 400) throw new Error(`${method} ${url}: ${status} ${data}`);
    return JSON.parse(data);
  }

  private releasePolls() {
    this.latestCursors.clear();
    for (const release of this.heldPolls) release();
  }
}
