import { Refusal } from './refusal';

/** Refuses an edit to a field that is no longer what its author saw, unless both chose the same. */
export function refuseUnseen<Field extends string>(
  saved: Record<NoInfer<Field>, unknown>,
  edit: Partial<Record<NoInfer<Field>, unknown>>,
  expected: Partial<Record<NoInfer<Field>, unknown>> | undefined,
  labels: Record<Field, string>,
  show: (field: Field, value: unknown) => string = (_field, value) => String(value),
): void {
  for (const field of Object.keys(labels) as Field[]) {
    const [seen, now, wanted] = [expected?.[field], saved[field], edit[field]];
    if (seen === undefined || wanted === undefined || seen === now || wanted === now) continue;
    const [theirs, yours] = [now, wanted].map((value) => (value ? `“${show(field, value)}”` : 'none'));
    const message = `Someone else has changed the ${labels[field]} to ${theirs}. Save again to make it ${yours}.`;
    throw new Refusal(409, 'conflict', message, field, { [field]: now });
  }
}
