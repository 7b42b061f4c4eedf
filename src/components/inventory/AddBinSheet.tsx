import type { ReactElement } from 'react';
import { choicesOf } from '@/components/ui/select';
import { inventoryCalls } from '@/domain/api/inventory';
import { newBinSchema } from '@/domain/inventory/inventory';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useRobots } from '@/src/hooks/part/useRobots';
import { useTeamId } from '@/src/stores/team';
import { SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

export function AddBinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const teamId = useTeamId();
  const robots = useRobots();
  const form = useSchemaForm(newBinSchema, { label: '', robotId: null });
  const submission = useSubmit(form, (body) =>
    saveOnline(inventoryCalls.addBin, { params: { id: teamId }, body }).then(onClose),
  );
  return (
    <FormSheet title="New bin" submitLabel="Save bin" submission={submission} onClose={onClose}>
      <TextField control={form.control} name="label" label="Bin label" autoFocus />
      <SelectField
        control={form.control}
        name="robotId"
        label="Robot"
        options={choicesOf(robots, 'Whole team')}
      />
    </FormSheet>
  );
}
