import { useState } from 'react';
import { editConflictsSchema, type EditConflict, type Side } from '@/domain/parts/editConflicts';
import { isProblem } from '@/src/lib/api/problem';

export interface ConflictQuestion {
  conflicts: EditConflict[];
  /** Null goes back to the form. */
  answer: (side: Side | null) => void;
}

/** Undefined for any other kind of failure. */
export const conflictsIn = (error: unknown): EditConflict[] | undefined =>
  editConflictsSchema.safeParse(isProblem(error, 'refused') && error.details).data?.conflicts;

/** Lets a save wait for its author to choose a side. Show `question` in a `ConflictSheet`. */
export function useConflictQuestion(): {
  question: ConflictQuestion | null;
  ask: (conflicts: EditConflict[]) => Promise<Side | null>;
} {
  const [question, setQuestion] = useState<ConflictQuestion | null>(null);
  const ask = async (conflicts: EditConflict[]): Promise<Side | null> => {
    const side = await new Promise<Side | null>((answer) => setQuestion({ conflicts, answer }));
    setQuestion(null);
    return side;
  };
  return { question, ask };
}
