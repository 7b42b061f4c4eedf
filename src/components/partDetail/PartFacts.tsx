import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { CLASSIFICATION_LABELS, PRIORITY_LABELS, type Part } from '@/domain/parts/parts';
import { nameOf } from '@/domain/teams/teams';
import { useTeamView } from '@/src/stores/team';

export function PartFacts({ part }: { part: Part }): ReactElement {
  const members = useTeamView((view) => view.members);
  const subsystems = useTeamView((view) => view.subsystems);
  const robot = useTeamView((view) => view.robots.get(part.robotId));
  const person = (id: string | null): string => (id ? nameOf(members, id) : 'Nobody yet');
  const isShared = part.subsystemIds.length > 1;

  return (
    <RowGroup>
      <Fact
        label={isShared ? 'Quantity, whole robot' : 'Quantity'}
        value={part.quantity}
        inCad={part.cadQuantity}
      />
      <Fact label="Material" value={part.material ?? 'Not set'} inCad={part.cadMaterial} />
      <Fact label="Classification" value={CLASSIFICATION_LABELS[part.classification]} />
      <Fact label="Priority" value={`${part.priority} · ${PRIORITY_LABELS[part.priority]}`} />
      <Fact label="Designer" value={person(part.designerId)} />
      <Fact label="Fabricator" value={person(part.fabricatorId)} />
      {part.vendor && <Fact label="Vendor" value={part.vendor} />}
      {part.cadPartNumber && part.cadPartNumber !== part.partNumber && (
        <Fact label="Number in CAD" value={part.cadPartNumber} />
      )}
      <Fact
        label={isShared ? 'Subsystems' : 'Subsystem'}
        value={part.subsystemIds.map((id) => subsystems.get(id)?.name).join(', ')}
      />
      {robot && <Fact label="Robot" value={robot.name} />}
    </RowGroup>
  );
}

interface FactProps {
  label: string;
  value: string | number;
  /** Shown too where the team's value differs from it. */
  inCad?: string | number | null;
}

function Fact({ label, value, inCad = null }: FactProps): ReactElement {
  return (
    <View accessible className="flex-row gap-4 px-4 py-3">
      <Text tone="muted" className="max-w-[50%]">
        {label}
      </Text>
      <View className="flex-1">
        <Text className="text-right font-medium">{value}</Text>
        {inCad !== null && inCad !== value && (
          <Text variant="small" tone="waiting" className="text-right">
            CAD says {inCad}
          </Text>
        )}
      </View>
    </View>
  );
}
