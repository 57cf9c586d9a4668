import type { Icon } from 'phosphor-react-native';
import { CellSignalLowIcon } from 'phosphor-react-native/src/icons/CellSignalLow';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { useIdentity } from '@/api/identity';
import { TrackView } from '@/device/TrackView';
import { Face } from '@/ui/Face';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { useCallStore } from '../call-store';
import { quietReport, type LinkReport } from '../engine/link-monitor';
import { useOwnDevices } from '../engine/own-devices';
import type { Stage } from '../rules/machine';
import { useOtherName } from './use-other-name';

const tile = 'items-center justify-center overflow-hidden rounded-2xl bg-surface';

/** A label that stays legible over any picture. */
export function TileLabel({ text, icon: Glyph, tone = 'foreground' }: { text: string; icon?: Icon; tone?: 'foreground' | 'warning' }): ReactNode {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1.5 rounded-2xl bg-background/85 px-3 py-1.5">
      {Glyph && <Glyph size={16} weight="fill" color={colors[tone]} />}
      <Text variant="detail" tone={tone} numberOfLines={2} maxFontSizeMultiplier={1.5} className="shrink font-medium">
        {text}
      </Text>
    </View>
  );
}

function SpeakingRing(): ReactNode {
  return <View testID="speaking" pointerEvents="none" className="absolute inset-0 rounded-2xl border-2 border-accent" />;
}

/** Why there is no picture of them, or null when there is one. */
function whyNoPicture(stage: Stage, report: LinkReport, name: string): string | null {
  if (stage === 'alone') return `${name} is not in the room just now. The call resumes when they are back.`;
  if (stage === 'connecting') return 'Connecting…';
  if (!report.theirCamera) return 'Camera off';
  if (!report.pictureFrozen) return null;
  return report.quality === 'poor' ? 'Video is paused to keep the sound clear' : 'Video is paused';
}

export function TheirTile({ stage, hidden }: { stage: Stage; hidden: boolean }): ReactNode {
  const picture = useCallStore(({ current }) => current?.theirPicture ?? null);
  const report = useCallStore(({ current }) => current?.report ?? quietReport);
  const name = useOtherName();
  const reason = hidden ? null : whyNoPicture(stage, report, name);

  return (
    <View aria-hidden={hidden} testID="their-tile" className={cn(tile, 'absolute inset-0', hidden && 'opacity-0')}>
      <TrackView track={picture} label={`Video of ${name}`} />
      {stage === 'reconnecting' && <View className="absolute inset-0 bg-background/60" />}
      {reason !== null && (
        <View className="absolute inset-0 items-center justify-center gap-4 bg-surface px-8 pb-16">
          <Face name={name} size={120} />
          <Text tone="muted" aria-live="polite" className="text-center">
            {reason}
          </Text>
        </View>
      )}
      {!hidden && (
        <>
          <View aria-live="polite" className="absolute inset-x-3 top-3 flex-row flex-wrap gap-2">
            {report.quality !== 'good' && <TileLabel icon={CellSignalLowIcon} tone="warning" text="Weak connection" />}
            {report.theirMicrophone === 'muted' && <TileLabel icon={MicrophoneSlashIcon} text={`${name} is muted`} />}
            {report.theirMicrophone === 'unavailable' && (
              <TileLabel icon={MicrophoneSlashIcon} text={`${name} can hear you, but has no microphone`} />
            )}
          </View>
          <View className="absolute bottom-3 left-3 right-36 flex-row">
            <TileLabel text={name} />
          </View>
          {report.theySpeak && <SpeakingRing />}
        </>
      )}
    </View>
  );
}

export function OwnTile({ className, children }: { className: string; children?: ReactNode }): ReactNode {
  const { camera, muted, problems } = useOwnDevices();
  const speaking = useCallStore(({ current }) => current?.report.iSpeak);
  const { user, profile } = useIdentity();
  return (
    <View className={cn(tile, className)}>
      {camera ? <TrackView own track={camera} label="Your camera" /> : <Face name={profile?.name ?? user.displayName} size={64} />}
      {(muted || problems.microphone) && (
        <View role="img" aria-label="You are muted" className="absolute right-2 top-2 rounded-full bg-background/85 p-1.5">
          <MicrophoneSlashIcon size={16} weight="fill" color={colors.foreground} />
        </View>
      )}
      {speaking && <SpeakingRing />}
      {children}
    </View>
  );
}
