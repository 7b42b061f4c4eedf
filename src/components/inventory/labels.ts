import type { Option } from '@/components/ui/select';

/** "WCP · WCP-0940", skipping whatever is missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Choices for a select, after one for none of them where `noneLabel` is given. */
export function choicesOf(
  named: readonly { id: string; name: string }[],
  noneLabel?: string,
): Option<string | null>[] {
  const choices = named.map(({ id, name }) => ({ value: id, label: name }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...choices] : choices;
}
