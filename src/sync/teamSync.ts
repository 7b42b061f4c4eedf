import type { Changes } from '@/domain/api/changes';
import { readChanges } from '@/domain/api/sync';
import { LIMITS } from '@/domain/common/limits';
import { kindOf, type Write, type WriteRequest } from '@/domain/writes';
import { isOffline, isProblem, type Outdated } from '../lib/api/problem';
import { composeWrite, WriteRefused, type Composed } from './composeWrite';
import { LiveRequest } from './liveRequest';
import { presentNotice, requestAgain } from './notices';
import type { SyncPorts } from './ports';
import { Replica, type Question } from './replica';
import { RetryLoop } from './retryLoop';
import { Sender, type StuckWrite } from './sender';
import { SentLog } from './sentLog';
import { randomUuid } from './support';
import { ViewBuilder, type TeamView } from './teamView';
import { WriteQueue, type Notice, type WaitingWrite } from './writeQueue';

export interface TeamState {
  /** Null until the saved copy has loaded or the server has sent one. */
  view: TeamView | null;
  waiting: readonly WaitingWrite[];
  notices: readonly Notice[];
  stuck: StuckWrite | null;
  /** Whether writes are waiting for room on the server's disk. */
  serverFull: boolean;
  /** Whether the last call failed to reach the server. */
  offline: boolean;
  /** Which side needs updating before everything can be sent. */
  outdated: Outdated | null;
}

export interface TeamEvents {
  onState: (state: TeamState) => void;
  onSignedOut: () => void;
  onRemoved: () => void;
}

/** Just over a frame, so that showing a write comes before sending it. */
const SHOWING_MS = 20;

/** For a write that is only tried, to see whether the rules would take it. */
const TRIAL_ID = '00000000-0000-4000-8000-000000000000';

/** Keeps one person's device in step with one team: queued writes go out, changes come in. */
export class TeamSync {
  private readonly queue: WriteQueue;
  private readonly replica: Replica;
  private readonly sender: Sender;
  private readonly views: ViewBuilder;
  private readonly sending: RetryLoop;
  private readonly polling: RetryLoop;
  private readonly lifetime = new AbortController();
  private readonly loading: Promise<void>;
  private currentPoll?: LiveRequest;
  private latestPoll?: Promise<unknown>;
  private currentRequest?: LiveRequest;
  private view: TeamView | null = null;
  private watching = false;
  private offline = false;
  private lastPollAnswered = false;
  private readonly clashes = new Map<RetryLoop, Outdated>();

  constructor(
    private readonly ports: SyncPorts,
    private readonly identity: { userId: string; teamId: string; prefix: string },
    private readonly events: TeamEvents,
  ) {
    const { userId, teamId, prefix } = identity;
    this.views = new ViewBuilder(userId);
    this.queue = new WriteQueue(ports.queueStorage, prefix, () => this.rebuildView());
    this.replica = new Replica(ports, prefix, () => this.rebuildView());
    this.sender = new Sender(
      ports,
      teamId,
      this.queue,
      this.replica,
      new SentLog(ports.queueStorage, prefix),
    );
    this.sending = new RetryLoop(ports, 'Sending', () => this.send());
    this.polling = new RetryLoop(ports, 'Fetching changes', () => (this.latestPoll = this.poll()));
    // The queue first, so that the copy never shows without the taps made on it. Sending retries a failed read.
    this.replica.exclusively(() => this.queue.read()).catch(() => {});
    this.loading = this.replica.loadIfNewer();
    this.sending.prompt();
  }

  /** The one path for every write, online or not: give it an id, save it, show it, send it. */
  async enqueue(request: WriteRequest): Promise<Write | undefined> {
    const tappedAt = this.ports.now();
    await this.loading;
    const write = await this.queue.add(() => this.compose(request, tappedAt));
    this.ports.schedule(() => this.sending.prompt(), SHOWING_MS);
    return write;
  }

  /** Does a refused write again, on things as they stand now, and dismisses its notice. */
  async redo(key: string): Promise<void> {
    const request = requestAgain(this.queue.notices.find((notice) => notice.key === key));
    if (!request) return;
    await this.enqueue(request);
    await this.discard(key);
  }

  /** Dismisses a notice, or gives up on a waiting write along with any undo of it. */
  async discard(key: string): Promise<void> {
    const abandoned = this.queue.waiting.filter((entry) => entry.key === key);
    await this.queue.remove([...this.undosOf(abandoned), { key }]);
    this.sending.prompt();
  }

  /** Changes are followed only for the team on screen, while the app is in front. */
  watch(watching: boolean): void {
    this.watching = watching;
    this.nudge();
  }

  /** Something suggests that now is a good time: a reconnect, a return to the app, a pull to refresh. */
  nudge(): void {
    // The poll under way may be on a connection that has died.
    if (!this.currentPoll?.isArriving) this.currentPoll?.abort();
    if (this.currentRequest?.isHung) this.currentRequest.abort();
    this.sending.prompt();
    this.polling.prompt();
  }

  /** Takes in the latest changes now. Throws when the server can't be reached. */
  async refresh(): Promise<void> {
    // Or a long answer would be fetched twice over. A past robot isn't asked for here, so needn't be waited for.
    if (this.currentPoll?.isArriving && !this.replica.nextQuestion().query.robotId)
      await this.latestPoll?.catch(() => {});
    await this.requestExclusively(async (request) => {
      const { since, later } = this.replica.nextQuestion().query;
      const changes = await this.fetchChanges({ since, later }, request);
      if (changes.reset) this.suspectRestore();
      await this.replica.advance(changes, this.ports.now());
    });
  }

  /** Resolves once nothing more will be written to the copy. */
  async stop(): Promise<void> {
    this.lifetime.abort();
    this.currentPoll?.abort();
    this.currentRequest?.abort();
    this.sending.stop();
    this.polling.stop();
    await this.replica.exclusively(async () => {});
  }

  private compose(
    request: WriteRequest,
    tappedAt: number,
    clientId = randomUuid(this.ports.random),
  ): Composed {
    if (!this.view) throw new WriteRefused('Connect once to load this team.');
    return composeWrite(request, {
      view: this.view,
      partIdOf: this.views.partIdOf,
      waiting: this.queue.waiting,
      clientId,
      tappedAt,
    });
  }

  private fetchChanges(
    query: Question['query'] & { wait?: number },
    { signal, onProgress }: LiveRequest,
  ): Promise<Changes> {
    const input = { params: { id: this.identity.teamId }, query, onProgress };
    return this.ports.api(readChanges, input, signal);
  }

  /** Everything else waits for such a request, so `nudge` and `stop` can cut it short. */
  private requestExclusively<Result>(send: (request: LiveRequest) => Promise<Result>): Promise<Result> {
    return this.replica.exclusively(() => {
      this.currentRequest = new LiveRequest(this.ports.now);
      if (this.lifetime.signal.aborted) this.currentRequest.abort();
      return send(this.currentRequest);
    });
  }

  private async send(): Promise<'again' | 'done'> {
    try {
      const hasMore = await this.requestExclusively((request) => this.sender.sendBatch(request));
      this.clashes.delete(this.sending);
      const { holdsBack, awaitsCopy } = this.sender;
      if (!hasMore && !holdsBack && !awaitsCopy) return 'done';
      this.setOffline(false);
      if (this.polling.isFailing || awaitsCopy) this.polling.prompt();
      return hasMore ? 'again' : 'done';
    } catch (error) {
      return this.handleFailure(this.sending, error, isOffline(error) || this.offline);
    }
  }

  private async poll(): Promise<'again' | 'done'> {
    await this.loading;
    if (!(this.watching || this.sender.awaitsCopy) || this.lifetime.signal.aborted) return 'done';
    const request = (this.currentPoll = new LiveRequest(this.ports.now));
    const { signal } = request;
    const question = this.replica.nextQuestion();
    // Until a poll gets through, ask for an answer at once: it is how we learn that we are back.
    const canWait = this.lastPollAnswered && !this.sender.awaitsCopy && !question.query.robotId;
    this.lastPollAnswered = false;
    try {
      const wait = canWait ? LIMITS.pollSeconds : 0;
      const changes = await this.fetchChanges({ ...question.query, wait }, request);
      const receivedAt = this.ports.now();
      const wasOffline = this.offline;
      this.lastPollAnswered = true;
      this.clashes.delete(this.polling);
      this.setOffline(false);
      await this.replica.exclusively(async () => {
        if (changes.reset) this.suspectRestore();
        if (wasOffline || changes.includedWrites.length > 0 || this.sender.awaitsCopy) this.sending.prompt();
        this.sender.awaitsCopy = false;
        if (!signal.aborted) await this.replica.takeAnswer(question, changes, receivedAt);
      });
      return 'again';
    } catch (error) {
      if (signal.aborted) return 'again';
      // With the server out of reach, the disk is the only place left to find something newer.
      if (isOffline(error)) void this.replica.loadIfNewer();
      return this.handleFailure(this.polling, error, isOffline(error) || isProblem(error, 'serverFault'));
    }
  }

  /** A server that starts the copy over may have been restored, or updated to know a write that was kept back. */
  private suspectRestore(): void {
    this.sender.suspectsRestore = true;
    this.sending.prompt();
  }

  /** Two failures are final. The rest are thrown on, to be retried. */
  private async handleFailure(loop: RetryLoop, error: unknown, offline: boolean): Promise<'done'> {
    if (isProblem(error, 'signedOut')) this.events.onSignedOut();
    else if (isProblem(error, 'removed')) await this.replica.exclusively(() => this.leaveTeam());
    else {
      const isClash = isProblem(error, 'appOutdated', 'serverOutdated');
      if (isClash) this.clashes.set(loop, error.kind as Outdated);
      this.setOffline(offline && !isClash);
      throw error;
    }
    return 'done';
  }

  private async leaveTeam(): Promise<void> {
    // A reply from before the removal must not bring the copy back.
    this.currentPoll?.abort();
    await this.replica.wipe();
    await this.queue.read();
    const { waiting, notices } = this.queue;
    const undos = this.undosOf([...waiting, ...notices]);
    const cancelled = waiting.filter((entry) => undos.includes(entry) || this.undosOf([entry]).length > 0);
    for (const entry of waiting.filter((candidate) => !cancelled.includes(candidate))) {
      await this.queue.refuse(entry, {
        refusal: 'The team was deleted, or you were taken off it, before the server confirmed this.',
      });
    }
    await this.queue.remove(cancelled);
    await this.sender.standDown();
    this.watching = false;
    this.events.onRemoved();
  }

  private undosOf(entries: readonly { write?: Write }[]): WaitingWrite[] {
    const ids = new Set(entries.map(({ write }) => write?.clientId));
    return this.queue.waiting.filter(({ write }) => ids.has(kindOf(write).reverses?.(write) ?? ''));
  }

  private setOffline(offline: boolean): void {
    this.offline = offline;
    this.publish();
  }

  private rebuildView(): void {
    const { copy } = this.replica;
    this.view =
      copy &&
      this.views.build(
        copy,
        this.queue.waiting.map(({ write }) => write),
      );
    this.publish();
  }

  private publish(): void {
    if (this.lifetime.signal.aborted) return;
    const { view, offline } = this;
    const { waiting } = this.queue;
    const notices = this.queue.notices.map((notice) =>
      presentNotice(notice, view, (request) => this.compose(request, this.ports.now(), TRIAL_ID)),
    );
    const [clash] = this.clashes.values();
    const outdated = clash ?? (this.sender.holdsBack && waiting.length > 0 ? 'serverOutdated' : null);
    const stuck = waiting.some(({ key }) => key === this.sender.stuck?.key) ? this.sender.stuck : null;
    const serverFull = this.sender.serverFull && waiting.length > 0;
    this.events.onState({ view, waiting, notices, stuck, serverFull, offline, outdated });
  }
}
