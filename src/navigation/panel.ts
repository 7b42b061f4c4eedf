import { Platform } from 'react-native';
import { isPanelPath, type CadPlace } from '@/domain/cad/panel';

interface Panel extends CadPlace {
  query: string;
  /** Private windows, and browsers that block third-party cookies, deny a framed page all storage. */
  storageBlocked: boolean;
}

function isStorageBlocked(): boolean {
  try {
    return !window.localStorage;
  } catch {
    return true;
  }
}

function readPanel(): Panel | null {
  if (Platform.OS !== 'web' || !isPanelPath(window.location.pathname)) return null;
  const { search: query } = window.location;
  const params = new URLSearchParams(query);
  return {
    documentId: params.get('documentId'),
    elementId: params.get('elementId'),
    query,
    storageBlocked: isStorageBlocked(),
  };
}

/** Set when this page was opened as cloud CAD's side panel, which shows the BOM tab alone. */
export const PANEL = readPanel();
