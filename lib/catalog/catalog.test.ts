import { readCsvFixture } from '../../test/support/csv';
import { calculateRelativeError } from '../../test/support/tolerance';
import { DEMAND_CURVE } from './demandCurve';
import { FITTING_LENGTHS_FT } from './fittingLengths';
import { FITTINGS } from './fittings';
import { FIXTURE_PRESSURES } from './fixturePressures';
import { FIXTURES } from './fixtures';
import { MATERIAL_IDS, MATERIALS } from './materials';
import { formatJointType, formatPipeTypeName, formatTradeSize } from './pipeNames';
import { findNearestPipeSize, listPipeSizes } from './pipeSizes';
import { PIPE_TYPES } from './pipeTypes';
import { getKinematicViscosity } from './water';

function readColumns(fileName: string, columnNames: string[]): unknown[][] {
  return readCsvFixture<Record<string, unknown>>(fileName).map((row) =>
    columnNames.map((name) => row[name]),
  );
}

function sortRows(rows: unknown[][]): string[] {
  return rows.map((row) => row.join(' | ')).sort();
}

describe('materials', () => {
  it('has the specified C, roughness and default type for all 11', () => {
    const rows = MATERIAL_IDS.map((id) => {
      const { c, roughnessMm, defaultPipeTypeId } = MATERIALS[id];
      return [id, c, roughnessMm, defaultPipeTypeId];
    });
    expect(rows).toEqual([
      ['copper', 140, 0.0015, 'copper-type-l'],
      ['pvc', 150, 0.0015, 'pvc-sch-40'],
      ['cpvc', 150, 0.0015, 'cpvc-cts-sdr-11'],
      ['pex', 150, 0.007, 'pex-sdr-9'],
      ['hdpe', 150, 0.0015, 'hdpe-ips-dr-11'],
      ['galvanized-steel', 120, 0.15, 'galvanized-steel-sch-40'],
      ['commercial-steel', 120, 0.045, 'commercial-steel-sch-40'],
      ['cast-iron', 130, 0.26, null],
      ['wrought-iron', 100, 0.045, 'wrought-iron-standard'],
      ['concrete', 120, 1, null],
      ['asbestos-cement', 140, 0.0015, null],
    ]);
  });
});

describe('pipe sizes', () => {
  it('matches every reference bore and size label', () => {
    const rows = PIPE_TYPES.flatMap(({ id, materialId }) =>
      listPipeSizes(id).map(({ nominalSizeIn, diameterIn }) => [
        materialId,
        id,
        formatTradeSize(nominalSizeIn),
        diameterIn,
      ]),
    );
    const expectedRows = readColumns('pipe_sizes.csv', [
      'material_id',
      'pipe_type_id',
      'nominal_size_label',
      'inside_diameter_in',
    ]);
    expect(sortRows(rows)).toEqual(sortRows(expectedRows));
  });

  it.each(PIPE_TYPES.map(({ id }) => id))('lists %s from the smallest bore', (pipeTypeId) => {
    const boresIn = listPipeSizes(pipeTypeId).map((size) => size.diameterIn);
    expect(boresIn).toEqual([...boresIn].sort((a, b) => a - b));
  });

  it('takes the trade size as the bore without a pipe type', () => {
    expect(listPipeSizes(null).map((size) => size.diameterIn)).toEqual([
      0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4, 6, 8,
    ]);
  });

  it.each([
    [0.25, 0.375],
    [0.85, 1],
    [48, 2.5],
  ])('finds the PEX size nearest to a %d in bore', (diameterIn, expectedSizeIn) => {
    expect(findNearestPipeSize('pex-sdr-9', diameterIn).nominalSizeIn).toBe(expectedSizeIn);
  });
});

describe('names', () => {
  it.each([
    ['copper', 'copper-type-l', 'Type L copper'],
    ['pex', 'pex-sdr-9', 'PEX'],
    ['cast-iron', null, 'cast iron'],
  ] as const)('names %s of type %s', (materialId, pipeTypeId, expectedName) => {
    expect(formatPipeTypeName({ materialId, pipeTypeId })).toBe(expectedName);
  });

  it('calls a socket joint fused only in HDPE', () => {
    expect(formatJointType('hdpe', 'socket')).toBe('Fused');
    expect(formatJointType('pvc', 'socket')).toBe('Socket');
  });
});

describe('reference tables', () => {
  it('matches the fitting ratios', () => {
    expect(
      Object.entries(FITTINGS).map(([id, fitting]) => [id, fitting.lengthDiameterRatio]),
    ).toEqual(readColumns('fittings.csv', ['fitting_id', 'length_diameter_ratio']));
  });

  it('matches the fitting lengths', () => {
    const rows = Object.entries(FITTING_LENGTHS_FT).flatMap(([jointTypeId, fittings]) =>
      Object.entries(fittings).flatMap(([fittingId, lengths]) =>
        Object.entries(lengths).map((entry) => [jointTypeId, fittingId, ...entry]),
      ),
    );
    const expectedRows = readColumns('fitting_equivalent_lengths.csv', [
      'joint_type_id',
      'fitting_id',
      'nominal_size_in',
      'equivalent_length_ft',
    ]);
    expect(sortRows(rows)).toEqual(sortRows(expectedRows));
  });

  it('matches the fixture units', () => {
    const rows = FIXTURES.map(({ occupancy, units }) => [
      occupancy === 'any' ? 'public_or_private' : occupancy,
      units.cold,
      units.hot,
      units.total,
    ]);
    const columnNames = ['occupancy', 'cold_wsfu', 'hot_wsfu', 'total_wsfu'];
    expect(sortRows(rows)).toEqual(sortRows(readColumns('fixture_units.csv', columnNames)));
  });

  it('marks exactly the flushometer valves', () => {
    expect(FIXTURES.filter((fixture) => fixture.hasFlushometerValve)).toEqual(
      FIXTURES.filter((fixture) => fixture.label.includes('flushometer valve')),
    );
  });

  it('matches the demand curve, with the first flushometer value in the rows above it', () => {
    const rows = readColumns('demand_curve.csv', ['wsfu', 'flush_tank_gpm', 'flushometer_gpm']);
    expect(DEMAND_CURVE).toEqual(rows.map((row) => row.map((cell) => cell ?? 15)));
  });

  it('matches the fixture pressures', () => {
    expect(
      FIXTURE_PRESSURES.map(({ label, flowGpm, pressurePsi }) => [label, flowGpm, pressurePsi]),
    ).toEqual(
      readColumns('fixture_pressures.csv', ['fixture', 'flow_rate_gpm', 'flow_pressure_psi']),
    );
  });
});

describe('water viscosity', () => {
  const rows = readCsvFixture<{ temperature_f: number; kinematic_viscosity_m2_per_s: number }>(
    'water_properties.csv',
  );

  it.each(rows.filter((row) => row.temperature_f !== 60))(
    'matches IAPWS at $temperature_f °F',
    (row) => {
      const viscosity = getKinematicViscosity(row.temperature_f);
      expect(calculateRelativeError(viscosity, row.kinematic_viscosity_m2_per_s)).toBeLessThan(
        1e-9,
      );
    },
  );

  it('uses the design value at 60 °F', () => {
    expect(getKinematicViscosity(60)).toBeCloseTo(1.13e-6, 12);
  });

  it('interpolates between rows', () => {
    expect(getKinematicViscosity(105)).toBeCloseTo(6.5259e-7, 12);
  });
});
