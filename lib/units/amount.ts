import { exceedsLimit, roundDown, roundUp } from './compare';
import { formatFixed, formatTrimmed } from './formatNumber';
import type { NumberLocale } from './numberLocale';
import { QUANTITY_KINDS, type KindDefinition, type QuantityKind } from './quantityKinds';
import {
  convertFromBase,
  DEFAULT_UNITS,
  METERS_PER_FOOT,
  PSI_PER_FOOT_OF_HEAD,
  UNIT_GROUPS,
  UNITS,
  type Unit,
  type UnitChoices,
  type UnitSystem,
} from './units';

export type { QuantityKind };

/** A figure that has not been formatted yet. */
export interface Amount {
  kind: QuantityKind;
  /** In the kind's base unit. */
  value: number;
  /** Displays the value as it was entered, in this unit, whatever the unit system. */
  unit?: Unit;
  /** A base value that this one is compared with. Decimals are added until the two differ. */
  limit?: number;
  /** For a bound, so that the displayed value is on its allowed side. */
  rounding?: 'down' | 'up';
  /** For the first figure of a range: "52 to 70 psi". */
  isUnitHidden?: true;
}

export interface DisplayFormat extends NumberLocale {
  unitSystem: UnitSystem;
  units: UnitChoices;
}

/** A figure ready for display: "76.33", "kPa", and the value in the other system, "11.07 psi". */
export interface Measure {
  value: string;
  unit: string;
  secondary: string | null;
}

interface DisplayUnit {
  symbol: string;
  decimalCount: number;
  convert: (baseValue: number) => number;
}

const ENTERED_DECIMAL_COUNT = 4;
const MAX_DECIMAL_COUNT = 9;
const MOTOR_FRACTIONS = [
  [1, 4],
  [1, 3],
  [1, 2],
  [3, 4],
] as const;

export function createAmount(kind: QuantityKind, value: number, unit?: Unit): Amount {
  return unit === undefined ? { kind, value } : { kind, value, unit };
}

/** A value and its limit, which display as different numbers unless they are equal: "8.002", "8". */
export function compareAmounts(amount: Amount, limit: Amount): [amount: Amount, limit: Amount] {
  return [
    { ...amount, limit: limit.value },
    { ...limit, limit: amount.value },
  ];
}

/** The flow and pressure units of `preferredUnits` apply if they belong to `unitSystem`. */
export function createDisplayFormat(
  unitSystem: UnitSystem,
  { decimalSeparator, groupSeparator }: NumberLocale,
  preferredUnits: Partial<UnitChoices> = {},
): DisplayFormat {
  const units = { ...DEFAULT_UNITS[unitSystem] };
  for (const group of ['flow', 'pressure'] as const) {
    const unit = preferredUnits[group];
    if (unit && UNITS[unit].system === unitSystem) units[group] = unit;
  }
  return { unitSystem, units, decimalSeparator, groupSeparator };
}

function resolveEnteredUnit(definition: KindDefinition, unit: Unit): DisplayUnit {
  const isHeadAsPressure = definition.unit === 'length' && UNIT_GROUPS.pressure.includes(unit);
  const factor = isHeadAsPressure ? PSI_PER_FOOT_OF_HEAD : 1;
  return {
    symbol: UNITS[unit].symbol,
    decimalCount: ENTERED_DECIMAL_COUNT,
    convert: (baseValue) => convertFromBase(baseValue * factor, unit),
  };
}

function resolveDisplayUnit(
  { kind, unit: enteredUnit }: Pick<Amount, 'kind' | 'unit'>,
  { unitSystem, units }: DisplayFormat,
  isSecondary = false,
): DisplayUnit {
  const definition: KindDefinition = QUANTITY_KINDS[kind];
  if (enteredUnit !== undefined) return resolveEnteredUnit(definition, enteredUnit);

  const { decimalCount, per100 } = definition;
  if (typeof definition.unit !== 'string') {
    const { symbol, factor } = definition.unit[unitSystem];
    return { symbol, decimalCount, convert: (baseValue) => baseValue * factor };
  }

  const unit = units[definition.unit];
  const { symbol, extraDecimalCount = 0 } = UNITS[unit];
  const factor = per100 && unitSystem === 'si' ? 1 / METERS_PER_FOOT : 1;
  const hasLengthInSymbol = per100 === 'unit' || (per100 === 'label' && isSecondary);
  return {
    symbol: hasLengthInSymbol ? `${symbol}/100 ${UNITS[units.length].symbol}` : symbol,
    decimalCount: Math.max(0, decimalCount + extraDecimalCount),
    convert: (baseValue) => convertFromBase(baseValue * factor, unit),
  };
}

function findDecimalCount(
  { value, limit }: Amount,
  { decimalCount, convert }: DisplayUnit,
): number {
  if (limit === undefined || !exceedsLimit(Math.abs(value - limit), 0)) return decimalCount;
  const round = (baseValue: number, count: number): number =>
    Number(convert(baseValue).toFixed(count));
  let count = decimalCount;
  while (count < MAX_DECIMAL_COUNT && round(value, count) === round(limit, count)) count += 1;
  return count;
}

/** Motors under 1 hp are sold by their fraction. */
function findMotorFraction(powerHp: number): string | undefined {
  return MOTOR_FRACTIONS.find(
    ([numerator, denominator]) => Math.abs(numerator / denominator - powerHp) < 0.005,
  )?.join('/');
}

function formatValue(amount: Amount, displayUnit: DisplayUnit, locale: NumberLocale): string {
  const { isTrimmed, isSigned, significantDigitCount }: KindDefinition =
    QUANTITY_KINDS[amount.kind];
  const motorFraction =
    displayUnit.symbol === 'hp' && amount.kind === 'motorSize'
      ? findMotorFraction(amount.value)
      : undefined;
  if (motorFraction) return motorFraction;

  const decimalCount = findDecimalCount(amount, displayUnit);
  let value = displayUnit.convert(amount.value);
  if (amount.rounding)
    value = (amount.rounding === 'up' ? roundUp : roundDown)(value, decimalCount);
  if (significantDigitCount) value = Number(value.toPrecision(significantDigitCount));
  // A floating-point residue would otherwise display as "< 0.01".
  if (!exceedsLimit(Math.abs(value), 0)) value = 0;

  const format = isTrimmed || amount.unit !== undefined ? formatTrimmed : formatFixed;
  const text = format(value, decimalCount, locale);
  return isSigned && value > 0 ? text.replace(/\d/, '+$&') : text;
}

/** "11.07 psi", "60%", "3". */
export function joinUnit(value: string, unit: string): string {
  return unit === '' || unit === '%' ? value + unit : `${value} ${unit}`;
}

/** The symbol of the unit in which `kind` leads, for an axis or a column header. */
export function getDisplayUnit(kind: QuantityKind, format: DisplayFormat): string {
  return resolveDisplayUnit({ kind }, format).symbol;
}

/** The unrounded value in its lead unit. */
export function convertForDisplay(amount: Amount, format: DisplayFormat): number {
  return resolveDisplayUnit(amount, format).convert(amount.value);
}

/** The value in its lead unit, without the symbol: for a table cell under a header. */
export function formatAmountValue(amount: Amount, format: DisplayFormat): string {
  return formatValue(amount, resolveDisplayUnit(amount, format), format);
}

/** The value and its lead unit: "76.33 kPa". */
export function formatAmount(amount: Amount, format: DisplayFormat): string {
  const displayUnit = resolveDisplayUnit(amount, format);
  const symbol = amount.isUnitHidden ? '' : displayUnit.symbol;
  return joinUnit(formatValue(amount, displayUnit, format), symbol);
}

function formatSecondary(amount: Amount, leadSymbol: string, format: DisplayFormat): string | null {
  const { kind, unit } = amount;
  const leadSystem = (unit && UNITS[unit].system) ?? format.unitSystem;
  // In US units, only a velocity and a value entered in a metric unit have one.
  const hasSecondary = format.unitSystem === 'si' || leadSystem === 'si' || kind === 'velocity';
  if (!hasSecondary || kind === 'referenceLength') return null;

  const secondaryFormat = createDisplayFormat(
    leadSystem === 'us' ? 'si' : 'us',
    format,
    format.units,
  );
  const secondaryAmount = { ...amount, unit: undefined };
  const displayUnit = resolveDisplayUnit(secondaryAmount, secondaryFormat, true);
  if (displayUnit.symbol === leadSymbol) return null;
  return joinUnit(formatValue(secondaryAmount, displayUnit, format), displayUnit.symbol);
}

export function createMeasure(amount: Amount, format: DisplayFormat): Measure {
  const displayUnit = resolveDisplayUnit(amount, format);
  return {
    value: formatValue(amount, displayUnit, format),
    unit: displayUnit.symbol,
    secondary: formatSecondary(amount, displayUnit.symbol, format),
  };
}

/** "11.07 psi", or in SI "76.33 kPa (11.07 psi)". */
export function formatMeasure({ value, unit, secondary }: Measure): string {
  const text = joinUnit(value, unit);
  return secondary === null ? text : `${text} (${secondary})`;
}
