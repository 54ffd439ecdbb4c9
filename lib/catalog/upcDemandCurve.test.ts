import { readCsvColumns } from '../../test/support/csv';
import { UPC_FLUSH_TANK_CURVE, UPC_FLUSHOMETER_CURVE } from './upcDemandCurve';

it('matches the UPC demand curves', () => {
  expect([
    ...UPC_FLUSH_TANK_CURVE.map((point) => ['flush_tank', ...point]),
    ...UPC_FLUSHOMETER_CURVE.map((point) => ['flushometer', ...point]),
  ]).toEqual(readCsvColumns('upc_demand_curve.csv', ['system_type', 'wsfu', 'demand_gpm']));
});
