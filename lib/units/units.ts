import { UNIT_TABLE, type UnitDefinition, type UnitSystem } from './unitTable';

export {
  KPA_PER_PSI,
  METERS_PER_FOOT,
  MM_PER_INCH,
  PSI_PER_FOOT_OF_HEAD,
  type UnitSystem,
} from './unitTable';

export type Unit = keyof typeof UNIT_TABLE;

export const UNITS: Record<Unit, UnitDefinition> = UNIT_TABLE;
export const UNIT_IDS = Object.keys(UNIT_TABLE) as Unit[];

/** `head` is a pump's head: the units of `pressure`, with another default. */
export type UnitGroup =
  'flow' | 'diameter' | 'length' | 'temperature' | 'pressure' | 'head' | 'velocity' | 'volume';

export type UnitChoices = Record<UnitGroup, Unit>;

/** The units that a field can switch between, in the order that its picker lists them. */
export const UNIT_GROUPS: Record<UnitGroup, readonly Unit[]> = {
  flow: ['gpm', 'lpm', 'lps', 'm3h', 'lph', 'gph', 'cfm'],
  diameter: ['in', 'mm'],
  length: ['ft', 'm'],
  temperature: ['f', 'c'],
  pressure: ['psi', 'kpa', 'bar', 'ftHead', 'mHead'],
  head: ['ftHead', 'mHead', 'psi', 'kpa', 'bar'],
  velocity: ['fps', 'mps'],
  volume: ['gal', 'l'],
};

export const DEFAULT_UNITS: Record<UnitSystem, UnitChoices> = {
  us: {
    flow: 'gpm',
    diameter: 'in',
    length: 'ft',
    temperature: 'f',
    pressure: 'psi',
    head: 'ftHead',
    velocity: 'fps',
    volume: 'gal',
  },
  si: {
    flow: 'lpm',
    diameter: 'mm',
    length: 'm',
    temperature: 'c',
    pressure: 'kpa',
    head: 'mHead',
    velocity: 'mps',
    volume: 'l',
  },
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

/** `unit` and the units that it converts to. A unit in no group converts only to itself. */
export function listCompatibleUnits(unit: Unit): readonly Unit[] {
  return Object.values(UNIT_GROUPS).find((units) => units.includes(unit)) ?? [unit];
}
