import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { accountCalls } from '@/domain/api/accounts';
import { accountDeletionSchema, renameSchema, type User } from '@/domain/teams/accounts';
import { describeTeam, FORMER_MEMBER, type TeamLabel } from '@/domain/teams/teams';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { deleteAccount, updateUser } from '@/src/stores/account';
import { PasswordField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { CURRENT_PASSWORD, NewPasswordFields, useNewPassword } from './newPassword';

export function NameSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const form = useSchemaForm(renameSchema, { displayName: user.displayName });
  const submission = useSubmit(form, async (body) => {
    await updateUser(await saveOnline(accountCalls.rename, { body }));
    onClose();
  });
  return (
    <FormSheet title="Change name" submitLabel="Save" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}

interface GuardedProps {
  needsCurrentPassword: boolean;
  onClose: () => void;
}

export function PasswordSheet({ needsCurrentPassword, onClose }: GuardedProps): ReactElement {
  const { form, submission } = useNewPassword(onClose);
  return (
    <FormSheet title="Set a new password" submitLabel="Save" submission={submission} onClose={onClose}>
      <NewPasswordFields form={form} submission={submission} needsCurrentPassword={needsCurrentPassword} />
    </FormSheet>
  );
}

export function DeleteAccountSheet({
  needsCurrentPassword,
  soleTeams,
  onClose,
}: GuardedProps & { soleTeams: TeamLabel[] }): ReactElement {
  const form = useSchemaForm(accountDeletionSchema, { currentPassword: '' });
  const submission = useSubmit(form, async ({ currentPassword }) => {
    await deleteAccount({ currentPassword, teamIds: soleTeams.map(({ id }) => id) });
    toast({ message: 'Your account is deleted.' });
  });
  return (
    <FormSheet
      title="Delete your account?"
      submitLabel="Delete for good"
      destructive
      submission={submission}
      closesFreely
      onClose={onClose}
    >
      <Text tone="muted">
        Your name, email and place on every team are removed. The steps that you finished stay done, by “
        {FORMER_MEMBER}”. This can’t be undone.
      </Text>
      {soleTeams.map((team) => (
        <Callout key={team.id} tone="danger" icon={TriangleAlert}>
          You are the only person on {describeTeam(team)}, so it is deleted too, with its robots, parts and
          inventory.
        </Callout>
      ))}
      {(needsCurrentPassword || form.formState.errors.currentPassword) && (
        <PasswordField control={form.control} {...CURRENT_PASSWORD} />
      )}
    </FormSheet>
  );
}
