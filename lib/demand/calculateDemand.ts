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
import { calculateUpcDemandGpm, findIpcRow, MAX_FIXTURE_UNITS } from './demandCurves';
import { findCountedUnits, getIapmoFlowGpm, listCountedFixtures, isListed } from './fixtureValues';
import { calculateIapmoDemandGpm, calculateUseProbability, type IapmoFixture } from './iapmo';
import type { Demand, DemandOptions, DemandProblem, PipeLoad } from './types';

interface LoadEntry {
  fixture: Fixture;
  supplyKind: SupplyKind;
  count: number;
}

interface PartSummary {
  hasFlushometers: boolean;
  /** The bounds of a curve's demand: the largest fixture's flow, and the sum of all flows. */
  lowerGpm: number;
  upperGpm: number;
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

/** Visits each single fixture that draws water from the pipe, with bathroom groups expanded. */
function visitParts(
  entries: readonly LoadEntry[],
  visit: (part: Fixture, count: number) => void,
): void {
  for (const { fixture, supplyKind, count } of entries) {
    for (const part of listFixtureParts(fixture.id)) {
      if (usesSupply(part, supplyKind)) visit(part, count);
    }
  }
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

/** Typed fixture units and fixtures of unknown flow remove the upper bound. */
function summarizeParts(load: PipeLoad, entries: readonly LoadEntry[]): PartSummary {
  const hasTypedUnits = load.typedFixtureUnits > 0;
  const summary = {
    hasFlushometers: hasTypedUnits && load.hasTypedFlushometers,
    lowerGpm: 0,
    upperGpm: hasTypedUnits ? Infinity : 0,
  };
  visitParts(entries, ({ flowGpm, hasFlushometerValve }, count) => {
    summary.hasFlushometers ||= hasFlushometerValve;
    summary.lowerGpm = Math.max(summary.lowerGpm, flowGpm ?? 0);
    summary.upperGpm += count * (flowGpm ?? Infinity);
  });
  return summary;
}

function applyBounds(
  curveGpm: number,
  { lowerGpm, upperGpm }: PartSummary,
): Pick<Demand, 'flowGpm' | 'bound'> {
  if (exceedsLimit(lowerGpm, curveGpm)) return { flowGpm: lowerGpm, bound: 'lower' };
  if (exceedsLimit(curveGpm, upperGpm)) return { flowGpm: removeResidue(upperGpm), bound: 'upper' };
  return { flowGpm: curveGpm, bound: null };
}

function calculateCurveDemand(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  options: DemandOptions,
): Demand {
  const summary = summarizeParts(load, entries);
  const { hasFlushometers } = summary;
  const fixtureUnits = sumFixtureUnits(load, entries, options);
  const curveLoad = { fixtureUnits, hasFlushometers };
  const isIpc = options.method === 'ipc';
  const row = isIpc ? findIpcRow(curveLoad) : undefined;
  const curveGpm = isIpc ? (row?.[1] ?? 0) : calculateUpcDemandGpm(curveLoad);
  const { flowGpm, bound } = applyBounds(curveGpm, summary);
  return { fixtureUnits, hasFlushometers, tableRowUnits: row?.[0] ?? null, flowGpm, bound };
}

/** One hose bibb, and every fixture that the study does not list, run continuously. */
function calculateIapmoDemand(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  { fixtureValues }: DemandOptions,
): Demand {
  const counts = new Map<Fixture, number>();
  visitParts(entries, (part, count) => counts.set(part, (counts.get(part) ?? 0) + count));
  const fixtures: IapmoFixture[] = [];
  let continuousGpm = 0;
  counts.forEach((count, { id, iapmo }) => {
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
  });
  const flowGpm = removeResidue(calculateIapmoDemandGpm(fixtures) + continuousGpm);
  return { flowGpm, fixtureUnits: null, hasFlushometers: false, tableRowUnits: null, bound: null };
}

function findEntryProblem(
  load: PipeLoad,
  entries: readonly LoadEntry[],
  { method, fixtureValues }: DemandOptions,
): DemandProblem | null {
  const unlisted = entries.find(
    ({ fixture }) => !isListed(fixture, method) && fixtureValues[fixture.id] === undefined,
  );
  if (unlisted) return { cause: 'unlisted-fixture', fixtureId: unlisted.fixture.id };
  return method === 'iapmo' && load.typedFixtureUnits > 0 ? { cause: 'typed-fixture-units' } : null;
}

/** The reason that the method cannot convert `load` to a flow, or null. */
export function findDemandProblem(load: PipeLoad, options: DemandOptions): DemandProblem | null {
  const entries = listLoadEntries(load, options);
  const problem = findEntryProblem(load, entries, options);
  if (problem || options.method === 'iapmo') return problem;
  return exceedsLimit(sumFixtureUnits(load, entries, options), MAX_FIXTURE_UNITS[options.method])
    ? { cause: 'above-table' }
    : null;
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
