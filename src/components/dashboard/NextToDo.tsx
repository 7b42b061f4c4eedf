import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel, Text } from '@/components/ui/text';
import type { Facets } from '@/domain/parts/bom';
import type { Part } from '@/domain/parts/parts';
import { nextSetUpTask, type SetUpTask } from '@/domain/parts/setUp';
import type { Navigation } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

interface Prompt {
  advice: string;
  action: string;
  /** A screen, or the BOM with these filters. */
  opens: 'Machines' | 'Members' | Partial<Facets>;
}

const PROMPTS: Record<SetUpTask, Prompt> = {
  machines: {
    advice: 'Add your shop’s machines, so that each step can say where it is done.',
    action: 'Add machines',
    opens: 'Machines',
  },
  steps: {
    advice:
      'Give the custom parts their steps. Search for a material, select those parts and plan them together.',
    action: 'Plan steps',
    opens: { need: 'steps' },
  },
  teammates: {
    advice: 'Bring your students onto the team, so that they can mark steps done.',
    action: 'Invite people',
    opens: 'Members',
  },
  assignments: {
    advice: 'Select parts and give them a fabricator. Until then, their steps are open to anyone.',
    action: 'Assign parts',
    opens: { classification: 'custom' },
  },
};

interface Props {
  parts: readonly Part[];
  onOpenBom: (facets: Partial<Facets>) => void;
}

/** For a mentor whose robot has parts, but isn't ready for the shop yet. */
export function NextToDo({ parts, onOpenBom }: Props): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const machines = useTeamView((view) => view.machines.size);
  const people = useTeamView((view) => view.members.size);
  const task = nextSetUpTask(parts, { machines, people });
  if (!task) return null;
  const { advice, action, opens } = PROMPTS[task];
  return (
    <Card>
      <SectionLabel>Next to do</SectionLabel>
      <Text>{advice}</Text>
      <Button
        label={action}
        onPress={() => (typeof opens === 'string' ? navigation.navigate(opens) : onOpenBom(opens))}
      />
    </Card>
  );
}
