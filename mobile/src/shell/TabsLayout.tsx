import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIdentity } from '@/api/identity';
import { Switchers } from '@/practices/Switchers';
import { TabFrame } from '@/ui/frame';
import { colors } from '@/ui/theme';
import { FloatingTabs } from './FloatingTabs';
import { tabsByRole } from './tabs';

const frame = { switchers: <Switchers /> };

export function TabsLayout(): ReactNode {
  return (
    <TabFrame value={frame}>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <FloatingTabs {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      />
    </TabFrame>
  );
}

function TabScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { role } = useIdentity();
  const focused = useIsFocused();
  if (!tabsByRole[role].some((tab) => tab === name)) return <Redirect href={`/${tabsByRole[role][0]}`} />;
  // A browser leaves the other tabs in place, where the keyboard could still reach them.
  return <View className={focused ? 'flex-1' : 'flex-1 web:hidden'}>{children}</View>;
}
