import { HeaderShownContext } from '@react-navigation/elements';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { AppMark } from '../AppMark';

/** The centred column under the app's mark that the signed-out screens share. */
export function AuthColumn({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>): ReactElement {
  const { top } = useSafeAreaInsets();
  // A header keeps what is under it clear of the status bar.
  const paddingTop = useContext(HeaderShownContext) ? 0 : top;
  return (
    <View style={{ paddingTop }} className="flex-1 bg-ground">
      <Page>
        <View className="w-full max-w-sm grow justify-center gap-4 self-center py-10">
          <View className="items-center gap-1 pb-4">
            <AppMark />
            <Text role="heading" variant="title" className="pt-3 text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
      </Page>
    </View>
  );
}
