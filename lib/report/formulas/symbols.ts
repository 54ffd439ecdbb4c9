import { ATMOSPHERIC_PRESSURE_PSI } from '../../equipment/pressureTank';
import { createConstant, createVariable, type Atom } from './terms';

/** A quantity of an equation. It is an atom, so that a legend can be derived from the terms. */
export interface SymbolDefinition extends Atom {
  meaning: string;
  /** Empty for a pure number. */
  unit: string;
}

function defineSymbol(name: string, meaning: string, unit = ''): SymbolDefinition {
  const [text = name, subscript] = name.split('_');
  return { ...createVariable(text, { subscript }), meaning, unit };
}

const ABSOLUTE_PSI = `psi + ${ATMOSPHERIC_PRESSURE_PSI}`;

export const SYMBOLS = {
  flow: defineSymbol('Q', 'flow', 'GPM'),
  bore: defineSymbol('d', 'internal diameter', 'in'),
  velocity: defineSymbol('V', 'velocity', 'ft/s'),
  length: defineSymbol('L', 'length with fittings', 'ft'),
  headLoss: defineSymbol('h_f', 'head loss', 'ft'),
  pressureLoss: defineSymbol('p_f', 'friction loss', 'psi'),
  cValue: defineSymbol('C', 'Hazen-Williams coefficient'),

  headLossSi: defineSymbol('h_f', 'head loss', 'm'),
  lengthSi: defineSymbol('L', 'length with fittings', 'm'),
  boreSi: defineSymbol('D', 'internal diameter', 'm'),
  velocitySi: defineSymbol('V', 'velocity', 'm/s'),
  gravity: defineSymbol('g', 'gravity', '9.80665 m/s²'),
  frictionFactor: defineSymbol('f', 'friction factor'),
  roughness: defineSymbol('ε', 'roughness', 'm'),
  viscosity: defineSymbol('ν', 'kinematic viscosity', 'm²/s'),
  reynolds: { ...createConstant('Re'), meaning: 'Reynolds number', unit: '' },

  equivalentLength: defineSymbol('L_e', 'equivalent length', 'ft'),
  tableLength: defineSymbol('L_t', 'table length for the joint type and size', 'ft'),
  craneRatio: defineSymbol('n', 'Crane length-to-diameter ratio'),

  fixturePressure: defineSymbol('p', 'pressure at the fixture', 'psi'),
  supplyPressure: defineSymbol('p_s', 'supply pressure', 'psi'),
  deviceLoss: defineSymbol('p_d', 'device losses', 'psi'),
  rise: defineSymbol('z', 'net rise', 'ft'),

  neededSupply: defineSymbol('p_n', 'supply pressure the run needs', 'psi'),
  pumpHead: defineSymbol('H', 'total dynamic head', 'ft'),
  brakePower: defineSymbol('P', 'brake horsepower', 'hp'),
  efficiency: defineSymbol('η', 'pump efficiency, as a fraction'),

  minSetting: defineSymbol('p_min', 'lowest setting', 'psi'),
  maxSetting: defineSymbol('p_max', 'highest setting', 'psi'),
  falloff: defineSymbol('p_r', 'fall-off', 'psi'),
  depth: defineSymbol('y', 'depth of the lowest point below the valve', 'ft'),

  drawdown: defineSymbol('V_d', 'drawdown', 'gal'),
  tankVolume: defineSymbol('V_t', 'tank volume', 'gal'),
  precharge: defineSymbol('p_0', 'precharge, absolute', ABSOLUTE_PSI),
  cutIn: defineSymbol('p_1', 'cut-in, absolute', ABSOLUTE_PSI),
  cutOut: defineSymbol('p_2', 'cut-out, absolute', ABSOLUTE_PSI),
} satisfies Record<string, SymbolDefinition>;
