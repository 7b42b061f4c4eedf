import { createApi } from '../../lib/api/client';
import { AccountSync } from '../accountSync';
import { Disk } from './disk';
import { faultyAdapter, type Fate } from './network';

/** One phone or browser tab running the real sync, with its storage, network and clock in the test's hands. */
export class Device {
  queueDisk = new Disk();
  copyDisk = new Disk();
  /** How far this device's clock is ahead of the true time. */
  skewMs = 0;
  online = true;
  serverUrl = 'http://shop.test';
  network: (request) => Fate = () => ({});
  random = Math.random;
  storageMs = () => 1;
  /** Stands between the sync and its queue's disk. */
  wrapQueueStorage = (storage) => storage;
  onState = (_state) => {};
  onKilled = () => {};

  readonly requests = [];
  readonly faults = [];
  /** What the sync has told the app since the last launch. */
  states;
  signedOut;
  removedFrom;
  sync;
  private life;

  constructor(
    readonly world,
    public person,
    public teamId,
    options = {},
  ) {
    Object.assign(this, options);
  }

  /** Starts the app, in place of the one that was running. */
  launch() {
    this.kill();
    const life = (this.life = this.newLife());
    const pause = () => life.pause(this.storageMs());
    Object.assign(this, { states: new Map(), signedOut: false, removedFrom: [] });
    this.sync = new AccountSync(
      {
        api: createApi(
          this.serverUrl,
          this.person.token,
          { adapter: faultyAdapter(this, life) },
          life.schedule,
        ),
        queueStorage: this.wrapQueueStorage(this.queueDisk.open(pause)),
        copyStorage: this.copyDisk.open(pause),
        now: () => this.now,
        random: this.random,
        schedule: life.schedule,
        logFault: (where, error) => this.faults.push({ where, error }),
      },
      this.person.id,
      {
        onState: (teamId, state) => {
          if (!life.alive) return;
          this.states.set(teamId, state);
          this.onState(state);
        },
        onSignedOut: () => (this.signedOut = true),
        onRemoved: (teamId) => this.removedFrom.push(teamId),
      },
    );
    this.sync.watch(this.teamId);
    return this;
  }

  /** Launches, and waits for the team to show and all to go quiet. */
  async open() {
    this.launch();
    await this.world.clock.until(() => this.state?.view);
    await this.world.clock.run(200);
    return this;
  }

  /** Nothing that the app was waiting for ever resumes. Requests already sent still arrive. */
  kill() {
    if (this.life) this.life.alive = false;
  }

  /** Kills the app in place of resuming it from its `count`th wait on storage or the network. */
  killAtAwait(count) {
    this.life.awaitsLeft = count;
  }

  /** Another tab of the same browser, not yet launched. */
  newTab() {
    const { queueDisk, copyDisk, skewMs } = this;
    return new Device(this.world, this.person, this.teamId, { queueDisk, copyDisk, skewMs });
  }

  get alive() {
    return this.life.alive;
  }

  get now() {
    return this.world.clock.now + this.skewMs;
  }

  get team() {
    return this.sync.team(this.teamId);
  }

  get state() {
    return this.states.get(this.teamId);
  }

  get batches() {
    return this.requests.filter(({ method }) => method === 'POST');
  }

  /** The step as the screen shows it. */
  step(part, index = 0) {
    return this.state?.view?.parts.get(part.id).steps[index];
  }

  tap(tap) {
    return this.world.clock.finish(this.team.enqueue(tap));
  }

  mark(part, index = 0) {
    return this.tap(markTap(part, index));
  }

  undo(part, index = 0) {
    return this.tap({
      ...markTap(part, index),
      type: 'undoStep',
      completionId: this.step(part, index).completionId,
    });
  }

  adjust(item, delta) {
    return this.tap(stockTap(item, delta));
  }

  /** Restores the network without telling the app, and waits for the queue to empty. */
  async drain() {
    this.online = true;
    this.network = () => ({});
    await this.world.clock.until(() => this.state?.view && this.state.waiting.length === 0);
    await this.world.clock.run(200);
  }

  private newLife() {
    const life = {
      alive: true,
      awaitsLeft: Infinity,
      schedule: (task, delayMs) => this.world.clock.schedule(() => life.alive && task(), delayMs),
      pause: (ms) =>
        new Promise<void>((resume) =>
          life.schedule(() => {
            life.awaitsLeft -= 1;
            if (life.awaitsLeft > 0) return resume();
            life.alive = false;
            this.onKilled();
          }, ms),
        ),
    };
    return life;
  }
}

export const markTap = (part, index = 0) => ({ type: 'completeStep', stepId: part.steps[index].id });

export const stockTap = (item, delta, reason = 'Counted') => ({
  type: 'adjustStock',
  inventoryItemId: item.id,
  delta,
  reason,
});
