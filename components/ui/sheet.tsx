import { createModal } from '@gluestack-ui/core/modal/creator';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useCoversButtons } from './press/area';
import { OpeningShield } from './press/opening-shield';
import { Text } from './text';

const Box = (props: ViewProps): ReactElement => <View {...props} />;

const Base = createModal({
  Root: Box,
  Content: Box,
  Header: Box,
  Body: Box,
  Footer: Box,
  CloseButton: Pressable,
  Backdrop: (props: PressableProps) => <Pressable {...props} />,
});

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling contents. */
  footer?: ReactNode;
}

/**
 * A panel over the screen, open while it is mounted: at the bottom on a phone, centred on a wide screen.
 * Its contents render outside the navigator, so pass in what they need from it.
 */
export function Sheet(props: PropsWithChildren<Props>): ReactElement {
  useCoversButtons();
  return (
    <Base isOpen onClose={props.onClose} className="h-full w-full web:pointer-events-auto">
      <Base.Backdrop aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/50" />
      <Panel {...props} />
    </Base>
  );
}

/** Apart from `Sheet`, so that it reads the whole window's insets: a screen above the tab bar has none below. */
function Panel({ title, onClose, footer, children }: PropsWithChildren<Props>): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      className="flex-1 items-center justify-end sm:justify-center"
    >
      <Base.Content
        aria-label={title}
        style={{ paddingBottom: bottom }}
        className="max-h-[88%] w-full max-w-lg rounded-t-3xl border border-hairline bg-card web:outline-none sm:rounded-3xl"
      >
        <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
        </View>
        <View className="shrink">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5 pt-1">
            {children}
          </ScrollView>
          {footer && <View className="gap-3 px-5 pb-5">{footer}</View>}
          <OpeningShield />
        </View>
      </Base.Content>
    </KeyboardAvoidingView>
  );
}
