import Box from 'lucide-react-native/icons/box';
import { memo, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useMediaUri } from '@/src/hooks/media/useMedia';

/** The part's picture, or a placeholder. Decorative: its name is always beside it. */
export const Thumbnail = memo(function Thumbnail(props: {
  mediaKey: string | null;
  size: number;
}): ReactElement {
  const { mediaKey, size } = props;
  const uri = useMediaUri(mediaKey);
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={square}
      className="items-center justify-center overflow-hidden rounded-xl bg-sunken"
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={square} />
      ) : (
        <Icon as={Box} tone="muted" size={size * 0.4} />
      )}
    </View>
  );
});
