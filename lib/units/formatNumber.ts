import type { DecimalSeparator, NumberLocale } from './numberLocale';

const MINUS_SIGN = '−';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** From this magnitude, above every field's range, a number is written with a power of ten. */
const SCIENTIFIC_THRESHOLD = 1e9;
const MAX_FIELD_DECIMALS = 20;

function formatScientific(magnitude: number): string {
  const [mantissa, exponent = ''] = magnitude.toExponential(2).split('e+');
  return `${mantissa}×10${exponent.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))}`;
}

function trimZeros(fixed: string): string {
  return fixed.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '');
}

/** Without grouping, and with a decimal point. */
function formatPlain(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value);
  const sign = value < 0 ? MINUS_SIGN : '';
  if (magnitude >= SCIENTIFIC_THRESHOLD) return sign + formatScientific(magnitude);

  const fixed = magnitude.toFixed(decimalCount);
  if (value !== 0 && Number(fixed) === 0) {
    return `${value < 0 ? '>' : '<'} ${sign}${(10 ** -decimalCount).toFixed(decimalCount)}`;
  }
  return sign + fixed;
}

function applyLocale(plain: string, { decimalSeparator, groupSeparator }: NumberLocale): string {
  const [whole = '', fraction] = plain.split('.');
  const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator) : whole;
  return fraction === undefined ? grouped : grouped + decimalSeparator + fraction;
}

/** A fixed number of decimals. A non-zero value that would round to zero shows as "< 0.01". */
export function formatFixed(value: number, decimalCount: number, locale: NumberLocale): string {
  return applyLocale(formatPlain(value, decimalCount), locale);
}

/** As `formatFixed`, without trailing zeros: for inputs and limits. */
export function formatTrimmed(
  value: number,
  maxDecimalCount: number,
  locale: NumberLocale,
): string {
  return applyLocale(trimZeros(formatPlain(value, maxDecimalCount)), locale);
}

/** Text for a form field, which `parseNumber` reads back as `value`. */
export function formatFieldText(
  value: number,
  decimalSeparator: DecimalSeparator,
  maxDecimalCount = MAX_FIELD_DECIMALS,
): string {
  const rounded = Number(value.toFixed(maxDecimalCount));
  // String() gives the shortest exact form, but uses an exponent below 1e-6.
  const text =
    Math.abs(rounded) < 1e-6 ? trimZeros(rounded.toFixed(maxDecimalCount)) : String(rounded);
  return text.replace('.', decimalSeparator);
}

/** "1 pipe", "3 pipes". The count is not grouped, so it is correct in every locale. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins each number to the word after it, so that a line never breaks between "12" and "GPM". */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?=[A-Za-z°])/g, '$1\u00a0');
}
