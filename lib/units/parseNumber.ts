import { normalizePunctuation } from './normalizePunctuation';
import { UNITS, type Unit } from './units';

export type DecimalSeparator = '.' | ',';

interface ParseOptions {
  /** The phone's decimal separator. It decides only a comma before exactly three digits. */
  decimalSeparator: DecimalSeparator;
  /** The field's unit, which may follow the number. */
  unit?: Unit;
}

/** `error` is a message for the user. */
export type ParsedNumber = { value: number } | { error: string };

const MAX_TEXT_LENGTH = 32;
const FRACTION_DENOMINATORS = [2, 3, 4, 5, 8, 10, 16, 32, 64];

const SIGN_DIGITS_SUFFIX = /^([+-]?) ?([\d.,][\d.,/ -]*)(.*)$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d*$/, groupSeparator: '.' },
];

/** Replaces typographic, full-width and Arabic-Indic characters with their ASCII equivalents. */
export function normalizeNumberText(text: string): string {
  const asciiText = text
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .replace(/[−–‑]/g, '-')
    .replace(/º/g, '°');
  return normalizePunctuation(asciiText);
}

function parseFraction([text, whole, numerator, denominator]: RegExpExecArray): ParsedNumber {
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
  if (decimalSeparator === ',' && COMMA_BEFORE_THREE_DIGITS.test(digits)) return digits;
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(digits));
  return format ? digits.replaceAll(format.groupSeparator, '') : digits;
}

function parseDigits(digits: string, decimalSeparator: DecimalSeparator): ParsedNumber {
  const fraction = FRACTION.exec(digits);
  if (fraction) return parseFraction(fraction);

  const ungrouped = removeGrouping(digits, decimalSeparator);
  if (DECIMAL.test(ungrouped)) return { value: Number(ungrouped.replace(',', '.')) };
  if (/[.,].*[.,]/.test(digits)) return { error: `“${digits}” has more than one decimal point.` };
  return { error: `“${digits}” is not a single number.` };
}

function findSuffixError(suffix: string, unit: Unit): string | null {
  const alias = suffix.toLowerCase().replace(/[ .]/g, '');
  if (alias === '' || UNITS[unit].aliases.includes(alias)) return null;

  const cause = `“${suffix}” is not part of a number.`;
  if (unit === 'none') return cause;
  const typedUnit = Object.values(UNITS).find(({ aliases }) => aliases.includes(alias));
  // The suffix may be an unlisted unit ("3 bar"), so deleting it would leave a wrong value.
  return typedUnit
    ? `This field is in ${UNITS[unit].name}, not ${typedUnit.name}.`
    : `${cause} Enter the value in ${UNITS[unit].name}.`;
}

/** Reads a number as people type it: `.5`, `0,75`, `1 200`, `1-1/4`, `¾`, `100 ft`. */
export function parseNumber(
  text: string,
  { decimalSeparator, unit = 'none' }: ParseOptions,
): ParsedNumber {
  const normalized = normalizeNumberText(text);
  if (normalized === '') return { error: 'Enter a number.' };
  if (normalized.length > MAX_TEXT_LENGTH)
    return { error: `Use at most ${MAX_TEXT_LENGTH} characters.` };

  const [, sign, digits, suffix = ''] = SIGN_DIGITS_SUFFIX.exec(normalized) ?? [];
  if (digits === undefined) return { error: `“${normalized}” is not a number.` };

  const suffixError = findSuffixError(suffix, unit);
  if (suffixError) return { error: suffixError };

  const parsed = parseDigits(digits.trim(), decimalSeparator);
  return 'value' in parsed && sign === '-' ? { value: 0 - parsed.value } : parsed;
}
