import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { partCalls } from '@/domain/api/parts';
import { partEditSchema, type PartEdit, type StepEdit } from '@/domain/parts/partEdit';
import {
  changesIn,
  partFormOf,
  seenOf,
  stepEditsOf,
  stepsLeftOut,
  type PartForm,
} from '@/domain/parts/partForm';
import type { Part } from '@/domain/parts/parts';
import { confirmRemovingFinished } from '@/src/components/partEdit/confirmRemovingFinished';
import { ApiProblem } from '@/src/lib/api/problem';
import { connection } from '@/src/stores/account';
import { useSchemaForm, useSubmit, type Submission } from '../form/useForm';
import type { ConflictQuestion } from './useConflictQuestion';
import { usePartSave } from './usePartSave';

/** Someone else saved the part's steps first. Either answer keeps the form's other fields. */
export interface StepsConflict {
  newer: Part;
  takeNewer: () => void;
  keepOwn: () => void;
  dismiss: () => void;
}

interface PartFormState {
  form: UseFormReturn<PartForm, unknown, PartEdit>;
  /** The part that the form's changes are measured from. */
  opened: Part;
  submission: Submission;
  unsaved: boolean;
  saved: boolean;
  conflict: StepsConflict | null;
  /** About a field that someone else saved first. */
  question: ConflictQuestion | null;
}

/** `part` is the live one, which teammates may change while the form is open. */
export function usePartForm(part: Part): PartFormState {
  const [opened, setOpened] = useState(part);
  const [newer, setNewer] = useState<Part | null>(null);
  const [saved, setSaved] = useState(false);
  const schema = z
    .custom<PartForm>()
    .transform((values) => changesIn(values, opened))
    .pipe(partEditSchema);
  const form = useSchemaForm(schema, partFormOf(opened));
  const typed = useWatch({ control: form.control }) as PartForm;
  const { save, question } = usePartSave(part.id);

  const submission = useSubmit(form, async (edit) => {
    const isCurrent = edit.stepsVersion === part.stepsVersion;
    const leftOut = edit.steps && isCurrent ? stepsLeftOut(part.steps, edit.steps) : [];
    if (!(await confirmRemovingFinished(leftOut))) return;
    try {
      setSaved(!hasChanges(edit) || (await save({ ...edit, expected: seenOf(opened, edit) })));
    } catch (error) {
      if (!(error instanceof ApiProblem && error.code === 'conflict')) throw error;
      setNewer(await connection().api(partCalls.read, { params: { id: part.id } }));
    }
  });

  const dismiss = (): void => setNewer(null);
  const carryOnFrom = ({ steps, stepsVersion }: Part, stepEdits: StepEdit[]): void => {
    setOpened({ ...opened, steps, stepsVersion });
    form.setValue('steps', stepEdits);
    dismiss();
  };
  const conflict = newer && {
    newer,
    dismiss,
    takeNewer: () => carryOnFrom(newer, stepEditsOf(newer.steps)),
    keepOwn: () => carryOnFrom(newer, withSurvivingIds(form.getValues('steps'), newer)),
  };

  const unsaved = !saved && hasChanges(changesIn(typed, opened));
  return { form, opened, submission, unsaved, saved, conflict, question };
}

const hasChanges = (edit: PartEdit): boolean => Object.keys(edit).length > 0;

/** A step that the other person took off comes back as a new one. */
const withSurvivingIds = (steps: StepEdit[], newer: Part): StepEdit[] =>
  steps.map((step) => ({ ...step, id: newer.steps.find(({ id }) => id === step.id)?.id }));
