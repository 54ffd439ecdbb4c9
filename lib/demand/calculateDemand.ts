import {
  HOSE_BIBB_ID,
  listFixtureParts,
  SUPPLY_KINDS,
  UPC_ADDITIONAL_HOSE_BIBB_UNITS,
  usesSupply,
  type Fixture,
  type SupplyKind,
} from '../catalog/fixtures';
import { exceedsLimit } from '../units/compare';
import { sumBy } from '../units/sumBy';
import { calculateUpcDemandGpm, findIpcRow, MAX_FIXTURE_UNITS } from './demandCurves';
import { findCountedUnits, getIapmoFlowGpm, listCountedFixtures, isListed } from './fixtureValues';
import { calculateIapmoDemandGpm, calculateUseProbability, type IapmoFixture } from './iapmo';
import type { Demand, DemandOptions, DemandProblem, PipeLoad } from './types';

interface LoadEntry {
  fixture: Fixture;
  supplyKind: SupplyKind;
  count: number;
}

const RESIDUE_SCALE = 1e9;

// These functions run for each of up to 500 pipes on every edit, so they use plain loops.

/** The fixtures of `load` that draw water from the pipe, as `method` counts them. */
function listLoadEntries(load: PipeLoad, { method }: DemandOptions): LoadEntry[] {
  const entries: LoadEntry[] = [];
  for (const supplyKind of SUPPLY_KINDS) {
    const counts = load.fixtureCounts[supplyKind];
    for (const fixtureId in counts) {
      const count = counts[fixtureId] ?? 0;
      for (const fixture of listCountedFixtures(fixtureId, method)) {
        if (count > 0 && usesSupply(fixture, supplyKind))
          entries.push({ fixture, supplyKind, count });
      }
    }
  }
  return entries;
}

/** The count of each single fixture that draws water from the pipe, with bathroom groups expanded. */
function countParts(entries: readonly LoadEntry[]): Map<Fixture, number> {
  const counts = new Map<Fixture, number>();
  for (const { fixture, supplyKind, count } of entries) {
    for (const part of listFixtureParts(fixture.id)) {
      if (usesSupply(part, supplyKind)) counts.set(part, (counts.get(part) ?? 0) + count);
    }
  }
  return counts;
}

/** Removes the floating-point residue of a sum, so that 25 × 2.2 is exactly 55. */
function removeResidue(sum: number): number {
  return Math.round(sum * RESIDUE_SCALE) / RESIDUE_SCALE;
}

function sumFixtureUnits(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  options: DemandOptions,
): number {
  let sum = load.typedFixtureUnits;
  let hasHoseBibb = false;
  for (const { fixture, supplyKind, count } of entries) {
    const units = findCountedUnits(fixture, options)?.[supplyKind] ?? 0;
    if (options.method === 'upc' && fixture.id === HOSE_BIBB_ID) {
      sum += count * UPC_ADDITIONAL_HOSE_BIBB_UNITS;
      if (!hasHoseBibb) sum += units - UPC_ADDITIONAL_HOSE_BIBB_UNITS;
      hasHoseBibb = true;
    } else {
      sum += count * units;
    }
  }
  // A typed load below the rounding step must not become no load.
  return removeResidue(sum) || sum;
}

/**
 * Keeps `curveGpm` between the largest fixture's flow and the sum of all flows. Typed fixture units and
 * fixtures of unknown flow remove the upper bound.
 */
function applyBounds(
  curveGpm: number,
  load: PipeLoad,
  parts: [Fixture, number][],
): Pick<Demand, 'flowGpm' | 'bound'> {
  const lowerGpm = Math.max(0, ...parts.map(([{ flowGpm }]) => flowGpm ?? 0));
  if (exceedsLimit(lowerGpm, curveGpm)) return { flowGpm: lowerGpm, bound: 'lower' };
  const upperGpm =
    load.typedFixtureUnits > 0
      ? Infinity
      : sumBy(parts, ([{ flowGpm }, count]) => count * (flowGpm ?? Infinity));
  if (exceedsLimit(curveGpm, upperGpm)) return { flowGpm: removeResidue(upperGpm), bound: 'upper' };
  return { flowGpm: curveGpm, bound: null };
}

function calculateCurveDemand(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  options: DemandOptions,
): Demand {
  const parts = [...countParts(entries)];
  const fixtureUnits = sumFixtureUnits(load, entries, options);
  const hasFlushometers =
    (load.hasTypedFlushometers && load.typedFixtureUnits > 0) ||
    parts.some(([part]) => part.hasFlushometerValve);
  const curveLoad = { fixtureUnits, hasFlushometers };
  const [tableRowUnits, curveGpm] =
    options.method === 'ipc'
      ? (findIpcRow(curveLoad) ?? [null, 0])
      : [null, calculateUpcDemandGpm(curveLoad)];
  return { ...curveLoad, tableRowUnits, ...applyBounds(curveGpm, load, parts) };
}

/** One hose bibb, and every fixture that the study does not list, run continuously. */
function calculateIapmoDemand(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  { fixtureValues }: DemandOptions,
): Demand {
  const fixtures: IapmoFixture[] = [];
  let continuousGpm = 0;
  for (const [{ id, iapmo }, count] of countParts(entries)) {
    const flowGpm = getIapmoFlowGpm(id, fixtureValues) ?? 0;
    if (iapmo) {
      fixtures.push({
        count,
        flowGpm,
        probability: calculateUseProbability(iapmo, load.dwellingCount),
      });
    } else {
      continuousGpm += id === HOSE_BIBB_ID ? flowGpm : count * flowGpm;
    }
  }
  const flowGpm = removeResidue(calculateIapmoDemandGpm(fixtures) + continuousGpm);
  return { flowGpm, fixtureUnits: null, hasFlushometers: false, tableRowUnits: null, bound: null };
}

function findEntryProblem(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  options: DemandOptions,
): DemandProblem | null {
  const { method, fixtureValues } = options;
  const unlisted = entries.find(
    ({ fixture }) => !isListed(fixture, method) && fixtureValues[fixture.id] === undefined,
  );
  if (unlisted) return { cause: 'unlisted-fixture', fixtureId: unlisted.fixture.id };
  if (method === 'iapmo')
    return load.typedFixtureUnits > 0 ? { cause: 'typed-fixture-units' } : null;
  return exceedsLimit(sumFixtureUnits(load, entries, options), MAX_FIXTURE_UNITS[method])
    ? { cause: 'above-table' }
    : null;
}

/** The reason that the method cannot convert `load` to a flow, or null. */
export function findDemandProblem(load: PipeLoad, options: DemandOptions): DemandProblem | null {
  return findEntryProblem(load, listLoadEntries(load, options), options);
}

/**
 * The peak demand of the fixtures that one pipe serves.
 * @throws RangeError where `findDemandProblem` returns a problem.
 */
export function calculateDemand(load: PipeLoad, options: DemandOptions): Demand {
  const entries = listLoadEntries(load, options);
  const problem = findEntryProblem(load, entries, options);
  if (problem)
    throw new RangeError(`load has no ${options.method} demand: ${JSON.stringify(problem)}`);
  return options.method === 'iapmo'
    ? calculateIapmoDemand(load, entries, options)
    : calculateCurveDemand(load, entries, options);
}
