import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { robotCalls } from '@/domain/api/robots';
import { counted } from '@/domain/common/wording';
import type { Robot } from '@/domain/parts/robots';
import { countDone } from '@/domain/parts/status';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useIsPending } from '@/src/hooks/part/useRobots';
import { useTeamView } from '@/src/stores/team';
import { DeleteByNameSheet } from '../form/DeleteByNameSheet';

export function DeleteRobotSheet({ robot, onClose }: { robot: Robot; onClose: () => void }): ReactElement {
  const parts = [...useTeamView((view) => view.parts).values()].filter(({ robotId }) => robotId === robot.id);
  const stepsDone = parts.reduce((total, { steps }) => total + countDone(steps), 0);
  const work = useIsPending(robot)
    ? 'parts and finished steps'
    : `${counted(parts.length, 'part')} and ${counted(stepsDone, 'finished step')}`;
  const remove = async (): Promise<void> => {
    await saveOnline(robotCalls.remove, { params: { id: robot.id } });
    toast({ message: `${robot.name} is deleted.` });
  };
  return (
    <DeleteByNameSheet noun="robot" name={robot.name} onDelete={remove} onClose={onClose}>
      <Text tone="muted">
        Its {work} go with it, for everyone, as do its notes, files, CAD links, bins and reservations. Its
        stock goes back to the team.
      </Text>
      <Text tone="muted">To put a robot away and keep its history, turn off Active instead.</Text>
    </DeleteByNameSheet>
  );
}
