import type { ReactElement } from 'react';
import { choicesOf } from '@/components/ui/select';
import { inventoryCalls } from '@/domain/api/inventory';
import { binMoveSchema, type InventoryItem } from '@/domain/inventory/inventory';
import { quantityInBin } from '@/domain/inventory/stock';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useBins, type NamedBin } from '@/src/hooks/inventory/useStock';
import { NumberField, SelectField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  item: InventoryItem;
  from: NamedBin;
  onClose: () => void;
}

export function MoveSheet({ item, from, onClose }: Props): ReactElement {
  const others = useBins().filter(({ id }) => id !== from.id);
  const form = useSchemaForm(binMoveSchema, { fromBinId: from.id, toBinId: others[0]?.id, qty: NaN });
  const submission = useSubmit(form, (body) =>
    saveOnline(inventoryCalls.move, { params: { id: item.id }, body }).then(onClose),
  );
  return (
    <FormSheet title="Move stock" submitLabel="Move" submission={submission} onClose={onClose}>
      <NumberField
        control={form.control}
        name="qty"
        label="Quantity"
        hint={`${quantityInBin(item, from.id)} in ${from.name}.`}
        autoFocus
      />
      <SelectField control={form.control} name="toBinId" label="To bin" options={choicesOf(others)} />
    </FormSheet>
  );
}
