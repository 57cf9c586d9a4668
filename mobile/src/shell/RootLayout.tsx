import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Uniwind } from 'uniwind';
import { useSignIn, useMember } from '@/api/identity';
import { stayLive } from '@/api/live';
import { queryClient } from '@/api/query-client';
import { GestureRoot } from '@/device/GestureRoot';
import { Overlays } from '@/ui/Overlays';
import { colors } from '@/ui/theme';
import { Gate } from './Gate';
import { KitProvider } from './KitProvider';
import { Layers } from './Layers';
import { start } from './start';
import { useFreshIdentity } from './use-fresh-identity';

Uniwind.setTheme('dark');
void SplashScreen.preventAutoHideAsync();

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootLayout(): ReactNode {
  const started = useSignIn((state) => state.started);

  useEffect(() => {
    if (!useSignIn.getState().started) void start().then(SplashScreen.hideAsync);
    return stayLive();
  }, []);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.background }}>
      <KitProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>{started && <Screens />}</ThemeProvider>
        </QueryClientProvider>
      </KitProvider>
      <StatusBar style="light" />
    </GestureRoot>
  );
}

function Screens(): ReactNode {
  const member = useMember();
  useFreshIdentity();
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // A stray swipe must not take anyone out of a session.
          ...(route.name === 'call' && { gestureEnabled: false, animation: 'fade' }),
        })}
        screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
      />
      {member && <Layers key={`${member.user.id}/${member.practice.id}`} />}
      <Overlays />
    </>
  );
}
