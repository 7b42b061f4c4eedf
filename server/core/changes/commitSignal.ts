import { EventEmitter } from 'node:events';

/** Tells this process's waiting polls that a team has changed. */
export class CommitSignal {
  private readonly events = new EventEmitter().setMaxListeners(0);

  /** `version` is the team's counter after the commit, where the caller knows it. */
  announce(teamId: string, version?: number): void {
    this.events.emit('commit', teamId, version);
  }

  /** Commits may have gone unheard: every team should look again. */
  announceGap(): void {
    this.events.emit('gap');
  }

  onCommit(listener: (teamId: string, version?: number) => void): void {
    this.events.on('commit', listener);
  }

  onGap(listener: () => void): void {
    this.events.on('gap', listener);
  }
}
