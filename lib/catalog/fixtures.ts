import { findFixturePressure } from './fixturePressures';
import {
  COMMON_FIXTURE_ROWS,
  OTHER_FIXTURE_ROWS,
  type FixtureRow,
  type Occupancy,
  type UnitsRow,
} from './fixtureRows';

export type { Occupancy };

export const SUPPLY_KINDS = ['cold', 'hot', 'total'] as const;
export type SupplyKind = (typeof SUPPLY_KINDS)[number];

/** Water supply fixture units. The total is not the sum of cold and hot. */
export type FixtureUnits = Record<SupplyKind, number>;

export interface IapmoUse {
  /** Probability that the fixture is running in the peak hour of one dwelling. */
  probability: number;
  flowGpm: number;
  multiFamilyCoefficient: number;
  multiFamilyExponent: number;
}

/**
 * A value is null where its table does not list the fixture; `FixtureRow` names the tables. A bathroom
 * group has only `ipcUnits` of its own, and takes every other value from its parts.
 */
export interface Fixture {
  id: string;
  label: string;
  occupancy: Occupancy;
  isCommon: boolean;
  connection: FixtureRow['connection'];
  hasFlushometerValve: boolean;
  partIds: readonly string[];
  ipcUnits: FixtureUnits | null;
  upcUnits: FixtureUnits | null;
  iapmo: IapmoUse | null;
  flowGpm: number | null;
  pressurePsi: number | null;
  ipcMinimumSizeIn: number | null;
  upcMinimumSizeIn: number | null;
}

export const HOSE_BIBB_ID = 'hose-bibb';

/** UPC Table 610.3: each hose bibb after the first. */
export const UPC_ADDITIONAL_HOSE_BIBB_UNITS = 1;

function createUnits(row: UnitsRow | undefined): FixtureUnits | null {
  return row ? { cold: row[0], hot: row[1], total: row[2] } : null;
}

function createIapmoUse(row: FixtureRow['iapmo']): IapmoUse | null {
  if (!row) return null;
  const [probability, flowGpm, multiFamilyCoefficient, multiFamilyExponent] = row;
  return { probability, flowGpm, multiFamilyCoefficient, multiFamilyExponent };
}

function createFixture(row: FixtureRow, isCommon: boolean): Fixture {
  const pressureRow = findFixturePressure(row.pressureRowId ?? null);
  const { id, label, occupancy, connection, flowGpm = pressureRow?.flowGpm ?? null } = row;
  return {
    id,
    label,
    occupancy,
    isCommon,
    connection,
    hasFlushometerValve: row.hasFlushometerValve ?? false,
    partIds: row.partIds ?? [],
    ipcUnits: createUnits(row.ipc),
    upcUnits: createUnits(row.upc),
    iapmo: createIapmoUse(row.iapmo),
    flowGpm,
    pressurePsi: pressureRow?.pressurePsi ?? null,
    ipcMinimumSizeIn: row.ipcSizeIn ?? null,
    upcMinimumSizeIn: row.upcSizeIn ?? null,
  };
}

/** The common fixtures come first. */
export const FIXTURES: readonly Fixture[] = [
  ...COMMON_FIXTURE_ROWS.map((row) => createFixture(row, true)),
  ...OTHER_FIXTURE_ROWS.map((row) => createFixture(row, false)),
];

const FIXTURES_BY_ID = new Map(FIXTURES.map((fixture) => [fixture.id, fixture]));

export function findFixture(fixtureId: string): Fixture | undefined {
  return FIXTURES_BY_ID.get(fixtureId);
}

/** @throws RangeError for an unknown `fixtureId`, so that no fixture is silently left out. */
export function getFixture(fixtureId: string): Fixture {
  const fixture = findFixture(fixtureId);
  if (!fixture) throw new RangeError(`fixtureId ${fixtureId} is not in the catalog`);
  return fixture;
}

const PARTS_BY_ID = new Map(
  FIXTURES.map((fixture) => [
    fixture.id,
    fixture.partIds.length > 0 ? fixture.partIds.map(getFixture) : [fixture],
  ]),
);

/** The fixtures of a bathroom group, or the fixture itself. */
export function listFixtureParts(fixtureId: string): readonly Fixture[] {
  return PARTS_BY_ID.get(fixtureId) ?? [getFixture(fixtureId)];
}

/** Whether the fixture draws water from a pipe that supplies `supplyKind`. */
export function usesSupply({ connection }: Fixture, supplyKind: SupplyKind): boolean {
  return supplyKind === 'total' || connection === 'both' || connection === supplyKind;
}

/** The label, with the occupancy where it is public or assembly. */
export function formatFixtureName({ label, occupancy }: Fixture): string {
  return occupancy === 'public' || occupancy === 'assembly' ? `${label}, ${occupancy}` : label;
}
