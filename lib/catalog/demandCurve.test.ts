import { readCsvColumns } from '../../test/support/csv';
import { DEMAND_CURVE } from './demandCurve';

it('matches the IPC demand curve, with the first flushometer value in the rows above it', () => {
  const rows = readCsvColumns('demand_curve.csv', ['wsfu', 'flush_tank_gpm', 'flushometer_gpm']);
  expect(DEMAND_CURVE).toEqual(rows.map((row) => row.map((cell) => cell ?? 15)));
});
