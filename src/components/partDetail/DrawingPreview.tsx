import type { Part } from '@/domain/parts/parts';

export function DrawingPreview(_props: { part: Part }): null {
  return null;
}
