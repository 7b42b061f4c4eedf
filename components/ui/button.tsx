import { createButton } from '@gluestack-ui/core/button/creator';
import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { Tone } from './palette';
import { Spinner } from './spinner';
import { Text } from './text';

const Base = createButton({
  Root: (props: PressableProps) => <Pressable {...props} />,
  Group: View,
  Text,
  Spinner,
  Icon,
});

const buttonStyle = tva({
  base: 'grow flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 web:data-[active=true]:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-outline',
      quiet: 'bg-sunken',
      plain: '',
      danger: 'bg-danger-soft',
      done: 'bg-done',
      /** Can't do its job, but answers a press by saying why. */
      locked: 'border border-dashed border-outline',
    },
    size: { small: 'min-h-11 px-3', regular: 'min-h-12 px-4', step: 'min-h-14 px-3' },
    dimmed: { true: 'opacity-40' },
  },
});
type ButtonStyle = VariantProps<typeof buttonStyle>;

const LABEL_TONES: Partial<Record<NonNullable<ButtonStyle['variant']>, Tone>> = {
  primary: 'on-primary',
  done: 'on-primary',
  danger: 'danger',
  locked: 'muted',
};

/** A browser repeats a held Enter as more presses. */
const IGNORING_KEY_REPEAT = {
  onKeyDown: (event: KeyboardEvent): void =>
    void (event.repeat && event.key === 'Enter' && event.preventDefault()),
};

interface ButtonProps {
  label: string;
  onPress: () => void;

  icon?: Glyph;
  variant?: ButtonStyle['variant'];
  /** `step` is the shop-floor size, for a gloved thumb. */
  size?: ButtonStyle['size'];
  busy?: boolean;
  disabled?: boolean;
  /** Ignores presses for a moment. Unlike `disabled`, it keeps the keyboard's focus. */
  resting?: boolean;
  /** Read out instead of `label`, where that alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    icon,
    variant = 'primary',
    size = 'regular',
    busy = false,
    disabled = false,
    resting = false,
    className,
  } = props;
  const tone = LABEL_TONES[variant] ?? 'ink';
  return (
    <View aria-disabled={resting || undefined} className={className}>
      <Base
        aria-label={props.spokenLabel ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => resting || props.onPress()}
        className={buttonStyle({ variant, size, dimmed: disabled || resting })}
        {...IGNORING_KEY_REPEAT}
      >
        {busy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
        <Text
          variant={size === 'small' ? 'smallStrong' : 'strong'}
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      </Base>
    </View>
  );
}

const iconButtonStyle = tva({
  base: 'h-11 w-11 items-center justify-center rounded-full active:bg-sunken',
  variants: { disabled: { true: 'opacity-30' } },
});

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled = false }: IconButtonProps): ReactElement {
  return (
    <Base
      aria-label={label}
      isDisabled={disabled}
      onPress={() => onPress()}
      className={iconButtonStyle({ disabled })}
    >
      <Base.Icon as={icon} tone={tone} size={22} />
    </Base>
  );
}
