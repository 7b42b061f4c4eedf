import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import type { Api } from '@/src/lib/api/client';
import { messageOf } from '@/src/lib/api/problem';
import { queryClient } from '@/src/lib/queryClient';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

export function toastFailure(error: unknown): void {
  toast({ message: messageOf(error), tone: 'danger' });
}

export async function refreshTeam(): Promise<void> {
  const { team } = useTeam.getState();
  if (team) await connection().sync.team(team.id).refresh();
}

/** For `onRefresh`. */
export const pullToRefresh = (): Promise<void> => refreshTeam().catch(toastFailure);

/** A write that needs a connection. By the time it resolves, the team copy and online reads show its effect. */
export async function act<Result>(call: (api: Api) => Promise<Result>): Promise<Result> {
  const result = await call(connection().api);
  // The write has landed; if these fail, the next poll catches up.
  await Promise.allSettled([refreshTeam(), queryClient.invalidateQueries()]);
  return result;
}

/** `act` for a button: tracks progress, and toasts a failure. A form uses `useSubmit`. */
export function useAction<Input = void, Result = unknown>(
  call: (api: Api, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({
    mutationFn: (input: Input) => act((api) => call(api, input)),
    onError: toastFailure,
  });
}
