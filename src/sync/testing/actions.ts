import { WriteRefused } from '../composeWrite';
import { StorageFailure } from '../storageFailure';
import { backUp, restore } from './backups';
import { stockTap } from './device';

const isStorageFault = (error) => error instanceof StorageFailure;

/** Taps without waiting, as a finger does. The app may say no, or report a storage fault, and nothing else. */
function tap(run, device, made) {
  device.team.enqueue(made).then(
    (write) => {
      run.recordTap(device, write);
      if (write) (device.acknowledged ??= []).push(write.clientId);
    },
    (error) => error instanceof WriteRefused || isStorageFault(error) || run.problems.push(error.stack),
  );
}

/** Often the same one again: mark, undo, mark is where queues go wrong. */
function pickStep({ random, parts }, device) {
  if (!device.place || random.chance(0.6)) device.place = [random.pick(parts), random.below(3)];
  return device.step(...device.place);
}

/** Presses a step's button as drawn. */
function pressStep(run, device) {
  const step = pickStep(run, device);
  if (!step) return;
  const { id: stepId, completionId } = step;
  tap(run, device, { type: completionId ? 'undoStep' : 'completeStep', stepId, completionId });
}

async function pressStepAgainAndAgain(run, device) {
  for (let press = 0; press < 3 && device.alive; press += 1) {
    pressStep(run, device);
    await run.world.clock.run(run.random.below(150));
  }
}

function countPieces(run, device) {
  const step = pickStep(run, device);
  if (step)
    tap(run, device, { type: 'countPieces', stepId: step.id, delta: run.random.pick([-2, -1, 1, 2, 3]) });
}

function addOrResolveNote(run, device) {
  const { id: partId } = run.random.pick(run.parts);
  const open = device.state?.view?.parts.get(partId).notes.find((note) => note.problem && !note.resolvedAt);
  const fields = open
    ? { type: 'resolveNote', noteId: open.id }
    : { type: 'addNote', text: 'The hole is off', problem: run.random.chance(0.7) };
  tap(run, device, { ...fields, partId });
}

function adjustStock(run) {
  const device = run.random.pick(run.devices.filter(({ person }) => person !== run.people.member));
  // The reason tells this tap's row in the stock history from every other.
  const reason = `Tap ${run.random()}`;
  if (device.alive) tap(run, device, stockTap(run.item, run.random.pick([-4, -3, -1, 2, 3]), reason));
}

function dieSoonAfterATap(run, device) {
  device.killAtAwait(1 + run.random.below(24));
  run.random.pick([pressStep, adjustStock])(run, device);
}

function toggleSignal(run, device) {
  device.online = !device.online;
  if (run.random.chance(0.5)) device.sync.nudge();
}

function toggleForeground(run, device) {
  device.inBackground = !device.inBackground;
  device.sync.watch(device.inBackground ? null : run.team.id);
}

function dismissNotice(run, device) {
  const [notice] = device.state?.notices ?? [];
  if (!notice) return;
  run.dismissed.add(notice.write.clientId);
  device.team.discard(notice.key).catch((error) => isStorageFault(error) || run.problems.push(error.stack));
}

async function editSteps(run) {
  const { random, people } = run;
  const { id } = random.pick(run.parts);
  const steps = (await run.asAdmin('GET', `/parts/${id}`)).steps.map(({ id, name }) => ({ id, name }));
  const index = random.below(steps.length);
  const assigneeId = random.pick([people.member.id, people.teammate.id, null]);
  const name = random.chance(0.3) ? `Renamed ${random.below(100)}` : steps[index].name;
  steps[index] = random.chance(0.25) ? { name: 'Rework', assigneeId } : { ...steps[index], name, assigneeId };
  await run.asAdmin('PATCH', `/parts/${id}`, { steps, blocked: random.chance(0.2) });
  run.count('adminEdits');
}

async function changeQuantity(run) {
  const [{ id }, quantity] = [run.random.pick(run.parts), 1 + run.random.below(6)];
  await run.asAdmin('PATCH', `/parts/${id}`, { quantity });
  run.ledger.events.push({ type: 'quantity', partId: id, quantity });
  run.count('quantityChanges');
}

async function remake(run) {
  const { id, quantity, steps } = await run.asAdmin('GET', `/parts/${run.random.pick(run.parts).id}`);
  const pieces = 1 + run.random.below(quantity);
  await run.asAdmin('POST', `/parts/${id}/remake`, { pieces });
  for (const step of steps) run.ledger.events.push({ type: 'remake', partId: id, stepId: step.id, pieces });
  run.count('remakes');
}

async function changeRole(run) {
  const { id } = run.random.pick([run.people.mentor, run.people.teammate]);
  const role = run.random.pick(['member', 'mentor']);
  await run.asAdmin('PATCH', `/teams/${run.team.id}/members/${id}`, { role });
  run.count('adminEdits');
}

function outlastTheUndoWindow(run) {
  run.world.clock.sleep(11 * 60_000);
}

const WEIGHTS = [
  [pressStep, 16],
  [pressStepAgainAndAgain, 5],
  [countPieces, 10],
  [addOrResolveNote, 4],
  [adjustStock, 6],
  [dieSoonAfterATap, 6],
  [toggleSignal, 9],
  [toggleForeground, 2],
  [dismissNotice, 2],
  [editSteps, 3],
  [changeQuantity, 2],
  [remake, 1],
  [backUp, 2],
  [restore, 1],
  [changeRole, 1],
  [outlastTheUndoWindow, 1],
] as const;

/** What can happen next in a simulated session, each as often as its weight. */
export const ACTIONS = WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));
