import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { toast } from '@/components/ui/toast';
import { partCalls } from '@/domain/api/parts';
import { counted } from '@/domain/common/wording';
import { newPartSchema } from '@/domain/parts/partEdit';
import type { Part } from '@/domain/parts/parts';
import { countDone } from '@/domain/parts/status';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { usePartSave } from '@/src/hooks/partEdit/usePartSave';
import { useTeamView } from '@/src/stores/team';
import { SubsystemField } from '../bom/SubsystemField';
import { FormSheet } from '../form/FormSheet';
import { RemoveButton } from '../form/RemoveButton';
import { ConflictSheet } from './ConflictSheet';

/** What can be done only to a part that CAD doesn't own. */
export function HandAddedActions({ part, onDeleted }: { part: Part; onDeleted: () => void }): ReactElement {
  const subsystem = useTeamView((view) => view.subsystems.get(part.subsystemId)?.name ?? '');
  const [moving, setMoving] = useState(false);
  const steps =
    part.steps.length > 0
      ? `Its ${counted(part.steps.length, 'step')} (${countDone(part.steps)} done), notes`
      : 'Its notes';
  const remove = async (): Promise<void> => {
    await saveOnline(partCalls.remove, { params: { id: part.id } });
    toast({ message: `${part.name} is removed.` });
    onDeleted();
  };
  return (
    <Section label="Added by hand">
      <RowGroup>
        <ListRow
          title="Move to another subsystem"
          detail={`Now in ${subsystem}`}
          onPress={() => setMoving(true)}
        />
      </RowGroup>
      <RemoveButton
        label="Remove part"
        name={part.name}
        consequences={`${steps} and files go with it. Stock stays in the inventory. This can’t be undone.`}
        remove={remove}
      />
      {moving && <MoveSheet part={part} from={subsystem} onClose={() => setMoving(false)} />}
    </Section>
  );
}

function MoveSheet({ part, from, onClose }: { part: Part; from: string; onClose: () => void }): ReactElement {
  const [expected] = useState({ subsystem: from });
  const form = useSchemaForm(newPartSchema.pick({ subsystem: true }), expected);
  const { save, question } = usePartSave(part.id);
  const submission = useSubmit(form, async (edit) => {
    if (await save({ ...edit, expected })) onClose();
  });
  return (
    <>
      <FormSheet title={`Move ${part.name}`} submitLabel="Move" submission={submission} onClose={onClose}>
        <FormProvider {...form}>
          <SubsystemField robotId={part.robotId} />
        </FormProvider>
      </FormSheet>
      {question && <ConflictSheet {...question} />}
    </>
  );
}
