import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import type { Part } from '@/domain/parts/parts';
import { isOutdated } from '@/src/hooks/media/useCadMedia';

export function DrawingOutdatedNote({ part }: { part: Part }): ReactElement | null {
  if (!isOutdated(part, 'drawing')) return null;
  return (
    <Callout tone="waiting" icon={TriangleAlert}>
      This drawing may be out of date: the part has changed in CAD, and the new one hasn’t arrived.
    </Callout>
  );
}
