import { EQUATIONS } from '../formulas/equations';
import { renderEquations } from './equationMarkup';

describe('renderEquations', () => {
  const { html } = renderEquations([EQUATIONS.hazenWilliams]);

  it('sets exponents and indexes as superscripts and subscripts', () => {
    expect(html).toMatch(/h<sub>f<\/sub>.*d<sup>4\.8655<\/sup>/);
  });

  it('labels the equation with its spoken text', () => {
    expect(html).toContain(`aria-label="${EQUATIONS.hazenWilliams.spokenText}"`);
  });

  it('gives the unit of each symbol', () => {
    expect(html).toContain('internal diameter (in)');
  });
});
