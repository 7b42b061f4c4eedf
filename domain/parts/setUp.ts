import type { Part } from './parts';
import { hasWork, holderOf, needsSteps } from './status';

export type SetUpTask = 'machines' | 'steps' | 'teammates' | 'assignments';

/** What stands between a robot's imported parts and work in the shop. Once that work has begun, nothing does. */
export function nextSetUpTask(
  robotParts: readonly Part[],
  team: { machines: number; people: number },
): SetUpTask | null {
  const toMake = robotParts.filter((part) => part.classification === 'custom' && !part.removedFromCad);
  if (toMake.length === 0 || toMake.some(hasWork)) return null;
  if (team.machines === 0) return 'machines';
  if (toMake.every(needsSteps)) return 'steps';
  if (team.people === 1) return 'teammates';
  return toMake.some(holderOf) ? null : 'assignments';
}
