import type { ReactElement } from 'react';
import { choicesOf } from '@/components/ui/select';
import { inventoryCalls } from '@/domain/api/inventory';
import { counted } from '@/domain/common/wording';
import { newBinSchema, UNSORTED_BIN, type Bin } from '@/domain/inventory/inventory';
import { quantityInBin } from '@/domain/inventory/stock';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useEditOf } from '@/src/hooks/form/useEditOf';
import { useRobots } from '@/src/hooks/part/useRobots';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RemoveButton } from '../form/RemoveButton';

interface Props {
  /** Left out for a new one. */
  bin?: Bin;
  onClose: () => void;
}

export function BinSheet({ bin, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const robots = useRobots();
  const saveEdit = useEditOf(bin);
  const form = useSchemaForm(newBinSchema, { label: bin?.label ?? '', robotId: bin?.robotId ?? null });
  const submission = useSubmit(form, async (values) => {
    await (bin
      ? saveEdit(values, (body) => saveOnline(inventoryCalls.editBin, { params: { id: bin.id }, body }))
      : saveOnline(inventoryCalls.addBin, { params: { id: teamId }, body: values }));
    onClose();
  });
  return (
    <FormSheet
      title={bin ? 'Edit bin' : 'New bin'}
      submitLabel="Save bin"
      submission={submission}
      onClose={onClose}
    >
      <TextField control={form.control} name="label" label="Bin label" autoFocus={!bin} />
      <SelectField
        control={form.control}
        name="robotId"
        label="Robot"
        options={choicesOf(robots, 'Whole team')}
      />
      {bin && <RemoveBin bin={bin} onRemoved={onClose} />}
    </FormSheet>
  );
}

function RemoveBin({ bin, onRemoved }: { bin: Bin; onRemoved: () => void }): ReactElement {
  const itemCount = useTeamView(
    (view) => [...view.inventoryItems.values()].filter((item) => quantityInBin(item, bin.id) > 0).length,
  );
  return (
    <RemoveButton
      label="Remove bin"
      name={bin.label}
      consequences={
        itemCount > 0
          ? `Its stock of ${counted(itemCount, 'item')} moves to ${UNSORTED_BIN}.`
          : 'It is empty.'
      }
      remove={() => saveOnline(inventoryCalls.removeBin, { params: { id: bin.id } })}
      onRemoved={onRemoved}
    />
  );
}
