import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/pressure';
import { SYMBOLS, type SymbolDefinition } from './symbols';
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

const EQUALS = createOperator('=');
const PLUS = createOperator('+');
const MINUS = createOperator('−');
const PSI_PER_FOOT = createConstant(String(PSI_PER_FOOT_OF_HEAD));

// prettier-ignore
export const EQUATIONS = {
  velocity: {
    terms: [
      SYMBOLS.velocity, EQUALS,
      createFraction([createConstant('0.4085'), SYMBOLS.flow], [raiseToPower(SYMBOLS.bore, '2')]),
    ],
    spokenText: 'Velocity equals 0.4085 times flow, divided by internal diameter squared.',
  },
  pressureLoss: {
    terms: [SYMBOLS.pressureLoss, EQUALS, PSI_PER_FOOT, SYMBOLS.headLoss],
    spokenText: `Friction loss in psi equals ${PSI_PER_FOOT_OF_HEAD} times head loss in feet.`,
  },
  hazenWilliams: {
    terms: [
      SYMBOLS.headLoss, EQUALS,
      createFraction(
        [createConstant('10.44'), SYMBOLS.length, raiseToPower(SYMBOLS.flow, '1.852')],
        [raiseToPower(SYMBOLS.cValue, '1.852'), raiseToPower(SYMBOLS.bore, '4.8655')],
      ),
    ],
    spokenText:
      'Head loss equals 10.44 times length times flow to the power 1.852, divided by the product of C to the power 1.852 and internal diameter to the power 4.8655.',
  },
  darcyWeisbach: {
    terms: [
      SYMBOLS.headLossSi, EQUALS, SYMBOLS.frictionFactor,
      createFraction([SYMBOLS.lengthSi], [SYMBOLS.boreSi]),
      createFraction([raiseToPower(SYMBOLS.velocitySi, '2')], [createConstant('2'), SYMBOLS.gravity]),
    ],
    spokenText:
      'Head loss equals the friction factor, times length over internal diameter, times velocity squared over 2 g.',
  },
  reynolds: {
    terms: [
      SYMBOLS.reynolds, EQUALS,
      createFraction([SYMBOLS.velocitySi, SYMBOLS.boreSi], [SYMBOLS.viscosity]),
    ],
    spokenText:
      'The Reynolds number equals velocity times internal diameter, divided by kinematic viscosity.',
  },
  swameeJain: {
    terms: [
      SYMBOLS.frictionFactor, EQUALS,
      createFraction([createConstant('0.25')], [
        createGroup('square', [
          createConstant('log', { subscript: '10' }),
          createGroup('round', [
            createFraction([SYMBOLS.roughness], [createConstant('3.7'), SYMBOLS.boreSi]),
            PLUS,
            createFraction([createConstant('5.74')], [raiseToPower(SYMBOLS.reynolds, '0.9')]),
          ]),
        ], '2'),
      ]),
    ],
    spokenText:
      'The friction factor equals 0.25 divided by the square of the base 10 logarithm of this sum: roughness over 3.7 diameters, plus 5.74 over the Reynolds number to the power 0.9.',
  },
  laminar: {
    terms: [
      SYMBOLS.frictionFactor, EQUALS, createFraction([createConstant('64')], [SYMBOLS.reynolds]),
    ],
    spokenText: 'The friction factor equals 64 divided by the Reynolds number.',
  },
  fitting: {
    terms: [
      SYMBOLS.equivalentLength, EQUALS, createConstant('max'),
      createGroup('round', [
        SYMBOLS.tableLength, createConstant(', '),
        createFraction([SYMBOLS.craneRatio, SYMBOLS.bore], [createConstant('12')]),
      ]),
    ],
    spokenText:
      'Equivalent length is the larger of the table length, and the Crane ratio times internal diameter divided by 12.',
  },
  segmentedLoss: {
    terms: [
      SYMBOLS.fixturePressure, EQUALS, SYMBOLS.supplyPressure, MINUS, SYMBOLS.deviceLoss, MINUS,
      createConstant('Σ'), SYMBOLS.pressureLoss, MINUS, PSI_PER_FOOT, SYMBOLS.rise,
    ],
    spokenText: `Pressure at the fixture equals supply pressure, minus device losses, minus the sum of the friction losses, minus ${PSI_PER_FOOT_OF_HEAD} times the net rise.`,
  },
  pumpHead: {
    terms: [
      SYMBOLS.pumpHead, EQUALS,
      createFraction([SYMBOLS.neededSupply, MINUS, SYMBOLS.supplyPressure], [PSI_PER_FOOT]),
    ],
    spokenText: `Total dynamic head equals the difference between the pressure the run needs and the supply pressure, divided by ${PSI_PER_FOOT_OF_HEAD}.`,
  },
  brakePower: {
    terms: [
      SYMBOLS.brakePower, EQUALS,
      createFraction([SYMBOLS.flow, SYMBOLS.pumpHead], [createConstant('3960'), SYMBOLS.efficiency]),
    ],
    spokenText:
      'Brake horsepower equals flow times total dynamic head, divided by the product of 3960 and efficiency.',
  },
  minSetting: {
    terms: [SYMBOLS.minSetting, EQUALS, SYMBOLS.neededSupply, PLUS, SYMBOLS.falloff],
    spokenText: 'The lowest setting equals the pressure the run needs, plus the fall-off.',
  },
  maxSetting: {
    terms: [
      SYMBOLS.maxSetting, EQUALS, createConstant(String(MAX_STATIC_PRESSURE_PSI)), MINUS,
      PSI_PER_FOOT, SYMBOLS.depth,
    ],
    spokenText: `The highest setting equals ${MAX_STATIC_PRESSURE_PSI}, minus ${PSI_PER_FOOT_OF_HEAD} times the depth of the lowest point.`,
  },
  drawdown: {
    terms: [
      SYMBOLS.drawdown, EQUALS, SYMBOLS.tankVolume,
      createGroup('round', [
        createFraction([SYMBOLS.precharge], [SYMBOLS.cutIn]),
        MINUS,
        createFraction([SYMBOLS.precharge], [SYMBOLS.cutOut]),
      ]),
    ],
    spokenText:
      'Drawdown equals tank volume times this difference: precharge over cut-in, minus precharge over cut-out, all as absolute pressures.',
  },
} satisfies Record<string, Equation>;

function isSymbol(atom: Atom): atom is SymbolDefinition {
  return 'meaning' in atom;
}

/** The legend of `equations`: each symbol once, in reading order, without its exponent. */
export function listSymbols(equations: readonly Equation[]): SymbolDefinition[] {
  const symbols = listAtoms(equations.flatMap((equation) => equation.terms))
    .filter(isSymbol)
    .map((symbol) => ({ ...symbol, superscript: undefined }));
  return [...new Map(symbols.map((symbol) => [symbol.meaning, symbol])).values()];
}
