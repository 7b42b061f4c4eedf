import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import type { Glyph } from '@/components/ui/icon';
import type { Part } from '@/domain/parts/parts';
import { useTeam } from '@/src/stores/team';
import { useCadFile } from './useCadMedia';
import { useMediaUri } from './useMedia';

export type DrawingPage =
  | { state: 'shown'; uri: string }
  | { state: 'coming'; message: string }
  | { state: 'missing'; message: string; icon: Glyph };

const missing = (icon: Glyph, message: string): DrawingPage => ({ state: 'missing', icon, message });
const NOT_ON_DEVICE = missing(CloudOff, 'This drawing isn’t on this device yet. Connect to see it.');

/** A page of a part's drawing as a picture, or why there is none to show. */
export function useDrawingPage(part: Part, index: number): DrawingPage {
  const offline = useTeam((state) => state.offline);
  const cadFailure = useCadFile(part, 'drawing');
  const key = part.drawingPageKeys[index] ?? null;
  const uri = useMediaUri(key);

  if (key) {
    if (uri) return { state: 'shown', uri };
    if (uri === undefined) return { state: 'coming', message: 'Loading the drawing…' };
    return offline ? NOT_ON_DEVICE : missing(CloudOff, 'The drawing didn’t load. Trying again…');
  }
  if (part.drawingKey)
    return missing(FileText, 'There’s no picture of this drawing yet. Download the PDF to read it.');
  if (!part.drawingUrl)
    return missing(FileText, 'This part has no drawing. A mentor can add one in Edit part.');
  if (offline) return NOT_ON_DEVICE;
  return cadFailure
    ? missing(FileText, cadFailure.message)
    : { state: 'coming', message: 'Getting the drawing from CAD…' };
}
