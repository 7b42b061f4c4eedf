import { holderOf, needsSteps, nextStep } from '@/domain/parts/status';
import type { Part } from '@/domain/parts/parts';
import { nameOf } from '@/domain/teams/teams';
import { useTeamView } from '@/src/stores/team';

interface RowFacts {
  stepName: string | undefined;
  /** Left out where the step is named after it. */
  machineName: string | undefined;
  holderName: string | undefined;
  isUnplanned: boolean;
}

/** What comes next for a part, and who has it. */
export function useRowFacts(part: Part): RowFacts {
  const step = nextStep(part.steps);
  const holderId = holderOf(part);
  const machineName = useTeamView(({ machines }) => machines.get(step?.machineId ?? '')?.name);
  const holderName = useTeamView(({ members }) => (holderId ? nameOf(members, holderId) : undefined));
  return {
    stepName: step?.name,
    machineName: machineName === step?.name ? undefined : machineName,
    holderName,
    isUnplanned: needsSteps(part),
  };
}
