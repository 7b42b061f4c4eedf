import { createButton } from '@gluestack-ui/core/button/creator';
import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { Tone } from './palette';
import { Spinner } from './spinner';
import { StepPressable } from './step-pressable';
import { Text } from './text';

const Base = createButton({
  Root: (props: PressableProps) => <Pressable {...props} />,
  Group: View,
  Text,
  Spinner,
  Icon,
});

const Tappable = ({ className, ...props }: PressableProps): ReactElement => (
  <Base {...props} className={`${className} active:opacity-70`} />
);

const VARIANTS = {
  primary: { frame: 'bg-primary', tone: 'on-primary' },
  outline: { frame: 'border border-outline', tone: 'ink' },
  quiet: { frame: 'bg-sunken', tone: 'ink' },
  plain: { frame: '', tone: 'ink' },
  danger: { frame: 'bg-danger-soft', tone: 'danger' },
  done: { frame: 'bg-done', tone: 'on-primary' },
  /** Can't do its job, but answers a press by saying why. */
  locked: { frame: 'border border-dashed border-outline', tone: 'muted' },
} satisfies Record<string, { frame: string; tone: Tone }>;

const SIZES = { small: 'min-h-11 px-3', regular: 'min-h-12 px-4', step: 'min-h-14 px-3' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  icon?: Glyph;
  variant?: keyof typeof VARIANTS;
  /** `step` is the shop-floor size, for a gloved thumb. */
  size?: keyof typeof SIZES;
  busy?: boolean;
  disabled?: boolean;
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
    className = '',
  } = props;
  const { frame, tone } = VARIANTS[variant];
  const dimmed = disabled ? 'opacity-40' : '';
  const Root = size === 'step' ? StepPressable : Tappable;
  return (
    <Root
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      onPressIn={props.onPressIn}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 ${SIZES[size]} ${frame} ${dimmed} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      <Text variant={size === 'small' ? 'smallStrong' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Root>
  );
}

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
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-sunken ${disabled ? 'opacity-30' : ''}`}
    >
      <Base.Icon as={icon} tone={tone} size={22} />
    </Base>
  );
}
