import type { CatalogLink } from '@/domain/inventory/catalog';

export const LINK_STATUS_LABELS = {
  unmatched: 'Unmatched',
  auto: 'Auto',
  confirmed: 'Auto, confirmed',
  manual: 'Manual',
};
export type LinkStatus = keyof typeof LINK_STATUS_LABELS;

export function linkStatus(link: CatalogLink | undefined): LinkStatus {
  if (!link) return 'unmatched';
  return link.linkType === 'auto' && link.confirmed ? 'confirmed' : link.linkType;
}
