import { exceedsLimit, roundDown, roundUp } from './compare';
import { formatFieldText, formatTrimmed } from './formatNumber';
import { createNumberLocale, type DecimalSeparator } from './numberLocale';
import { normalizeNumberText, parseNumber, splitSuffix } from './parseNumber';
import { convertFromBase, convertToBase, listCompatibleUnits, UNITS, type Unit } from './units';

/** A field's content: the text as typed, and the selected unit. */
export interface Quantity {
  text: string;
  unit: Unit;
}

/** The allowed values of a field, in base units. */
export interface Range {
  min: number;
  max: number;
  isMinExclusive?: boolean;
  isInteger?: boolean;
}

/** `error` is a message for the user. */
export type ParsedQuantity = { baseValue: number } | { error: string };

interface ParseOptions {
  range: Range;
  /** The units that may be typed with the number. Defaults to those compatible with the field's. */
  units?: readonly Unit[];
  decimalSeparator: DecimalSeparator;
}

const POINT_BEFORE_THREE_DIGITS = /^-?[1-9]\d{0,2}\.\d{3}(?![\d.,])/;
const CONVERTED_DIGIT_COUNT = 5;
const RANGE_DECIMAL_COUNT = 2;

export function isBlank({ text }: Pick<Quantity, 'text'>): boolean {
  return text.trim() === '';
}

export function isWithinRange(baseValue: number, range: Range): boolean {
  const { min, max, isMinExclusive, isInteger } = range;
  if (isInteger && !Number.isInteger(baseValue)) return false;
  const isBelowMin = isMinExclusive ? baseValue <= min : exceedsLimit(min, baseValue);
  return !isBelowMin && !exceedsLimit(baseValue, max);
}

/** States `range` in `unit`. Both bounds are rounded inward, so each can be typed back. */
export function formatRangeError(
  range: Range,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
): string {
  const formatBound = (baseValue: number, round: typeof roundUp): string =>
    formatTrimmed(
      round(convertFromBase(baseValue, unit), RANGE_DECIMAL_COUNT),
      RANGE_DECIMAL_COUNT,
      createNumberLocale(decimalSeparator),
    );
  const minText = formatBound(range.min, roundUp);
  const maxText = `${formatBound(range.max, roundDown)} ${UNITS[unit].symbol}`.trim();
  if (range.isMinExclusive) return `Enter more than ${minText}, up to ${maxText}.`;
  return `Enter ${range.isInteger ? 'a whole number' : 'a value'} from ${minText} to ${maxText}.`;
}

/** A unit typed with the number overrides `quantity.unit`. Blank text is an error. */
export function parseQuantity(
  quantity: Quantity,
  { range, units = listCompatibleUnits(quantity.unit), decimalSeparator }: ParseOptions,
): ParsedQuantity {
  if (isBlank(quantity)) return { error: formatRangeError(range, quantity.unit, decimalSeparator) };

  const parsed = parseNumber(quantity.text, { decimalSeparator, units });
  if ('error' in parsed) return parsed;

  const unit = parsed.unit ?? quantity.unit;
  const baseValue = convertToBase(parsed.value, unit);
  if (isWithinRange(baseValue, range)) return { baseValue };

  const rangeError = formatRangeError(range, unit, decimalSeparator);
  // A pasted "1.049" is 1049 under a decimal comma, which the range alone would not explain.
  const pointText =
    decimalSeparator === ','
      ? POINT_BEFORE_THREE_DIGITS.exec(normalizeNumberText(quantity.text))?.[0]
      : undefined;
  return {
    error: pointText
      ? `“${pointText}” reads as ${parsed.value} on this phone. ${rangeError}`
      : rangeError,
  };
}

/** A field that holds `baseValue` in `unit`. It is empty for null. */
export function createQuantity(
  baseValue: number | null,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
  maxDecimalCount?: number,
): Quantity {
  if (baseValue === null) return { text: '', unit };
  const text = formatFieldText(convertFromBase(baseValue, unit), decimalSeparator, maxDecimalCount);
  return { text, unit };
}

/**
 * The same value in `unit`, to five significant digits, or to more if five would move it out of
 * `range`. Blank or unreadable text is kept, under the new unit.
 */
export function convertQuantity(
  quantity: Quantity,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
  range?: Range,
): Quantity {
  const units = listCompatibleUnits(quantity.unit);
  const parsed = parseNumber(quantity.text, { decimalSeparator, units });
  if ('error' in parsed || (parsed.unit ?? quantity.unit) === unit) return { ...quantity, unit };

  const baseValue = convertToBase(parsed.value, parsed.unit ?? quantity.unit);
  const exactValue = convertFromBase(baseValue, unit);
  const roundedValue = Number(exactValue.toPrecision(CONVERTED_DIGIT_COUNT));
  const isMovedOutOfRange =
    range &&
    isWithinRange(baseValue, range) &&
    !isWithinRange(convertToBase(roundedValue, unit), range);
  return {
    text: formatFieldText(isMovedOutOfRange ? exactValue : roundedValue, decimalSeparator),
    unit,
  };
}

/**
 * Moves a unit typed with the number from the text to `unit`: "30 m" becomes "30" in meters.
 * Feet and inches and DN sizes keep their text. Returns `quantity` itself if no unit was typed.
 */
export function applyTypedUnit(quantity: Quantity, decimalSeparator: DecimalSeparator): Quantity {
  const units = listCompatibleUnits(quantity.unit);
  const parsed = parseNumber(quantity.text, { decimalSeparator, units });
  if ('error' in parsed || parsed.unit === undefined) return quantity;

  const digits =
    splitSuffix(normalizeNumberText(quantity.text).replace(/^[+-] ?/, ''))?.digits ?? '';
  const numberText = parsed.value < 0 ? `-${digits}` : digits;
  const bareNumber = parseNumber(numberText, { decimalSeparator });
  const isSameValue = 'value' in bareNumber && bareNumber.value === parsed.value;
  return { text: isSameValue ? numberText : quantity.text, unit: parsed.unit };
}

/**
 * Text that reads under the decimal separator `to` as `text` does under `from`. `parseNumber` is
 * symmetric in the two separators, so swapping them within each number is exact.
 */
export function localizeNumberText(
  text: string,
  from: DecimalSeparator,
  to: DecimalSeparator,
): string {
  if (from === to) return text;
  return normalizeNumberText(text).replace(/[\d.,]*\d[\d.,]*/g, (digits) =>
    digits.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.')),
  );
}
