import type { UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { catalogLinkSchema } from '@/domain/inventory/catalog';
import type { Api } from '@/src/lib/api/client';
import { useAction } from '../server/useAction';

/** Null unlinks the part; its current item confirms the match. */
export function linkPart(api: Api, partId: string, catalogItemId: string | null): Promise<unknown> {
  const path = `/parts/${partId}/catalog-link`;
  return catalogItemId
    ? api('PUT', path, catalogLinkSchema, { data: { catalogItemId } })
    : api('DELETE', path, z.unknown());
}

export const useCatalogLink = (partId: string): UseMutationResult<unknown, Error, string | null> =>
  useAction((api, catalogItemId: string | null) => linkPart(api, partId, catalogItemId));
