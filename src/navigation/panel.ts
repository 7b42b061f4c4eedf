import { Platform } from 'react-native';
import { isPanelPath, type CadPlace } from '@/domain/panel';

function readPanel(): (CadPlace & { query: string }) | null {
  if (Platform.OS !== 'web' || !isPanelPath(window.location.pathname)) return null;
  const { search: query } = window.location;
  const params = new URLSearchParams(query);
  return { documentId: params.get('documentId'), elementId: params.get('elementId'), query };
}

/** Set when this page was opened as cloud CAD's side panel, which shows the BOM tab alone. */
export const PANEL = readPanel();
