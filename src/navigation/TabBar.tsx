import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { COLUMN } from '@/components/ui/page';
import { SyncStrip } from '../components/queue/SyncStrip';
import { SCREENS } from './screens';
import { TABS, type Tab } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const buttons = state.routes.map((route, index) => {
    const tab = TABS.find(({ name }) => name === route.name);
    const onPress = (): void => {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return tab && <TabButton key={route.key} tab={tab} active={index === state.index} onPress={onPress} />;
  });

  return (
    <>
      <SyncStrip />
      <View style={{ paddingBottom: bottom }} className="border-t border-hairline bg-card">
        <View role="tablist" className={`${COLUMN} flex-row px-1`}>
          {buttons}
        </View>
      </View>
    </>
  );
}

function TabButton({
  tab,
  active,
  onPress,
}: {
  tab: Tab;
  active: boolean;
  onPress: () => void;
}): ReactElement {
  const [rise] = useState(() => new Animated.Value(Number(active)));
  useEffect(() => {
    const toValue = Number(active);
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) rise.setValue(toValue);
      else Animated.spring(rise, { toValue, speed: 20, useNativeDriver: Platform.OS !== 'web' }).start();
    });
  }, [rise, active]);

  const lift = { transform: [{ translateY: Animated.multiply(rise, -2) }] };
  return (
    <Pressable
      role="tab"
      aria-selected={active}
      onPress={onPress}
      className="flex-1 items-center pb-2 pt-1.5 active:opacity-70"
    >
      <Animated.View style={lift}>
        <View className="h-10 w-10 items-center justify-center">
          <Animated.View style={{ position: 'absolute', opacity: rise, transform: [{ scale: rise }] }}>
            <View className="h-10 w-10 rounded-full bg-sunken" />
          </Animated.View>
          <Icon as={tab.icon} size={24} tone={active ? 'ink' : 'muted'} />
        </View>
      </Animated.View>
      <Text
        maxFontSizeMultiplier={1.3}
        className={`text-[11px] ${active ? 'font-semibold text-ink' : 'font-medium text-muted'}`}
      >
        {SCREENS[tab.screens[0]].title}
      </Text>
    </Pressable>
  );
}
