import { useMemo } from 'react';
import { optionsFrom, type Option } from '@/components/ui/select';
import { naturalOrder } from '@/domain/common/collections';
import { CLASSIFICATION_LABELS, PRIORITY_LABELS } from '@/domain/parts/parts';
import { useMachines } from '@/src/hooks/part/useMachines';
import { useTeamView } from '@/src/stores/team';

export const CLASSIFICATION_OPTIONS = optionsFrom(CLASSIFICATION_LABELS);

export const PRIORITY_OPTIONS: Option<number>[] = Object.entries(PRIORITY_LABELS).map(
  ([priority, label]) => ({
    value: Number(priority),
    label: `${priority} · ${label}`,
  }),
);

export const withBlank = <Value>(
  label: string,
  options: readonly Option<Value>[],
): Option<Value | null>[] => [{ value: null, label }, ...options];

export function usePeopleOptions(): Option<string>[] {
  const members = useTeamView((view) => view.members);
  return useMemo(
    () =>
      [...members.values()]
        .map(({ id, displayName }) => ({ value: id, label: displayName }))
        .sort((a, b) => naturalOrder.compare(a.label, b.label)),
    [members],
  );
}

export const useMachineOptions = (): Option<string>[] =>
  useMachines().map(({ id, name }) => ({ value: id, label: name }));
