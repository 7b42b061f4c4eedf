import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { searchFor } from '@/domain/common/search';
import { Icon } from './icon';
import { fieldStyle } from './input';
import { SearchInput } from './search-input';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown beside the label in the list of choices. */
  detail?: string;
}

export const optionsFrom = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

/** Choices for a select, after one for none of them where `noneLabel` is given. */
export function choicesOf(
  named: readonly { id: string; name: string }[],
  noneLabel?: string,
): Option<string | null>[] {
  const choices = named.map(({ id, name }) => ({ value: id, label: name }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...choices] : choices;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A chip filters a list, and stands out once its value isn't null. */
  appearance?: 'field' | 'chip';
}

const chipStyle = tva({
  base: 'min-h-11 max-w-full flex-row items-center gap-1 self-start rounded-full pl-4',
  variants: { filtering: { true: 'bg-primary', false: 'bg-sunken' } },
});

export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, appearance = 'field' } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose';
  const isChip = appearance === 'chip';
  const filtering = isChip && value !== null;
  const className = 'pr-3 active:opacity-70';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={isChip ? chipStyle({ filtering, className }) : fieldStyle({ className })}
      >
        <Text
          variant={isChip ? 'smallStrong' : 'body'}
          tone={filtering ? 'on-primary' : 'ink'}
          className={isChip ? 'shrink' : 'flex-1 py-2'}
        >
          {shown}
        </Text>
        <Icon as={ChevronDown} size={18} tone={filtering ? 'on-primary' : 'muted'} />
      </Pressable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList
            {...props}
            onChange={(chosen) => {
              setOpen(false);
              props.onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const SEARCHABLE_FROM = 12;

function OptionList<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  const matches = options.filter((option) => isFound(option.label));
  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchInput label="Search" value={search} onChange={setSearch} />
      )}
      <View role="radiogroup" aria-label={label} className="-mx-3">
        {matches.map((option) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 active:bg-sunken"
          >
            <Text variant={option.value === value ? 'strong' : 'body'} className="flex-1">
              {option.label}
            </Text>
            {option.value === value && <Icon as={Check} />}
            {option.detail && (
              <Text variant="small" tone="muted">
                {option.detail}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
      {matches.length === 0 && <Text tone="muted">Nothing matches.</Text>}
    </>
  );
}
