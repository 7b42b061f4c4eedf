import { createInput } from '@gluestack-ui/core/input/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { usePalette } from './theme';

const Base = createInput({
  Root: (props: ViewProps) => <View {...props} />,
  Input: (props: TextInputProps) => <TextInput {...props} />,
  Slot: Pressable,
  Icon,
});

export const fieldStyle = tva({
  base: 'min-h-12 flex-row items-center gap-2 rounded-xl border border-outline bg-card pl-3',
  variants: { focused: { true: 'border-progress' }, invalid: { true: 'border-danger' } },
});

export interface InputProps extends Omit<TextInputProps, 'className'> {
  /** What a screen reader calls the input. */
  label: string;
  icon?: Glyph;
  invalid?: boolean;
  trailing?: ReactNode;
}

export function Input({ label, icon, invalid = false, trailing, ...props }: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);

  return (
    <Base isInvalid={invalid} className={fieldStyle({ focused, invalid })}>
      {icon && <Icon as={icon} tone="muted" />}
      <Base.Input
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        className="min-h-11 min-w-0 flex-1 pr-3 text-[16px] text-ink web:outline-none"
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </Base>
  );
}

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: PropsWithChildren<LabelledProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
