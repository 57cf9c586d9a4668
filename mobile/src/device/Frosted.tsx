import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Fills its parent with glass where the phone has it, and with a blur or plain `color` elsewhere. */
export function Frosted({ color, radius }: { color: string; radius: number }): ReactNode {
  const fill = [StyleSheet.absoluteFill, { borderRadius: radius }];
  if (isLiquidGlassAvailable()) return <GlassView colorScheme="dark" style={fill} />;
  // Android blurs only a view that is wrapped for the purpose, which video and long lists pay for.
  if (Platform.OS === 'android') return <View style={[fill, { backgroundColor: color }]} />;
  return (
    <BlurView tint="dark" intensity={60} style={fill}>
      <View style={[fill, { backgroundColor: color, opacity: 0.75 }]} />
    </BlurView>
  );
}
