import type { SyncPorts } from './ports';
import { RetryLoop } from './retryLoop';
import { sentPrefix } from './sentLog';
import { namingFailures } from './storageFailure';
import { TeamSync, type TeamState } from './teamSync';

export interface AccountEvents {
  onState: (teamId: string, state: TeamState) => void;
  /** The session has ended. Nothing more is sent; the queue waits for this person to sign in again. */
  onSignedOut: () => void;
  onRemoved: (teamId: string) => void;
}

/**
 * Everything on a device is stored under a user and then a team. A user's id is random and made by one
 * server, so it names that server too, and unlike its address stays the same when the shop's network changes.
 */
export const accountPrefix = (userId: string): string => `${userId}/`;

/** One signed-in person's syncing. Every team's queue drains, whichever team is on screen. */
export class AccountSync {
  private readonly teams = new Map<string, TeamSync>();
  private readonly ports: SyncPorts;
  private readonly prefix: string;
  private readonly discovery: RetryLoop;
  private stopped = false;

  constructor(
    ports: SyncPorts,
    private readonly userId: string,
    private readonly events: AccountEvents,
  ) {
    this.ports = {
      ...ports,
      queueStorage: namingFailures(ports.queueStorage),
      copyStorage: namingFailures(ports.copyStorage),
    };
    this.prefix = accountPrefix(userId);
    this.discovery = new RetryLoop(ports, 'Finding waiting changes', () => this.openTeamsWithWrites());
    this.discovery.prompt();
  }

  team(teamId: string): TeamSync {
    const team = this.teams.get(teamId) ?? this.openTeam(teamId);
    this.teams.set(teamId, team);
    // A screen may still ask for a team in the moment after signing out.
    if (this.stopped) void team.stop();
    return team;
  }

  /** Follows this team's changes and no other's. Null while the app is in the background. */
  watch(teamId: string | null): void {
    if (teamId) this.team(teamId);
    for (const [id, team] of this.teams) team.watch(id === teamId);
  }

  nudge(): void {
    this.discovery.prompt();
    for (const team of this.teams.values()) team.nudge();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.discovery.stop();
    await Promise.all([...this.teams.values()].map((team) => team.stop()));
  }

  /** Wipes every team's copy. The queue stays, for this person's return. */
  async signOut(): Promise<void> {
    await this.stop();
    const { copyStorage } = this.ports;
    await copyStorage.remove(await copyStorage.keys(this.prefix));
  }

  private async openTeamsWithWrites(): Promise<'done'> {
    // Accepted writes too, which a restored server needs again.
    for (const prefix of [this.prefix, sentPrefix(this.prefix)])
      for (const key of await this.ports.queueStorage.keys(prefix)) {
        const [teamId] = key.slice(prefix.length).split('/');
        if (teamId && !this.stopped) this.team(teamId);
      }
    return 'done';
  }

  private openTeam(teamId: string): TeamSync {
    return new TeamSync(
      this.ports,
      { userId: this.userId, teamId, prefix: `${this.prefix}${teamId}/` },
      {
        onState: (state) => this.events.onState(teamId, state),
        onRemoved: () => this.events.onRemoved(teamId),
        onSignedOut: () => {
          if (this.stopped) return;
          void this.stop();
          this.events.onSignedOut();
        },
      },
    );
  }
}
