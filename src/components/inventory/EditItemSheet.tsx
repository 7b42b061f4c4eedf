import type { ReactElement } from 'react';
import { inventoryCalls } from '@/domain/api/inventory';
import { counted } from '@/domain/common/wording';
import { newInventoryItemSchema, type CountedItem } from '@/domain/inventory/inventory';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useEditOf } from '@/src/hooks/form/useEditOf';
import { useItemsByPart } from '@/src/hooks/inventory/useStock';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RemoveButton } from '../form/RemoveButton';

interface Props {
  item: CountedItem;
  onRemoved: () => void;
  onClose: () => void;
}

export function EditItemSheet({ item, onRemoved, onClose }: Props): ReactElement {
  const params = { id: item.id };
  const partCount = [...useItemsByPart().values()].filter(({ id }) => id === item.id).length;
  const saveEdit = useEditOf(item);
  const form = useSchemaForm(newInventoryItemSchema, { name: item.name });
  const submission = useSubmit(form, ({ name }) =>
    saveEdit({ name }, ({ expected }) =>
      saveOnline(inventoryCalls.editItem, { params, body: { name, expected } }),
    ).then(onClose),
  );
  const consequences = [
    item.onHand > 0
      ? `The ${item.onHand} on hand, any reservations and its history go with it.`
      : 'Its history goes with it.',
    partCount > 0 && `${counted(partCount, 'part')} matched to it will be unmatched.`,
    'This can’t be undone.',
  ];
  return (
    <FormSheet title="Edit item" submitLabel="Save item" submission={submission} onClose={onClose}>
      <TextField control={form.control} name="name" label="Item name" onSubmitEditing={submission.submit} />
      <RemoveButton
        label="Remove item"
        name={item.name}
        consequences={consequences.filter(Boolean).join(' ')}
        remove={() => saveOnline(inventoryCalls.removeItem, { params }).then(onRemoved)}
      />
    </FormSheet>
  );
}
