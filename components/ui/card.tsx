import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SectionLabel } from './text';
import { usePalette } from './theme';

const cardStyle = tva({
  base: 'rounded-2xl border border-hairline bg-card shadow-sm',
  variants: { flush: { true: 'overflow-hidden', false: 'gap-3 p-5' } },
});

/** `flush` leaves the padding to the rows inside. */
export function Card({ flush = false, className, ...props }: ViewProps & { flush?: boolean }): ReactElement {
  return <View className={cardStyle({ flush, className })} {...props} />;
}

const heroStyle = tva({
  base: 'overflow-hidden rounded-2xl border border-hairline',
  variants: {
    slim: { true: 'flex-row flex-wrap items-center gap-x-4 gap-y-2 py-2.5 pl-4 pr-3', false: 'p-5' },
  },
});

interface HeroProps {
  label: string;
  /** A control to stand beside the figure, which makes the card a slim one. */
  beside?: ReactNode;
}

/** At most one on a screen. */
export function HeroCard({ label, beside, children }: PropsWithChildren<HeroProps>): ReactElement {
  const palette = usePalette();
  return (
    <View className={heroStyle({ slim: beside !== undefined })}>
      <LinearGradient
        colors={[palette['hero-from'], palette['hero-to']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className={beside === undefined ? 'gap-2' : 'min-w-0 grow basis-36 gap-0.5'}>
        <SectionLabel>{label}</SectionLabel>
        {children}
      </View>
      {beside && <View className="max-w-full">{beside}</View>}
    </View>
  );
}

/** A labelled group on a page. */
export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="gap-3 pt-3">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}
