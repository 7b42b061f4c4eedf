import { partCalls } from '@/domain/api/parts';
import { settleEdit } from '@/domain/parts/editConflicts';
import type { PartEdit } from '@/domain/parts/partEdit';
import { saveOnline } from '../api/useAction';
import { conflictsIn, useConflictQuestion, type ConflictQuestion } from './useConflictQuestion';

/** Saves an edit, asking about each field that someone else has changed. `save` gives false if that goes unanswered. */
export function usePartSave(id: string): {
  save: (edit: PartEdit) => Promise<boolean>;
  question: ConflictQuestion | null;
} {
  const { question, ask } = useConflictQuestion();
  const save = async (edit: PartEdit): Promise<boolean> => {
    try {
      await saveOnline(partCalls.edit, { params: { id }, body: edit });
      return true;
    } catch (error) {
      const conflicts = conflictsIn(error) ?? [];
      const [first] = conflicts;
      // Two lists of steps are settled in the form, where they can be merged.
      if (!first || conflicts.some(({ field }) => field === 'steps')) throw error;
      const side = await ask([first]);
      return side !== null && save(settleEdit(edit, first, side));
    }
  };
  return { save, question };
}
