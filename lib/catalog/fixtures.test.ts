import { readCsvColumns } from '../../test/support/csv';
import {
  IAPMO_IDS,
  IPC_UNIT_IDS,
  PRESSURE_ROW_PATTERNS,
  SIZE_ROW_PATTERNS,
  UPC_IDS,
  type IdsByRow,
} from '../../test/support/fixtureRowIds';
import {
  FIXTURES,
  formatFixtureName,
  getFixture,
  UPC_ADDITIONAL_HOSE_BIBB_UNITS,
  usesSupply,
  type Fixture,
  type FixtureUnits,
} from './fixtures';

const UNIT_COLUMNS = ['cold_wsfu', 'hot_wsfu', 'total_wsfu'];

function formatLines(entries: unknown[][]): string[] {
  return [...new Set(entries.map((entry) => entry.join(' | ')))].sort();
}

function listCatalogLines(getValues: (fixture: Fixture) => unknown[] | null): string[] {
  return formatLines(
    FIXTURES.flatMap((fixture) => {
      const values = getValues(fixture);
      return values ? [[fixture.id, ...values]] : [];
    }),
  );
}

function readEntriesByIds(
  fileName: string,
  columnNames: string[],
  idsByRow: IdsByRow,
): unknown[][] {
  const rows = readCsvColumns(fileName, columnNames);
  expect(rows).toHaveLength(idsByRow.length);
  return rows.flatMap((row, index) =>
    (idsByRow[index]?.match(/\S+/g) ?? []).map((id) => [id, ...row]),
  );
}

function readEntriesByPatterns(
  fileName: string,
  columnNames: string[],
  patterns: Record<string, RegExp>,
): unknown[][] {
  return readCsvColumns(fileName, ['fixture', ...columnNames]).flatMap(([name, ...values]) =>
    FIXTURES.filter(({ id }) => patterns[String(name)]?.test(id)).map(({ id }) => [id, ...values]),
  );
}

function listUnits(units: FixtureUnits | null): number[] | null {
  return units && [units.cold, units.hot, units.total];
}

describe('FIXTURES', () => {
  it('has the units of IPC Table E103.3(2), and 2.5 for a hose bibb', () => {
    expect(listCatalogLines(({ ipcUnits }) => listUnits(ipcUnits))).toEqual(
      formatLines([
        ...readEntriesByIds('fixture_units.csv', UNIT_COLUMNS, IPC_UNIT_IDS),
        ['hose-bibb', 2.5, 0, 2.5],
      ]),
    );
  });

  it('has the units and minimum sizes of UPC Table 610.3', () => {
    expect(
      listCatalogLines(
        ({ upcUnits, upcMinimumSizeIn }) =>
          upcUnits && [upcMinimumSizeIn, upcUnits.cold, upcUnits.hot, upcUnits.total],
      ),
    ).toEqual(
      formatLines(
        readEntriesByIds(
          'upc_fixture_units.csv',
          ['minimum_branch_size_in', ...UNIT_COLUMNS],
          UPC_IDS,
        ),
      ),
    );
  });

  it('has the UPC units of an additional hose bibb', () => {
    expect(readCsvColumns('upc_fixture_units.csv', ['fixture_id', 'total_wsfu'])).toContainEqual([
      'hose-bibb-additional',
      UPC_ADDITIONAL_HOSE_BIBB_UNITS,
    ]);
  });

  it('has the probabilities and flows of the IAPMO study', () => {
    const columnNames = [
      'probability_of_use',
      'maximum_flow_gpm',
      'multi_family_coefficient',
      'multi_family_exponent',
    ];
    expect(
      listCatalogLines(
        ({ iapmo }) =>
          iapmo && [
            iapmo.probability,
            iapmo.flowGpm,
            iapmo.multiFamilyCoefficient,
            iapmo.multiFamilyExponent,
          ],
      ),
    ).toEqual(formatLines(readEntriesByIds('iapmo_fixtures.csv', columnNames, IAPMO_IDS)));
  });

  it('has the flows and pressures of IPC Table 604.3, and 3.5 gpm for a washing machine', () => {
    const washerEntries = ['8-lb-private', '8-lb-public', '15-lb-public'].map((suffix) => [
      `washing-machine-${suffix}`,
      3.5,
      8,
    ]);
    expect(
      listCatalogLines(({ flowGpm, pressurePsi }) =>
        flowGpm === null ? null : [flowGpm, pressurePsi],
      ),
    ).toEqual(
      formatLines([
        ...readEntriesByPatterns(
          'fixture_pressures.csv',
          ['flow_rate_gpm', 'flow_pressure_psi'],
          PRESSURE_ROW_PATTERNS,
        ),
        ...washerEntries,
      ]),
    );
  });

  it('has the minimum sizes of IPC Table 604.5', () => {
    expect(
      listCatalogLines(({ ipcMinimumSizeIn }) =>
        ipcMinimumSizeIn === null ? null : [ipcMinimumSizeIn],
      ),
    ).toEqual(
      formatLines(
        readEntriesByPatterns(
          'ipc_fixture_supply_sizes.csv',
          ['minimum_size_in'],
          SIZE_ROW_PATTERNS,
        ),
      ),
    );
  });

  it('connects each fixture to the sides on which it has units', () => {
    const mismatches = FIXTURES.filter((fixture) =>
      [fixture.ipcUnits, fixture.upcUnits].some(
        (units) =>
          units &&
          (['cold', 'hot'] as const).some((side) => units[side] > 0 !== usesSupply(fixture, side)),
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it('marks exactly the flushometer valves', () => {
    expect(FIXTURES.filter((fixture) => fixture.hasFlushometerValve)).toEqual(
      FIXTURES.filter((fixture) => fixture.label.includes('flushometer valve')),
    );
  });

  it('gives each fixture a distinct name', () => {
    expect(new Set(FIXTURES.map(formatFixtureName)).size).toBe(FIXTURES.length);
  });
});

it('throws for an unknown fixture id', () => {
  expect(() => getFixture('spa')).toThrow(RangeError);
});
