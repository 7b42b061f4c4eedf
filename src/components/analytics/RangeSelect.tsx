import { useState, type ReactElement } from 'react';
import { Select } from '@/components/ui/select';
import { dayRangeSchema, MAX_RANGE_DAYS, type DayRange } from '@/domain/analytics/analytics';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { rangeLabel, rangeOf, type RangeChoice } from './ranges';

const PRESETS = [7, 14, 30, 90].map((days) => ({ value: days, label: `Last ${days} days` }));

interface Props {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

export function RangeSelect({ value, onChange }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  const custom = typeof value === 'number' ? [] : [{ value, label: rangeLabel(value) }];
  return (
    <>
      <Select<RangeChoice | null>
        label="Dates"
        options={[...PRESETS, ...custom, { value: null, label: 'Choose dates…' }]}
        value={value}
        onChange={(choice) => (choice === null ? setTyping(true) : onChange(choice))}
      />
      {typing && <RangeSheet range={rangeOf(value)} onChange={onChange} onClose={() => setTyping(false)} />}
    </>
  );
}

// The numeric keypad has no dash.
const DAY_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  placeholder: 'YYYY-MM-DD',
  autoCorrect: false,
} as const;

function RangeSheet(props: {
  range: DayRange;
  onChange: Props['onChange'];
  onClose: () => void;
}): ReactElement {
  const { range, onChange, onClose } = props;
  const form = useSchemaForm(dayRangeSchema, range);
  const submission = useSubmit(form, async (typed) => {
    onChange(typed);
    onClose();
  });
  return (
    <FormSheet title="Choose dates" submitLabel="Show these dates" submission={submission} onClose={onClose}>
      <TextField control={form.control} name="from" label="From" hint="Year, month, day." {...DAY_INPUT} />
      <TextField
        control={form.control}
        name="to"
        label="To"
        hint={`A range can be up to ${MAX_RANGE_DAYS} days.`}
        onSubmitEditing={submission.submit}
        {...DAY_INPUT}
      />
    </FormSheet>
  );
}
