import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { cadCalls } from '@/domain/api/cad';
import { cadKeySchema } from '@/domain/cad/cadLinks';
import { PasswordField, TextField } from '@/src/components/form/fields';
import { FormSheet } from '@/src/components/form/FormSheet';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId } from '@/src/stores/team';

export function KeySheet({ onClose, onSaved }: { onClose: () => void; onSaved?: () => void }): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(cadKeySchema, { accessKey: '', secretKey: '' });
  const submission = useSubmit(form, async (body) => {
    await saveOnline(cadCalls.saveKey, { params: { id: teamId }, body });
    onSaved?.();
  });

  return (
    <FormSheet title="Onshape API key" submitLabel="Save key" submission={submission} onClose={onClose}>
      <Text tone="muted">
        Create a key in your Onshape account’s Developer settings, with permission to read documents. It is
        stored encrypted and never shown again.
      </Text>
      <TextField
        control={form.control}
        name="accessKey"
        label="Access key"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <PasswordField
        control={form.control}
        name="secretKey"
        label="Secret key"
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
