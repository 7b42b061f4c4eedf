import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { Tone } from './palette';
import { GuardedPressable } from './press/guarded-pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const buttonStyle = tva({
  base: 'grow flex-row items-center justify-center gap-2 rounded-xl py-2',
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-outline',
      hairline: 'border border-hairline',
      quiet: 'bg-sunken',
      plain: '',
      link: '',
      danger: 'bg-danger-soft',
      done: 'bg-done',
      /** Can't do its job, but answers a press by saying why. */
      locked: 'border border-dashed border-outline',
    },
    size: {
      small: 'min-h-11 px-3',
      regular: 'min-h-12 px-4',
      step: 'min-h-14 px-2',
      tile: 'min-h-14 flex-col gap-0 px-1 py-0',
    },
    dimmed: { true: 'opacity-40' },
  },
  compoundVariants: [{ variant: 'link', class: 'px-0' }],
});
type ButtonStyle = VariantProps<typeof buttonStyle>;

const LABEL_TONES: Partial<Record<NonNullable<ButtonStyle['variant']>, Tone>> = {
  primary: 'on-primary',
  done: 'on-primary',
  link: 'progress',
  danger: 'danger',
  locked: 'muted',
};

interface PressProps {
  onPress: () => void;
  /**
   * For a button that acts without asking: it ignores double taps, rests, drags, and taps aimed at what was
   * there before. Where what it does can change, give that, such as the id that it acts on.
   */
  guarded?: string | boolean;
  disabled?: boolean;
}

const PRESSED = { opacity: 0.7 };

type FrameProps = PressProps & Omit<PressableProps, 'onPress'> & { frameClassName?: string };

function Frame({ guarded = false, onPress, frameClassName, ...rest }: FrameProps): ReactElement {
  // Not `:active`, which a browser is slow to apply under a finger.
  const [pressed, setPressed] = useState(false);
  const pressable = {
    ...rest,
    style: pressed ? PRESSED : undefined,
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
  };
  if (guarded !== false)
    return (
      <GuardedPressable role="button" meaning={guarded} {...{ onPress, frameClassName }} {...pressable} />
    );
  return (
    <View className={frameClassName}>
      <Pressable role="button" onPress={() => onPress()} {...pressable} />
    </View>
  );
}

interface ButtonProps extends PressProps {
  label: string;
  icon?: Glyph;
  variant?: ButtonStyle['variant'];
  /** `step` is the shop-floor size, for a gloved thumb. A `tile` is as tall, and narrow, to stand beside it. */
  size?: ButtonStyle['size'];
  /** One or two small lines under a tile's label. */
  details?: string[];
  busy?: boolean;
  /** Read out instead of `label`, where that alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'primary', size = 'regular', busy = false, disabled = false } = props;
  const tone = LABEL_TONES[variant] ?? 'ink';
  return (
    <Frame
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      guarded={props.guarded}
      onPress={props.onPress}
      frameClassName={props.className}
      className={buttonStyle({ variant, size, dimmed: disabled })}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      <Text
        variant={size === 'small' || size === 'tile' ? 'smallStrong' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {props.details?.map((detail, index, all) => (
        <Text
          key={index}
          variant="fine"
          tone="muted"
          numberOfLines={2 / all.length}
          className="max-w-full text-center"
        >
          {detail}
        </Text>
      ))}
    </Frame>
  );
}

const iconButtonStyle = tva({
  base: 'h-11 w-11 items-center justify-center rounded-full active:bg-sunken',
  variants: { disabled: { true: 'opacity-30' } },
});

interface IconButtonProps extends PressProps {
  icon: Glyph;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, ...press }: IconButtonProps): ReactElement {
  return (
    <Frame aria-label={label} className={iconButtonStyle({ disabled: press.disabled })} {...press}>
      <Icon as={icon} tone={tone} size={22} />
    </Frame>
  );
}
