import { LIMITS } from '@/domain/common/limits';
import { blankAsNull, fieldConflicts, type EditConflict } from '@/domain/parts/editConflicts';
import {
  appendSteps,
  matchStepsByName,
  swapsSteps,
  type PartEdit,
  type StepEdit,
} from '@/domain/parts/partEdit';
import { partNumberKey, RECEIVED_STEP } from '@/domain/parts/parts';
import { toColumns } from '@/server/core/db/records';
import { invalid } from '@/server/core/http/refusal';
import { editedFieldsAfter } from './cadFields';
import { differences } from './differences';
import type { PartRow } from './load';
import { changesSteps, NO_STEP_CHANGES, stepChangesFor, type PlannedStep, type StepChanges } from './steps';

/** How an edit's steps meet the part's own. One list for many parts can't carry their ids, so it goes by name. */
export type StepsMode = 'byId' | 'byName' | 'append';

export type Edit = Omit<PartEdit, 'subsystem'>;

/** What an edit would do to one part. */
export interface Draft {
  row: PartRow;
  changes: Partial<PartRow>;
  steps: readonly PlannedStep[];
  stepChanges: StepChanges;
  conflicts: EditConflict[];
}

/** `current` is the part's steps under the classification that the edit gives it. */
export function draftEdit(row: PartRow, current: readonly PlannedStep[], edit: Edit, mode: StepsMode): Draft {
  const { steps, stepsVersion = row.stepsVersion, expected = {}, ...typed } = edit;
  const conflicts = fieldConflicts({ ...row, blocked: row.blocked === 1 }, typed, expected);

  const isStale = stepsVersion !== row.stepsVersion;
  // A stale list's ids may be of steps that are gone.
  const isUnusable = isStale && mode === 'byId';
  const stepChanges =
    steps && !isUnusable
      ? stepChangesFor(row.id, current, wantedSteps(row, current, { ...edit, steps }, mode))
      : NO_STEP_CHANGES;
  if (steps && (isUnusable || (isStale && mode === 'byName' && changesSteps(stepChanges)))) {
    conflicts.push({
      partId: row.id,
      partNumber: row.partNumber,
      field: 'steps',
      theirs: current.map(({ name }) => name),
      yours: steps.map(({ name }) => name),
      expected: { stepsVersion: row.stepsVersion },
    });
  }

  const fields = toColumns(withBlanksAsNull(typed));
  const changes = differences(row, {
    ...fields,
    partNumberKey: fields.partNumber && partNumberKey(fields.partNumber),
    editedFields: JSON.stringify(editedFieldsAfter(row, fields)),
    stepsVersion: row.stepsVersion + Number(changesSteps(stepChanges)),
  });
  return { row, changes, steps: current, stepChanges, conflicts };
}

const withBlanksAsNull = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, blankAsNull(value)])) as Fields;

function wantedSteps(
  row: PartRow,
  current: readonly PlannedStep[],
  { steps, classification = row.classification }: Edit & { steps: StepEdit[] },
  mode: StepsMode,
): StepEdit[] {
  // Steps that reclassifying has just brought back are ones whose ids the caller couldn't know.
  const byName = mode === 'byName' || swapsSteps(row.classification, classification);
  const wanted =
    mode === 'append' ? appendSteps(current, steps) : byName ? matchStepsByName(current, steps) : steps;
  if (wanted.length > LIMITS.stepsPerPart) {
    throw invalid(
      `${row.partNumber} would have ${wanted.length} steps, and a part can have up to ${LIMITS.stepsPerPart}.`,
      'steps',
    );
  }
  return classification === 'cots' ? [{ ...asReceived(row, wanted), id: current[0]?.id }] : wanted;
}

/** The one step of a COTS part can be handed to someone, but not renamed, replaced or joined by others. */
function asReceived({ partNumber }: PartRow, [step, ...others]: StepEdit[]): StepEdit {
  if (step?.name.toLowerCase() !== RECEIVED_STEP.toLowerCase() || others.length > 0) {
    throw invalid(
      `${partNumber} is a COTS part, so its only step is “${RECEIVED_STEP}”. Make it custom to give it processes.`,
      'steps',
    );
  }
  return { ...step, name: RECEIVED_STEP };
}
