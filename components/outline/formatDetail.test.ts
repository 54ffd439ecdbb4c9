import { createAmount, createDisplayFormat } from '../../lib/units/amount';
import { US_NUMBER_LOCALE } from '../../lib/units/numberLocale';
import { phrase } from '../../lib/units/phrase';
import { formatDetail } from './formatDetail';

const DETAIL = phrase`${createAmount('length', 100, 'ft')} and ${createAmount('length', 10, 'm')}`;

it.each([
  ['us', '100 ft and 3.048 m'],
  ['si', '30.48 m and 3.048 m'],
] as const)('formats typed lengths in %s as %s', (unitSystem, expected) => {
  expect(formatDetail(DETAIL, createDisplayFormat(unitSystem, US_NUMBER_LOCALE))).toBe(expected);
});
