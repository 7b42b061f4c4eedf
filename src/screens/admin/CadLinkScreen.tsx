import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { KeyCard } from '@/src/components/cad/KeyCard';
import { RobotCard } from '@/src/components/cad/RobotCard';
import { RobotSheet } from '@/src/components/cad/RobotSheet';
import { Loaded } from '@/src/components/Loaded';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useCadAccount } from '@/src/hooks/cad/useCadAccount';
import { useRobots } from '@/src/hooks/part/useRobots';

export default function CadLinkScreen(): ReactElement {
  const robots = useRobots();
  const account = useCadAccount();
  const [adding, setAdding] = useState(false);
  const addRobot = { label: 'Add a robot', icon: Plus, onPress: () => setAdding(true) };

  return (
    <Page onRefresh={pullToRefresh}>
      {robots.length === 0 ? (
        <EmptyState
          icon={Bot}
          title="No robots yet"
          message="Add one, then upload its BOM or link its Onshape assembly."
        >
          <Button {...addRobot} />
        </EmptyState>
      ) : (
        <>
          {robots.map((robot) => (
            <RobotCard key={robot.id} robot={robot} />
          ))}
          <Button {...addRobot} variant="quiet" />
          <Section label="Onshape">
            <Loaded query={account}>{(loaded) => <KeyCard account={loaded} />}</Loaded>
          </Section>
        </>
      )}
      {adding && <RobotSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
