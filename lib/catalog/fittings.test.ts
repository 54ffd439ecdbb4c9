import { readCsvColumns } from '../../test/support/csv';
import { FITTINGS } from './fittings';

it('matches the fitting ratios', () => {
  expect(
    Object.entries(FITTINGS).map(([id, fitting]) => [id, fitting.lengthDiameterRatio]),
  ).toEqual(readCsvColumns('fittings.csv', ['fitting_id', 'length_diameter_ratio']));
});
