import { listSymbols, type Equation } from '../../report/formulas/equations';
import type { Term } from '../../report/formulas/terms';
import { markup, type Markup } from './markup';

function renderTerm(term: Term): Markup {
  if (term.kind === 'fraction') {
    return markup`<span class="fraction"><span>${term.numerator.map(renderTerm)}</span><span>${term.denominator.map(renderTerm)}</span></span>`;
  }
  const superscript = term.superscript && markup`<sup>${term.superscript}</sup>`;
  if (term.kind === 'group') {
    return markup`<span class="group ${term.bracket}">${term.terms.map(renderTerm)}</span>${superscript}`;
  }
  const subscript = term.subscript && markup`<sub>${term.subscript}</sub>`;
  return markup`<span class="${term.kind}">${term.text}${subscript}${superscript}</span>`;
}

/** The equations side by side, above the meaning and unit of each symbol. */
export function renderEquations(equations: readonly Equation[]): Markup {
  const formulas = equations.map(
    ({ terms, spokenText }) =>
      markup`<span class="math equation" role="img" aria-label="${spokenText}">${terms.map(renderTerm)}</span> `,
  );
  const legend = listSymbols(equations).map(
    (symbol) =>
      markup`<span class="symbol"><span class="math">${renderTerm(symbol)}</span> ${symbol.meaning}${symbol.unit && ` (${symbol.unit})`}</span> `,
  );
  return markup`<div>${formulas}</div><p class="caption">${legend}</p>`;
}
