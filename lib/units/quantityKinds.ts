import type { UnitGroup, UnitSystem } from './units';

interface FixedDisplayUnit {
  symbol: string;
  /** Displayed value per base value. */
  factor: number;
}

export interface KindDefinition {
  /** The group whose selected unit displays the kind, or a unit for each system. */
  unit: UnitGroup | Record<UnitSystem, FixedDisplayUnit>;
  decimalCount: number;
  /** True for sizes and settings, which read better as "60 ft" than "60.00 ft". */
  isTrimmed?: true;
  /** Shows a plus sign before a positive value. */
  isSigned?: true;
  significantDigitCount?: number;
  /**
   * The base value is per 100 ft, and is displayed per 100 m in SI. With `label`, the lead unit
   * omits the length, which the figure's label states through `PER_100_LENGTH`.
   */
  per100?: 'label' | 'unit';
}

function createUnitPair(
  usSymbol: string,
  siSymbol = usSymbol,
  siFactor = 1,
): Record<UnitSystem, FixedDisplayUnit> {
  return { us: { symbol: usSymbol, factor: 1 }, si: { symbol: siSymbol, factor: siFactor } };
}

const KW_PER_HP = 0.7457;
const POWER = createUnitPair('hp', 'kW', KW_PER_HP);
const UNITLESS = createUnitPair('');

/** The display unit and precision of every figure. Nothing else rounds them. */
export const QUANTITY_KINDS = {
  pressure: { unit: 'pressure', decimalCount: 2 },
  pressureBrief: { unit: 'pressure', decimalCount: 1 },
  pressureChange: { unit: 'pressure', decimalCount: 2, isSigned: true },
  pressureSetting: { unit: 'pressure', decimalCount: 1, isTrimmed: true },
  pressurePer100Ft: { unit: 'pressure', decimalCount: 2, per100: 'label' },
  pressureGradient: { unit: 'pressure', decimalCount: 2, per100: 'unit' },
  // The base unit of the four head kinds is the foot.
  head: { unit: 'length', decimalCount: 2 },
  pumpHead: { unit: 'length', decimalCount: 1 },
  headPer100Ft: { unit: 'length', decimalCount: 2, per100: 'label' },
  headGradient: { unit: 'length', decimalCount: 2, per100: 'unit' },
  length: { unit: 'length', decimalCount: 2, isTrimmed: true },
  lengthChange: { unit: 'length', decimalCount: 2, isTrimmed: true, isSigned: true },
  equivalentLength: { unit: 'length', decimalCount: 1, isTrimmed: true },
  /** The same number in either system: "100 ft" or "100 m". */
  referenceLength: { unit: createUnitPair('ft', 'm'), decimalCount: 0 },
  diameter: { unit: 'diameter', decimalCount: 3, isTrimmed: true },
  velocity: { unit: 'velocity', decimalCount: 2 },
  velocityLimit: { unit: 'velocity', decimalCount: 2, isTrimmed: true },
  flow: { unit: 'flow', decimalCount: 2, isTrimmed: true },
  demand: { unit: 'flow', decimalCount: 1 },
  volume: { unit: 'volume', decimalCount: 1 },
  tankSize: { unit: 'volume', decimalCount: 1, isTrimmed: true },
  temperature: { unit: 'temperature', decimalCount: 1, isTrimmed: true },
  power: { unit: POWER, decimalCount: 2 },
  motorSize: { unit: POWER, decimalCount: 2, isTrimmed: true },
  count: { unit: UNITLESS, decimalCount: 0 },
  /** A C value, a factor or another constant. */
  number: { unit: UNITLESS, decimalCount: 4, isTrimmed: true },
  ratio: { unit: UNITLESS, decimalCount: 2, isTrimmed: true },
  fixtureUnits: { unit: createUnitPair('wsfu'), decimalCount: 2, isTrimmed: true },
  /** The base value of 20% is 20. */
  percent: { unit: createUnitPair('%'), decimalCount: 1, isTrimmed: true },
  minutes: { unit: createUnitPair('min'), decimalCount: 1, isTrimmed: true },
  seconds: { unit: createUnitPair('s'), decimalCount: 0 },
  // The viscosity of water is known to about 1%, so more significant digits would mislead.
  reynolds: { unit: UNITLESS, decimalCount: 2, isTrimmed: true, significantDigitCount: 3 },
  frictionFactor: { unit: UNITLESS, decimalCount: 4 },
  /** In millimeters in both systems. */
  roughness: { unit: createUnitPair('mm'), decimalCount: 4, isTrimmed: true },
} satisfies Record<string, KindDefinition>;

export type QuantityKind = keyof typeof QUANTITY_KINDS;
