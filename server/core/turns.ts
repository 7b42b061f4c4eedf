/** Lets only `atOnce` tasks of each line run, and the rest wait in the order that they came. */
export class Turns {
  private readonly lines = new Map<string, { running: number; waiting: (() => void)[] }>();

  constructor(private readonly atOnce = 1) {}

  async take<Result>(lineName: string, task: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(lineName) ?? { running: 0, waiting: [] };
    this.lines.set(lineName, line);
    if (line.running < this.atOnce) line.running += 1;
    else await new Promise<void>((begin) => line.waiting.push(begin));
    try {
      return await task();
    } finally {
      const beginNext = line.waiting.shift();
      if (beginNext) beginNext();
      else if (--line.running === 0) this.lines.delete(lineName);
    }
  }
}
