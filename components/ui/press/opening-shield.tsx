import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SETTLE_MS } from './guard';

/** Lies over what has just opened, so that the second half of a double tap chooses and confirms nothing there. */
export function OpeningShield(): ReactElement | null {
  const [opening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return opening ? <View collapsable={false} className="absolute inset-0" /> : null;
}
