import { DEMAND_CURVE } from '../catalog/demandCurve';
import { FIXTURES, type SupplyKind } from '../catalog/fixtures';
import { exceedsLimit } from '../units/compare';

/** The last row of IPC Table E103.3(3). */
export const MAX_FIXTURE_UNITS = 5000;

export interface FixtureLoad {
  /** Count by fixture id. */
  fixtureCounts: Record<string, number>;
  supplyKind: SupplyKind;
  /** Fixture units typed in addition to the counted fixtures. */
  extraFixtureUnits: number;
  hasExtraFlushometers: boolean;
  /** Hose bibbs, irrigation and other flows that run without pause. */
  continuousFlowGpm: number;
}

export interface FixtureDemand extends FixtureLoad {
  fixtureUnits: number;
  hasFlushometers: boolean;
  /** Peak demand, with the continuous flow. */
  demandGpm: number;
}

/**
 * Peak demand from the next higher row of IPC Table E103.3(3), as in the code's worked example.
 * @throws RangeError above `MAX_FIXTURE_UNITS`.
 */
export function calculateDemandGpm({
  fixtureUnits,
  hasFlushometers,
}: Pick<FixtureDemand, 'fixtureUnits' | 'hasFlushometers'>): number {
  if (fixtureUnits === 0) return 0;
  const row = DEMAND_CURVE.find(([rowUnits]) => !exceedsLimit(fixtureUnits, rowUnits));
  if (!row || !(fixtureUnits > 0)) {
    throw new RangeError(`fixtureUnits ${fixtureUnits} is outside 0 to ${MAX_FIXTURE_UNITS}`);
  }
  const [, flushTankGpm, flushometerGpm] = row;
  return hasFlushometers ? flushometerGpm : flushTankGpm;
}

export function sumFixtureUnits({
  fixtureCounts,
  supplyKind,
  extraFixtureUnits,
}: FixtureLoad): number {
  const total = FIXTURES.reduce(
    (sum, { id, units }) => sum + (fixtureCounts[id] ?? 0) * units[supplyKind],
    extraFixtureUnits,
  );
  return Number(total.toPrecision(12));
}

/** Flushometer valves draw only cold water, so hot piping always uses the flush tank column. */
function usesFlushometerColumn(load: FixtureLoad): boolean {
  if (load.supplyKind === 'hot') return false;
  return (
    (load.hasExtraFlushometers && load.extraFixtureUnits > 0) ||
    FIXTURES.some(({ id, hasFlushometerValve }) => hasFlushometerValve && load.fixtureCounts[id])
  );
}

export function calculateFixtureDemand(load: FixtureLoad): FixtureDemand {
  const fixtureUnits = sumFixtureUnits(load);
  const hasFlushometers = usesFlushometerColumn(load);
  const demandGpm = calculateDemandGpm({ fixtureUnits, hasFlushometers }) + load.continuousFlowGpm;
  return { ...load, fixtureUnits, hasFlushometers, demandGpm };
}
