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
