import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { optionsFrom } from '@/components/ui/select';
import { MACHINE_TYPE_LABELS, machineSchema, newMachineSchema, type Machine } from '@/domain/parts/machines';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { act, useAction } from '@/src/hooks/server/useAction';
import { useTeamId } from '@/src/stores/team';
import { SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  /** Left out for a new one. */
  machine?: Machine;
  onClose: () => void;
}

export function MachineSheet({ machine, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(newMachineSchema, { name: machine?.name ?? '', type: machine?.type });
  const submission = useSubmit(form, async (data) => {
    await act((api) =>
      machine
        ? api('PATCH', `/machines/${machine.id}`, machineSchema, { data })
        : api('POST', `/teams/${teamId}/machines`, machineSchema, { data }),
    );
    onClose();
  });

  return (
    <FormSheet
      title={machine ? 'Edit machine' : 'New machine'}
      submitLabel="Save"
      submission={submission}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" onSubmitEditing={submission.submit} />
      <SelectField
        control={form.control}
        name="type"
        label="Type"
        options={optionsFrom(MACHINE_TYPE_LABELS)}
      />
      {machine && <DeleteButton machine={machine} onDeleted={onClose} />}
    </FormSheet>
  );
}

function DeleteButton({ machine, onDeleted }: { machine: Machine; onDeleted: () => void }): ReactElement {
  const deletion = useAction((api) => api('DELETE', `/machines/${machine.id}`, machineSchema));
  const ask = async (): Promise<void> => {
    const confirmed = await confirm({
      title: `Delete ${machine.name}?`,
      message:
        'Its steps stay on their parts with no machine, and finished work stays in the team’s history.',
      action: 'Delete',
      destructive: true,
    });
    if (confirmed) deletion.mutate(undefined, { onSuccess: onDeleted });
  };
  return (
    <Button label="Delete machine" variant="danger" busy={deletion.isPending} onPress={() => void ask()} />
  );
}
