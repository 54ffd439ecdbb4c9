import { findTableLengthFt } from './fittingLengths';

it('gives an expansion elbow the length from Uponor’s table', () => {
  expect(findTableLengthFt('plastic-expansion', 'elbow-90', 0.75)).toBe(10.8);
});

it('gives an unlisted expansion fitting the length of Viega’s plastic insert', () => {
  expect(findTableLengthFt('plastic-expansion', 'elbow-45', 0.75)).toBe(18.9);
});
