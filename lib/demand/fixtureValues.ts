import {
  getFixture,
  HOSE_BIBB_ID,
  listFixtureParts,
  usesSupply,
  type Fixture,
  type FixtureUnits,
  type SupplyKind,
} from '../catalog/fixtures';
import type { DemandMethod, DemandOptions } from './types';

/** The share of a fixture's total units on each side, where it has both. */
const SIDE_SHARE = 0.75;

/** The fixtures that `method` counts: only the IPC has units for a bathroom group as a whole. */
export function listCountedFixtures(fixtureId: string, method: DemandMethod): readonly Fixture[] {
  return method === 'ipc' ? [getFixture(fixtureId)] : listFixtureParts(fixtureId);
}

function listDistinctFixtures(fixtureIds: readonly string[], method: DemandMethod): Fixture[] {
  return [...new Set(fixtureIds.flatMap((id) => listCountedFixtures(id, method)))];
}

function findListedFlowGpm(fixture: Fixture): number | null {
  return fixture.id === HOSE_BIBB_ID ? fixture.flowGpm : (fixture.iapmo?.flowGpm ?? null);
}

function findListedUnits(fixture: Fixture, method: DemandMethod): FixtureUnits | null {
  return method === 'ipc' ? fixture.ipcUnits : fixture.upcUnits;
}

/** Whether `method` has a value for `fixture`, one of `listCountedFixtures`. */
export function isListed(fixture: Fixture, method: DemandMethod): boolean {
  return (
    (method === 'iapmo' ? findListedFlowGpm(fixture) : findListedUnits(fixture, method)) !== null
  );
}

/** The keys that `DemandOptions.fixtureValues` must have. A bathroom group gives its unlisted part. */
export function listUnlistedFixtureIds(
  fixtureIds: readonly string[],
  method: DemandMethod,
): string[] {
  return listDistinctFixtures(fixtureIds, method)
    .filter((fixture) => !isListed(fixture, method))
    .map(({ id }) => id);
}

export function isFixtureListed(fixtureId: string, method: DemandMethod): boolean {
  return listUnlistedFixtureIds([fixtureId], method).length === 0;
}

/** The fixtures whose flow the user may lower under IAPMO, each with the study's flow. */
export function listAdjustableFixtures(
  fixtureIds: readonly string[],
): { fixtureId: string; maxFlowGpm: number }[] {
  return listDistinctFixtures(fixtureIds, 'iapmo').flatMap(({ id, iapmo }) =>
    iapmo ? [{ fixtureId: id, maxFlowGpm: iapmo.flowGpm }] : [],
  );
}

function splitTotalUnits(fixture: Fixture, total: number): FixtureUnits {
  const sideUnits = fixture.connection === 'both' ? SIDE_SHARE * total : total;
  const getUnits = (side: SupplyKind): number => (usesSupply(fixture, side) ? sideUnits : 0);
  return { cold: getUnits('cold'), hot: getUnits('hot'), total };
}

/** The units of `fixture`, one of `listCountedFixtures`: the method's, else the user's, else null. */
export function findCountedUnits(
  fixture: Fixture,
  { method, fixtureValues }: DemandOptions,
): FixtureUnits | null {
  const typedUnits = fixtureValues[fixture.id];
  return (
    findListedUnits(fixture, method) ??
    (typedUnits === undefined ? null : splitTotalUnits(fixture, typedUnits))
  );
}

/** The method's units, else the user's. Null under IAPMO and for an unlisted fixture without a value. */
export function getFixtureUnits(
  fixtureId: string,
  { method, fixtureValues }: DemandOptions,
): FixtureUnits | null {
  if (method === 'iapmo') return null;
  const sum = { cold: 0, hot: 0, total: 0 };
  for (const fixture of listCountedFixtures(fixtureId, method)) {
    const units = findCountedUnits(fixture, { method, fixtureValues });
    if (!units) return null;
    sum.cold += units.cold;
    sum.hot += units.hot;
    sum.total += units.total;
  }
  return sum;
}

/**
 * The user's flow under IAPMO, else the study's; for a bathroom group, the sum of its parts. Null for
 * an unlisted fixture without a value.
 */
export function getIapmoFlowGpm(
  fixtureId: string,
  fixtureValues: DemandOptions['fixtureValues'],
): number | null {
  let sumGpm = 0;
  for (const fixture of listFixtureParts(fixtureId)) {
    const flowGpm = fixtureValues[fixture.id] ?? findListedFlowGpm(fixture);
    if (flowGpm === null) return null;
    sumGpm += flowGpm;
  }
  return sumGpm;
}
