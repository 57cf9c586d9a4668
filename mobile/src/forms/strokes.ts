import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@hypno/contract/forms/limits';

export interface GridPoint {
  x: number;
  y: number;
}

/** Where a touch on a pad of this width falls on the signature grid. One that strays outside stays on the edge. */
export function toGrid(touch: GridPoint, padWidth: number): GridPoint {
  const within = (value: number, most: number): number =>
    Math.min(most, Math.max(0, Math.round((value * SIGNATURE_WIDTH) / padWidth)));
  return { x: within(touch.x, SIGNATURE_WIDTH), y: within(touch.y, SIGNATURE_HEIGHT) };
}

/** Each stroke begins with a line of no length, so that the dot of an i is drawn. */
export function strokesToPath(strokes: GridPoint[][]): string {
  return strokes
    .flatMap((stroke) => stroke.map(({ x, y }, index) => (index ? `L${x} ${y}` : `M${x} ${y}l0 0`)))
    .join('');
}

/** Gathers touches into strokes. Written inside a gesture, it would become a worklet and lose its state. */
export function createPen(
  padWidth: number,
  onProgress: (stroke: GridPoint[]) => void,
  onStroke: (stroke: GridPoint[]) => void,
): { move: (touch: GridPoint) => void; lift: () => void } {
  let stroke: GridPoint[] = [];
  return {
    move(touch) {
      stroke = [...stroke, toGrid(touch, padWidth)];
      onProgress(stroke);
    },
    lift() {
      if (stroke.length > 0) onStroke(stroke);
      stroke = [];
      onProgress(stroke);
    },
  };
}
