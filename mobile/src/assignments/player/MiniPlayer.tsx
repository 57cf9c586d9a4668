import type { Assignment } from '@hypno/contract/assignments/schemas';
import { router, usePathname } from 'expo-router';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useCallIsLive } from '@/call/call-store';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { formatSeconds } from '@/ui/time';
import { AssignmentMark } from '../AssignmentMark';
import { useOwnAssignment } from '../queries';
import { closePlayer, pause, usePlayer } from './player-store';
import { startListening } from './start-listening';

export function MiniPlayer(): ReactNode {
  const assignment = usePlayer(({ current }) =>
    current && current.state !== 'cued' && current.state !== 'ended' ? current.assignment : null,
  );
  const pathname = usePathname();
  const inCall = useCallIsLive();
  if (!assignment || inCall || pathname.startsWith('/join/')) return null;
  return <Bar loaded={assignment} onItsScreen={pathname === `/player/${assignment.id}`} />;
}

function Bar({ loaded, onItsScreen }: { loaded: Assignment; onItsScreen: boolean }): ReactNode {
  const assignment = useOwnAssignment(loaded.id).data ?? loaded;
  const durationSec = assignment.durationSec ?? 1;
  const positionSec = usePlayer(({ current }) => Math.floor(current?.positionSec ?? 0));
  const paused = usePlayer(({ current }) => current?.state === 'paused');
  const failed = usePlayer(({ current }) => Boolean(current?.problem));
  const left = `${formatSeconds(durationSec - positionSec)} left`;
  // A recording withdrawn mid-listen is not cut off. Its screen goes, so these become its controls.
  if (onItsScreen && assignment.status !== 'withdrawn') return null;

  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface-tertiary pr-2">
      <Pressable
        role="button"
        aria-label={`Open the player: ${assignment.title}`}
        onPress={() => router.navigate(`/player/${assignment.id}`)}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-70"
      >
        <AssignmentMark item={assignment} percent={(positionSec * 100) / durationSec} />
        <View className="flex-1">
          <Text variant="detail" tone="foreground" numberOfLines={1} maxFontSizeMultiplier={1.4} className="font-semibold">
            {assignment.title}
          </Text>
          <Text variant="small" tone={failed ? 'warning' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {failed ? 'Could not keep playing' : paused ? `Paused · ${left}` : left}
          </Text>
        </View>
      </Pressable>
      <IconButton
        filled
        icon={paused ? PlayIcon : PauseIcon}
        label={paused ? 'Play' : 'Pause'}
        onPress={paused ? () => void startListening(assignment) : pause}
      />
      <IconButton icon={XIcon} label="Stop and close" onPress={closePlayer} />
    </View>
  );
}
