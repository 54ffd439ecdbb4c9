import { getLocales } from 'expo-localization';

import type { DecimalSeparator } from '../units/parseNumber';

export function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
