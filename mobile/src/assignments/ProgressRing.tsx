import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  size: number;
  thickness: number;
  percent: number;
  color: string;
  trackColor?: string;
  children: ReactNode;
}

export function ProgressRing({ size, thickness, percent, color, trackColor, children }: ProgressRingProps): ReactNode {
  const ring = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, strokeWidth: thickness, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          {trackColor && <Circle {...ring} stroke={trackColor} />}
          {percent > 0 && (
            <Circle {...ring} stroke={color} strokeLinecap="round" strokeDasharray={[(length * percent) / 100, length]} />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
