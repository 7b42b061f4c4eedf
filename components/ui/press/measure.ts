import type { View } from 'react-native';
import type { Box } from './guard';

/** Reports where a view stands within `contents`, or else within the window. */
export function measure(view: View, contents: View | null, report: (box: Box) => void): void {
  const measured = (x: number, y: number, width: number, height: number): void =>
    report({ x, y, width, height });
  if (contents) view.measureLayout(contents, measured);
  else view.measureInWindow(measured);
}
