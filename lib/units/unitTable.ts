export const METERS_PER_FOOT = 0.3048;
export const MM_PER_INCH = 25.4;
export const KPA_PER_PSI = 6.89476;
/** The pressure under 1 ft of water at 60 °F. */
export const PSI_PER_FOOT_OF_HEAD = 0.4331;
const GALLONS_PER_LITER = 0.264172;

export type UnitSystem = 'us' | 'si';

export interface UnitDefinition {
  symbol: string;
  name: string;
  /** Absent for a unit that both systems use. */
  system?: UnitSystem;
  /** Base units (gpm, in, ft, °F, psi, gal) per unit. */
  scale: number;
  offset?: number;
  /** Decimals added to a quantity's precision when it is displayed in this unit. */
  extraDecimalCount?: number;
  /** Spellings accepted after a number: lower case, without spaces or periods, `3` for `³`. */
  aliases: readonly string[];
}

const LITER_ALIASES = ['l', 'lt', 'ltr', 'liter', 'liters', 'litre', 'litres'];
const GALLON_ALIASES = ['gal', 'gals', 'usgal', 'gallon', 'gallons'];
const FOOT_ALIASES = ['ft', 'foot', 'feet', "'"];
const METER_ALIASES = ['m', 'meter', 'meters', 'metre', 'metres'];
const MM_ALIASES = ['mm', 'millimeter', 'millimeters', 'millimetre', 'millimetres'];
const SECOND_ALIASES = ['s', 'sec', 'second'];
const MINUTE_ALIASES = ['m', 'min', 'minute'];
const HOUR_ALIASES = ['h', 'hr', 'hour'];
const DEGREE_ALIASES = ['°', 'deg', 'degrees'];

function listRateAliases(volumes: readonly string[], times: readonly string[]): string[] {
  return volumes.flatMap((volume) =>
    times.flatMap((time) => [`${volume}/${time}`, `${volume}per${time}`]),
  );
}

function listHeadAliases(lengths: readonly string[]): string[] {
  return lengths.flatMap((length) =>
    ['', 'head', 'ofhead', 'hd', 'h2o', 'wc', 'ofwater'].map((suffix) => length + suffix),
  );
}

export const UNIT_TABLE = {
  gpm: {
    symbol: 'GPM',
    name: 'gallons per minute',
    system: 'us',
    scale: 1,
    aliases: ['gpm', 'usgpm', ...listRateAliases(GALLON_ALIASES, MINUTE_ALIASES)],
  },
  lpm: {
    symbol: 'L/min',
    name: 'liters per minute',
    system: 'si',
    scale: GALLONS_PER_LITER,
    aliases: ['lpm', ...listRateAliases(LITER_ALIASES, MINUTE_ALIASES)],
  },
  lps: {
    symbol: 'L/s',
    name: 'liters per second',
    system: 'si',
    scale: 15.8503,
    extraDecimalCount: 1,
    aliases: ['lps', ...listRateAliases(LITER_ALIASES, SECOND_ALIASES)],
  },
  m3h: {
    symbol: 'm³/h',
    name: 'cubic meters per hour',
    system: 'si',
    scale: (GALLONS_PER_LITER * 1000) / 60,
    extraDecimalCount: 1,
    aliases: [
      'm3h',
      'cmh',
      ...listRateAliases(['m3', 'm^3', 'cubicmeters', 'cubicmetres'], HOUR_ALIASES),
    ],
  },
  lph: {
    symbol: 'L/h',
    name: 'liters per hour',
    system: 'si',
    scale: GALLONS_PER_LITER / 60,
    extraDecimalCount: -2,
    aliases: ['lph', ...listRateAliases(LITER_ALIASES, HOUR_ALIASES)],
  },
  gph: {
    symbol: 'GPH',
    name: 'gallons per hour',
    system: 'us',
    scale: 1 / 60,
    extraDecimalCount: -1,
    aliases: ['gph', 'usgph', ...listRateAliases(GALLON_ALIASES, HOUR_ALIASES)],
  },
  cfm: {
    symbol: 'CFM',
    name: 'cubic feet per minute',
    system: 'us',
    scale: 7.48052,
    extraDecimalCount: 1,
    aliases: ['cfm', ...listRateAliases(['ft3', 'ft^3', 'cuft', 'cubicfeet'], MINUTE_ALIASES)],
  },
  in: {
    symbol: 'in',
    name: 'inches',
    system: 'us',
    scale: 1,
    aliases: ['in', 'inch', 'inches', '"', "''"],
  },
  mm: {
    symbol: 'mm',
    name: 'millimeters',
    system: 'si',
    scale: 1 / MM_PER_INCH,
    extraDecimalCount: -1,
    aliases: MM_ALIASES,
  },
  ft: { symbol: 'ft', name: 'feet', system: 'us', scale: 1, aliases: FOOT_ALIASES },
  m: {
    symbol: 'm',
    name: 'meters',
    system: 'si',
    scale: 1 / METERS_PER_FOOT,
    aliases: METER_ALIASES,
  },
  f: {
    symbol: '°F',
    name: 'degrees Fahrenheit',
    system: 'us',
    scale: 1,
    aliases: [
      'f',
      '°f',
      '℉',
      'degf',
      'degreesf',
      'fahrenheit',
      'degreesfahrenheit',
      ...DEGREE_ALIASES,
    ],
  },
  c: {
    symbol: '°C',
    name: 'degrees Celsius',
    system: 'si',
    scale: 1.8,
    offset: 32,
    aliases: ['c', '°c', '℃', 'degc', 'degreesc', 'celsius', 'degreescelsius', ...DEGREE_ALIASES],
  },
  psi: {
    symbol: 'psi',
    name: 'pounds per square inch',
    system: 'us',
    scale: 1,
    aliases: ['psi', 'psig'],
  },
  kpa: {
    symbol: 'kPa',
    name: 'kilopascals',
    system: 'si',
    scale: 1 / KPA_PER_PSI,
    aliases: ['kpa', 'kpag', 'kilopascal', 'kilopascals'],
  },
  bar: {
    symbol: 'bar',
    name: 'bar',
    system: 'si',
    scale: 100 / KPA_PER_PSI,
    extraDecimalCount: 1,
    aliases: ['bar', 'bars', 'barg'],
  },
  ftHead: {
    symbol: 'ft head',
    name: 'feet of head',
    system: 'us',
    scale: PSI_PER_FOOT_OF_HEAD,
    aliases: listHeadAliases(FOOT_ALIASES),
  },
  mHead: {
    symbol: 'm head',
    name: 'meters of head',
    system: 'si',
    scale: PSI_PER_FOOT_OF_HEAD / METERS_PER_FOOT,
    aliases: listHeadAliases(METER_ALIASES),
  },
  fps: {
    symbol: 'ft/s',
    name: 'feet per second',
    system: 'us',
    scale: 1,
    aliases: ['fps', ...listRateAliases(FOOT_ALIASES, SECOND_ALIASES)],
  },
  mps: {
    symbol: 'm/s',
    name: 'meters per second',
    system: 'si',
    scale: 1 / METERS_PER_FOOT,
    aliases: ['mps', ...listRateAliases(METER_ALIASES, SECOND_ALIASES)],
  },
  gal: { symbol: 'gal', name: 'gallons', system: 'us', scale: 1, aliases: GALLON_ALIASES },
  l: {
    symbol: 'L',
    name: 'liters',
    system: 'si',
    scale: GALLONS_PER_LITER,
    aliases: LITER_ALIASES,
  },
  roughnessMm: { symbol: 'mm', name: 'millimeters', scale: 1, aliases: MM_ALIASES },
  percent: { symbol: '%', name: 'percent', scale: 1, aliases: ['%', 'percent'] },
  min: { symbol: 'min', name: 'minutes', scale: 1, aliases: ['min', 'mins', 'minute', 'minutes'] },
  wsfu: {
    symbol: 'wsfu',
    name: 'fixture units',
    scale: 1,
    aliases: ['wsfu', 'fu', 'units', 'fixtureunits'],
  },
  none: { symbol: '', name: 'plain numbers', scale: 1, aliases: [] },
} satisfies Record<string, UnitDefinition>;
