import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { pinchInFrame, useWheelAndKeys } from '@/src/hooks/media/frameInput';
import { gesturesFor, type Zoomer } from '@/src/hooks/media/zoomer';
import { logFault } from '@/src/lib/faultLog';
import type { Size, Stage } from '@/src/lib/media/zoom';

interface Props {
  zoomer: Zoomer;
  uri: string;
  label: string;
}

/** Fills the space that it is given with a picture that can be pinched and dragged. */
export function DrawingViewer({ zoomer, uri, label }: Props): ReactElement {
  const [frame, setFrame] = useState<Size>();
  const [picture, setPicture] = useState<Size>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setPicture({ width, height }),
      (error) => logFault('Showing a drawing', error),
    );
  }, [uri]);
  const stage = useMemo(() => frame && picture && { frame, picture }, [frame, picture]);

  return (
    <View
      testID="drawing-frame"
      className="flex-1 bg-sunken"
      // A covered screen measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setFrame(layout)}
    >
      <GestureHandlerRootView>
        {stage && <ZoomedPicture zoomer={zoomer} uri={uri} label={label} stage={stage} />}
      </GestureHandlerRootView>
    </View>
  );
}

function ZoomedPicture({ zoomer, uri, label, stage }: Props & { stage: Stage }): ReactElement {
  useLayoutEffect(() => zoomer.setStage(stage), [zoomer, stage]);
  const [frame, setFrame] = useState<View | null>(null);
  const gesture = useMemo(() => gesturesFor(zoomer, (focus) => pinchInFrame(frame, focus)), [zoomer, frame]);
  useWheelAndKeys(frame, zoomer);

  // A phone decodes a picture only as finely as it is laid out, so it is laid out pixel for pixel and then scaled.
  const style = useMemo(() => {
    const density = PixelRatio.get();
    const [width, height] = [stage.picture.width / density, stage.picture.height / density];
    const scale = Animated.multiply(zoomer.scale, density);
    return {
      position: 'absolute' as const,
      left: (stage.frame.width - width) / 2,
      top: (stage.frame.height - height) / 2,
      width,
      height,
      transform: [...zoomer.offset.getTranslateTransform(), { scale }],
    };
  }, [stage, zoomer]);

  return (
    <View ref={setFrame} className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={style}>
            <Image accessible aria-label={label} source={{ uri }} resizeMethod="none" style={{ flex: 1 }} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}
