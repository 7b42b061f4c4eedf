import { useMemo, useState } from 'react';

export interface Selection {
  /** Null until `start`. */
  ids: ReadonlySet<string> | null;
  /** Begins selecting, with nothing selected. */
  start: () => void;
  end: () => void;
  toggle: (id: string) => void;
  add: (ids: Iterable<string>) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  // These never change, so that ticking one row renders no other.
  const actions = useMemo(
    (): Omit<Selection, 'ids'> => ({
      start: () => setIds(new Set()),
      end: () => setIds(null),
      add: (more) => setIds((held) => new Set([...(held ?? []), ...more])),
      toggle: (id) =>
        setIds((held) => {
          const next = new Set(held);
          return next.delete(id) ? next : next.add(id);
        }),
    }),
    [],
  );
  return { ids, ...actions };
}
