import type { ReactElement } from 'react';
import { catalogCalls } from '@/domain/api/catalog';
import { inventoryCalls } from '@/domain/api/inventory';
import { newInventoryItemSchema, type UnmatchedNeed } from '@/domain/inventory/inventory';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  /** Fills in the name. Its parts are matched to the item, whatever that is called. */
  forNeed?: UnmatchedNeed;
  onAdded: (itemId: string) => void;
  onClose: () => void;
}

export function AddItemSheet({ forNeed, onAdded, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(newInventoryItemSchema, { name: forNeed?.name ?? '' });
  const submission = useSubmit(form, async (body) => {
    const item = await saveOnline(inventoryCalls.addItem, { params: { id: teamId }, body });
    for (const id of forNeed?.partIds.filter((partId) => !item.matchedPartIds.includes(partId)) ?? [])
      await saveOnline(catalogCalls.matchToItem, {
        params: { id },
        body: { inventoryItemId: item.id, leaveStock: true },
      });
    onClose();
    onAdded(item.id);
  });
  return (
    <FormSheet title="New item" submitLabel="Save item" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Item name"
        hint="Its stock counts for any part of this name. If the item exists, it opens."
        autoFocus={!forNeed}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
