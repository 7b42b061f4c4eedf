import type { ReactElement } from 'react';
import { optionsFrom } from '@/components/ui/select';
import { machineCalls } from '@/domain/api/machines';
import { MACHINE_TYPE_LABELS, newMachineSchema, type Machine } from '@/domain/parts/machines';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useEditOf } from '@/src/hooks/form/useEditOf';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId } from '@/src/stores/team';
import { SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RemoveButton } from '../form/RemoveButton';

interface Props {
  /** Left out for a new one. */
  machine?: Machine;
  onClose: () => void;
}

export function MachineSheet({ machine, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(newMachineSchema, { name: machine?.name ?? '', type: machine?.type });
  const saveEdit = useEditOf(machine);
  const submission = useSubmit(form, async (body) => {
    await (machine
      ? saveEdit(body, (edit) => saveOnline(machineCalls.edit, { params: { id: machine.id }, body: edit }))
      : saveOnline(machineCalls.add, { params: { id: teamId }, body }));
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
      {machine && (
        <RemoveButton
          label="Delete machine"
          verb="Delete"
          name={machine.name}
          consequences="Its steps stay on their parts with no machine, and finished work stays in the team’s history."
          remove={() => saveOnline(machineCalls.remove, { params: { id: machine.id } })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
