import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tint, type Tone } from '@/ui/theme';
import { ProgressRing } from './ProgressRing';

export interface Marked {
  kind: 'recording' | 'activity';
  endsAsleep: boolean;
}

export function lookOf({ kind, endsAsleep }: Marked): { Glyph: Icon; tone: Tone } {
  if (kind === 'activity') return { Glyph: PencilSimpleLineIcon, tone: 'foreground' };
  return endsAsleep ? { Glyph: MoonStarsIcon, tone: 'accent' } : { Glyph: SunHorizonIcon, tone: 'info' };
}

/** A moon, a sunrise or a pencil, ringed by its progress. The words beside it say the same. */
export function AssignmentMark({ item, percent = 0, done = false }: { item: Marked; percent?: number; done?: boolean }): ReactNode {
  const { Glyph, tone } = done ? ({ Glyph: CheckIcon, tone: 'success' } as const) : lookOf(item);
  return (
    <View aria-hidden className="rounded-full" style={{ backgroundColor: tint(tone) }}>
      <ProgressRing size={44} thickness={2.5} percent={done ? 0 : percent} color={colors[tone]}>
        <Glyph size={22} color={colors[tone]} weight={done ? 'bold' : 'regular'} />
      </ProgressRing>
    </View>
  );
}
