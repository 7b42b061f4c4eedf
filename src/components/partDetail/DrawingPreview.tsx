import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Part } from '@/domain/parts/parts';
import { useDrawingPage } from '@/src/hooks/media/useDrawingPage';
import type { Navigation } from '@/src/navigation/routes';
import { DrawingOutdatedNote } from './DrawingOutdatedNote';

/** The drawing's first page, which opens full screen. */
export function DrawingPreview({ part }: { part: Part }): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const page = useDrawingPage(part, 0);
  const pageCount = part.drawingPageKeys.length;
  if (!part.drawingKey && !part.drawingUrl) return null;

  // The card has one height whatever it shows, so that the steps below don't move under a thumb.
  return (
    <>
      <DrawingOutdatedNote part={part} />
      <Card flush>
        <Pressable
          role="button"
          aria-label="Open the drawing"
          onPress={() => navigation.navigate('Drawing', { partId: part.id })}
          className="active:opacity-70"
        >
          {page.state === 'shown' ? (
            <View className="h-44 bg-white">
              <Image aria-hidden source={{ uri: page.uri }} resizeMode="contain" style={{ flex: 1 }} />
            </View>
          ) : (
            <View className="min-h-44 items-center justify-center gap-2 bg-sunken px-5 py-2">
              {page.state === 'coming' ? (
                <Spinner tone="muted" />
              ) : (
                <Icon as={page.icon} tone="muted" size={28} />
              )}
              <Text variant="small" tone="muted" className="text-center">
                {page.message}
              </Text>
            </View>
          )}
          <View className="min-h-11 flex-row items-center gap-2 border-t border-hairline px-4 py-2">
            <Text variant="smallStrong" className="flex-1">
              {pageCount > 1 ? `Drawing · ${pageCount} pages` : 'Drawing'}
            </Text>
            <Icon as={Maximize} tone="muted" size={18} />
          </View>
        </Pressable>
      </Card>
    </>
  );
}
