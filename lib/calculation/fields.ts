import type { FittingId } from '../catalog/fittings';
import type { DemandMethod } from '../demand/types';
import type { Quantity, Range } from '../units/quantity';
import { UNIT_GROUPS, type Unit, type UnitGroup } from '../units/units';

/** `range` is in base units. A field has either a group of units to pick from, or one fixed unit. */
export type FieldDefinition = { label: string; range: Range } & (
  { group: UnitGroup; unit?: never } | { unit: Unit; group?: never }
);

const FLOW = { group: 'flow', range: { min: 0, max: 10_000, isMinExclusive: true } } as const;
const PRESSURE = { group: 'pressure', range: { min: 0, max: 500 } } as const;
const TEMPERATURE = { group: 'temperature', range: { min: 33, max: 200 } } as const;
const VELOCITY_LIMIT = { group: 'velocity', range: { min: 0.5, max: 8 } } as const;
const FIXTURE_UNITS = { unit: 'wsfu', range: { min: 0, max: 5000 } } as const;
const CONTINUOUS_FLOW = { group: 'flow', range: { min: 0, max: 5000 } } as const;
const UNITS_PER_FIXTURE = {
  unit: 'wsfu',
  range: { min: 0, max: 500, isMinExclusive: true },
} as const;

const PLAIN_FIELDS = {
  // System
  lowestPressure: { label: 'Supply pressure', ...PRESSURE },
  highestPressure: { label: 'Highest pressure', ...PRESSURE },
  temperature: { label: 'Water temperature', ...TEMPERATURE },
  fittingAllowance: { label: 'Fitting allowance', unit: 'percent', range: { min: 0, max: 300 } },
  coldVelocityLimit: { label: 'Cold velocity limit', ...VELOCITY_LIMIT },
  hotVelocityLimit: { label: 'Hot velocity limit', ...VELOCITY_LIMIT },

  // Pipe
  flow: { label: 'Flow', ...FLOW },
  diameter: { label: 'Internal diameter', group: 'diameter', range: { min: 0.25, max: 48 } },
  length: { label: 'Length', group: 'length', range: { min: 1, max: 100_000 } },
  rise: { label: 'Rise', group: 'length', range: { min: -2000, max: 2000 } },
  extraLength: {
    label: 'Extra equivalent length',
    group: 'length',
    range: { min: 0, max: 100_000 },
  },
  cValue: { label: 'C value', unit: 'none', range: { min: 40, max: 160 } },
  roughness: { label: 'Roughness', unit: 'roughnessMm', range: { min: 0, max: 10 } },
  rating: { label: 'Pressure rating', group: 'pressure', range: { min: 1, max: 2000 } },
  repeatCount: { label: 'Copies', unit: 'none', range: { min: 1, max: 999, isInteger: true } },

  // Device
  loss: { label: 'Loss', ...PRESSURE },
  ratedFlow: { label: 'At a flow of', ...FLOW },
  heaterTemperature: { label: 'Hot water temperature', ...TEMPERATURE },
  boost: { label: 'Boost', group: 'pressure', range: { min: 0, max: 1000 } },
  efficiency: { label: 'Pump efficiency', unit: 'percent', range: { min: 1, max: 100 } },
  setting: { label: 'Valve setting', group: 'pressure', range: { min: 1, max: 500 } },
  falloff: { label: 'Fall-off', ...PRESSURE },
  cutIn: { label: 'Cut-in', ...PRESSURE },
  cutOut: { label: 'Cut-out', ...PRESSURE },
  precharge: { label: 'Precharge', ...PRESSURE },
  tankVolume: { label: 'Tank volume', group: 'volume', range: { min: 0.5, max: 100_000 } },
  runTime: { label: 'Run time', unit: 'min', range: { min: 0.1, max: 60 } },
  pumpFlow: { label: 'Pump flow', ...FLOW },

  // Outlet
  requiredPressure: { label: 'Pressure needed', ...PRESSURE },
  continuousFlow: { label: 'Continuous flow', ...CONTINUOUS_FLOW },
  ipcLoad: { label: 'Fixture units', ...FIXTURE_UNITS },
  upcLoad: { label: 'Fixture units', ...FIXTURE_UNITS },
  iapmoLoad: { label: 'Flow of other fixtures', ...CONTINUOUS_FLOW },
} satisfies Record<string, FieldDefinition>;

/** Families of fields, each named `<family>:<key>`. */
const KEYED_FIELDS = {
  fitting: { label: 'Count', unit: 'none', range: { min: 0, max: 999, isInteger: true } },
  fixture: { label: 'Count', unit: 'none', range: { min: 0, max: 9999, isInteger: true } },
  ipcValue: { label: 'Fixture units each', ...UNITS_PER_FIXTURE },
  upcValue: { label: 'Fixture units each', ...UNITS_PER_FIXTURE },
  iapmoValue: {
    label: 'Flow each',
    group: 'flow',
    range: { min: 0, max: 100, isMinExclusive: true },
  },
  curveFlow: { label: 'Flow', group: 'flow', range: { min: 0, max: 10_000 } },
  curveHead: { label: 'Head', group: 'head', range: { min: 0, max: 1300 } },
} satisfies Record<string, FieldDefinition>;

export type FieldFamily = keyof typeof KEYED_FIELDS;

export type FieldName =
  | keyof typeof PLAIN_FIELDS
  /** A pipe's count of one kind of fitting. */
  | `fitting:${FittingId}`
  /** An outlet's count of one fixture, by fixture id. */
  | `fixture:${string}`
  /** The system's own value for a fixture under one method, by fixture id. */
  | `${DemandMethod}Value:${string}`
  /** A pump curve's point, by row number from 0. */
  | `${'curveFlow' | 'curveHead'}:${number}`;

/** Number fields as typed. An empty field has no entry. */
export type Fields = Partial<Record<FieldName, Quantity>>;

const DEFINITIONS = new Map<string, FieldDefinition>([
  ...Object.entries(PLAIN_FIELDS),
  ...Object.entries(KEYED_FIELDS).map(([family, field]) => [`${family}:`, field] as const),
]);

export function findFieldDefinition(name: string): FieldDefinition | undefined {
  return DEFINITIONS.get(name) ?? DEFINITIONS.get(name.slice(0, name.indexOf(':') + 1));
}

export function getFieldDefinition(name: FieldName): FieldDefinition {
  const definition = findFieldDefinition(name);
  if (!definition) throw new RangeError(`Unknown field name "${name}"`);
  return definition;
}

export function listFieldUnits({ group, unit }: FieldDefinition): readonly Unit[] {
  return group ? UNIT_GROUPS[group] : [unit];
}

/** The keys of the fields of one family that hold text: fixture ids, for the family `fixture`. */
export function listFieldKeys(fields: Fields, family: FieldFamily): string[] {
  const prefix = `${family}:`;
  const keys: string[] = [];
  for (const name in fields) {
    if (name.startsWith(prefix)) keys.push(name.slice(prefix.length));
  }
  return keys;
}

/** Identifies a field, or another source of errors, within the document. */
export function getFieldKey(ownerId: string, name: string): string {
  return `${ownerId}/${name}`;
}

export function createCountFields(
  family: FieldFamily,
  counts: Partial<Record<string, string | number>>,
): Fields {
  return Object.fromEntries(
    Object.entries(counts).map(([id, count]) => [
      `${family}:${id}`,
      { text: String(count), unit: 'none' },
    ]),
  );
}
