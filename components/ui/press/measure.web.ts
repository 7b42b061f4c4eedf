import type { View } from 'react-native';
import type { Box } from './guard';

/** At once, as on a phone. React Native for Web measures on a timer, which a tap can get ahead of. */
export function measure(view: View, contents: View | null, report: (box: Box) => void): void {
  const { x, y, width, height } = view.getBoundingClientRect();
  const origin = contents?.getBoundingClientRect() ?? { x: 0, y: 0 };
  report({ x: x - origin.x, y: y - origin.y, width, height });
}
