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

const textStyle = tva({
  base: 'min-h-11 min-w-0 flex-1 pr-3 text-[16px] text-ink web:outline-none',
  variants: {
    large: { true: 'min-h-16 text-center text-[30px] font-bold' },
    multiline: { true: 'min-h-28 py-3' },
  },
});

export interface InputProps extends Omit<TextInputProps, 'className'> {
  /** What a screen reader calls the input. */
  label: string;
  icon?: Glyph;
  invalid?: boolean;
  /** For a figure that is read at arm's length. */
  large?: boolean;
  trailing?: ReactNode;
}

export function Input({ label, icon, invalid = false, large, trailing, ...props }: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);

  return (
    <Base isInvalid={invalid} className={fieldStyle({ focused, invalid })}>
      {icon && <Icon as={icon} tone="muted" />}
      <Base.Input
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        className={textStyle({ large, multiline: props.multiline })}
        textAlignVertical={props.multiline ? 'top' : undefined}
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
