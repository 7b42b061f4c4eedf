import type { ReactElement } from 'react';
import { toast } from '@/components/ui/toast';
import { catalogCalls } from '@/domain/api/catalog';
import { typedEntrySchema } from '@/domain/inventory/catalog';
import type { Part } from '@/domain/parts/parts';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { linkPart } from '@/src/hooks/ordering/useCatalogLink';
import { useTeamId } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface Props {
  /** Fills in the form, and is linked to the new item. */
  forPart?: Part;
  onClose: () => void;
}

export function ListingSheet({ forPart, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(typedEntrySchema, {
    name: forPart?.name ?? '',
    vendor: forPart?.vendor ?? '',
    sku: forPart?.cadPartNumber ?? '',
    priceCents: '',
    priceYear: '',
    packSize: '',
    url: '',
  });
  const submission = useSubmit(form, async (entry) => {
    const body = { ...entry, priceYear: entry.priceCents === null ? null : new Date().getFullYear() };
    const listing = await saveOnline(catalogCalls.save, { params: { id: teamId }, body });
    if (forPart) await linkPart(forPart.id, listing.id);
    toast({ message: `${entry.name} is in the catalog.` });
    onClose();
  });
  const { control } = form;

  return (
    <FormSheet title="New catalog item" submitLabel="Save item" submission={submission} onClose={onClose}>
      <TextField control={control} name="name" label="Item name" />
      <TextField control={control} name="vendor" label="Vendor" />
      <TextField
        control={control}
        name="sku"
        label="SKU (optional)"
        hint="A vendor and SKU already in the catalog update that item."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="priceCents"
        label="Price per pack, in $ (optional)"
        inputMode="decimal"
      />
      <TextField control={control} name="packSize" label="Pieces per pack (optional)" inputMode="numeric" />
      <TextField
        control={control}
        name="url"
        label="Link (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
