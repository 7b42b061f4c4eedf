import { useTeamView } from '@/src/stores/team';
import { useRemembered } from '../common/useRemembered';

type Choose = (id: string | null) => void;

interface MyPartsFilter {
  robotId: string | null;
  machineId: string | null;
  chooseRobot: Choose;
  chooseMachine: Choose;
}

/** A remembered robot or machine that has since been retired or deleted filters nothing. */
export function useMyPartsFilter(): MyPartsFilter {
  const [robotId, chooseRobot] = useRemembered('myPartsRobot');
  const [machineId, chooseMachine] = useRemembered('myPartsMachine');
  return {
    robotId: useTeamView((view) => (view.robots.get(robotId ?? '')?.active ? robotId : null)),
    machineId: useTeamView((view) => (view.machines.has(machineId ?? '') ? machineId : null)),
    chooseRobot,
    chooseMachine,
  };
}
