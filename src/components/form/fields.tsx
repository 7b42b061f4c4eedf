import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { IconButton } from '@/components/ui/button';
import { Input, Labelled, type InputProps } from '@/components/ui/input';
import { Select, type Option } from '@/components/ui/select';

interface FieldProps<Values extends FieldValues> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field doesn't care what the schema turns the form into
  control: Control<Values, unknown, any>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText'>;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, hint, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}

/** Holds a number, or NaN while what is typed isn't one, which the schema then explains. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, hint, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const value: number = field.value ?? NaN;
  const toNumber = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);
  const shown = Object.is(toNumber(typed), value) ? typed : Number.isNaN(value) ? '' : String(value);
  const onChangeText = (text: string): void => {
    setTyped(text);
    field.onChange(toNumber(text));
  };
  return (
    <Labelled label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        inputMode="numeric"
        {...input}
        value={shown}
        onChangeText={onChangeText}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      label={shown ? 'Hide what you typed' : 'Show what you typed'}
      tone="muted"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

type SelectFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<unknown>[];
};

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>): ReactElement {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Select label={label} options={options} value={field.value ?? null} onChange={field.onChange} />
    </Labelled>
  );
}
