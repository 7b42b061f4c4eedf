import { useContext, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { PressAreaContext } from './area';
import { PressGuard } from './guard';

const WEB_PROPS = Platform.OS === 'web' && {
  delayPressIn: 0,
  // A browser repeats a held Enter as more presses.
  onKeyDown: (event: KeyboardEvent): void =>
    void (event.repeat && event.key === 'Enter' && event.preventDefault()),
};

interface Props extends Omit<PressableProps, 'onPress'> {
  /** What a press would do. The button waits again whenever it changes. */
  meaning: string | true;
  onPress: () => void;
  frameClassName?: string;
}

/** A Pressable that takes only the presses that `PressGuard` finds were meant. */
export function GuardedPressable({ meaning, onPress, frameClassName, ...pressable }: Props): ReactElement {
  const area = useContext(PressAreaContext);
  const frame = useRef<View>(null);
  const [settled, setSettled] = useState(false);
  const [guard] = useState(() => new PressGuard(setSettled));

  useLayoutEffect(() => (frame.current ? area.join(guard, frame.current) : undefined), [area, guard]);
  useLayoutEffect(() => {
    guard.restart();
    return () => guard.stop();
  }, [guard, meaning]);

  const begin = (event: GestureResponderEvent): void => {
    pressable.onPressIn?.(event);
    // The press may have come before the news that the button has moved.
    area.checkPlace(guard);
    guard.begin(event.nativeEvent, onPress);
    frame.current?.measure((_left, _top, width, height, x, y) => guard.locate({ x, y, width, height }));
  };
  const follow = ({ nativeEvent }: GestureResponderEvent): void => guard.follow(nativeEvent);
  const lift = (event: GestureResponderEvent): void => {
    pressable.onPressOut?.(event);
    follow(event);
  };

  return (
    // On the frame, since a browser takes the keyboard's focus from a button that is itself disabled.
    <View ref={frame} aria-disabled={!settled} onLayout={area.checkPlaces} className={frameClassName}>
      <Pressable
        {...pressable}
        {...WEB_PROPS}
        onPressIn={begin}
        onPressMove={follow}
        onPressOut={lift}
        onPress={(event?: GestureResponderEvent) => guard.finish(event?.nativeEvent, onPress)}
      />
    </View>
  );
}
