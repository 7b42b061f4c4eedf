import { useState } from 'react';
import { ApiProblem } from '@/src/lib/api/problem';

type Edit<Fields> = Partial<Fields> & { expected: Partial<Fields> };

/**
 * Saves the fields that a form changed, with what they were when it opened. If someone else has changed one
 * since, the refusal shows both values, and saving again keeps this one.
 */
export function useEditOf<Fields extends object>(
  record: Fields | undefined,
): (values: Partial<Fields>, save: (edit: Edit<Fields>) => Promise<unknown>) => Promise<void> {
  const [opened] = useState(record);
  const [shownSince, setShownSince] = useState<Partial<Fields>>({});
  return async (values, save) => {
    const seen = { ...opened, ...shownSince };
    const changed = (Object.keys(values) as (keyof Fields)[]).filter(
      (field) => values[field] !== opened?.[field],
    );
    const only = (from: Partial<Fields>): Partial<Fields> =>
      Object.fromEntries(changed.map((field) => [field, from[field]])) as Partial<Fields>;
    try {
      if (changed.length > 0) await save({ ...only(values), expected: only(seen) });
    } catch (error) {
      if (error instanceof ApiProblem)
        setShownSince({ ...shownSince, ...(error.details as Partial<Fields>) });
      throw error;
    }
  };
}
