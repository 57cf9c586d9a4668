import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Notice } from '@/ui/Notice';
import { ArrivalRow } from '../ArrivalRow';
import { useCallStore } from '../call-store';
import { DeviceProblems, FallbackNotice } from '../DeviceProblems';
import { useArrivals } from '../queries';
import { stageOf, type CallState } from '../rules/machine';

/** Whatever needs saying sits above the picture. Nothing covers it, and nothing makes a sound. */
export function CallNotices({ call, waiting }: { call: CallState; waiting: boolean }): ReactNode {
  const seated = useCallStore(({ current }) => current?.seated);
  const next = useArrivals().find(({ bookingId, state }) => bookingId !== call.bookingId && state === 'waiting');
  const stage = stageOf(call);
  // While media flows, losing the server is no concern of theirs.
  const cutOff = stage === 'reconnecting' || (!seated && (stage === 'waiting' || stage === 'alone'));
  return (
    <ScrollView style={{ flexGrow: 0, maxHeight: '35%' }}>
      <View className="w-full max-w-column gap-2 self-center">
        {cutOff && (
          <Notice tone="warning" icon={WifiSlashIcon} title="Reconnecting…" message="Stay as you are. There is nothing you need to do." />
        )}
        <DeviceProblems inputs={['microphone']} />
        <FallbackNotice />
        {next && !waiting && <ArrivalRow quiet arrival={next} />}
      </View>
    </ScrollView>
  );
}
