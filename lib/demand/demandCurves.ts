import { DEMAND_CURVE } from '../catalog/demandCurve';
import { interpolate, type TablePoint } from '../catalog/interpolate';
import { UPC_FLUSH_TANK_CURVE, UPC_FLUSHOMETER_CURVE } from '../catalog/upcDemandCurve';
import { exceedsLimit } from '../units/compare';
import type { DemandMethod, FixtureUnitMethod } from './types';

interface CurveLoad {
  fixtureUnits: number;
  hasFlushometers: boolean;
}

/** The end of each method's demand curve. */
export const MAX_FIXTURE_UNITS: Record<FixtureUnitMethod, number> = { ipc: 5000, upc: 8300 };

const IPC_FLUSH_TANK_CURVE = DEMAND_CURVE.map(([units, gpm]): TablePoint => [units, gpm]);
const IPC_FLUSHOMETER_CURVE = DEMAND_CURVE.map(([units, , gpm]): TablePoint => [units, gpm]);

function getCurve(method: FixtureUnitMethod, hasFlushometers: boolean): readonly TablePoint[] {
  if (method === 'ipc') return hasFlushometers ? IPC_FLUSHOMETER_CURVE : IPC_FLUSH_TANK_CURVE;
  return hasFlushometers ? UPC_FLUSHOMETER_CURVE : UPC_FLUSH_TANK_CURVE;
}

function assertOnCurve(fixtureUnits: number, method: FixtureUnitMethod): void {
  if (!(fixtureUnits >= 0) || exceedsLimit(fixtureUnits, MAX_FIXTURE_UNITS[method])) {
    throw new RangeError(
      `fixtureUnits ${fixtureUnits} is outside 0 to ${MAX_FIXTURE_UNITS[method]}`,
    );
  }
}

/**
 * The next higher row of IPC Table E103.3(3), as in the code's worked example. Undefined for no load.
 * @throws RangeError outside 0 to `MAX_FIXTURE_UNITS.ipc`.
 */
export function findIpcRow({ fixtureUnits, hasFlushometers }: CurveLoad): TablePoint | undefined {
  assertOnCurve(fixtureUnits, 'ipc');
  if (fixtureUnits === 0) return undefined;
  return getCurve('ipc', hasFlushometers).find((row) => !exceedsLimit(fixtureUnits, row[0]));
}

/** Peak demand in the row that `findIpcRow` reads. */
export function calculateDemandGpm(load: CurveLoad): number {
  return findIpcRow(load)?.[1] ?? 0;
}

/**
 * Peak demand by linear interpolation on the UPC Appendix A curve. The flushometer curve starts at 5
 * units, and a smaller load reads its first point.
 * @throws RangeError outside 0 to `MAX_FIXTURE_UNITS.upc`.
 */
export function calculateUpcDemandGpm({ fixtureUnits, hasFlushometers }: CurveLoad): number {
  assertOnCurve(fixtureUnits, 'upc');
  return fixtureUnits === 0 ? 0 : interpolate(getCurve('upc', hasFlushometers), fixtureUnits);
}

/** The most fixture units whose demand on the method's curve is within `flowGpm`. Null under IAPMO. */
export function findMaxFixtureUnits(
  flowGpm: number,
  method: DemandMethod,
  hasFlushometers: boolean,
): number | null {
  if (method === 'iapmo') return null;
  const curve = getCurve(method, hasFlushometers);
  const rowUnits = curve.filter(([, gpm]) => !exceedsLimit(gpm, flowGpm)).map(([units]) => units);
  if (method === 'ipc' || rowUnits.length === 0) return Math.max(0, ...rowUnits);
  return interpolate(
    curve.map(([units, gpm]) => [gpm, units]),
    flowGpm,
  );
}
