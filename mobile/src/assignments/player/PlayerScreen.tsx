import type { Assignment } from '@hypno/contract/assignments/schemas';
import { occurrenceOn } from '@hypno/contract/assignments/status';
import { MINUTE } from '@hypno/contract/time';
import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { DownloadButton } from '../downloads/DownloadButton';
import { useDownloads } from '../downloads/download-store';
import { OwnAssignment } from '../OwnAssignment';
import { PractitionerNote } from '../PractitionerNote';
import { useListeningDay } from '../queries';
import { describeEnding, describeLength } from '../wording';
import { AfterRating, useListenToRate } from './AfterRating';
import { BeforeRating } from './BeforeRating';
import { Halo } from './Halo';
import type { PlaybackState } from './playback';
import { cue, dropIfIdle, usePlayer } from './player-store';
import { hasBeenAway } from './resume';
import { SAFETY_WARNING, startListening } from './start-listening';
import { Position, Transport } from './Transport';

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnAssignment id={id}>
      {(assignment) =>
        assignment.kind === 'recording' ? (
          <Player key={id} assignment={assignment} />
        ) : (
          <Redirect href={`/activity/${id}`} />
        )
      }
    </OwnAssignment>
  );
}

function describeMoment(assignment: Assignment, state: PlaybackState['state'], today: string): string {
  const isDone = Boolean(occurrenceOn(assignment, today)?.completedAt);
  const done = assignment.repeat ? 'Done for today' : 'Completed';
  if (state !== 'ended')
    return `${describeEnding(assignment.endsAsleep)} · ${isDone ? done : describeLength(assignment.durationSec)}`;
  const farewell = assignment.endsAsleep ? 'Sleep well' : 'Take your time';
  return isDone ? `${done}. ${farewell}.` : `${farewell}.`;
}

function Player({ assignment }: { assignment: Assignment }): ReactNode {
  const mine = ({ current }: { current: PlaybackState | null }): PlaybackState | null =>
    current?.assignment.id === assignment.id ? current : null;
  const held = usePlayer((player) => mine(player)?.state ?? 'cued');
  const sounding = held === 'playing' || held === 'loading';
  // The screen is often left open overnight, and should greet the next visit as a fresh one.
  const away = hasBeenAway(assignment, Date.parse(useNow(MINUTE))) && !sounding;
  const state = away ? 'cued' : held;
  const asksAfter = useListenToRate([assignment]) !== null && state !== 'paused';
  const problem = usePlayer((player) => mine(player)?.problem);
  const mediaKey = assignment.mediaKey ?? '';
  const downloadFailed = useDownloads((downloads) => downloads[mediaKey]?.state === 'failed');
  const [ratingBefore, setRatingBefore] = useState<number | null>(null);
  const today = useListeningDay();

  useFocusEffect(
    useCallback(() => {
      if (away && held === 'ended') dropIfIdle();
      cue(assignment);
    }, [assignment, away, held]),
  );
  useFocusEffect(useCallback(() => dropIfIdle, []));
  useEffect(() => {
    if (held === 'playing') setRatingBefore(null);
  }, [held]);

  const onPlay = (): void => void startListening(assignment, state === 'cued' ? ratingBefore : undefined);
  const inviting = state === 'cued' && !asksAfter;
  const controls = (
    <View className="gap-3">
      <Position assignment={assignment} />
      <Transport assignment={assignment} sounding={sounding} inviting={inviting} onPlay={onPlay} />
      <View className="flex-row items-center justify-center gap-1.5 py-2">
        <WarningIcon size={14} color={colors.muted} />
        <Text variant="small" maxFontSizeMultiplier={1.4} className="shrink">
          {SAFETY_WARNING}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen action={<DownloadButton assignment={assignment} />} footer={controls}>
      <View className="grow items-center justify-center gap-2">
        <Halo item={assignment} breathing={state === 'playing'} />
        <Text
          variant="title"
          tone={sounding ? 'muted' : 'foreground'}
          numberOfLines={3}
          className="text-center font-medium"
        >
          {assignment.title}
        </Text>
        <Text variant="detail" aria-live="polite" className="text-center">
          {describeMoment(assignment, state, today)}
        </Text>
        {inviting && <BeforeRating value={ratingBefore} onChange={setRatingBefore} />}
      </View>
      {problem ? <Notice tone="warning" message={problem} /> : null}
      {downloadFailed && !problem && state === 'cued' && (
        <Notice message="The download did not finish. You can still listen while you are online." />
      )}
      {inviting && <PractitionerNote assignment={assignment} />}
      {asksAfter && <AfterRating assignments={[assignment]} />}
    </Screen>
  );
}
