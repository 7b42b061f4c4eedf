import type { ReactElement } from 'react';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { catalogCalls } from '@/domain/api/catalog';
import {
  ALREADY_LISTED,
  typedEntrySchema,
  type CatalogEntry,
  type CatalogItem,
} from '@/domain/inventory/catalog';
import type { Part } from '@/domain/parts/parts';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useEditOf } from '@/src/hooks/form/useEditOf';
import { ApiProblem } from '@/src/lib/api/problem';
import { useTeamId } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { RemoveButton } from '../form/RemoveButton';

interface Props {
  /** Left out for a new one. */
  listing?: CatalogItem;
  /** Fills in the form for a new one. */
  forPart?: Part;
  onAdded?: (listing: CatalogItem) => void;
  onClose: () => void;
}

const yearOf = (priceCents: number | null | undefined): number | null =>
  typeof priceCents === 'number' ? new Date().getFullYear() : null;

/** Asks before it replaces a listing with the same vendor and SKU. Null if the answer is no. */
async function addListing(teamId: string, entry: CatalogEntry): Promise<CatalogItem | null> {
  const save = (onlyIfNew: boolean): Promise<CatalogItem> =>
    saveOnline(catalogCalls.save, {
      params: { id: teamId },
      body: { ...entry, priceYear: yearOf(entry.priceCents), onlyIfNew },
    });
  try {
    return await save(true);
  } catch (error) {
    if (!(error instanceof ApiProblem) || error.code !== ALREADY_LISTED) throw error;
    const question = {
      title: 'Replace that item?',
      message: error.message,
      action: 'Replace',
      destructive: true,
    };
    return (await confirm(question)) ? save(false) : null;
  }
}

export function ListingSheet({ listing, forPart, onClose, onAdded = onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const params = { id: teamId, listingId: listing?.id ?? '' };
  const saveEdit = useEditOf(listing);
  const form = useSchemaForm(typedEntrySchema, {
    name: listing?.name ?? forPart?.name ?? '',
    vendor: listing?.vendor ?? forPart?.vendor ?? '',
    sku: listing?.sku ?? forPart?.cadPartNumber ?? '',
    priceCents: typeof listing?.priceCents === 'number' ? (listing.priceCents / 100).toFixed(2) : '',
    priceYear: '',
    packSize: String(listing?.packSize ?? ''),
    url: listing?.url ?? '',
  });
  const submission = useSubmit(form, async (entry) => {
    if (listing) {
      const priceYear =
        entry.priceCents === listing.priceCents ? listing.priceYear : yearOf(entry.priceCents);
      const values = { ...entry, priceYear, packSize: entry.packSize ?? 1, url: entry.url || null };
      return saveEdit(values, (body) => saveOnline(catalogCalls.edit, { params, body })).then(onClose);
    }
    const added = await addListing(teamId, entry);
    if (!added) return;
    toast({ message: `${added.name} is in the catalog.` });
    onAdded(added);
  });
  const { control } = form;

  return (
    <FormSheet
      title={listing ? 'Edit catalog item' : 'New catalog item'}
      submitLabel="Save item"
      submission={submission}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Item name" />
      <TextField control={control} name="vendor" label="Vendor" />
      <TextField
        control={control}
        name="sku"
        label="SKU (optional)"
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
      {listing && !listing.builtIn && (
        <RemoveButton
          label="Remove from the catalog"
          name={listing.name}
          consequences="Its price and link go. Any stock stays in the inventory, and still counts for the same parts. If it replaced a starter item, that comes back."
          remove={() => saveOnline(catalogCalls.remove, { params })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
