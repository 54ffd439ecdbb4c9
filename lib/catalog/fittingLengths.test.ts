import { readCsvColumns, sortRows } from '../../test/support/csv';
import { findTableLengthFt, FITTING_LENGTHS_FT } from './fittingLengths';

it('gives an expansion elbow the length from Uponor’s table', () => {
  expect(findTableLengthFt('plastic-expansion', 'elbow-90', 0.75)).toBe(10.8);
});

it('gives an unlisted expansion fitting the length of Viega’s plastic insert', () => {
  expect(findTableLengthFt('plastic-expansion', 'elbow-45', 0.75)).toBe(18.9);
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
