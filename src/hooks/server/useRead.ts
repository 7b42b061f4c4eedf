import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { connection } from '@/src/stores/account';

/** An online read, for data that isn't in the team copy. */
export function useRead<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  params?: Record<string, string | number | undefined>,
): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => connection().api('GET', path, schema, { params, signal }),
  });
}
