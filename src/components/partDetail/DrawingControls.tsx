import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MOST_DRAWN_PAGES } from '@/domain/parts/media';
import type { Zoomer } from '@/src/hooks/media/zoomer';

const ZOOM_FACTOR = 1.6;

interface Props {
  zoomer: Zoomer;
  index: number;
  count: number;
  onTurn: (index: number) => void;
}

/** Below the drawing, not over it, where they would hide the title block. */
export function DrawingControls({ zoomer, index, count, onTurn }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-6 border-t border-hairline px-2 py-1.5">
      {index + 1 === MOST_DRAWN_PAGES && (
        <Text variant="small" tone="muted" className="w-full text-center">
          Any later pages are only in the PDF.
        </Text>
      )}
      {count > 1 && (
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={index === 0}
            onPress={() => onTurn(index - 1)}
          />
          <Text variant="smallStrong" aria-live="polite">
            Page {index + 1} of {count}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={index + 1 === count}
            onPress={() => onTurn(index + 1)}
          />
        </View>
      )}
      <View className="flex-row">
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomer.zoomBy(1 / ZOOM_FACTOR)} />
        <IconButton icon={Scan} label="Show the whole page" onPress={() => zoomer.fit()} />
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomer.zoomBy(ZOOM_FACTOR)} />
      </View>
    </View>
  );
}
