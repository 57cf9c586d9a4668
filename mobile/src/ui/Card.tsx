import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';

const card = 'gap-3 rounded-card border border-border bg-surface p-4';

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ className, onPress, ...props }: ViewProps & { onPress?: () => void }): ReactNode {
  if (!onPress) return <View className={cn(card, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(card, 'active:bg-default', className)}
      {...props}
    />
  );
}
