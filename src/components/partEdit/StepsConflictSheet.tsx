import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Step } from '@/domain/parts/parts';
import type { StepsConflict } from '@/src/hooks/partEdit/usePartForm';
import { useTeamView } from '@/src/stores/team';

export function StepsConflictSheet({ newer, takeNewer, keepOwn, dismiss }: StepsConflict): ReactElement {
  const machines = useTeamView((view) => view.machines);
  const members = useTeamView((view) => view.members);
  const detailOf = ({ machineId, assigneeId }: Step): string =>
    [machines.get(machineId ?? '')?.name, members.get(assigneeId ?? '')?.displayName]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet
      title="Someone else changed the steps"
      onClose={dismiss}
      footer={
        <>
          <Button label="Use the newer steps" onPress={takeNewer} />
          <Button label="Keep my steps" variant="quiet" onPress={keepOwn} />
        </>
      }
    >
      <Text tone="muted">
        Nothing was saved yet. Choose which steps to go on with, then save again. Your other changes stay in
        the form.
      </Text>
      <RowGroup>
        {newer.steps.map((step) => (
          <ListRow key={step.id} title={`${step.order}. ${step.name}`} detail={detailOf(step)} />
        ))}
        {newer.steps.length === 0 && <ListRow title="The part has no steps now." />}
      </RowGroup>
    </Sheet>
  );
}
