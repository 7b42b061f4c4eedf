import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Badge, type SoftTone } from '@/components/ui/badge';
import { Icon, type Glyph } from '@/components/ui/icon';
import { PRIORITY_LABELS, STATUS_LABELS, type Part, type PartStatus } from '@/domain/parts/parts';

export const STATUS_TONES: Record<PartStatus, SoftTone> = {
  not_started: 'muted',
  designing: 'waiting',
  in_progress: 'progress',
  done: 'done',
  blocked: 'danger',
};

const STATUS_ICONS: Partial<Record<PartStatus, Glyph>> = { done: Check, blocked: Ban };

export function StatusBadge({ status }: { status: PartStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} />;
}

export function RemovedBadge({ part }: { part: Pick<Part, 'removedFromCad'> }): ReactElement | null {
  return part.removedFromCad ? <Badge label="Removed from CAD" tone="waiting" icon={TriangleAlert} /> : null;
}

/** Only the priorities above normal are worth a badge. */
export function PriorityBadge({ priority }: { priority: number }): ReactElement | null {
  return priority <= 2 ? <Badge label={PRIORITY_LABELS[priority] ?? ''} icon={Flag} /> : null;
}

/** The clock on anything with a write waiting to be sent. */
export function QueuedClock(): ReactElement {
  return <Icon as={Clock} tone="waiting" size={18} label="Waiting to send" />;
}
