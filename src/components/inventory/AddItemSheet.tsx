import type { ReactElement } from 'react';
import { inventoryCalls } from '@/domain/api/inventory';
import { newInventoryItemSchema } from '@/domain/inventory/inventory';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  onAdded: (itemId: string) => void;
  onClose: () => void;
}

export function AddItemSheet({ onAdded, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(newInventoryItemSchema, { name: '' });
  const submission = useSubmit(form, async (body) => {
    const item = await saveOnline(inventoryCalls.addItem, { params: { id: teamId }, body });
    onClose();
    onAdded(item.id);
  });
  return (
    <FormSheet title="New item" submitLabel="Save item" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Item name"
        hint="Parts that are linked to the catalog show up here by themselves."
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
