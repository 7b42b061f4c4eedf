import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { assemblyUrlSchema } from '@/domain/cad/cadLinks';
import { TextField } from '@/src/components/form/fields';
import { FormSheet } from '@/src/components/form/FormSheet';
import { saveOnline } from '@/src/hooks/api/useAction';
import type { BomDestination } from '@/src/hooks/cad/useBomUpload';
import { useCadAccount } from '@/src/hooks/cad/useCadAccount';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { KeySheet } from './KeySheet';

interface Props {
  destination: BomDestination;
  note: string;
  onClose: () => void;
}

/** Takes a pasted Onshape link, after the API key if the team has none yet. */
export function AssemblySheet({ destination, note, onClose }: Props): ReactElement {
  const { data: account } = useCadAccount();
  const form = useSchemaForm(assemblyUrlSchema, { url: '' });
  const submission = useSubmit(form, async (body) => {
    await saveOnline(destination.call, { params: { id: destination.id }, body });
    onClose();
  });

  if (account?.keySavedAt === null) return <KeySheet onClose={onClose} />;
  return (
    <FormSheet title="Link Onshape" submitLabel="Link and sync" submission={submission} onClose={onClose}>
      <Text tone="muted">{note}</Text>
      <TextField
        control={form.control}
        name="url"
        label="Assembly link"
        hint="Open the assembly’s tab in Onshape and copy the address."
        placeholder="https://cad.onshape.com/documents/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
