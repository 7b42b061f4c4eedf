import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiProblem, messageOf } from '@/src/lib/api/problem';
import { unansweredSaves } from '@/src/lib/api/unansweredSaves';

/** A form checked by the same schema that the server checks it with. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Whether anything has been typed or changed. */
  dirty: boolean;
  /** Why the last save failed, when no one field is to blame. */
  failure: string | undefined;
}

/** Validates and saves. A failure lands beside its field where it has one, and what was typed stays. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting, isDirty, errors } = form.formState;
  // The same values typed into a new form are meant again.
  useEffect(() => () => unansweredSaves.forgetAll(), []);
  const trySave = async (values: Output): Promise<void> => {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof ApiProblem ? error.field : undefined;
      const value: unknown = field && get(form.getValues(), field);
      const hasInput = field && value !== undefined && !Array.isArray(value);
      form.setError(hasInput ? (field as Path<Input>) : 'root', { message: messageOf(error) });
    }
  };
  const submit = (): void => {
    if (!isSubmitting) void form.handleSubmit(trySave)();
  };
  return { submit, busy: isSubmitting, dirty: isDirty, failure: errors.root?.message };
}
