import { listFixtureParts, usesSupply, type Fixture, type SupplyKind } from '../catalog/fixtures';
import type { DemandMethod } from './types';

/** UPC 608.1. */
export const UPC_MIN_PRESSURE_PSI = 15;

/** IPC 603.1 and UPC 610.8. */
export const MIN_SERVICE_SIZE_IN = 0.75;

function listServedFixtures(fixtureIds: readonly string[], side: SupplyKind): Fixture[] {
  const fixtures: Fixture[] = [];
  for (const fixtureId of fixtureIds) fixtures.push(...listFixtureParts(fixtureId));
  return fixtures.filter((fixture) => usesSupply(fixture, side));
}

function findLargest(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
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
  const pressuresPsi = listServedFixtures(fixtureIds, side).map(({ pressurePsi }) => pressurePsi);
  return findLargest([...pressuresPsi, method === 'ipc' ? null : UPC_MIN_PRESSURE_PSI]);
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
  return findLargest(
    listServedFixtures(fixtureIds, side).map(({ ipcUnits, ipcMinimumSizeIn, upcMinimumSizeIn }) => {
      if (method !== 'ipc') return upcMinimumSizeIn ?? ipcMinimumSizeIn;
      return ipcUnits ? ipcMinimumSizeIn : (upcMinimumSizeIn ?? ipcMinimumSizeIn);
    }),
  );
}
