import { StatusBar } from 'expo-status-bar';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useOwnDevices } from '../engine/own-devices';
import { stageOf, type CallState } from '../rules/machine';
import { useOtherName } from './use-other-name';

const HOLD_MS = 1000;
/** The dimmest grey that is still legible on black. */
const DIM = '#767680';

/** A dark screen for a client with closed eyes. Only a deliberate hold, on one spot, brings the controls back. */
export function RestView({ call, onWake }: { call: CallState; onWake: () => void }): ReactNode {
  const name = useOtherName();
  const { camera, microphone, muted } = useOwnDevices();
  const senses = [camera && 'see', microphone && !muted && 'hear'].filter(Boolean).join(' and ');
  const together = senses ? `${name} can still ${senses} you` : `${name} is still with you`;
  const stage = stageOf(call);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" aria-label="Rest" onRequestClose={() => undefined}>
      <StatusBar hidden />
      <View className="flex-1 items-center justify-center gap-6 bg-black px-8">
        <Pressable
          role="button"
          aria-label="Hold to show the controls"
          delayLongPress={HOLD_MS}
          onLongPress={onWake}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onWake}
          className="size-28 select-none items-center justify-center rounded-full border border-surface active:bg-surface"
        >
          <MoonIcon size={40} color={DIM} />
        </Pressable>
        <View className="gap-1">
          <Text className="text-center" style={{ color: DIM }}>
            {stage === 'talking' ? together : stage === 'alone' ? `${name} has stepped out` : 'Reconnecting…'}
          </Text>
          <Text variant="small" className="text-center" style={{ color: DIM }}>
            Hold the moon to show the controls
          </Text>
        </View>
      </View>
    </Modal>
  );
}
