import type { CatalogLink } from '@/domain/inventory/catalog';

export const LINK_STATUS_LABELS = {
  unmatched: 'Unmatched',
  auto: 'Auto',
  confirmed: 'Auto, confirmed',
  manual: 'Manual',
  item: 'Inventory item',
};
export type LinkStatus = keyof typeof LINK_STATUS_LABELS;

export function linkStatus(link: CatalogLink | undefined, hasItem: boolean): LinkStatus {
  if (!link) return hasItem ? 'item' : 'unmatched';
  return link.linkType === 'auto' && link.confirmed ? 'confirmed' : link.linkType;
}
