import { useState, type KeyboardEvent, type ReactElement, type TouchEvent } from 'react';
import { ownTouch } from './own-touch';
import type { StepPressableProps } from './step-pressable';

/** Long enough for a tap to be saved and shown. */
const HELD_MS = 150;

/**
 * Draws nothing as the finger lifts, so that the next frame can be the one that shows the step done.
 * A `Pressable` renders then, and a `<button>` is restyled: either costs a frame that the save waits behind.
 */
export function StepPressable(props: StepPressableProps): ReactElement {
  const { onPress, onPressIn, disabled, className, ...rest } = props;
  const [held, setHeld] = useState(false);
  const hold = (): void => {
    setHeld(true);
    onPressIn?.();
  };
  const release = (): void => void setTimeout(() => setHeld(false), HELD_MS);
  const followTouch = ({ nativeEvent }: TouchEvent): void =>
    ownTouch(nativeEvent, { onTap: () => disabled || onPress(), onEnd: release });
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    // A key held down must not go on to finish the next step.
    if (!event.repeat) onPress();
  };
  return (
    <div
      role="button"
      tabIndex={0}
      aria-disabled={disabled}
      onTouchStartCapture={followTouch}
      className={`flex touch-manipulation select-none ${disabled ? '' : 'cursor-pointer'} ${held ? 'opacity-70' : ''} ${className}`}
      {...(!disabled && { onClick: onPress, onKeyDown: pressByKey, onPointerDown: hold })}
      {...(held && { onPointerUp: release, onPointerLeave: release })}
      {...rest}
    />
  );
}
