import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import type { ScannableLink } from '@/domain/teams/teams';

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

/** Empty, it keeps what is below from moving when the code arrives. */
export const QrCodePlace = ({ children }: PropsWithChildren): ReactElement => (
  <View className="aspect-square w-full max-w-52 self-center overflow-hidden rounded-xl bg-sunken sm:max-w-sm">
    {children}
  </View>
);

export function QrCode({ link, label }: { link: ScannableLink; label: string }): ReactElement {
  return (
    <>
      <QrCodePlace>
        <Image
          role="img"
          aria-label={label}
          source={{ uri: link.qrCode }}
          style={{ width: '100%', height: '100%' }}
        />
      </QrCodePlace>
      {THIS_COMPUTER.test(link.url) && (
        <Callout tone="waiting" icon={TriangleAlert}>
          This link works only on this computer. Open Robot Parts at the address that phones use, and show it
          from there.
        </Callout>
      )}
    </>
  );
}
