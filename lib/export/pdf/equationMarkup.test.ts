import { US_FORMAT } from '../../../test/support/exportSubjects';
import { createEquations } from '../../report/formulas/equations';
import { renderEquations } from './equationMarkup';

describe('renderEquations', () => {
  const { hazenWilliams } = createEquations(US_FORMAT);
  const { html } = renderEquations([hazenWilliams]);

  it('sets exponents and indexes as superscripts and subscripts', () => {
    expect(html).toMatch(/h<sub>f<\/sub>.*d<sup>4\.8655<\/sup>/);
  });

  it('labels the equation with its spoken text', () => {
    expect(html).toContain(`aria-label="${hazenWilliams.spokenText}"`);
  });

  it('gives the unit of each symbol', () => {
    expect(html).toContain('internal diameter (in)');
  });
});
