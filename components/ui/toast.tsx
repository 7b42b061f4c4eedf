import { getDefaultHeaderHeight } from '@react-navigation/elements';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { useCoversButtons } from './press/area';
import { Text } from './text';

const ICONS = { progress: Info, done: CircleCheck, danger: CircleAlert };
const SHOWN_MS = 6000;

interface ToastMessage {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

const useShownMessage = create<{ shown: ToastMessage | null }>(() => ({ shown: null }));
const dismiss = (): void => useShownMessage.setState({ shown: null });

export const toast = (shown: ToastMessage): void => useShownMessage.setState({ shown });

export function ToastHost(): ReactElement | null {
  const { shown } = useShownMessage();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return shown && <Toast {...shown} />;
}

/** Just under the header: clear of Back, and of a thumb on its way to a step button. */
function Toast({ message, tone = 'progress', action }: ToastMessage): ReactElement {
  const top = getDefaultHeaderHeight(useWindowDimensions(), false, useSafeAreaInsets().top) + 4;
  useCoversButtons();
  return (
    <View pointerEvents="box-none" style={{ top }} className="absolute inset-x-3 z-[10000] items-center">
      <View
        role="alert"
        className="w-full max-w-lg flex-row items-center gap-2 rounded-2xl border border-outline bg-card py-1 pl-4 pr-1 shadow-lg"
      >
        <Icon as={ICONS[tone]} tone={tone} />
        <Text variant="small" className="flex-1 py-2 pl-1">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            size="small"
            variant="quiet"
            guarded={message}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton icon={X} label="Dismiss" tone="muted" guarded={message} onPress={dismiss} />
      </View>
    </View>
  );
}
