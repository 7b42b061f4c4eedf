import { changesSchema, COLLECTION_NAMES } from '@/domain/api/changes';
import { ApiProblem } from '@/src/lib/api/problem';
import { StorageFailure } from '../storageFailure';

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

/** While an app runs, no part on its screen goes back to an older state, unless the server itself has. */
export function auditProgress(run, { sync }, view) {
  if (run.restored) return;
  for (const { id, updatedAt } of lastViews.get(sync)?.parts.values() ?? []) {
    if (!(view?.parts.get(id).updatedAt >= updatedAt)) run.problems.push('A part went back in time');
  }
  lastViews.set(sync, view);
}

const inOrder = (records = []) => JSON.stringify([...records].sort((a, b) => (a.id < b.id ? -1 : 1)));

/** The network and the storage may fail. Anything else that a retry loop caught is a bug. */
export function auditFaults(run) {
  for (const { error } of run.devices.flatMap(({ faults }) => faults)) {
    if (!(error instanceof ApiProblem || error instanceof StorageFailure)) run.problems.push(error.stack);
  }
}
