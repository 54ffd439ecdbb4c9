import { exceedsLimit, roundDown, roundUp } from '../units/compare';
import { formatFieldText, formatTrimmed } from '../units/formatNumber';
import { normalizeNumberText, parseNumber, type DecimalSeparator } from '../units/parseNumber';
import { convertFromBase, convertToBase, UNITS, type Unit } from '../units/units';
import type { QuantityText } from './formValues';
import type { Range } from './limits';

/** `value` is in the field's unit and `baseValue` in base units. `error` is for the user. */
export type ParsedQuantity = { value: number; baseValue: number } | { error: string };

const DOT_BEFORE_THREE_DIGITS = /^[+-]? ?[1-9]\d{0,2}\.\d{3}(?![\d,])/;

export function isBlank({ text }: Pick<QuantityText, 'text'>): boolean {
  return text.trim() === '';
}

function isWithinRange(baseValue: number, { min, max, isMinExclusive, isInteger }: Range): boolean {
  if (isInteger && !Number.isInteger(baseValue)) return false;
  const isBelowMin = isMinExclusive ? baseValue <= min : exceedsLimit(min, baseValue);
  return !isBelowMin && !exceedsLimit(baseValue, max);
}

function formatRangeError({ min, max, isMinExclusive, isInteger }: Range, unit: Unit): string {
  const minText = formatTrimmed(roundUp(convertFromBase(min, unit), 2));
  const maxText =
    `${formatTrimmed(roundDown(convertFromBase(max, unit), 2))} ${UNITS[unit].symbol}`.trim();
  if (isMinExclusive) return `Enter more than ${minText}, up to ${maxText}.`;
  return `Enter ${isInteger ? 'a whole number' : 'a value'} from ${minText} to ${maxText}.`;
}

export function parseQuantity(
  field: QuantityText,
  range: Range,
  decimalSeparator: DecimalSeparator,
): ParsedQuantity {
  const { text, unit } = field;
  if (isBlank(field)) return { error: formatRangeError(range, unit) };

  const parsed = parseNumber(text, { decimalSeparator, unit });
  if ('error' in parsed) return parsed;

  // Where the decimal separator is a comma, "1.200" may mean 1200. The range often rules that out.
  const { value } = parsed;
  const groupedValue = Math.round(value * 1000);
  if (
    decimalSeparator === ',' &&
    DOT_BEFORE_THREE_DIGITS.test(normalizeNumberText(text)) &&
    isWithinRange(convertToBase(groupedValue, unit), range)
  ) {
    return {
      error: `This could mean ${groupedValue} or ${formatFieldText(value, ',')}. Type one of those.`,
    };
  }

  const baseValue = convertToBase(value, unit);
  return isWithinRange(baseValue, range)
    ? { value, baseValue }
    : { error: formatRangeError(range, unit) };
}

/** The field's value in base units, or null while it is empty or invalid. */
export function readBaseValue(
  field: QuantityText,
  range: Range,
  decimalSeparator: DecimalSeparator,
): number | null {
  const parsed = parseQuantity(field, range, decimalSeparator);
  return 'error' in parsed ? null : parsed.baseValue;
}

/** A typed count, or 0 while it is empty or invalid. */
export function readCount(text: string, range: Range, decimalSeparator: DecimalSeparator): number {
  return readBaseValue({ text, unit: 'none' }, range, decimalSeparator) ?? 0;
}

/** A field that holds `baseValue` in `unit`. It is empty for null. */
export function createQuantityText<FieldUnit extends Unit>(
  baseValue: number | null,
  unit: FieldUnit,
  decimalSeparator: DecimalSeparator,
  maxDecimalCount?: number,
): QuantityText<FieldUnit> {
  if (baseValue === null) return { text: '', unit };
  return {
    text: formatFieldText(convertFromBase(baseValue, unit), decimalSeparator, maxDecimalCount),
    unit,
  };
}

/** The same quantity in another unit, to five significant digits. Null unless the text is a plain number. */
export function convertQuantityText<FieldUnit extends Unit>(
  field: QuantityText<FieldUnit>,
  unit: FieldUnit,
  decimalSeparator: DecimalSeparator,
): QuantityText<FieldUnit> | null {
  const parsed = parseNumber(field.text, { decimalSeparator });
  if ('error' in parsed) return null;
  const value = convertFromBase(convertToBase(parsed.value, field.unit), unit);
  return { text: formatFieldText(Number(value.toPrecision(5)), decimalSeparator), unit };
}
