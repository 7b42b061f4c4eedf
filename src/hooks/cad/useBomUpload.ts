import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { cadCalls } from '@/domain/api/cad';
import type { BomField, ColumnChoices } from '@/domain/cad/bomFile';
import { answerShownIn, pairsAsText, type BomPreview, type Pairs } from '@/domain/cad/bomPreview';
import type { IfMatching } from '@/domain/cad/cadLinks';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { pickFile, type PickedFile } from '@/src/lib/pickFile';
import { connection } from '@/src/stores/account';
import { saveOnline, toastFailure } from '../api/useAction';

/** Where a BOM goes: to a robot as a new link, or to the link that it replaces. */
export interface BomDestination {
  call: typeof cadCalls.link | typeof cadCalls.sync;
  preview: typeof cadCalls.previewLink | typeof cadCalls.previewSync;
  id: string;
}

export const toRobot = (id: string): BomDestination => ({
  call: cadCalls.link,
  preview: cadCalls.previewLink,
  id,
});
export const toLink = (id: string): BomDestination => ({
  call: cadCalls.sync,
  preview: cadCalls.previewSync,
  id,
});

/** Picks a BOM file, and holds it while it is previewed. */
export function useBomFile(): { file: PickedFile | null; pick: () => void; drop: () => void } {
  const [file, setFile] = useState<PickedFile | null>(null);
  return {
    file,
    pick: () => void pickFile(['.csv', '.tsv', '.txt', '.xlsx', '.json']).then(setFile, toastFailure),
    drop: () => setFile(null),
  };
}

interface Choices {
  columns: ColumnChoices;
  ifMatching?: IfMatching;
}

export interface BomUpload extends Choices {
  /** The latest that could be made, so that a wrong choice of column can be taken back. */
  preview: BomPreview | undefined;
  /** Whether `preview` is of the present choices. */
  isCurrent: boolean;
  isReading: boolean;
  failure: Error | null;
  pairs: Pairs;
  chooseColumn: (field: BomField, heading: string | null) => void;
  chooseIfMatching: (ifMatching: IfMatching) => void;
  /** Null takes the pair back. */
  pair: (removedId: string, addedIndex: number | null) => void;
  readAgain: () => void;
  save: () => void;
  isSaving: boolean;
}

/** Previews a file under a person's choices, and imports it as it was last shown. */
export function useBomUpload(destination: BomDestination, file: PickedFile, onSaved: () => void): BomUpload {
  const params = { id: destination.id };
  const [form] = useState(file.toForm);
  const [choices, setChoices] = useState<Choices>({ columns: {} });
  const [pairs, setPairs] = useState<Pairs>({});
  const query = { ...choices, columns: JSON.stringify(choices.columns) };

  const reading = useQuery({
    queryKey: ['bomPreview', useId(), query],
    queryFn: ({ signal }) => {
      if (file.size > LIMITS.tableFileBytes) {
        throw new Error(`That file is over the limit of ${inMegabytes(LIMITS.tableFileBytes)}.`);
      }
      return connection().api(destination.preview, { params, query, form }, signal);
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const [preview, setPreview] = useState(reading.data);
  if (reading.data && reading.data !== preview) setPreview(reading.data);

  const saving = useMutation({
    mutationFn: () => {
      const ifMatching = preview?.match ? answerShownIn(preview) : undefined;
      const confirmed = { ...query, ifMatching, pairs: pairsAsText(pairs), skipOddRows: 'true' };
      return saveOnline(destination.call, { params, query: confirmed, form });
    },
    onSuccess: onSaved,
  });

  const startOver = (): void => {
    setPairs({});
    saving.reset();
  };
  const choose = (changes: Partial<Choices>): void => {
    setChoices({ ...choices, ...changes });
    startOver();
  };
  return {
    ...choices,
    preview,
    isCurrent: reading.isSuccess && !reading.isFetching,
    isReading: reading.isFetching,
    failure: reading.isFetching ? null : (reading.error ?? saving.error),
    pairs,
    chooseColumn: (field, heading) => choose({ columns: { ...choices.columns, [field]: heading } }),
    chooseIfMatching: (ifMatching) => choose({ ifMatching }),
    pair: (removedId, addedIndex) => {
      const { [removedId]: _old, ...others } = pairs;
      setPairs(addedIndex === null ? others : { ...others, [removedId]: addedIndex });
    },
    readAgain: () => {
      startOver();
      void reading.refetch();
    },
    save: () => saving.mutate(),
    isSaving: saving.isPending,
  };
}
