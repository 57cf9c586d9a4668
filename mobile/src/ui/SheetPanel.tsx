import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useQuestion } from './confirm';
import { Overlays } from './Overlays';
import { Text } from './Text';
import { colors, COLUMN_WIDTH, PAGE_MARGIN } from './theme';

export interface SheetPanelProps {
  onClose: () => void;
  title: string;
  children: ReactNode;
}

const background = {
  backgroundColor: colors.background,
  borderRadius: 28,
  borderWidth: 1,
  borderColor: colors.border,
};

export function SheetPanel({ onClose, title, children }: SheetPanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const covered = useQuestion(({ current }) => current !== null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0 bg-black/60"
          onPress={() => sheet.current?.close()}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}
        >
          <View
            testID="sheet-frame"
            pointerEvents="box-none"
            className="flex-1"
            style={{ marginTop: insets.top + 24 }}
          >
            <BottomSheet
              ref={sheet}
              enablePanDownToClose
              enableContentPanningGesture={false}
              onClose={onClose}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}>
                  <View className="flex-row items-center gap-2 pl-1">
                    <Text variant="heading" className="flex-1">
                      {title}
                    </Text>
                    <IconButton icon={XIcon} label="Close" variant="secondary" onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        <Overlays />
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own background and handle present themselves to screen readers as sliders.
function SheetBackground(): ReactNode {
  return <View pointerEvents="none" className="absolute inset-0 -bottom-8" style={background} />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-full bg-pressed" />
    </View>
  );
}
