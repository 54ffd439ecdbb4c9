import { readCsvColumns } from '../../test/support/csv';
import { DEMAND_CURVE } from './demandCurve';
import { FITTING_LENGTHS_FT } from './fittingLengths';
import { FITTINGS } from './fittings';
import { FIXTURE_PRESSURES } from './fixturePressures';
import { METERS } from './meters';
import { PIPE_TYPES } from './pipeTypes';
import { UPC_FLUSH_TANK_CURVE, UPC_FLUSHOMETER_CURVE } from './upcDemandCurve';
import { UPC_TABLE_LENGTHS_FT, UPC_TABLE_RANGES } from './upcSizingTable';

function sortRows(rows: unknown[][]): string[] {
  return rows.map((row) => row.join(' | ')).sort();
}

it('matches every inch pipe size', () => {
  const rows = PIPE_TYPES.filter(({ unitSystem }) => unitSystem === 'us').flatMap((type) =>
    type.sizes.map((size) => [
      type.materialId,
      type.id,
      size.id,
      size.nominalSizeIn,
      size.diameterIn,
    ]),
  );
  const columnNames = [
    'material_id',
    'pipe_type_id',
    'nominal_size_label',
    'nominal_size_in',
    'inside_diameter_in',
  ];
  expect(sortRows(rows)).toEqual(sortRows(readCsvColumns('pipe_sizes.csv', columnNames)));
});

it('matches every metric pipe size, with multilayer as a PEX type', () => {
  const rows = PIPE_TYPES.filter(({ unitSystem }) => unitSystem === 'si').flatMap((type) =>
    type.sizes.map(({ label, diameterIn }) => [
      type.materialId,
      type.id,
      type.label,
      type.standard,
      label,
      Number((diameterIn * 25.4).toFixed(6)),
    ]),
  );
  const columnNames = [
    'material_id',
    'pipe_type_id',
    'pipe_type_label',
    'standard',
    'nominal_size_label',
    'inside_diameter_mm',
  ];
  const expectedRows = readCsvColumns('metric_pipe_sizes.csv', columnNames).map(
    ([materialId, id, label, standard, size, diameterMm]) => [
      materialId === 'multilayer' ? 'pex' : materialId,
      id,
      label,
      standard,
      typeof size === 'number' ? `${size} mm` : size,
      diameterMm,
    ],
  );
  expect(rows).toEqual(expectedRows);
});

it('matches the fitting ratios', () => {
  expect(
    Object.entries(FITTINGS).map(([id, fitting]) => [id, fitting.lengthDiameterRatio]),
  ).toEqual(readCsvColumns('fittings.csv', ['fitting_id', 'length_diameter_ratio']));
});

it('matches the fitting lengths', () => {
  const rows = Object.entries(FITTING_LENGTHS_FT).flatMap(([jointTypeId, fittings]) =>
    Object.entries(fittings).flatMap(([fittingId, lengths]) =>
      Object.entries(lengths).map((entry) => [jointTypeId, fittingId, ...entry]),
    ),
  );
  const expectedRows = [
    'fitting_equivalent_lengths.csv',
    'pex_expansion_equivalent_lengths.csv',
  ].flatMap((fileName) =>
    readCsvColumns(fileName, [
      'joint_type_id',
      'fitting_id',
      'nominal_size_in',
      'equivalent_length_ft',
    ]),
  );
  expect(sortRows(rows)).toEqual(sortRows(expectedRows));
});

it('matches the IPC demand curve, with the first flushometer value in the rows above it', () => {
  const rows = readCsvColumns('demand_curve.csv', ['wsfu', 'flush_tank_gpm', 'flushometer_gpm']);
  expect(DEMAND_CURVE).toEqual(rows.map((row) => row.map((cell) => cell ?? 15)));
});

it('matches the UPC demand curves', () => {
  expect([
    ...UPC_FLUSH_TANK_CURVE.map((point) => ['flush_tank', ...point]),
    ...UPC_FLUSHOMETER_CURVE.map((point) => ['flushometer', ...point]),
  ]).toEqual(readCsvColumns('upc_demand_curve.csv', ['system_type', 'wsfu', 'demand_gpm']));
});

it('matches UPC Table 610.4 in its printed order', () => {
  const cells = UPC_TABLE_RANGES.flatMap(({ minPsi, maxPsi, rows }) =>
    rows.flatMap(({ meterSizeIn, pipeSizeIn, maxFixtureUnits }, rowIndex) =>
      maxFixtureUnits.map((units, index) => [
        minPsi,
        maxPsi,
        rowIndex + 1,
        meterSizeIn,
        pipeSizeIn,
        UPC_TABLE_LENGTHS_FT[index],
        units,
      ]),
    ),
  );
  expect(cells).toEqual(
    readCsvColumns('upc_meter_pipe_sizes.csv', [
      'minimum_pressure_psi',
      'maximum_pressure_psi',
      'row_index',
      'meter_size_in',
      'pipe_size_in',
      'maximum_length_ft',
      'maximum_wsfu',
    ]),
  );
});

it('matches the fixture pressures', () => {
  expect(
    FIXTURE_PRESSURES.map(({ label, flowGpm, pressurePsi }) => [label, flowGpm, pressurePsi]),
  ).toEqual(
    readCsvColumns('fixture_pressures.csv', ['fixture', 'flow_rate_gpm', 'flow_pressure_psi']),
  );
});

it('matches the meters', () => {
  expect(METERS.map((meter) => [meter.sizeIn, meter.maxFlowGpm, meter.lossAtMaxFlowPsi])).toEqual(
    readCsvColumns('meters.csv', ['meter_size_in', 'maximum_flow_gpm', 'loss_at_maximum_flow_psi']),
  );
});
