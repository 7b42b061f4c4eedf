import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { toast } from '@/components/ui/toast';
import { accountCalls } from '@/domain/api/accounts';
import { passwordChangeSchema } from '@/domain/teams/accounts';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit, type Submission } from '@/src/hooks/form/useForm';
import { PasswordField } from '../form/fields';

export const CURRENT_PASSWORD = {
  name: 'currentPassword',
  label: 'Current password',
  autoComplete: 'current-password',
} as const;

interface NewPassword {
  form: UseFormReturn<z.infer<typeof passwordChangeSchema>>;
  submission: Submission;
}

export function useNewPassword(onSaved: () => void): NewPassword {
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' });
  const submission = useSubmit(form, async (body) => {
    await saveOnline(accountCalls.changePassword, { body });
    toast({ message: 'Password saved.', tone: 'done' });
    onSaved();
  });
  return { form, submission };
}

export function NewPasswordFields({
  form,
  submission,
  needsCurrentPassword,
}: NewPassword & { needsCurrentPassword: boolean }): ReactElement {
  return (
    <>
      {(needsCurrentPassword || form.formState.errors.currentPassword) && (
        <PasswordField control={form.control} {...CURRENT_PASSWORD} />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
    </>
  );
}
