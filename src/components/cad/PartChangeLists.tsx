import type { ReactElement } from 'react';
import type { FieldChange, NamedPart, PartChanges } from '@/domain/cad/bomPreview';
import type { SyncResult } from '@/domain/cad/cadLinks';
import { joinDetails } from '@/domain/common/wording';
import { describeChange } from '@/domain/parts/designChanges';
import { Entry, ShortList } from './ShortList';

/** What is lost comes first. */
const LISTS = ['removed', 'changed', 'added'] as const;

export const describePart = ({ name, partNumber, quantity }: NamedPart): string =>
  joinDetails(partNumber !== name && partNumber, `×${quantity}`);

interface Props {
  parts: PartChanges;
  counts?: SyncResult;
  labels: Record<keyof PartChanges, string>;
}

/** The parts that a sync removes, changes and adds, by name. */
export function PartChangeLists({ parts, counts, labels }: Props): ReactElement {
  return (
    <>
      {LISTS.map((list) => (
        <ShortList<NamedPart & { changes?: FieldChange[] }>
          key={list}
          label={labels[list]}
          items={parts[list]}
          count={counts?.[list]}
        >
          {(part) => (
            <Entry
              title={part.name}
              details={
                part.changes?.map((change) => describeChange({ ...change, from: change.from ?? 'none' })) ?? [
                  describePart(part),
                ]
              }
            />
          )}
        </ShortList>
      ))}
    </>
  );
}
