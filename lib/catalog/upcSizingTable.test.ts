import { readCsvColumns } from '../../test/support/csv';
import { UPC_TABLE_LENGTHS_FT, UPC_TABLE_RANGES } from './upcSizingTable';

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
