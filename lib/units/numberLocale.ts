export type DecimalSeparator = '.' | ',';

export interface NumberLocale {
  decimalSeparator: DecimalSeparator;
  groupSeparator: string;
}

export const US_NUMBER_LOCALE: NumberLocale = { decimalSeparator: '.', groupSeparator: ',' };

/** Reduces a phone's separators to a pair that `parseNumber` reads and the app's font draws. */
export function createNumberLocale(
  decimalSeparator: string | null,
  groupSeparator: string | null = null,
): NumberLocale {
  const locale: NumberLocale =
    decimalSeparator === ',' ? { decimalSeparator, groupSeparator: '.' } : US_NUMBER_LOCALE;
  if (/^\s$/.test(groupSeparator ?? '')) return { ...locale, groupSeparator: '\u00a0' };
  if (/^['’]$/.test(groupSeparator ?? '')) return { ...locale, groupSeparator: '’' };
  return locale;
}
