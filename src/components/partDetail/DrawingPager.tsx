import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MOST_DRAWN_PAGES } from '@/domain/parts/media';

interface Props {
  index: number;
  count: number;
  onTurn: (index: number) => void;
}

export function DrawingPager({ index, count, onTurn }: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-4 border-t border-hairline bg-ground px-3 py-1.5">
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <Text variant="smallStrong" aria-live="polite" className="shrink text-center">
        Page {index + 1} of {count}
        {index + 1 === MOST_DRAWN_PAGES && '. Any more are in the PDF.'}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={index + 1 === count}
        onPress={() => onTurn(index + 1)}
      />
    </View>
  );
}
