import { changesSchema, COLLECTION_NAMES } from '@/domain/api/changes';
import { ApiProblem } from '@/src/lib/api/problem';
import { StorageFailure } from '../storageFailure';

/** Each tap has one effect or one notice. Effects are counted in the history, not in the server's replies. */
export async function auditTaps(run) {
  const history = await readHistory(run);
  const noticed = new Set(run.dismissed);
  for (const { state } of run.devices) {
    if (state.waiting.length > 0) run.problems.push(`${state.waiting.length} writes never left a queue`);
    for (const { write } of state.notices) noticed.add(write?.clientId);
  }

  let effectsSeen = 0;
  let stock = run.startingStock;
  for (const tap of run.taps.values()) {
    const { write } = tap;
    const effects = effectsOf(write, history);
    const notices = Number(noticed.has(write.clientId));
    const verdict = judge(tap, effects.length, notices, history, noticed);
    run.count('taps');
    if (verdict) run.count(verdict);
    else run.problems.push(`${effects.length} effects and ${notices} notices: ${JSON.stringify(write)}`);

    for (const effect of effects) {
      const fault = faultIn(effect, tap, history, run.world.clock.now);
      if (fault) run.problems.push(`${fault}: ${JSON.stringify(write)}`);
    }
    effectsSeen += effects.length;
    if (write.type === 'adjustStock' && !notices) stock += write.delta;
  }

  const { completions, adjustments, items, outcomes } = history;
  const undos = completions.filter(({ undoId }) => undoId);
  if (effectsSeen !== completions.length + undos.length + adjustments.length)
    run.problems.push('An effect has no tap');
  if (items[0].onHand !== stock)
    run.problems.push(`Stock is ${items[0].onHand}, and its taps add up to ${stock}`);
  for (const { acknowledged = [] } of run.devices) {
    const versions = acknowledged.map((clientId) => outcomes.get(clientId)?.version);
    if (versions.some((version, index) => version < versions[index - 1]))
      run.problems.push('Taps landed out of order');
  }
}

/** Each device shows exactly what the server would send it as a fresh copy. */
export async function auditCopies(run, where) {
  const freshCopies = new Map();
  for (const person of Object.values(run.people)) {
    freshCopies.set(
      person,
      changesSchema.parse(await run.world.call(person, 'GET', `/teams/${run.team.id}/changes`)),
    );
  }
  for (const [index, { person, state }] of run.devices.entries()) {
    const fresh = freshCopies.get(person);
    const differing = COLLECTION_NAMES.filter(
      (name) => inOrder(state.view?.[name].values()) !== inOrder(fresh[name]),
    );
    if (state.view?.viewer.role !== fresh.role) differing.push('role');
    if (differing.length > 0)
      run.problems.push(`Device ${index} differs from the server ${where}: ${differing}`);
  }
}

const lastViews = new WeakMap();

/** While an app runs, no part on its screen goes back to an older state. */
export function auditProgress(run, { sync }, view) {
  for (const { id, updatedAt } of lastViews.get(sync)?.parts.values() ?? []) {
    if (!(view?.parts.get(id).updatedAt >= updatedAt)) run.problems.push('A part went back in time');
  }
  lastViews.set(sync, view);
}

const inOrder = (records = []) => JSON.stringify([...records].sort((a, b) => (a.id < b.id ? -1 : 1)));

async function readHistory({ world, team }) {
  const rows = (table) =>
    world.server.context.db.selectFrom(table).selectAll().where('teamId', '=', team.id).execute();
  return {
    completions: await rows('completions'),
    adjustments: (await rows('stockAdjustments')).filter(({ reason }) => reason !== 'Starting stock'),
    items: await rows('inventoryItems'),
    outcomes: new Map((await rows('writeOutcomes')).map((outcome) => [outcome.clientId, outcome])),
  };
}

function effectsOf({ type, clientId, reason }, { completions, adjustments }) {
  if (type === 'adjustStock') return adjustments.filter((row) => row.reason === reason);
  return completions.filter((row) => row[type === 'completeStep' ? 'id' : 'undoId'] === clientId);
}

/** The completion that a mark made, or joined. */
const completionOf = (markId, { completions, outcomes }) =>
  completions.find(({ id }) => id === (outcomes.get(markId)?.completionId ?? markId));

/** What became of a tap, or nothing when that breaks the promise. */
function judge({ write, device }, effects, notices, history, noticed) {
  if (effects + notices > 0) return effects + notices === 1 && (effects ? 'effects' : 'notices');
  if (write.type === 'undoStep') {
    if (noticed.has(write.completionId)) return 'undosOfRefusedMarks';
    return completionOf(write.completionId, history)?.undoneBy === device.person.id && 'sharedEffects';
  }
  const joined = completionOf(write.clientId, history);
  const versionOf = (clientId) => history.outcomes.get(clientId)?.version;
  const wasStanding = joined && !(versionOf(joined.undoId) < versionOf(write.clientId));
  return (
    wasStanding && joined.doneBy === device.person.id && joined.stepId === write.stepId && 'sharedEffects'
  );
}

function faultIn(effect, { write, device }, history, now) {
  if (write.type === 'undoStep')
    return effect !== completionOf(write.completionId, history) && 'Undid another mark';
  const datedAt = Date.parse(effect.doneAt ?? effect.at);
  if (datedAt < Date.parse(write.tappedAt) - device.skewMs || datedAt > now)
    return 'Dated by the wrong clock';
  return effect.round > write.undoCount + write.queuedUndoIds?.length && 'Revived work that was sent back';
}

/** The network and the storage may fail. Anything else that a retry loop caught is a bug. */
export function auditFaults(run) {
  for (const { error } of run.devices.flatMap(({ faults }) => faults)) {
    if (!(error instanceof ApiProblem || error instanceof StorageFailure)) run.problems.push(error.stack);
  }
}
