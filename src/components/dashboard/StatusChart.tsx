import type { ReactElement } from 'react';
import { counted } from '@/domain/common/wording';
import { PART_STATUSES, STATUS_LABELS, type PartStatus } from '@/domain/parts/parts';
import type { Progress } from '@/domain/parts/progress';
import { BarChart } from '../charts/BarChart';
import { STATUS_TONES } from '../part/badges';

interface Props {
  counts: Progress['partsByStatus'];
  onOpen: (status: PartStatus) => void;
}

export function StatusChart({ counts, onOpen }: Props): ReactElement {
  const bars = PART_STATUSES.map((status) => ({
    id: status,
    label: STATUS_LABELS[status],
    value: counts[status],
    figure: counted(counts[status], 'part'),
    tone: STATUS_TONES[status],
  }));
  return <BarChart label="Parts by status" bars={bars} onOpen={onOpen} />;
}
