import type { Assignment } from '@hypno/contract/assignments/schemas';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/ui/Text';
import { colors, tint } from '@/ui/theme';
import { Scrubber } from '../Scrubber';
import { pause, placeToResume, seek, skip, SKIP_SEC, usePlayer } from './player-store';

const pressable = 'items-center justify-center rounded-full active:scale-96 active:opacity-70';

export function Position({ assignment }: { assignment: Assignment }): ReactNode {
  const playedTo = usePlayer(({ current }) =>
    current?.assignment.id === assignment.id ? Math.floor(current.positionSec) : undefined,
  );
  return (
    <Scrubber
      positionSec={playedTo ?? placeToResume(assignment)}
      durationSec={assignment.durationSec ?? 1}
      onSeek={(positionSec) => seek(assignment, positionSec)}
    />
  );
}

function SkipButton({ assignment, seconds }: { assignment: Assignment; seconds: number }): ReactNode {
  const Glyph = seconds < 0 ? ArrowCounterClockwiseIcon : ArrowClockwiseIcon;
  return (
    <Pressable
      role="button"
      aria-label={`${seconds < 0 ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      onPress={() => skip(assignment, seconds)}
      className={`size-16 ${pressable}`}
    >
      <Glyph size={50} color={colors.muted} weight="thin" />
      <Text variant="small" allowFontScaling={false} className="absolute text-[12px] font-semibold">
        {SKIP_SEC}
      </Text>
    </Pressable>
  );
}

interface TransportProps {
  assignment: Assignment;
  sounding: boolean;
  /** The button is bright only while it invites a first press. After that the room is dark. */
  inviting: boolean;
  onPlay: () => void;
}

export function Transport({ assignment, sounding, inviting, onPlay }: TransportProps): ReactNode {
  const Glyph = sounding ? PauseIcon : PlayIcon;
  return (
    <View className="flex-row items-center justify-center gap-7">
      <SkipButton assignment={assignment} seconds={-SKIP_SEC} />
      <Pressable
        role="button"
        aria-label={sounding ? 'Pause' : 'Play'}
        onPress={sounding ? pause : onPlay}
        className={`size-22 ${pressable}`}
        style={{ backgroundColor: inviting ? colors.accent : tint('accent') }}
      >
        <Glyph size={34} color={inviting ? colors.onAccent : colors.accent} weight="fill" />
      </Pressable>
      <SkipButton assignment={assignment} seconds={SKIP_SEC} />
    </View>
  );
}
