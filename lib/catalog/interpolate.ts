export type TablePoint = readonly [x: number, y: number];

/** Linear interpolation in `points`, which ascend by x. Outside them, the nearest point's y. */
export function interpolate(points: readonly TablePoint[], x: number): number {
  let lower: TablePoint | undefined;
  for (const upper of points) {
    if (x < upper[0]) {
      if (!lower) return upper[1];
      return lower[1] + ((upper[1] - lower[1]) * (x - lower[0])) / (upper[0] - lower[0]);
    }
    lower = upper;
  }
  if (!lower) throw new RangeError('points is empty');
  return lower[1];
}
