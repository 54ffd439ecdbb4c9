/** In SVG coordinates, where y increases downward. */
export interface Position {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Obstacles {
  /** Labels stay inside this box. */
  bounds: Box;
  /** Markers and earlier labels. */
  boxes: readonly Box[];
  polylines: readonly (readonly Position[])[];
}

function doBoxesOverlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function doesLineCross(from: Position, to: Position, box: Box): boolean {
  const [start, end] = from.x <= to.x ? [from, to] : [to, from];
  if (end.x < box.left || start.x > box.right) return false;
  const slope = (end.y - start.y) / (end.x - start.x);
  const entryY = start.x < box.left ? start.y + slope * (box.left - start.x) : start.y;
  const exitY = end.x > box.right ? end.y - slope * (end.x - box.right) : end.y;
  return Math.min(entryY, exitY) <= box.bottom && Math.max(entryY, exitY) >= box.top;
}

function isBoxFree(box: Box, { bounds, boxes, polylines }: Obstacles): boolean {
  return (
    box.left >= bounds.left &&
    box.right <= bounds.right &&
    box.top >= bounds.top &&
    box.bottom <= bounds.bottom &&
    !boxes.some((other) => doBoxesOverlap(box, other)) &&
    !polylines.some((points) =>
      points.some((point, index) => doesLineCross(points[index - 1] ?? point, point, box)),
    )
  );
}

export function createBox({ x, y }: Position, width: number, height: number): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Boxes beside `anchor`, in order of preference: nearest first, above before below. */
export function listBoxesAround(
  anchor: Position,
  width: number,
  height: number,
  gap: number,
): Box[] {
  const lefts = [anchor.x + gap, anchor.x - width / 2, anchor.x - gap - width];
  const tops = [gap, gap + height * 0.6].flatMap((offset) => [
    anchor.y - offset - height,
    anchor.y + offset,
  ]);
  return [
    createBox({ x: anchor.x + gap * 1.5, y: anchor.y - height / 2 }, width, height),
    ...tops.flatMap((y) => lefts.map((x) => createBox({ x, y }, width, height))),
  ];
}

/** The first of `candidates` that touches no obstacle. */
export function findFreeBox(candidates: readonly Box[], obstacles: Obstacles): Box | null {
  return candidates.find((box) => isBoxFree(box, obstacles)) ?? null;
}
