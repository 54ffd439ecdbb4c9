import type { DecimalSeparator } from './numberLocale';

type ParsedDigits = { value: number } | { error: string };

const FRACTION_DENOMINATORS = [2, 3, 4, 5, 8, 10, 16, 32, 64];

const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
];

function parseFraction([text, whole, numerator, denominator]: RegExpExecArray): ParsedDigits {
  if (Number(denominator) === 0) return { error: `“${text}” divides by zero.` };
  // "30/50" is a pressure switch setting, not 0.6.
  if (!FRACTION_DENOMINATORS.includes(Number(denominator)))
    return { error: `“${text}” is not a single number.` };
  const fraction = Number(numerator) / Number(denominator);
  // "11/4" is far more often 1-1/4 without its separator than 2.75.
  if (fraction > 1) return { error: `“${text}” is unclear. Write a mixed number like 1-1/4.` };
  return { value: Number(whole ?? 0) + fraction };
}

function removeGrouping(digits: string, decimalSeparator: DecimalSeparator): string {
  if (SEPARATOR_BEFORE_THREE_DIGITS.exec(digits)?.[1] === decimalSeparator) return digits;
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(digits));
  return format ? digits.replaceAll(format.groupSeparator, '') : digits;
}

/** Reads an unsigned decimal, grouped number, fraction or mixed number from normalized text. */
export function parseDigits(digits: string, decimalSeparator: DecimalSeparator): ParsedDigits {
  const fraction = FRACTION.exec(digits);
  if (fraction) return parseFraction(fraction);

  const ungrouped = removeGrouping(digits, decimalSeparator);
  if (DECIMAL.test(ungrouped)) return { value: Number(ungrouped.replace(',', '.')) };
  if (/[.,].*[.,]/.test(digits)) return { error: `“${digits}” has more than one decimal point.` };
  return { error: `“${digits}” is not a single number.` };
}
