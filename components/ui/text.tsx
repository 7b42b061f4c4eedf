import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from './palette';

const textStyle = tva({
  variants: {
    variant: {
      figure: 'text-3xl font-bold tracking-tight',
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-semibold leading-6',
      strong: 'text-base font-semibold',
      body: 'text-base',
      smallStrong: 'text-sm font-semibold',
      small: 'text-sm',
      caption: 'text-xs font-semibold',
      fine: 'text-xs',
      label: 'text-xs font-semibold uppercase tracking-wider',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      'on-primary': 'text-on-primary',
      'on-caution': 'text-on-caution',
      progress: 'text-progress',
      done: 'text-done',
      waiting: 'text-waiting',
      danger: 'text-danger',
    } satisfies Record<Tone, string>,
  },
});

interface Props extends TextProps {
  variant?: VariantProps<typeof textStyle>['variant'];
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className, ...props }: Props): ReactElement {
  return <NativeText className={textStyle({ variant, tone, className })} {...props} />;
}

/** The small tracked label over a section or a figure. */
export function SectionLabel(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant="label" tone="muted" {...props} />;
}
