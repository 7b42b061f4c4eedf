import { useMutation } from '@tanstack/react-query';
import { cadCalls } from '@/domain/api/cad';
import { MATCHES_EXISTING_LINK, type IfMatching } from '@/domain/cad/cadLinks';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { ApiProblem } from '@/src/lib/api/problem';
import { pickFile, type PickedFile } from '@/src/lib/pickFile';
import { saveOnline, toastFailure } from '../api/useAction';

/** Where a BOM goes: to a robot as a new link, or to the link that it replaces. */
export interface BomDestination {
  call: typeof cadCalls.link | typeof cadCalls.sync;
  id: string;
}

export interface BomUpload {
  pick: () => void;
  busy: boolean;
  /** Why the last file was refused. It stays on screen, since it names a row to go and fix. */
  failure: string | undefined;
  /** Set when the file mostly matches an existing link, until it is answered or dismissed. */
  question: string | undefined;
  answer: (ifMatching: IfMatching) => void;
  dismiss: () => void;
}

/** Picks a BOM file and uploads it. */
export function useBomUpload({ call, id }: BomDestination): BomUpload {
  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: async ({ file, ifMatching }: { file: PickedFile; ifMatching?: IfMatching }) => {
      if (file.size > LIMITS.tableFileBytes) {
        throw new Error(`That file is over the limit of ${inMegabytes(LIMITS.tableFileBytes)}.`);
      }
      return saveOnline(call, { params: { id }, query: { ifMatching }, form: file.toForm() });
    },
  });
  const isQuestion = error instanceof ApiProblem && error.code === MATCHES_EXISTING_LINK;
  return {
    pick: () =>
      void pickFile(['.csv', '.tsv', '.txt', '.xlsx', '.json']).then(
        (file) => file && mutate({ file }),
        toastFailure,
      ),
    busy: isPending,
    failure: error && !isQuestion ? `${variables.file.name} wasn’t imported. ${error.message}` : undefined,
    question: isQuestion ? error.message : undefined,
    answer: (ifMatching) => variables && mutate({ file: variables.file, ifMatching }),
    dismiss: reset,
  };
}
