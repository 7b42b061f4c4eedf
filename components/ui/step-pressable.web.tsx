import { useState, type KeyboardEvent, type ReactElement } from 'react';
import type { StepPressableProps } from './step-pressable';
import { useTouchRelease } from './touch-release';

/** Long enough for a tap to be saved and shown. */
const HELD_MS = 150;

/**
 * Draws nothing as the finger lifts, so that the next frame can be the one that shows the step done.
 * A `Pressable` renders then, and a `<button>` is restyled: either costs a frame that the save waits behind.
 */
export function StepPressable({
  onPress,
  onPressIn,
  disabled,
  className,
  ...props
}: StepPressableProps): ReactElement {
  const [held, setHeld] = useState(false);
  const hold = (): void => {
    setHeld(true);
    onPressIn?.();
  };
  const release = (): void => {
    if (held) setTimeout(() => setHeld(false), HELD_MS);
  };
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    // A key held down must not go on to finish the next step.
    if (!event.repeat) onPress();
  };
  const handlers = {
    ...useTouchRelease(onPress),
    onClick: onPress,
    onKeyDown: pressByKey,
    onPointerDown: hold,
  };
  return (
    <div
      role="button"
      tabIndex={0}
      aria-disabled={disabled}
      onTouchEndCapture={release}
      onPointerUp={release}
      onPointerCancel={release}
      onPointerLeave={release}
      className={`flex touch-manipulation select-none ${disabled ? '' : 'cursor-pointer'} ${held ? 'opacity-70' : ''} ${className}`}
      {...(!disabled && handlers)}
      {...props}
    />
  );
}
