import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import type { Call, InputOf, ReplyOf } from '@/domain/api/call';
import { readChanges } from '@/domain/api/sync';
import { messageOf } from '@/src/lib/api/problem';
import { unansweredSaves } from '@/src/lib/api/unansweredSaves';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';
import { refreshRead } from './useRead';

export function toastFailure(error: unknown): void {
  toast({ message: messageOf(error), tone: 'danger' });
}

async function refreshTeam(): Promise<void> {
  const { team } = useTeam.getState();
  if (team) await connection().sync.team(team.id).refresh();
}

/** For `onRefresh`. */
export const pullToRefresh = (): Promise<void> => refreshTeam().catch(toastFailure);

/** A write that needs a connection, and is safe to try again. By the time it resolves, the reads that it affects show it. */
export async function saveOnline<C extends Call>(call: C, input: InputOf<C>): Promise<ReplyOf<C>> {
  const reply = await unansweredSaves.send(connection().api, call, input);
  // The write has landed; if these fail, the next poll catches up.
  await Promise.allSettled(
    (call.refreshes ?? []).map((read) => (read === readChanges ? refreshTeam() : refreshRead(read))),
  );
  return reply;
}

/** Runs a button's save: tracks its progress, and toasts a failure. A form uses `useSubmit`. */
export function useAction<Input = void, Result = unknown>(
  save: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({ mutationFn: save, onError: toastFailure });
}
