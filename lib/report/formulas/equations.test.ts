import { SI_COMMA_FORMAT, SI_FORMAT, US_FORMAT } from '../../../test/support/exportSubjects';
import { calculateRelativeError } from '../../../test/support/tolerance';
import { createEquations, listSymbols, type EquationId } from './equations';
import { listAtoms, type Term } from './terms';

const US_EQUATIONS = createEquations(US_FORMAT);
const SI_EQUATIONS = createEquations(SI_FORMAT);

/** Values by symbol: `h_f` for h with the subscript f. */
type Bindings = Record<string, number>;

function evaluateTerm(term: Term, bindings: Bindings): number {
  if (term.kind === 'constant' && term.text === '×') return 1;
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

describe('createEquations', () => {
  // 10 gpm through 100 ft of 0.75 in copper, and The Driller's 85 gal tank.
  const us = { Q: 10, d: 0.75, L: 100, C: 140, h_f: 31.91 };
  const si = { Q: 37.854, d: 19.05, L: 30.48, C: 140, h_f: 9.726 };
  const darcy = {
    L: 30.48,
    D: 0.01905,
    V: 2.2135,
    g: 9.80665,
    ε: 1.5e-6,
    ν: 1.13e-6,
    Re: 37_316,
    f: 0.02247,
  };

  it.each<[EquationId, 'us' | 'si', Bindings, number]>([
    ['velocity', 'us', us, 7.262],
    ['velocity', 'si', si, 2.2135],
    ['hazenWilliams', 'us', us, 31.91],
    ['hazenWilliams', 'si', si, 9.726],
    ['pressureLoss', 'us', us, 13.82],
    ['pressureLoss', 'si', si, 95.29],
    ['reynolds', 'us', darcy, 37_316],
    ['swameeJain', 'us', darcy, 0.02247],
    ['darcyWeisbach', 'us', darcy, 29.47 * 0.3048],
    ['laminar', 'us', { Re: 1600 }, 0.04],
    ['deviceLoss', 'us', { p_r: 15, Q: 20, Q_r: 30 }, 6.667],
    ['pumpHead', 'us', { p_n: 48.31, p_s: 5 }, 100],
    ['pumpHead', 'si', { p_n: 333.09, p_s: 34.47 }, 30.48],
    ['brakePower', 'us', { Q: 10, H: 237.6, η: 0.6 }, 1],
    ['brakePower', 'si', { Q: 37.854, H: 72.42, η: 0.6 }, 0.7457],
    ['maxSetting', 'us', { y: 10 }, 75.669],
    ['maxSetting', 'si', { y: 3.048 }, 521.72],
    ['drawdown', 'us', { V_t: 85, p_0: 42.7, p_1: 44.7, p_2: 64.7 }, 25.1],
  ])(
    'typesets %s in %s units so that it gives the known value',
    (id, unitSystem, bindings, expected) => {
      const rightSide = (unitSystem === 'si' ? SI_EQUATIONS : US_EQUATIONS)[id].terms.slice(2);
      expect(calculateRelativeError(evaluateTerms(rightSide, bindings), expected)).toBeLessThan(
        3e-4,
      );
    },
  );

  it.each(Object.entries(createEquations(SI_COMMA_FORMAT)))(
    'writes and speaks %s with a decimal comma',
    (_id, { terms, spokenText }) => {
      const texts = listAtoms(terms).flatMap(({ text, superscript = '' }) => [text, superscript]);
      expect([...texts, spokenText].join(' ')).not.toMatch(/\d\.\d/);
      expect(texts.filter((text) => /^\d+,\d+$/.test(text) && !spokenText.includes(text))).toEqual(
        [],
      );
    },
  );
});

describe('listSymbols', () => {
  const symbols = listSymbols([US_EQUATIONS.hazenWilliams, US_EQUATIONS.velocity]);

  it('lists each symbol once, in reading order', () => {
    expect(symbols.map(({ text }) => text)).toEqual(['h', 'L', 'Q', 'C', 'd', 'V']);
  });

  it('drops exponents', () => {
    expect(symbols.filter(({ superscript }) => superscript)).toEqual([]);
  });
});
