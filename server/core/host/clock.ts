/** A smaller step back is an ordinary correction, and is followed. */
const TOLERANCE_MS = 60_000;
/** One could be a browser on the server's own computer. */
const WITNESSES_NEEDED = 2;

/**
 * The computer's time, except that when its clock is set back this one carries on from where it was. That
 * lasts until the computer's catches up, or until people's devices show that it was right to go back.
 */
export class SteadyClock {
  /** The time at which `performance.now()`, which nobody can set, was zero. */
  private originMs = Date.now() - performance.now();
  private readonly witnesses = new Set<string>();

  now(): Date {
    const leadMs = this.leadMs();
    return new Date(Date.now() + leadMs);
  }

  get isComputerBehind(): boolean {
    return this.leadMs() > 0;
  }

  /** For a clock that went back while the server was stopped: `time` is known to have passed. */
  resumeFrom(time: Date): void {
    this.originMs = Math.max(this.originMs, time.getTime() - performance.now());
  }

  /** A device can only vouch for the computer's clock. Its own time is never taken. */
  compareWithDevice(userId: string, deviceTime: string): void {
    if (!this.isComputerBehind || Math.abs(Date.parse(deviceTime) - Date.now()) > TOLERANCE_MS / 2) return;
    if (this.witnesses.add(userId).size >= WITNESSES_NEEDED) this.followComputer();
  }

  private leadMs(): number {
    const leadMs = this.originMs + performance.now() - Date.now();
    if (leadMs > TOLERANCE_MS) return leadMs;
    this.followComputer();
    return 0;
  }

  private followComputer(): void {
    this.originMs = Date.now() - performance.now();
    this.witnesses.clear();
  }
}
