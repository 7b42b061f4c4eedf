import Drill from 'lucide-react-native/icons/drill';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { MACHINE_TYPE_LABELS, type Machine } from '@/domain/parts/machines';
import { MachineSheet } from '@/src/components/machines/MachineSheet';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useMachines } from '@/src/hooks/part/useMachines';

export default function MachinesScreen(): ReactElement {
  const machines = useMachines();
  const [editing, setEditing] = useState<{ machine?: Machine } | null>(null);

  return (
    <Page
      onRefresh={pullToRefresh}
      footer={<Button label="Add machine" icon={Plus} onPress={() => setEditing({})} />}
    >
      {machines.length > 0 ? (
        <RowGroup>
          {machines.map((machine) => (
            <ListRow
              key={machine.id}
              title={machine.name}
              detail={MACHINE_TYPE_LABELS[machine.type]}
              onPress={() => setEditing({ machine })}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={Drill}
          title="No machines yet"
          message="Add your shop’s machines, so that each step can say where it is done."
        />
      )}
      {editing && <MachineSheet machine={editing.machine} onClose={() => setEditing(null)} />}
    </Page>
  );
}
