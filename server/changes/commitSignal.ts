import { EventEmitter } from 'node:events';

/** Tells this process's waiting polls that a team has changed. */
export class CommitSignal {
  private readonly events = new EventEmitter().setMaxListeners(0);

  announce(teamId: string): void {
    this.events.emit('commit', teamId);
  }

  onCommit(listener: (teamId: string) => void): void {
    this.events.on('commit', listener);
  }
}
