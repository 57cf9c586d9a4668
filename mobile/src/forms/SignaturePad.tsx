import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { cn } from 'tailwind-variants';
import { Text } from '@/ui/Text';
import { SignatureInk } from './SignatureInk';
import { createPen, type GridPoint } from './strokes';

interface SignaturePadProps {
  label: string;
  strokes: GridPoint[][];
  invalid: boolean;
  onStroke: (stroke: GridPoint[]) => void;
}

export function SignaturePad({ label, strokes, invalid, onStroke }: SignaturePadProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [wet, setWet] = useState<GridPoint[]>([]);
  const finish = useRef(onStroke);
  useEffect(() => {
    finish.current = onStroke;
  });

  // It takes the touch from its first point, so that the form does not scroll under the pen.
  const gesture = useMemo(() => {
    const pen = createPen(width, setWet, (stroke) => finish.current(stroke));
    return Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1).onBegin(pen.move).onUpdate(pen.move).onFinalize(pen.lift);
  }, [width]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Signature pad: ${label}`}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={cn(
          'justify-center rounded-xl border bg-surface',
          invalid ? 'border-danger' : 'border-field-border',
        )}
      >
        <SignatureInk strokes={[...strokes, wet]} />
        {strokes.length + wet.length === 0 && (
          <Text tone="muted" className="absolute self-center" style={{ pointerEvents: 'none' }}>
            Sign here with your finger
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
