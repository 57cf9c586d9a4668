import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@hypno/contract/forms/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { colors } from '@/ui/theme';
import { strokesToPath, type GridPoint } from './strokes';

const BASELINE = SIGNATURE_HEIGHT * 0.78;
const MARGIN = 30;

export function SignatureInk({ strokes }: { strokes: GridPoint[][] }): ReactNode {
  return (
    <View style={{ width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Line
          x1={MARGIN}
          x2={SIGNATURE_WIDTH - MARGIN}
          y1={BASELINE}
          y2={BASELINE}
          stroke={colors.pressed}
          strokeWidth={2}
        />
        <Path
          d={strokesToPath(strokes)}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
