import { useRef } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { WriteRequest } from '@/domain/writes';
import { messageOf } from '@/src/lib/api/problem';
import { queueWrite } from '@/src/stores/writes';
import { useSchemaForm, type Submission } from './useForm';

interface WriteForm<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
  /** Null where the values change nothing. */
  writeFor: (values: Output) => WriteRequest | null;
  onQueued: () => void;
}

/** A form that queues an offline write. That is quicker than drawing the form as busy, so it never is. */
export function useWriteForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaults,
  writeFor,
  onQueued,
}: WriteForm<Input, Output>): [UseFormReturn<Input, unknown, Output>, Submission] {
  const form = useSchemaForm(schema, defaults);
  const { isDirty, errors } = form.formState;
  const submitted = useRef(false);

  const submit = async (): Promise<void> => {
    if (submitted.current) return;
    const { data } = schema.safeParse(form.getValues());
    // The form's own check puts each error beside its field.
    if (!data) return form.handleSubmit(() => {})();
    submitted.current = true;
    try {
      const write = writeFor(data);
      if (write) await queueWrite(write);
      onQueued();
    } catch (error) {
      submitted.current = false;
      form.setError('root', { message: messageOf(error) });
    }
  };
  return [form, { submit: () => void submit(), busy: false, dirty: isDirty, failure: errors.root?.message }];
}
