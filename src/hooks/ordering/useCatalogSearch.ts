import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { catalogCalls } from '@/domain/api/catalog';
import type { CatalogSearch } from '@/domain/inventory/catalog';
import { useTeamId } from '@/src/stores/team';
import { useRead } from '../api/useRead';

/** The last results stay up while the next load, so that the list doesn't blink with each letter. */
export function useCatalogSearch(search: string, partId?: string): UseQueryResult<CatalogSearch> {
  return useRead(
    catalogCalls.search,
    { params: { id: useTeamId() }, query: { search, partId } },
    { placeholderData: keepPreviousData },
  );
}
