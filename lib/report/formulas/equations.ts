import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/limits';
import { createSymbols, type FormulaFormat, type SymbolDefinition } from './symbols';
import {
  createConstant,
  createFraction,
  createGroup,
  createOperator,
  listAtoms,
  raiseToPower,
  type Atom,
  type Term,
} from './terms';

export interface Equation {
  terms: Term[];
  /** The equation in words, for screen readers. */
  spokenText: string;
}

export type EquationId =
  | 'velocity'
  | 'pressureLoss'
  | 'hazenWilliams'
  | 'darcyWeisbach'
  | 'reynolds'
  | 'swameeJain'
  | 'laminar'
  | 'fitting'
  | 'segmentedLoss'
  | 'deviceLoss'
  | 'hunterNumber'
  | 'normalDemand'
  | 'pumpHead'
  | 'brakePower'
  | 'minSetting'
  | 'maxSetting'
  | 'drawdown';

const EQUALS = createOperator('=');
const PLUS = createOperator('+');
const MINUS = createOperator('−');
const SUM = createConstant('Σ');

/** The solver works in US units. The SI constants are the same equations converted, to four digits. */
// prettier-ignore
const CONSTANTS = {
  us: {
    velocity: 0.4085, pressurePerHead: PSI_PER_FOOT_OF_HEAD, hazenWilliams: 10.44,
    diametersPerLength: 12, power: 3960, maxStaticPressure: MAX_STATIC_PRESSURE_PSI,
  },
  si: {
    velocity: 21.22, pressurePerHead: 9.797, hazenWilliams: 6.071,
    diametersPerLength: 1000, power: 6127, maxStaticPressure: 551.6,
  },
};

/** Every equation, with the constants, units and decimal separator of `format`. */
// prettier-ignore
export function createEquations(format: FormulaFormat): Record<EquationId, Equation> {
  const symbols = createSymbols(format);
  const constants = CONSTANTS[format.unitSystem];
  const isSi = format.unitSystem === 'si';
  const formatConstant = (value: number): string => String(value).replace('.', format.decimalSeparator);
  const createNumber = (value: number): Atom => createConstant(formatConstant(value));
  const createPower = (base: Atom, exponent: number): Atom => raiseToPower(base, formatConstant(exponent));
  const createEquation = (left: Atom, right: Term[], text: string): Equation => ({
    terms: [left, EQUALS, ...right],
    spokenText: text.replace(/(\d)\.(?=\d)/g, `$1${format.decimalSeparator}`),
  });
  const pressurePerHead = createNumber(constants.pressurePerHead);
  const millions = isSi ? [createConstant('×'), createPower(createNumber(10), 6)] : [];

  return {
    velocity: createEquation(
      symbols.velocity,
      [createFraction([createNumber(constants.velocity), symbols.flow], [createPower(symbols.diameter, 2)])],
      `Velocity equals ${constants.velocity} times flow, divided by internal diameter squared.`,
    ),
    pressureLoss: createEquation(
      symbols.pressureLoss,
      [pressurePerHead, symbols.headLoss],
      `Friction loss equals ${constants.pressurePerHead} times head loss.`,
    ),
    hazenWilliams: createEquation(
      symbols.headLoss,
      [createFraction(
        [createNumber(constants.hazenWilliams), ...millions, symbols.length, createPower(symbols.flow, 1.852)],
        [createPower(symbols.cValue, 1.852), createPower(symbols.diameter, 4.8655)],
      )],
      `Head loss equals ${constants.hazenWilliams}${isSi ? ' million' : ''} times length times flow to the power 1.852, divided by the product of C to the power 1.852 and internal diameter to the power 4.8655.`,
    ),
    darcyWeisbach: createEquation(
      symbols.headLossSi,
      [
        symbols.frictionFactor,
        createFraction([symbols.lengthSi], [symbols.diameterSi]),
        createFraction([createPower(symbols.velocitySi, 2)], [createNumber(2), symbols.gravity]),
      ],
      'Head loss equals the friction factor, times length over internal diameter, times velocity squared over 2 g.',
    ),
    reynolds: createEquation(
      symbols.reynolds,
      [createFraction([symbols.velocitySi, symbols.diameterSi], [symbols.viscosity])],
      'The Reynolds number equals velocity times internal diameter, divided by kinematic viscosity.',
    ),
    swameeJain: createEquation(
      symbols.frictionFactor,
      [createFraction([createNumber(0.25)], [
        createGroup('square', [
          createConstant('log', { subscript: '10' }),
          createGroup('round', [
            createFraction([symbols.roughness], [createNumber(3.7), symbols.diameterSi]),
            PLUS,
            createFraction([createNumber(5.74)], [createPower(symbols.reynolds, 0.9)]),
          ]),
        ], '2'),
      ])],
      'The friction factor equals 0.25 divided by the square of the base 10 logarithm of this sum: roughness over 3.7 diameters, plus 5.74 over the Reynolds number to the power 0.9.',
    ),
    laminar: createEquation(
      symbols.frictionFactor,
      [createFraction([createNumber(64)], [symbols.reynolds])],
      'The friction factor equals 64 divided by the Reynolds number.',
    ),
    fitting: createEquation(
      symbols.equivalentLength,
      [
        createConstant('max'),
        createGroup('round', [
          symbols.tableLength, createConstant(', '),
          createFraction([symbols.craneRatio, symbols.diameter], [createNumber(constants.diametersPerLength)]),
        ]),
      ],
      `Equivalent length is the larger of the table length, and the Crane ratio times internal diameter divided by ${constants.diametersPerLength}.`,
    ),
    segmentedLoss: createEquation(
      symbols.fixturePressure,
      [symbols.supplyPressure, MINUS, SUM, symbols.deviceLoss, MINUS, SUM, symbols.pressureLoss, MINUS, pressurePerHead, symbols.rise],
      `Pressure at the fixture equals supply pressure, minus the sum of the device losses, minus the sum of the friction losses, minus ${constants.pressurePerHead} times the net rise.`,
    ),
    deviceLoss: createEquation(
      symbols.deviceLoss,
      [symbols.ratedLoss, createGroup('round', [createFraction([symbols.flow], [symbols.ratedFlow])], '2')],
      'A device’s loss equals its stated loss, times the square of the flow over the stated flow.',
    ),
    hunterNumber: createEquation(
      symbols.hunterNumber,
      [SUM, symbols.fixtureCount, symbols.probability],
      'The expected number of fixtures in use is the sum of each count times its chance of use.',
    ),
    normalDemand: createEquation(
      symbols.demand,
      [symbols.meanFlow, PLUS, createNumber(2.326), symbols.flowDeviation],
      'Peak demand equals the mean flow plus 2.326 standard deviations.',
    ),
    pumpHead: createEquation(
      symbols.pumpHead,
      [createFraction([symbols.pumpOutletPressure, MINUS, symbols.pumpInletPressure], [pressurePerHead])],
      `Total dynamic head equals the difference between the pressures after and before the pump, divided by ${constants.pressurePerHead}.`,
    ),
    brakePower: createEquation(
      symbols.brakePower,
      [createFraction([symbols.flow, symbols.pumpHead], [createNumber(constants.power), symbols.efficiency])],
      `Brake power equals flow times total dynamic head, divided by the product of ${constants.power} and efficiency.`,
    ),
    minSetting: createEquation(
      symbols.minSetting,
      [symbols.valveOutletPressure, PLUS, symbols.falloff],
      'The lowest setting equals the pressure needed after the valve, plus the fall-off.',
    ),
    maxSetting: createEquation(
      symbols.maxSetting,
      [createNumber(constants.maxStaticPressure), MINUS, pressurePerHead, symbols.depth],
      `The highest setting equals ${constants.maxStaticPressure}, minus ${constants.pressurePerHead} times the depth of the lowest point.`,
    ),
    drawdown: createEquation(
      symbols.drawdown,
      [
        symbols.tankVolume,
        createGroup('round', [
          createFraction([symbols.precharge], [symbols.cutIn]),
          MINUS,
          createFraction([symbols.precharge], [symbols.cutOut]),
        ]),
      ],
      'Drawdown equals tank volume times this difference: precharge over cut-in, minus precharge over cut-out, all as absolute pressures.',
    ),
  };
}

function isSymbol(atom: Atom): atom is SymbolDefinition {
  return 'meaning' in atom;
}

/** The legend of `equations`: each symbol once, in reading order, without its exponent. */
export function listSymbols(equations: readonly Equation[]): SymbolDefinition[] {
  const symbols = listAtoms(equations.flatMap((equation) => equation.terms))
    .filter(isSymbol)
    .map((symbol) => ({ ...symbol, superscript: undefined }));
  return [
    ...new Map(symbols.map((symbol) => [`${symbol.meaning} ${symbol.unit}`, symbol])).values(),
  ];
}
