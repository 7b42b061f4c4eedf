import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Call, InputOf, ReplyOf } from '@/domain/api/call';
import { queryClient } from '@/src/lib/queryClient';
import { connection } from '@/src/stores/account';

export type Read<C extends Call> = UseQueryResult<ReplyOf<C>>;

/** An online read, for data that isn't in the team copy. Screens use it through a hook named for the read. */
export function useRead<C extends Call>(
  call: C,
  input: InputOf<C>,
  options?: Pick<UseQueryOptions<ReplyOf<C>>, 'placeholderData'>,
): Read<C> {
  return useQuery({
    queryKey: [call.path, input],
    queryFn: ({ signal }) => connection().api(call, input, signal),
    ...options,
  });
}

/** Asks again, wherever this read is on screen. */
export const refreshRead = (call: Call): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [call.path] });
