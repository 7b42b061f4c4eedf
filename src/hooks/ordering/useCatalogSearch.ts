import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { catalogSearchSchema, type CatalogSearch } from '@/domain/inventory/catalog';
import { connection } from '@/src/stores/account';
import { useTeamId } from '@/src/stores/team';

/** The last results stay up while the next load, so that the list doesn't blink with each letter. */
export function useCatalogSearch(search: string): UseQueryResult<CatalogSearch> {
  const path = `/teams/${useTeamId()}/catalog`;
  return useQuery({
    queryKey: [path, search],
    queryFn: ({ signal }) =>
      connection().api('GET', path, catalogSearchSchema, { params: { search }, signal }),
    placeholderData: keepPreviousData,
  });
}
