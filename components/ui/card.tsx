import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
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

/** At most one on a screen. */
export function HeroCard({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const palette = usePalette();
  return (
    <View className="gap-2 overflow-hidden rounded-2xl border border-hairline p-5">
      <LinearGradient
        colors={[palette['hero-from'], palette['hero-to']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <SectionLabel>{label}</SectionLabel>
      {children}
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
