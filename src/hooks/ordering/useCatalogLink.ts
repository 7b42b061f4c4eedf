import type { UseMutationResult } from '@tanstack/react-query';
import { catalogCalls } from '@/domain/api/catalog';
import { saveOnline, useAction } from '../api/useAction';

/** Null unlinks the part; its current item confirms the match. */
export function linkPart(partId: string, catalogItemId: string | null): Promise<unknown> {
  const params = { id: partId };
  return catalogItemId
    ? saveOnline(catalogCalls.linkPart, { params, body: { catalogItemId } })
    : saveOnline(catalogCalls.unlinkPart, { params });
}

export const useCatalogLink = (partId: string): UseMutationResult<unknown, Error, string | null> =>
  useAction((catalogItemId: string | null) => linkPart(partId, catalogItemId));
