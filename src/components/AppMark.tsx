import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PALETTES } from '@/components/ui/palette';

/** A hex nut with a check through it, as on the app's icon. */
export function AppMark(): ReactElement {
  const { ink, progress } = PALETTES.dark;
  return (
    <View aria-hidden className="h-20 w-20 rounded-3xl border border-hairline bg-neutral-900">
      <Svg
        viewBox="8 8 80 80"
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M48 21 71.4 34.5v27L48 75 24.6 61.5v-27Z" stroke={ink} strokeWidth={5.5} />
        <Path d="m37.5 48.5 7.5 7.5 14-15" stroke={progress} strokeWidth={6} />
      </Svg>
    </View>
  );
}
