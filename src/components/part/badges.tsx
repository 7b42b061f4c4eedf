import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Badge, type SoftTone } from '@/components/ui/badge';
import { Icon, type Glyph } from '@/components/ui/icon';
import { describeChange } from '@/domain/parts/designChanges';
import { openProblems } from '@/domain/parts/notes';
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

/** The newest open problem, in its own words unless `brief`. */
export function ProblemBadge({
  part,
  brief,
}: {
  part: Pick<Part, 'notes'>;
  brief?: boolean;
}): ReactElement | null {
  const problems = openProblems(part);
  const newest = problems.at(-1);
  if (!newest) return null;
  const lead = problems.length > 1 ? `${problems.length} problems` : 'Problem';
  return <Badge label={brief ? lead : `${lead}: ${newest.text}`} tone="danger" icon={CircleAlert} />;
}

/** For a wrapping row: what `needsAttention` found, with a change's old and new values. */
export function AttentionBadges({ part }: { part: Pick<Part, 'notes' | 'changedSinceWork'> }): ReactElement {
  return (
    <>
      <ProblemBadge part={part} />
      {part.changedSinceWork.map((change) => (
        <Badge
          key={change.field}
          label={`Changed · ${describeChange(change)}`}
          tone="waiting"
          icon={TriangleAlert}
        />
      ))}
    </>
  );
}

/** Only the priorities above normal are worth a badge. */
export function PriorityBadge({ priority }: { priority: number }): ReactElement | null {
  return priority <= 2 ? <Badge label={PRIORITY_LABELS[priority] ?? ''} icon={Flag} /> : null;
}

/** The clock on anything with a write waiting to be sent. */
export function QueuedClock(): ReactElement {
  return <Icon as={Clock} tone="waiting" size={18} label="Waiting to send" />;
}
