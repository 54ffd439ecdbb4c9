import { ATMOSPHERIC_PRESSURE_PSI } from '../../hydraulics/pressureTank';
import type { NumberLocale } from '../../units/numberLocale';
import { formatTrimmed } from '../../units/formatNumber';
import { KPA_PER_PSI, type UnitSystem } from '../../units/units';
import { createConstant, createVariable, type Atom } from './terms';

/** A quantity of an equation. It is an atom, so that a legend can be derived from the terms. */
export interface SymbolDefinition extends Atom {
  meaning: string;
  /** Empty for a pure number. */
  unit: string;
}

/** Equations use fixed units in each system, whatever units a calculation prefers. */
export interface FormulaFormat extends NumberLocale {
  unitSystem: UnitSystem;
}

// prettier-ignore
const UNIT_SYMBOLS = {
  us: { flow: 'GPM', diameter: 'in', velocity: 'ft/s', length: 'ft', pressure: 'psi', power: 'hp', volume: 'gal' },
  si: { flow: 'L/min', diameter: 'mm', velocity: 'm/s', length: 'm', pressure: 'kPa', power: 'kW', volume: 'L' },
};

type UnitName =
  keyof (typeof UNIT_SYMBOLS)['us'] | 'absolutePressure' | 'gravity' | 'm' | 'm/s' | 'm²/s';
type SymbolRow = readonly [name: string, meaning: string, unitName?: UnitName];

/** `h_f` is h with the subscript f. */
const SYMBOL_ROWS = {
  flow: ['Q', 'flow', 'flow'],
  diameter: ['d', 'internal diameter', 'diameter'],
  velocity: ['V', 'velocity', 'velocity'],
  length: ['L', 'length with fittings', 'length'],
  headLoss: ['h_f', 'head loss', 'length'],
  pressureLoss: ['p_f', 'friction loss', 'pressure'],
  cValue: ['C', 'Hazen-Williams coefficient'],

  headLossSi: ['h_f', 'head loss', 'm'],
  lengthSi: ['L', 'length with fittings', 'm'],
  diameterSi: ['D', 'internal diameter', 'm'],
  velocitySi: ['V', 'velocity', 'm/s'],
  gravity: ['g', 'gravity', 'gravity'],
  frictionFactor: ['f', 'friction factor'],
  roughness: ['ε', 'roughness', 'm'],
  viscosity: ['ν', 'kinematic viscosity', 'm²/s'],
  reynolds: ['Re', 'Reynolds number'],

  equivalentLength: ['L_e', 'equivalent length', 'length'],
  tableLength: ['L_t', 'table length for the joint type and size', 'length'],
  craneRatio: ['n', 'Crane length-to-diameter ratio'],

  fixturePressure: ['p', 'pressure at the fixture', 'pressure'],
  supplyPressure: ['p_s', 'lowest supply pressure', 'pressure'],
  deviceLoss: ['p_d', 'device loss', 'pressure'],
  rise: ['z', 'net rise', 'length'],
  ratedLoss: ['p_r', 'stated loss', 'pressure'],
  ratedFlow: ['Q_r', 'flow at which the loss is stated', 'flow'],

  hunterNumber: ['H', 'expected number of fixtures in use'],
  fixtureCount: ['n', 'number of one kind of fixture'],
  probability: ['p', 'chance that it is in use'],
  demand: ['Q', 'peak demand', 'flow'],
  meanFlow: ['M', 'mean flow', 'flow'],
  flowDeviation: ['σ', 'standard deviation of the flow', 'flow'],

  pumpOutletPressure: ['p_n', 'pressure needed after the pump', 'pressure'],
  pumpInletPressure: ['p_s', 'pressure before the pump', 'pressure'],
  pumpHead: ['H', 'total dynamic head', 'length'],
  brakePower: ['P', 'brake power', 'power'],
  efficiency: ['η', 'pump efficiency, as a fraction'],

  minSetting: ['p_min', 'lowest setting', 'pressure'],
  maxSetting: ['p_max', 'highest setting', 'pressure'],
  valveOutletPressure: ['p_n', 'pressure needed after the valve', 'pressure'],
  falloff: ['p_r', 'fall-off', 'pressure'],
  depth: ['y', 'depth of the lowest point below the valve', 'length'],

  drawdown: ['V_d', 'drawdown', 'volume'],
  tankVolume: ['V_t', 'tank volume', 'volume'],
  precharge: ['p_0', 'precharge, absolute', 'absolutePressure'],
  cutIn: ['p_1', 'cut-in, absolute', 'absolutePressure'],
  cutOut: ['p_2', 'cut-out, absolute', 'absolutePressure'],
} satisfies Record<string, SymbolRow>;

export type Symbols = Record<keyof typeof SYMBOL_ROWS, SymbolDefinition>;

export function createSymbols(format: FormulaFormat): Symbols {
  const systemUnits = UNIT_SYMBOLS[format.unitSystem];
  const atmosphere = ATMOSPHERIC_PRESSURE_PSI * (format.unitSystem === 'si' ? KPA_PER_PSI : 1);
  const units: Record<string, string> = {
    ...systemUnits,
    absolutePressure: `${systemUnits.pressure} + ${formatTrimmed(atmosphere, 1, format)}`,
    gravity: `${formatTrimmed(9.80665, 5, format)} m/s²`,
  };
  const createSymbol = ([name, meaning, unitName]: SymbolRow): SymbolDefinition => {
    const [text = name, subscript] = name.split('_');
    // A symbol of several letters is set upright, so that it does not read as a product.
    const createAtom = text.length > 1 ? createConstant : createVariable;
    return {
      ...createAtom(text, { subscript }),
      meaning,
      unit: unitName ? (units[unitName] ?? unitName) : '',
    };
  };
  return Object.fromEntries(
    Object.entries(SYMBOL_ROWS).map(([id, row]) => [id, createSymbol(row)]),
  ) as Symbols;
}
