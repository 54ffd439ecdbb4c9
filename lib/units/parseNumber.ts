import { normalizePunctuation } from './normalizePunctuation';
import type { DecimalSeparator } from './numberLocale';
import { parseDigits } from './parseDigits';
import { UNIT_IDS, UNITS, type Unit } from './units';

export type { DecimalSeparator };

interface ParseOptions {
  /** The phone's decimal separator. It decides only a lone `.` or `,` before exactly three digits. */
  decimalSeparator: DecimalSeparator;
  /** The units that may be typed with the number. */
  units?: readonly Unit[];
}

/** `unit` is present only if the text names one. `error` is a message for the user. */
export type ParsedNumber = { value: number; unit?: Unit } | { error: string };

const MAX_TEXT_LENGTH = 32;
const INCHES_PER_FOOT = 12;

/** Digits that read the same under either decimal separator, and need no normalization. */
const PLAIN_NUMBER = /^\d{1,15}(?:[.,]\d{1,2})?$/;
const SIGN_AND_MAGNITUDE = /^([+-]?) ?(.*)$/;
const DIGITS_AND_SUFFIX = /^([\d.,][\d.,/ -]*)(.*)$/;
const FEET_AND_INCHES =
  /^(?:(\d[\d,. ]*?) ?(?:'|ft\.?|feet|foot)[ ,-]*)?(\d[\d.,/ -]*?) ?("|''|-?in\.?|-?inch|inches)?$/i;
const NOMINAL_DIAMETER = /^DN[ -]?(\d+)(?: ?mm)?$/i;

/** Replaces typographic, full-width and Arabic-Indic characters with their ASCII equivalents. */
export function normalizeNumberText(text: string): string {
  const asciiText = text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .replace(/[−–—‑]/g, '-')
    .replace(/º/g, '°');
  // An apostrophe before exactly three digits is the Swiss group separator, not a foot mark.
  return normalizePunctuation(asciiText).replace(/(\d)'(?=\d{3}(?![\d/"]))/g, '$1 ');
}

/** Splits an unsigned number from the text after it. A hyphen that joins them ("1-inch") is dropped. */
export function splitSuffix(magnitudeText: string): { digits: string; suffix: string } | null {
  const [, digits, suffix = ''] = DIGITS_AND_SUFFIX.exec(magnitudeText) ?? [];
  if (digits === undefined) return null;
  return { digits: (suffix === '' ? digits : digits.replace(/-\s*$/, '')).trim(), suffix };
}

function matchUnits(suffix: string, units: readonly Unit[]): Unit[] {
  const alias = suffix.toLowerCase().replace(/[ .]/g, '').replace('³', '3').replace('₂', '2');
  return units.filter((unit) => UNITS[unit].aliases.includes(alias));
}

function formatSuffixError(suffix: string, units: readonly Unit[]): string {
  // Names read better ("in inches"), but only two fit under a field.
  const labels = units
    .filter((unit) => unit !== 'none')
    .map((unit) => UNITS[unit][units.length > 2 ? 'symbol' : 'name']);
  const cause = `“${suffix}” is not part of a number.`;
  if (labels.length === 0) return cause;
  // The suffix may be an unlisted unit ("2 cm"), so deleting it would leave a wrong value.
  const unitList = labels.join(', ').replace(/, ([^,]*)$/, ' or $1');
  const [typedUnit] = matchUnits(suffix, UNIT_IDS);
  return typedUnit
    ? `This field takes ${unitList}, not ${UNITS[typedUnit].name}.`
    : `${cause} Enter the value in ${unitList}.`;
}

/** Reads `12' 6"`, `12'6`, `12 ft 6 1/2 in` or `6"` as feet. Null for text of any other form. */
function parseFeetAndInches(text: string, decimalSeparator: DecimalSeparator): ParsedNumber | null {
  const [, feetText, inchText, inchMark] = FEET_AND_INCHES.exec(text) ?? [];
  if (inchText === undefined || (feetText === undefined && inchMark === undefined)) return null;

  const feet = parseDigits(feetText ?? '0', decimalSeparator);
  if ('error' in feet) return feet;
  const inches = parseDigits(inchText, decimalSeparator);
  if ('error' in inches) return inches;
  if (feetText !== undefined && (inches.value >= INCHES_PER_FOOT || !Number.isInteger(feet.value)))
    return { error: `“${text}” is unclear. Write whole feet, then fewer than 12 inches.` };
  return { value: feet.value + inches.value / INCHES_PER_FOOT, unit: 'ft' };
}

function parseMagnitude(text: string, options: Required<ParseOptions>): ParsedNumber | null {
  const { decimalSeparator, units } = options;
  const nominalDiameter = units.includes('mm') ? NOMINAL_DIAMETER.exec(text) : null;
  if (nominalDiameter) return { value: Number(nominalDiameter[1]), unit: 'mm' };

  const feetAndInches = units.includes('ft') ? parseFeetAndInches(text, decimalSeparator) : null;
  if (feetAndInches) return feetAndInches;

  const parts = splitSuffix(text);
  if (!parts) return null;
  const [unit, otherUnit] = matchUnits(parts.suffix, units);
  if (parts.suffix !== '' && !unit) return { error: formatSuffixError(parts.suffix, units) };

  const parsed = parseDigits(parts.digits, decimalSeparator);
  // A suffix that fits two units ("60°") selects neither.
  return 'value' in parsed && unit && !otherUnit ? { ...parsed, unit } : parsed;
}

/** Reads a number as people type it: `.5`, `0,75`, `1 200`, `1-1/4`, `¾`, `30 m`, `12' 6"`, `DN 50`. */
export function parseNumber(
  text: string,
  { decimalSeparator, units = [] }: ParseOptions,
): ParsedNumber {
  // Nearly every field is a plain number, and each edit parses all the fields of up to 500 pipes.
  if (PLAIN_NUMBER.test(text)) return { value: Number(text.replace(',', '.')) };

  const normalized = normalizeNumberText(text);
  if (normalized === '') return { error: 'Enter a number.' };
  if (normalized.length > MAX_TEXT_LENGTH)
    return { error: `Use at most ${MAX_TEXT_LENGTH} characters.` };

  const [, sign, magnitudeText = ''] = SIGN_AND_MAGNITUDE.exec(normalized) ?? [];
  const parsed = parseMagnitude(magnitudeText, { decimalSeparator, units });
  if (!parsed) return { error: `“${normalized}” is not a number.` };
  return 'value' in parsed && sign === '-' ? { ...parsed, value: 0 - parsed.value } : parsed;
}
