import { pathOf, type Call, type CallInput, type InputOf, type ReplyOf } from '@/domain/api/call';
import { randomUuid } from '@/src/sync/support';
import type { Api } from './client';
import { isProblem } from './problem';

/** After this long, the same save is taken to be meant again. */
const RETRIED_WITHIN_MS = 60 * 60_000;

interface Save {
  call: Call;
  contents: string;
  form?: FormData;
  repeatKey: string;
  triedAt: number;
}

/** Saves that may or may not have landed. Trying one again sends the same key, so it has one effect. */
export class UnansweredSaves {
  /** The latest for each address: going back to an earlier value is a new save. */
  private readonly byTarget = new Map<string, Save>();

  async send<C extends Call>(api: Api, call: C, input: InputOf<C>): Promise<ReplyOf<C>> {
    const { params, query, body, form } = input as CallInput;
    const target = `${call.method} ${pathOf(call, params)}`;
    const contents = JSON.stringify([query, body]);
    const earlier = this.byTarget.get(target);
    const triedAt = Date.now();
    const isRetry =
      earlier?.contents === contents &&
      earlier.form === form &&
      triedAt - earlier.triedAt < RETRIED_WITHIN_MS;
    const repeatKey = isRetry ? earlier.repeatKey : randomUuid(Math.random);
    this.byTarget.set(target, { call, contents, form, repeatKey, triedAt });

    try {
      const reply = await api(call, { ...input, repeatKey });
      this.byTarget.delete(target);
      this.forgetOvertakenBy(call);
      return reply;
    } catch (error) {
      if (isProblem(error, 'refused')) this.byTarget.delete(target);
      throw error;
    }
  }

  forgetAll(): void {
    this.byTarget.clear();
  }

  /** A later save shows what became of those that change the same reads, and may have reversed them. */
  private forgetOvertakenBy({ refreshes = [] }: Call): void {
    for (const [target, { call }] of this.byTarget)
      if (call.refreshes?.some((read) => refreshes.includes(read))) this.byTarget.delete(target);
  }
}

export const unansweredSaves = new UnansweredSaves();
