import type { Range } from '@hypno/contract/assignments/ranges';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

/** The length of a recording, with the parts that were heard filled in. */
export function HeardStrip({ ranges, durationSec, className }: { ranges: Range[]; durationSec: number; className?: string }): ReactNode {
  return (
    <View aria-hidden className={cn('h-2 overflow-hidden rounded-full bg-default', className)}>
      {ranges.map(({ from, to }) => (
        <View
          key={from}
          className="absolute inset-y-0 min-w-0.5 bg-accent"
          style={{ left: `${(from * 100) / durationSec}%`, width: `${((to - from) * 100) / durationSec}%` }}
        />
      ))}
    </View>
  );
}
