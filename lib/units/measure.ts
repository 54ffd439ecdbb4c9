import { formatFixed, formatTrimmed } from './formatNumber';
import { KPA_PER_PSI, METERS_PER_FOOT, MM_PER_INCH, UNITS, type UnitSystem } from './units';

interface Quantity {
  usSymbol: string;
  siSymbol: string;
  siPerUs: number;
  decimalCount: number;
  /** True for sizes and settings, which read better as "60 ft" than "60.00 ft". */
  isTrimmed?: true;
}

const PRESSURE = { usSymbol: 'psi', siSymbol: 'kPa', siPerUs: KPA_PER_PSI };
const LENGTH = { usSymbol: 'ft', siSymbol: 'm', siPerUs: METERS_PER_FOOT };
const VELOCITY = { usSymbol: 'ft/s', siSymbol: 'm/s', siPerUs: METERS_PER_FOOT };
const POWER = { usSymbol: 'hp', siSymbol: 'kW', siPerUs: 0.7457 };

/** The display units and precision of every calculated value. Nothing else rounds them. */
const QUANTITIES = {
  pressure: { ...PRESSURE, decimalCount: 2 },
  pressureSetting: { ...PRESSURE, decimalCount: 1, isTrimmed: true },
  pressurePer100Ft: {
    usSymbol: 'psi',
    siSymbol: 'kPa/100 m',
    siPerUs: KPA_PER_PSI / METERS_PER_FOOT,
    decimalCount: 2,
  },
  head: { ...LENGTH, decimalCount: 2 },
  headPer100Ft: { usSymbol: 'ft', siSymbol: 'm/100 m', siPerUs: 1, decimalCount: 2 },
  pumpHead: { ...LENGTH, decimalCount: 1 },
  length: { ...LENGTH, decimalCount: 2, isTrimmed: true },
  equivalentLength: { ...LENGTH, decimalCount: 1, isTrimmed: true },
  diameter: {
    usSymbol: 'in',
    siSymbol: 'mm',
    siPerUs: MM_PER_INCH,
    decimalCount: 3,
    isTrimmed: true,
  },
  velocity: { ...VELOCITY, decimalCount: 2 },
  velocityLimit: { ...VELOCITY, decimalCount: 2, isTrimmed: true },
  flow: {
    usSymbol: 'GPM',
    siSymbol: 'L/min',
    siPerUs: 1 / UNITS.lpm.scale,
    decimalCount: 2,
    isTrimmed: true,
  },
  demand: { usSymbol: 'GPM', siSymbol: 'L/min', siPerUs: 1 / UNITS.lpm.scale, decimalCount: 1 },
  volume: { usSymbol: 'gal', siSymbol: 'L', siPerUs: 1 / UNITS.l.scale, decimalCount: 1 },
  power: { ...POWER, decimalCount: 2 },
  motorSize: { ...POWER, decimalCount: 2, isTrimmed: true },
} satisfies Record<string, Quantity>;

export type QuantityKind = keyof typeof QUANTITIES;

/** A value ready for display: "11.07", "psi", and "76.33 kPa" when SI is shown beside it. */
export interface Measure {
  value: string;
  unit: string;
  si: string | null;
}

export function createMeasure(
  kind: QuantityKind,
  usValue: number,
  unitSystem: UnitSystem,
): Measure {
  const { usSymbol, siSymbol, siPerUs, decimalCount, isTrimmed }: Quantity = QUANTITIES[kind];
  const format = isTrimmed ? formatTrimmed : formatFixed;
  return {
    value: format(usValue, decimalCount),
    unit: usSymbol,
    si: unitSystem === 'si' ? `${format(usValue * siPerUs, decimalCount)} ${siSymbol}` : null,
  };
}

/** "11.07 psi", or "11.07 psi (76.33 kPa)". */
export function formatMeasure({ value, unit, si }: Measure): string {
  const text = `${value} ${unit}`.trim();
  return si ? `${text} (${si})` : text;
}

export function formatQuantity(
  kind: QuantityKind,
  usValue: number,
  unitSystem: UnitSystem,
): string {
  return formatMeasure(createMeasure(kind, usValue, unitSystem));
}

export function formatReynolds(reynolds: number): string {
  // Water viscosity is known to about 1%, so more than three significant digits would mislead.
  return formatTrimmed(Number(reynolds.toPrecision(3)), 2);
}

export function formatFrictionFactor(frictionFactor: number): string {
  return formatFixed(frictionFactor, 4);
}
