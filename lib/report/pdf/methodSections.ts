import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import type { CalculationResult } from '../../hydraulics/types';
import { METHOD_NAMES } from '../descriptions';
import { EQUATIONS, type Equation } from '../formulas/equations';
import type { ReportSubject } from '../reportSections';
import { renderSection } from './blocks';
import { renderEquations } from './equationMarkup';
import { listExclusions } from './exclusions';
import { markup, type Markup } from './markup';

/** Only the equations that gave this result. */
function listAppliedEquations({ method, segments }: CalculationResult): Equation[] {
  if (method === 'hw') return [EQUATIONS.hazenWilliams, EQUATIONS.velocity];
  const laminarCount = segments.filter(({ notesFlags }) => notesFlags.includes('laminar')).length;
  return [
    EQUATIONS.darcyWeisbach,
    EQUATIONS.reynolds,
    ...(laminarCount > 0 ? [EQUATIONS.laminar] : []),
    ...(laminarCount < segments.length ? [EQUATIONS.swameeJain] : []),
  ];
}

export function renderMethodSection(result: CalculationResult): Markup {
  const equations = listAppliedEquations(result);
  const statements = [
    equations.includes(EQUATIONS.swameeJain) && 'Friction factor by Swamee-Jain. ',
    `One foot of head is ${PSI_PER_FOOT_OF_HEAD} psi.`,
    result.segments.some((segment) => Object.values(segment.fittingCounts).some(Boolean)) &&
      ' Each fitting adds the larger of its table length and its Crane TP-410 length.',
    result.segments.length > 1 &&
      ' Pipes are added by the segmented loss method of IPC Appendix\u00a0E.',
  ];
  return renderSection(
    `Method: ${METHOD_NAMES[result.method]}`,
    markup`${renderEquations(equations)}<p class="caption">${statements}</p>`,
  );
}

export function renderExclusionSection(subject: ReportSubject): Markup {
  return renderSection(
    'Not included',
    markup`<ul>${listExclusions(subject).map((exclusion) => markup`<li>${exclusion}</li>`)}</ul>`,
  );
}
