import { listFixtureParts, usesSupply, type Fixture, type SupplyKind } from '../catalog/fixtures';
import type { DemandMethod } from './types';

/** UPC 608.1. */
export const UPC_MIN_PRESSURE_PSI = 15;

/** IPC 603.1 and UPC 610.8. */
export const MIN_SERVICE_SIZE_IN = 0.75;

/** The largest known value among the fixtures on `side`, with bathroom groups expanded. */
function findLargest(
  fixtureIds: readonly string[],
  side: SupplyKind,
  getValue: (fixture: Fixture) => number | null,
): number | null {
  let largest: number | null = null;
  for (const fixtureId of fixtureIds) {
    for (const fixture of listFixtureParts(fixtureId)) {
      const value = usesSupply(fixture, side) ? getValue(fixture) : null;
      if (value !== null && (largest === null || value > largest)) largest = value;
    }
  }
  return largest;
}

/**
 * The highest IPC Table 604.3 pressure among the fixtures on `side`, and under UPC and IAPMO at least
 * `UPC_MIN_PRESSURE_PSI`. Null where neither gives one.
 */
export function getRequiredPressurePsi(
  fixtureIds: readonly string[],
  side: SupplyKind,
  method: DemandMethod,
): number | null {
  const pressurePsi = findLargest(fixtureIds, side, (fixture) => fixture.pressurePsi);
  return method === 'ipc' ? pressurePsi : Math.max(pressurePsi ?? 0, UPC_MIN_PRESSURE_PSI);
}

/**
 * The largest minimum supply size among the fixtures on `side`: IPC Table 604.5, or UPC Table 610.3
 * under UPC and IAPMO. A fixture that the method does not list takes the other code's minimum, so
 * that a flushometer valve is never left without one.
 */
export function getMinimumSizeIn(
  fixtureIds: readonly string[],
  side: SupplyKind,
  method: DemandMethod,
): number | null {
  return findLargest(fixtureIds, side, ({ ipcUnits, ipcMinimumSizeIn, upcMinimumSizeIn }) =>
    method === 'ipc' && ipcUnits ? ipcMinimumSizeIn : (upcMinimumSizeIn ?? ipcMinimumSizeIn),
  );
}
