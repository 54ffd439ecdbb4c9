export const FLOW_UNITS = ['gpm', 'lps', 'lpm', 'cfm'] as const;
export const DIAMETER_UNITS = ['in', 'mm'] as const;
export const LENGTH_UNITS = ['ft', 'm'] as const;
export const TEMPERATURE_UNITS = ['f', 'c'] as const;
export const PRESSURE_UNITS = ['psi', 'kpa'] as const;
export const VOLUME_UNITS = ['gal', 'l'] as const;

export type FlowUnit = (typeof FLOW_UNITS)[number];
export type DiameterUnit = (typeof DIAMETER_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

/** Units of fields that have no unit picker. */
type FixedUnit = 'roughnessMm' | 'percent' | 'min' | 'wsfu' | 'none';

export type Unit =
  FlowUnit | DiameterUnit | LengthUnit | TemperatureUnit | PressureUnit | VolumeUnit | FixedUnit;

export type UnitSystem = 'us' | 'si';

interface UnitDefinition {
  symbol: string;
  name: string;
  /** Base units (gpm, in, ft, °F, psi, gal) per unit. */
  scale: number;
  offset?: number;
  /** Spellings accepted after a number: lower case, without spaces or full stops. */
  aliases: readonly string[];
}

export const METERS_PER_FOOT = 0.3048;
export const MM_PER_INCH = 25.4;
export const KPA_PER_PSI = 6.89476;
const GALLONS_PER_LITER = 0.264172;
const MM_ALIASES = ['mm', 'millimeter', 'millimeters', 'millimetre', 'millimetres'];

export const UNITS: Record<Unit, UnitDefinition> = {
  gpm: {
    symbol: 'GPM',
    name: 'gallons per minute',
    scale: 1,
    aliases: ['gpm', 'gal/min', 'usgpm', 'gallonsperminute'],
  },
  lps: {
    symbol: 'L/s',
    name: 'liters per second',
    scale: 15.8503,
    aliases: ['l/s', 'lps', 'l/sec'],
  },
  lpm: {
    symbol: 'L/min',
    name: 'liters per minute',
    scale: GALLONS_PER_LITER,
    aliases: ['l/min', 'lpm'],
  },
  cfm: {
    symbol: 'CFM',
    name: 'cubic feet per minute',
    scale: 7.48052,
    aliases: ['cfm', 'ft3/min', 'ft³/min'],
  },
  in: { symbol: 'in', name: 'inches', scale: 1, aliases: ['in', 'inch', 'inches', '"', "''"] },
  mm: { symbol: 'mm', name: 'millimeters', scale: 1 / MM_PER_INCH, aliases: MM_ALIASES },
  ft: { symbol: 'ft', name: 'feet', scale: 1, aliases: ['ft', 'foot', 'feet', "'"] },
  m: {
    symbol: 'm',
    name: 'meters',
    scale: 1 / METERS_PER_FOOT,
    aliases: ['m', 'meter', 'meters', 'metre', 'metres'],
  },
  f: {
    symbol: '°F',
    name: 'degrees Fahrenheit',
    scale: 1,
    aliases: ['f', '°f', 'degf', '°', 'deg', 'degrees'],
  },
  c: {
    symbol: '°C',
    name: 'degrees Celsius',
    scale: 1.8,
    offset: 32,
    aliases: ['c', '°c', 'degc', '°', 'deg', 'degrees'],
  },
  psi: { symbol: 'psi', name: 'pounds per square inch', scale: 1, aliases: ['psi', 'psig'] },
  kpa: { symbol: 'kPa', name: 'kilopascals', scale: 1 / KPA_PER_PSI, aliases: ['kpa'] },
  gal: { symbol: 'gal', name: 'gallons', scale: 1, aliases: ['gal', 'gallon', 'gallons'] },
  l: {
    symbol: 'L',
    name: 'liters',
    scale: GALLONS_PER_LITER,
    aliases: ['l', 'liter', 'liters', 'litre', 'litres'],
  },
  roughnessMm: { symbol: 'mm', name: 'millimeters', scale: 1, aliases: MM_ALIASES },
  percent: { symbol: '%', name: 'percent', scale: 1, aliases: ['%', 'percent'] },
  min: { symbol: 'min', name: 'minutes', scale: 1, aliases: ['min', 'mins', 'minute', 'minutes'] },
  wsfu: { symbol: 'wsfu', name: 'fixture units', scale: 1, aliases: ['wsfu', 'fu', 'units'] },
  none: { symbol: '', name: 'plain numbers', scale: 1, aliases: [] },
};

export function convertToBase(value: number, unit: Unit): number {
  const { scale, offset = 0 } = UNITS[unit];
  return value * scale + offset;
}

/** The inverse of `convertToBase`, without its floating-point residue: 30 m returns as 30. */
export function convertFromBase(baseValue: number, unit: Unit): number {
  const { scale, offset = 0 } = UNITS[unit];
  return Number(((baseValue - offset) / scale).toPrecision(12));
}
