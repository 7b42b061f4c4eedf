import { DAY_MS } from '@/domain/common/time';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { addMember } from '@/server/features/teams/members';
import { signUp } from '../../../server/testing/people';
import { adjust } from '../../../server/testing/shop';
import { ACTIONS } from './actions';
import { auditCopies, auditFaults, auditProgress } from './auditDevices';
import { auditRecords } from './auditRecords';
import { auditTaps } from './auditTaps';
import { backUp } from './backups';
import { Device } from './device';
import { Ledger } from './ledger';
import { htmlPage, type Fate } from './network';
import { seededRandom } from './random';
import { World } from './world';

const ACTIONS_PER_RUN = 48;
/** A request's deadline, then the longest backoff, then a moment to catch up. */
const RECOVERY_MS = 37_000;

/**
 * Returns a function that plays one seed's session in a new team, and reports `{problems, totals}`.
 * The accounts are shared between runs, so play each seed once.
 */
export async function openSimulation(server, deviceOptions = {}) {
  const world = new World(server);
  const people = {};
  for (const name of ['admin', 'mentor', 'member', 'teammate']) people[name] = await signUp(server, name);

  return async (seed) => {
    const run = new Run(world, people, seededRandom(seed));
    try {
      await run.setUp(deviceOptions);
      await run.play();
      await run.recover();
      await auditTaps(run);
      await auditRecords(run);
      auditFaults(run);
      await auditCopies(run, 'on screen');
      await run.reopenOffline();
      await auditCopies(run, 'on disk');
    } catch (error) {
      run.problems.push(error.stack);
    }
    run.ledger.close();
    world.clear();
    // An account can be on only so many teams.
    await server.context.db.deleteFrom('memberships').execute();
    return { problems: run.problems, totals: run.totals };
  };
}

class Run {
  readonly problems = [];
  readonly totals = {};
  /** Every write that a device ever showed or acknowledged, by `clientId`. */
  readonly taps = new Map();
  readonly dismissed = new Set();
  readonly parts = [];
  readonly backups = [];
  readonly ledger;
  restored = false;
  devices;
  team;
  item;
  readonly startingStock = 6;

  constructor(
    readonly world,
    readonly people,
    readonly random,
  ) {
    this.ledger = new Ledger(world.server.context.features);
  }

  count(name) {
    this.totals[name] = (this.totals[name] ?? 0) + 1;
  }

  asAdmin(method, url, body?) {
    return this.world.call(this.people.admin, method, url, body);
  }

  recordTap(device, write) {
    if (write && !this.taps.has(write.clientId)) this.taps.set(write.clientId, { write, device });
  }

  /** Five devices, two of them one student's. The mentor's browser has a second tab. */
  async setUp(deviceOptions) {
    await this.createTeam();
    const { admin, mentor, member, teammate } = this.people;
    const { random } = this;
    this.devices = [mentor, admin, member, member, teammate].map(
      (person) => new Device(this.world, person, this.team.id, { skewMs: random.below(2 * DAY_MS) - DAY_MS }),
    );
    this.devices.push(this.devices[0].newTab());

    for (const device of this.devices) {
      Object.assign(device, deviceOptions, {
        random,
        storageMs: () => 1 + random.below(8),
        onState: ({ waiting, view }) => {
          for (const { write } of waiting) this.recordTap(device, write);
          auditProgress(this, device, view);
        },
        onKilled: () => {
          this.count('restarts');
          this.world.clock.schedule(() => device.alive || device.launch(), random.below(3000));
        },
      });
      device.launch();
    }
    await this.world.clock.run(300);
  }

  async play() {
    const { random } = this;
    // Some sessions are calm and some dreadful: each kind reaches states that the other doesn't.
    const trouble = random.pick([0.05, 0.25, 0.5]);
    this.setFaults(
      () =>
        random.chance(trouble) ? this.mishap() : { outMs: random.below(200), backMs: random.below(200) },
      () => random.chance(trouble / 20),
    );
    for (let turn = 0; turn < ACTIONS_PER_RUN; turn += 1) {
      const device = random.pick(this.devices);
      if (device.alive) await random.pick(ACTIONS)(this, device);
      await this.world.clock.run(random.below(random.pick([10, 300, 2000])));
    }
  }

  /** The faults end. No app is told: each must find out by itself. */
  async recover() {
    this.setFaults(
      () => ({}),
      () => false,
    );
    for (const device of this.devices) {
      device.online = true;
      device.killAtAwait(Infinity);
      if (!device.alive) device.launch();
      if (device.inBackground) device.sync.watch(this.team.id);
    }
    await this.world.clock.run(RECOVERY_MS);
  }

  async reopenOffline() {
    for (const device of this.devices) Object.assign(device, { online: false }).launch();
    await this.world.clock.run(300);
  }

  private setFaults(network, fails) {
    for (const device of this.devices) {
      device.network = network;
      device.queueDisk.fails = device.copyDisk.fails = fails;
    }
  }

  private mishap(): Fate {
    const { random } = this;
    const silently = random.chance(0.2);
    const [name, fate] = random.pick([
      ['droppedRequests', { lose: 'request', silently }],
      ['droppedReplies', { lose: 'reply', silently }],
      ['duplicates', { repeatAfterMs: 1 + random.below(10_000) }],
      ['delays', { [random.pick(['outMs', 'backMs'])]: random.below(random.pick([3000, 25_000])) }],
      ['wrongAnswers', { answer: htmlPage(random.pick([200, 401, 404, 429, 503])) }],
    ]);
    this.count(name);
    return fate;
  }

  private async createTeam() {
    const { mentor, member, teammate } = this.people;
    this.team = await this.asAdmin('POST', '/teams', { name: 'Simulated', number: 9999 });
    const teamPath = `/teams/${this.team.id}`;
    await writeTeam(this.world.server.context, this.team.id, async (tx) => {
      await addMember(tx, mentor.id, 'mentor');
      for (const { id } of [member, teammate]) await addMember(tx, id, 'member');
    });
    const robot = await this.asAdmin('POST', `${teamPath}/robots`, { name: 'Robot', season: 2027 });
    for (const [index, { id: assigneeId }] of [member, teammate].entries()) {
      const quantity = [1, 5][index];
      const fields = { name: 'Plate', partNumber: `P-${index}`, quantity, classification: 'custom' };
      const { id } = await this.asAdmin('POST', `/robots/${robot.id}/parts`, {
        ...fields,
        subsystem: 'Intake',
      });
      const steps = [{ name: 'Cut' }, { name: 'Drill', assigneeId }, { name: 'Deburr' }];
      this.parts.push(await this.asAdmin('PATCH', `/parts/${id}`, { steps }));
      this.ledger.events.push({ type: 'quantity', partId: id, quantity });
    }
    this.item = await this.asAdmin('POST', `${teamPath}/inventory`, { name: 'Bearing' });
    const stocking = adjust(this.item, this.startingStock, { reason: 'Starting stock' });
    await this.asAdmin('POST', `${teamPath}/writes`, { sentAt: stocking.tappedAt, writes: [stocking] });
    this.ledger.events.pop();
    await backUp(this);
  }
}
