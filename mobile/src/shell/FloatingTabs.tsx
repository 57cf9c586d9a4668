import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIdentity } from '@/api/identity';
import { Frosted } from '@/device/Frosted';
import { useUnreadCount } from '@/messages/use-unread-count';
import { Badge } from '@/ui/Chip';
import { Face } from '@/ui/Face';
import { useTabBarOffset } from '@/ui/frame';
import { Text } from '@/ui/Text';
import { colors, TAB_BAR_HEIGHT, TAB_BAR_MARGIN, tint } from '@/ui/theme';
import { tabLabels, tabsByRole, type TabName } from './tabs';

const icons = {
  home: HouseIcon,
  sessions: CalendarBlankIcon,
  assignments: HeadphonesIcon,
  today: SunIcon,
  clients: UsersIcon,
  messages: ChatCircleIcon,
};

export function FloatingTabs({ state, navigation }: BottomTabBarProps): ReactNode {
  const { role } = useIdentity();
  const unread = useUnreadCount();
  const bottom = useTabBarOffset();
  const [rowWidth, setRowWidth] = useState(0);

  const tabs = tabsByRole[role].filter((name) => state.routeNames.includes(name));
  const chosen = tabs.findIndex((name) => name === state.routeNames[state.index]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center"
      style={{ bottom, paddingHorizontal: TAB_BAR_MARGIN }}
    >
      <View
        className="w-full max-w-120 overflow-hidden rounded-full border border-border p-1"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        <Frosted color={colors.raised} radius={TAB_BAR_HEIGHT / 2} />
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        >
          {rowWidth > 0 && chosen >= 0 && <Highlight width={rowWidth / tabs.length} place={chosen} />}
          {tabs.map((name, place) => (
            <TabButton
              key={name}
              name={name}
              selected={place === chosen}
              unread={name === 'messages' ? unread : 0}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const highlight = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  borderRadius: 30,
  backgroundColor: tint('accent'),
} as const;

function Highlight({ width, place }: { width: number; place: number }): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(place * width, { duration: 260 }) }],
  }));
  return <Animated.View style={[highlight, { width }, slide]} />;
}

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  unread: number;
  onPress: () => void;
}

function TabButton({ name, selected, unread, onPress }: TabButtonProps): ReactNode {
  const { user, profile } = useIdentity();
  const tone = selected ? 'accent' : 'foreground';
  const Glyph = name === 'profile' ? null : icons[name];
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? `${tabLabels[name]}, ${unread} unread` : tabLabels[name]}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-60"
    >
      {Glyph ? (
        <Glyph size={22} color={colors[tone]} />
      ) : (
        <Face name={profile?.name ?? user.displayName} size={22} />
      )}
      <Text
        tone={tone}
        allowFontScaling={false}
        className="font-medium"
        style={{ fontSize: 10, lineHeight: 13 }}
      >
        {tabLabels[name]}
      </Text>
      <View className="absolute left-1/2 top-0.5 ml-1">
        <Badge count={unread} />
      </View>
    </Pressable>
  );
}
