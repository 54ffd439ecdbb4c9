import { createResult } from '../../../test/support/builders';
import { getKinematicViscosity } from '../../catalog/water';
import { sizeBoosterPump } from '../../equipment/boosterPump';
import { calculateTankDrawdownGal } from '../../equipment/pressureTank';
import { calculateFrictionFactor } from '../../hydraulics/pipeLoss';
import { getFirstSegment } from '../../hydraulics/supplyRun';
import { EQUATIONS, listSymbols } from './equations';
import { listAtoms, type Term } from './terms';

/** Values by symbol: `h_f` for h with the subscript f. */
type Bindings = Record<string, number>;

function evaluateTerm(term: Term, bindings: Bindings): number {
  if (term.kind === 'fraction')
    return evaluateTerms(term.numerator, bindings) / evaluateTerms(term.denominator, bindings);
  const base =
    term.kind === 'group'
      ? evaluateTerms(term.terms, bindings)
      : (bindings[[term.text, term.subscript].filter(Boolean).join('_')] ?? Number(term.text));
  return base ** Number(term.superscript ?? 1);
}

/** Evaluates terms as they are typeset: adjacent terms multiply, and operators add or subtract. */
function evaluateTerms(terms: Term[], bindings: Bindings): number {
  const [first, ...rest] = terms;
  if (first?.kind === 'constant' && first.text === 'log')
    return Math.log10(evaluateTerms(rest, bindings));
  let sum = 0;
  let product = 1;
  for (const term of terms) {
    if (term.kind === 'operator') {
      sum += product;
      product = term.text === '−' ? -1 : 1;
    } else {
      product *= evaluateTerm(term, bindings);
    }
  }
  return sum + product;
}

describe('EQUATIONS', () => {
  const result = createResult();
  const hw = getFirstSegment(result);
  const dw = getFirstSegment(createResult({}, { method: 'dw' }));
  const us = { Q: 10, d: 0.785, L: 100, C: 140, h_f: hw.headLossFt };
  const si = {
    L: 30.48,
    D: 0.785 * 0.0254,
    V: dw.velocityFps * 0.3048,
    g: 9.80665,
    ε: 1.5e-6,
    ν: getKinematicViscosity(60),
    Re: dw.reynolds ?? NaN,
    f: dw.frictionFactor ?? NaN,
  };
  const pump = sizeBoosterPump(result, {
    supplyPressurePsi: 5,
    requiredPressurePsi: 20,
    efficiencyPercent: 60,
  });
  const tank = { tankVolumeGal: 85, prechargePsi: 28, cutInPsi: 30, cutOutPsi: 50 };

  it.each<[keyof typeof EQUATIONS, Bindings, number]>([
    ['velocity', us, hw.velocityFps],
    ['hazenWilliams', us, hw.headLossFt],
    ['pressureLoss', us, hw.pressureLossPsi],
    ['reynolds', si, si.Re],
    ['swameeJain', si, si.f],
    ['darcyWeisbach', si, dw.headLossFt * 0.3048],
    ['laminar', { Re: 1500 }, calculateFrictionFactor(1500, 0)],
    ['pumpHead', { p_n: 20 + hw.pressureLossPsi, p_s: 5 }, pump.totalDynamicHeadFt],
    ['brakePower', { Q: 10, H: pump.totalDynamicHeadFt, η: 0.6 }, pump.brakeHp],
    ['drawdown', { V_t: 85, p_0: 42.7, p_1: 44.7, p_2: 64.7 }, calculateTankDrawdownGal(tank)],
  ])('typesets %s as it is calculated', (id, bindings, expected) => {
    const rightSide = EQUATIONS[id].terms.slice(2);
    expect(evaluateTerms(rightSide, bindings) / expected).toBeCloseTo(1, 9);
  });

  it.each(Object.entries(EQUATIONS))('speaks every decimal number of %s', (_id, equation) => {
    const numbers = listAtoms(equation.terms)
      .flatMap(({ text, superscript = '' }) => [text, superscript])
      .filter((text) => /^\d+\.\d+$/.test(text));
    expect(numbers.filter((number) => !equation.spokenText.includes(number))).toEqual([]);
  });
});

describe('listSymbols', () => {
  const symbols = listSymbols([EQUATIONS.hazenWilliams, EQUATIONS.velocity]);

  it('lists each symbol once, in reading order', () => {
    expect(symbols.map(({ text }) => text)).toEqual(['h', 'L', 'Q', 'C', 'd', 'V']);
  });

  it('drops exponents', () => {
    expect(symbols.filter(({ superscript }) => superscript)).toEqual([]);
  });
});
