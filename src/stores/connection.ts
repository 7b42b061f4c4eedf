import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { toast } from '@/components/ui/toast';
import { createApi, type Api } from '../lib/api/client';
import { isProblem } from '../lib/api/problem';
import { logFault } from '../lib/faultLog';
import { MediaCache } from '../lib/mediaCache';
import { mediaFiles } from '../lib/mediaFiles';
import { SharedPolls } from '../lib/sharedPolls';
import { copyStorage, queueStorage } from '../lib/storage';
import { deviceTiming } from '../lib/timing';
import { accountPrefix, AccountSync } from '../sync/accountSync';
import type { TeamState } from '../sync/teamSync';
import { setPreferences, type OpenTeam } from './preferences';
import { useQueues } from './queue';
import { NO_TEAM, useTeam } from './team';

export interface Account {
  serverUrl: string;
  userId: string;
}

/** One signed-in person's link to their server: runs the sync and mirrors it into the stores. */
export class Connection {
  readonly api: Api;
  readonly sync: AccountSync;
  private readonly states = new Map<string, TeamState>();
  private readonly media = new Map<string, { cache: MediaCache; wiped: AbortController }>();
  private readonly stopListening: () => void;
  private server: Api;

  constructor(
    private readonly account: Account,
    private readonly token: string,
    onSignedOut: () => void,
  ) {
    this.server = createApi(account.serverUrl, token);
    const api: Api = (...call) => this.server(...call);
    const polls = process.env.EXPO_OS === 'web' ? new SharedPolls(api, account.userId) : null;
    this.api = (...call) =>
      api(...call).catch((error: unknown) => {
        if (isProblem(error, 'signedOut')) onSignedOut();
        throw error;
      });
    this.sync = new AccountSync(
      {
        api: polls?.api ?? api,
        queueStorage: mediaFiles.yieldingTo(queueStorage),
        copyStorage: mediaFiles.yieldingTo(copyStorage),
        logFault,
        ...deviceTiming,
      },
      account.userId,
      {
        onState: (teamId, state) => this.mirror(teamId, state),
        onRemoved: (teamId) => this.leave(teamId),
        onSignedOut,
      },
    );

    // netinfo only ever prompts an attempt, so its own check, of a third party's address by default, is off.
    NetInfo.configure({ reachabilityUrl: `${account.serverUrl}/health`, reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(() => this.sync.nudge());
    const appState = AppState.addEventListener('change', () => this.watchOpenTeam());
    this.stopListening = () => {
      stopNetInfo();
      appState.remove();
      polls?.close();
    };
  }

  /** The same server has a new address. The copies and the queue are kept by person, so they stay. */
  moveTo(serverUrl: string): void {
    this.server = createApi(serverUrl, this.token);
    this.sync.nudge();
  }

  openTeam({ id, name, number }: OpenTeam): void {
    const { view = null, offline = false, outdated = null } = this.states.get(id) ?? {};
    useTeam.setState({ team: { id, name, number }, view, offline, outdated });
    setPreferences({ lastTeam: { id, name, number, userId: this.account.userId } });
    this.watchOpenTeam();
  }

  closeTeam(): void {
    useTeam.setState(NO_TEAM);
    setPreferences({ lastTeam: null });
    this.watchOpenTeam();
  }

  mediaOf(teamId: string): MediaCache {
    const held = this.media.get(teamId);
    if (held) return held.cache;
    const wiped = new AbortController();
    const cache = new MediaCache(
      mediaFiles,
      this.api,
      `${accountPrefix(this.account.userId)}${teamId}/`,
      wiped.signal,
    );
    this.media.set(teamId, { cache, wiped });
    return cache;
  }

  /** Wipes the copies and media. The queue stays in storage for this person's return. */
  async close(): Promise<void> {
    const signingOut = this.sync.signOut();
    this.stopListening();
    useTeam.setState(NO_TEAM);
    useQueues.setState({}, true);
    await Promise.all([signingOut, this.wipeMedia()]);
  }

  private watchOpenTeam(): void {
    const inFront = AppState.currentState !== 'background';
    this.sync.watch((inFront && useTeam.getState().team?.id) || null);
  }

  private mirror(teamId: string, state: TeamState): void {
    const { view, offline, outdated, waiting, notices, stuck, serverFull } = state;
    this.states.set(teamId, state);
    useQueues.setState({ [teamId]: { waiting, notices, stuck, serverFull } });
    if (useTeam.getState().team?.id === teamId) useTeam.setState({ view, offline, outdated });
  }

  private leave(teamId: string): void {
    const { team } = useTeam.getState();
    if (team?.id === teamId) {
      this.closeTeam();
      toast({ message: `You are no longer on ${team.name}.` });
    }
    this.wipeMedia(teamId).catch(() => {});
  }

  private async wipeMedia(teamId = ''): Promise<void> {
    for (const [id, { wiped }] of this.media) {
      if (teamId && id !== teamId) continue;
      wiped.abort();
      this.media.delete(id);
    }
    await mediaFiles.remove(await mediaFiles.keys(accountPrefix(this.account.userId) + teamId));
  }
}
