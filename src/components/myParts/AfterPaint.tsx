import type { PropsWithChildren, ReactNode } from 'react';
import { AFTER_PAINT_MS, useSettled } from '@/src/hooks/useSettled';

/** Shows its contents a few frames after `when` turns true, so that mounting them doesn't delay a tap's own frame. */
export function AfterPaint({ when, children }: PropsWithChildren<{ when: boolean }>): ReactNode {
  return useSettled(when, AFTER_PAINT_MS) && when && children;
}
