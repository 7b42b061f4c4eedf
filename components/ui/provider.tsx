import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmHost } from './confirm';
import { cssVariable, PALETTES, type Scheme } from './palette';
import { PaletteContext } from './theme';
import { ToastHost } from './toast';

export function UiProvider({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>): ReactElement {
  const palette = PALETTES[scheme];
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [cssVariable(name), color]))),
    [palette],
  );
  return (
    <PaletteContext value={palette}>
      <View style={variables} className="flex-1 bg-ground">
        <OverlayProvider>
          {children}
          <ConfirmHost />
        </OverlayProvider>
        <ToastHost />
      </View>
    </PaletteContext>
  );
}
