import { useFocusEffect } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { use, useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { TabFrame, useDock, useFloor } from './frame';
import { goBack } from './navigation';
import { OfflineBar } from './OfflineBar';
import { Text } from './Text';
import { colors, PAGE_MARGIN } from './theme';

interface HeaderProps {
  /** Without a title or a way back there is no header. */
  title?: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  action?: ReactNode;
  /** What Back does, if not the usual; false for a screen with no way back. Tabs never have one. */
  onBack?: (() => void) | false;
}

interface ScreenProps extends HeaderProps {
  /** Stays at the bottom, above the keyboard: the main button, or a composer. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, which then sets its own margins. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const column = 'w-full max-w-column self-center';

/** The frame of every screen: safe areas, header, Offline bar, a readable column and the keyboard. */
export function Screen({ footer, scroll = true, onRefresh, children, ...header }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const floor = useFloor();
  const dockHeight = useDock((dock) => dock.height);
  const [footerHeight, setFooterHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const dockFloor = floor + (footer ? footerHeight : 0);
  useFocusEffect(useCallback(() => useDock.setState({ floor: dockFloor }), [dockFloor]));

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    // The keyboard covers the floor, so the room left for the floor is taken back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-floor}
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}
    >
      <OfflineBar />
      <Header {...header} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />
            )
          }
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: (footer ? 0 : floor) + dockHeight + PAGE_MARGIN,
          }}
        >
          <View className={`${column} grow gap-6 px-4 pt-2`}>{children}</View>
        </ScrollView>
      ) : (
        <View className={`${column} flex-1`} style={{ marginBottom: footer ? dockHeight : 0 }}>
          {children}
        </View>
      )}
      {footer ? (
        <View className={column} style={{ paddingBottom: floor }}>
          <View
            className="gap-2 px-4 py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function Header({ title, subtitle, action, onBack = () => goBack() }: HeaderProps): ReactNode {
  const tab = use(TabFrame);
  const back = !tab && onBack;
  if (title === undefined && !back) return null;
  return (
    <View className={`${column} gap-1 px-4 pb-2 ${tab ? 'pt-3' : 'pt-2'}`}>
      {tab?.switchers}
      <View className="min-h-11 flex-row items-center gap-2">
        {back && (
          <IconButton icon={CaretLeftIcon} label="Back" variant="secondary" className="mr-1" onPress={back} />
        )}
        <View className="flex-1">
          {title !== undefined && (
            <Text variant={back ? 'heading' : 'title'} numberOfLines={2} compact>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="detail" numberOfLines={2} compact>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}
