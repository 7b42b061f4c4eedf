import type { PropsWithChildren, ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { TextField } from './fields';
import { FormSheet } from './FormSheet';

interface Props {
  /** What is being deleted: "team", "robot". */
  noun: string;
  name: string;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

// Phone keyboards change case, spacing and apostrophes by themselves.
const plainly = (text: string): string => text.replace(/[\s'‘’"“”]/g, '').toLowerCase();

/** Deletes something only once its name has been typed. `children` say what goes with it. */
export function DeleteByNameSheet(props: PropsWithChildren<Props>): ReactElement {
  const { noun, name, onDelete, onClose, children } = props;
  const typedName = z
    .string()
    .refine((typed) => plainly(typed) === plainly(name), `Type “${name}” to delete it.`);
  const form = useSchemaForm(z.object({ typedName }), { typedName: '' });
  const submission = useSubmit(form, async () => {
    await onDelete();
    onClose();
  });
  return (
    <FormSheet
      title={`Delete ${name}?`}
      submitLabel={`Delete ${noun}`}
      destructive
      submission={submission}
      closesFreely
      onClose={onClose}
    >
      {children}
      <TextField
        control={form.control}
        name="typedName"
        label={`Type the ${noun}’s name`}
        hint="This can’t be undone."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
