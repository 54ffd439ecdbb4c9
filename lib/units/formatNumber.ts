import type { DecimalSeparator } from './parseNumber';
import { convertFromBase, UNITS, type Unit } from './units';

const MINUS_SIGN = '−';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** From this magnitude a number is written with a power of ten, so that it fits on a phone. */
const SCIENTIFIC_THRESHOLD = 1e9;
const MAX_FIELD_DECIMALS = 20;

function groupThousands(fixed: string): string {
  return fixed.replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

function formatScientific(magnitude: number): string {
  const [mantissa, exponent = ''] = magnitude.toExponential(2).split('e+');
  return `${mantissa}×10${exponent.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))}`;
}

function trimZeros(fixed: string): string {
  return fixed.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '');
}

/** A fixed number of decimals. A non-zero value that would round to zero shows as "< 0.01". */
export function formatFixed(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value);
  const sign = value < 0 ? MINUS_SIGN : '';
  if (magnitude >= SCIENTIFIC_THRESHOLD) return sign + formatScientific(magnitude);

  const fixed = magnitude.toFixed(decimalCount);
  if (value !== 0 && Number(fixed) === 0) {
    return `${value < 0 ? '>' : '<'} ${sign}${(10 ** -decimalCount).toFixed(decimalCount)}`;
  }
  return sign + groupThousands(fixed);
}

/** As `formatFixed`, without trailing zeros: for inputs and limits. */
export function formatTrimmed(value: number, maxDecimalCount = 4): string {
  return trimZeros(formatFixed(value, maxDecimalCount));
}

/** A value in base units, shown in the unit it was entered in: "30 m". */
export function formatInUnit(baseValue: number, unit: Unit, maxDecimalCount?: number): string {
  const text = formatTrimmed(convertFromBase(baseValue, unit), maxDecimalCount);
  return `${text} ${UNITS[unit].symbol}`.trim();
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

/** "1 pipe", "3 pipes". */
export function formatCount(count: number, singular: string): string {
  return `${formatTrimmed(count)} ${singular}${count === 1 ? '' : 's'}`;
}

/** Joins each number to the word after it, so that a line never breaks between "12" and "GPM". */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?=[A-Za-z°])/g, '$1\u00a0');
}
