import type { Context } from '../context';
import { Turns } from '../turns';
import { readHead } from './loadChanges';
import { buildLongAnswer, type LongAnswer, type LongQuestion } from './longAnswer';

/** Each holds its records uncompressed until it ends. */
const BUILDS_AT_ONCE = 3;

/** Builds one long answer for all who ask the same question while it is under way. */
export class SharedBuilds {
  private readonly underWay = new Map<string, Promise<LongAnswer | null>>();
  private readonly ofOneTeam = new Turns();
  private readonly ofAllTeams = new Turns(BUILDS_AT_ONCE);

  constructor(private readonly context: Context) {}

  /** Never older than the latest commit before the call. */
  async answer(teamId: string, question: LongQuestion): Promise<LongAnswer | null> {
    const { version } = await readHead(this.context.db, teamId);
    const answer = await this.join(teamId, question);
    return answer && answer.position.version < version ? this.join(teamId, question) : answer;
  }

  clear(): void {
    this.underWay.clear();
  }

  private join(teamId: string, question: LongQuestion): Promise<LongAnswer | null> {
    const key = JSON.stringify([teamId, question]);
    const running = this.underWay.get(key);
    if (running) return running;

    const build: Promise<LongAnswer | null> = this.ofOneTeam
      .take(teamId, () =>
        this.ofAllTeams.take('', () => buildLongAnswer({ ...this.context, teamId }, question)),
      )
      .finally(() => this.underWay.get(key) === build && this.underWay.delete(key));
    this.underWay.set(key, build);
    return build;
  }
}
