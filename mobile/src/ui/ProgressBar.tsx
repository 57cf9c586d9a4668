import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from './theme';

/** `value` runs from 0 to 1. The label is for screen readers. */
export function ProgressBar({
  value,
  label,
  tone = 'accent',
}: {
  value: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-default"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}
