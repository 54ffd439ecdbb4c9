import { interpolate, type TablePoint } from '../catalog/interpolate';
import { exceedsLimit } from '../units/compare';
import type { CurvePoint } from './input';

export const MIN_CURVE_POINT_COUNT = 2;
export const MAX_CURVE_POINT_COUNT = 8;

export interface CurveError {
  cause: 'too-few-points' | 'too-many-points' | 'repeated-flow' | 'rising-head' | 'no-head';
  /** Of the point at fault, in the order given. */
  index: number | null;
}

export interface PumpCurve {
  minFlowGpm: number;
  /** The last point's flow or, for a fitted curve, the flow at zero head. */
  maxFlowGpm: number;
  lastPointFlowGpm: number;
  /** For a flow from `minFlowGpm` to `maxFlowGpm`. */
  getHeadFt: (flowGpm: number) => number;
}

export function sortCurve(points: readonly CurvePoint[]): CurvePoint[] {
  return [...points].sort((first, second) => first.flowGpm - second.flowGpm);
}

/** `points` may be in any order. */
export function findCurveError(points: readonly CurvePoint[]): CurveError | null {
  if (points.length < MIN_CURVE_POINT_COUNT) return { cause: 'too-few-points', index: null };
  if (points.length > MAX_CURVE_POINT_COUNT) return { cause: 'too-many-points', index: null };
  let previous: CurvePoint | undefined;
  for (const point of sortCurve(points)) {
    const index = points.lastIndexOf(point);
    if (!previous) {
      if (!exceedsLimit(point.headFt, 0)) return { cause: 'no-head', index };
    } else if (!exceedsLimit(point.flowGpm, previous.flowGpm)) {
      return { cause: 'repeated-flow', index };
    } else if (exceedsLimit(point.headFt, previous.headFt)) {
      return { cause: 'rising-head', index };
    }
    previous = point;
  }
  return null;
}

/** h = A − B q^C through three points that start at zero flow, as EPANET fits them. */
function fitPowerCurve([first, second, third]: readonly CurvePoint[]): PumpCurve | null {
  if (first?.flowGpm !== 0 || !second || !third) return null;
  const secondDropFt = first.headFt - second.headFt;
  const thirdDropFt = first.headFt - third.headFt;
  if (!(secondDropFt > 0 && thirdDropFt > secondDropFt)) return null;

  const exponent = Math.log(thirdDropFt / secondDropFt) / Math.log(third.flowGpm / second.flowGpm);
  return {
    minFlowGpm: 0,
    maxFlowGpm: Math.min(
      third.flowGpm * (first.headFt / thirdDropFt) ** (1 / exponent),
      Number.MAX_SAFE_INTEGER,
    ),
    lastPointFlowGpm: third.flowGpm,
    getHeadFt: (flowGpm) => first.headFt - thirdDropFt * (flowGpm / third.flowGpm) ** exponent,
  };
}

/** `points` are sorted by flow. Points that are not fitted are joined by straight lines. */
export function createPumpCurve(points: readonly CurvePoint[]): PumpCurve {
  const fittedCurve = points.length === 3 ? fitPowerCurve(points) : null;
  if (fittedCurve) return fittedCurve;
  const flowsGpm = points.map(({ flowGpm }) => flowGpm);
  const table = points.map(({ flowGpm, headFt }): TablePoint => [flowGpm, headFt]);
  return {
    minFlowGpm: Math.min(...flowsGpm),
    maxFlowGpm: Math.max(...flowsGpm),
    lastPointFlowGpm: Math.max(...flowsGpm),
    getHeadFt: (flowGpm) => interpolate(table, flowGpm),
  };
}
