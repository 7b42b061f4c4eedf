import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from './palette';

const VARIANTS = {
  figure: 'text-3xl font-bold tracking-tight',
  title: 'text-2xl font-bold tracking-tight',
  heading: 'text-lg font-semibold leading-6',
  strong: 'text-base font-semibold',
  body: 'text-base',
  smallStrong: 'text-sm font-semibold',
  small: 'text-sm',
  caption: 'text-xs font-semibold',
  label: 'text-xs font-semibold uppercase tracking-wider',
};

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  'on-primary': 'text-on-primary',
  progress: 'text-progress',
  done: 'text-done',
  waiting: 'text-waiting',
  danger: 'text-danger',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: Props): ReactElement {
  return <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}

/** The small tracked label over a section or a figure. */
export function SectionLabel(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant="label" tone="muted" {...props} />;
}
