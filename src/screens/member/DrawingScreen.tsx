import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { EmptyState } from '@/components/ui/states';
import type { Part } from '@/domain/parts/parts';
import { MissingPart } from '@/src/components/MissingPart';
import { DrawingControls } from '@/src/components/partDetail/DrawingControls';
import { DrawingOutdatedNote } from '@/src/components/partDetail/DrawingOutdatedNote';
import { DrawingViewer } from '@/src/components/partDetail/DrawingViewer';
import { isOutdated } from '@/src/hooks/media/useCadMedia';
import { useDrawingPage } from '@/src/hooks/media/useDrawingPage';
import { usePartFile } from '@/src/hooks/media/usePartFile';
import { Zoomer } from '@/src/hooks/media/zoomer';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function DrawingScreen({ navigation, route }: ScreenProps<'Drawing'>): ReactElement {
  const part = useTeamView((view) => view.parts.get(route.params.partId));
  const title = part?.partNumber ?? 'Drawing';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!part) return <MissingPart />;
  return <Drawing key={part.drawingKey} part={part} />;
}

function Drawing({ part }: { part: Part }): ReactElement {
  const [index, setIndex] = useState(0);
  const [zoomer] = useState(() => new Zoomer());
  const page = useDrawingPage(part, index);
  const pdf = usePartFile(part, 'drawing');
  const pageCount = part.drawingPageKeys.length;
  const { bottom, left, right } = useSafeAreaInsets();
  const turnTo = (next: number): void => {
    zoomer.fit();
    setIndex(next);
  };

  return (
    <View
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      className="flex-1 bg-ground"
    >
      {isOutdated(part, 'drawing') && (
        <View className="p-3">
          <DrawingOutdatedNote part={part} />
        </View>
      )}
      {page.state === 'shown' && (
        <DrawingViewer key={page.uri} zoomer={zoomer} uri={page.uri} label={`Drawing, page ${index + 1}`} />
      )}
      {page.state === 'coming' && (
        <View
          accessible
          role="progressbar"
          aria-label={page.message}
          className="flex-1 justify-center bg-sunken"
        >
          <Spinner tone="muted" />
        </View>
      )}
      {page.state === 'missing' && (
        <EmptyState icon={page.icon} title="Nothing to show" message={page.message}>
          {part.drawingKey && <Button label="Download the PDF" busy={pdf.busy} onPress={pdf.download} />}
        </EmptyState>
      )}
      {pageCount > 0 && <DrawingControls zoomer={zoomer} index={index} count={pageCount} onTurn={turnTo} />}
    </View>
  );
}
