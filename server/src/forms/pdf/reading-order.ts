/** A field's box as the page is shown: `top` grows downwards. */
export interface Placed {
  page: number;
  left: number;
  top: number;
  height: number;
}

/** In points. A tall box belongs to the line on which it starts. */
const LINE_HEIGHT = 14;

function lineMiddle(box: Placed): number {
  return box.top + Math.min(box.height, LINE_HEIGHT) / 2;
}

/** Page by page, line by line, left to right. Boxes on one printed line are seldom exactly level. */
export function inReadingOrder<Box extends Placed>(boxes: Box[]): Box[] {
  const lines: [Box, ...Box[]][] = [];
  for (const box of boxes.toSorted((a, b) => a.page - b.page || lineMiddle(a) - lineMiddle(b))) {
    const line = lines.at(-1);
    if (line?.[0].page === box.page && lineMiddle(box) - lineMiddle(line[0]) < LINE_HEIGHT / 2)
      line.push(box);
    else lines.push([box]);
  }
  return lines.flatMap((line) => line.toSorted((a, b) => a.left - b.left));
}

/** Turns a PDF rectangle, which counts from the bottom left of an unturned page, into what a reader sees. */
export function asShown(
  { x, y, width, height }: { x: number; y: number; width: number; height: number },
  pageRotation: number,
): Omit<Placed, 'page'> {
  const [left, right] = [Math.min(x, x + width), Math.max(x, x + width)];
  const [low, high] = [Math.min(y, y + height), Math.max(y, y + height)];
  switch ((pageRotation + 360) % 360) {
    case 90:
      return { left: low, top: left, height: right - left };
    case 180:
      return { left: -right, top: low, height: high - low };
    case 270:
      return { left: -high, top: -right, height: right - left };
    default:
      return { left, top: -high, height: high - low };
  }
}
