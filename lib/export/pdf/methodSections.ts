import type { SystemResult } from '../../hydraulics/result';
import { MIN_TRANSITIONAL_REYNOLDS } from '../../hydraulics/pipeLoss';
import { listExclusions } from '../../report/exclusions';
import { createEquations, type EquationId } from '../../report/formulas/equations';
import { METHOD_NAMES } from '../../report/names';
import { listPresent } from '../../report/rows';
import { createAmount } from '../../units/amount';
import { joinPhrases, PER_100_LENGTH, phrase, type Phrase } from '../../units/phrase';
import { PSI_PER_FOOT_OF_HEAD } from '../../units/units';
import { renderCaption, renderList, renderSection } from './blocks';
import { renderEquations } from './equationMarkup';
import type { Content, Markup } from './markup';
import type { Sheet } from './sheet';

/** Only the equations that gave `result`. An override can put one pipe on the other method. */
function listAppliedEquationIds({ pipes }: SystemResult): EquationId[] {
  const reynoldsNumbers = pipes.flatMap(({ reynolds }) => reynolds ?? []);
  const isApplied: [EquationId, boolean][] = [
    ['hazenWilliams', pipes.some(({ method }) => method === 'hw')],
    ['velocity', pipes.every(({ method }) => method === 'hw')],
    ['darcyWeisbach', pipes.some(({ method }) => method === 'dw')],
    ['reynolds', pipes.some(({ method }) => method === 'dw')],
    ['laminar', reynoldsNumbers.some((reynolds) => reynolds < MIN_TRANSITIONAL_REYNOLDS)],
    ['swameeJain', reynoldsNumbers.some((reynolds) => reynolds >= MIN_TRANSITIONAL_REYNOLDS)],
  ];
  return isApplied.flatMap(([id, isUsed]) => (isUsed ? id : []));
}

function describeMethod(result: SystemResult): Phrase {
  const { pipes, demandMethod } = result.input;
  const sentences = listPresent([
    listAppliedEquationIds(result).includes('swameeJain') && 'Friction factor by Swamee-Jain.',
    phrase`${PER_100_LENGTH} of head is ${createAmount('pressurePer100Ft', 100 * PSI_PER_FOOT_OF_HEAD)}.`,
    pipes.some(({ fittingCounts }) => Object.values(fittingCounts).some(Boolean)) &&
      'Each fitting adds the larger of its table length and its Crane TP-410 length.',
    pipes.length > 1 &&
      (demandMethod === 'ipc'
        ? 'Pipes are added by the segmented loss method of IPC Appendix E.'
        : 'Each pipe is worked at its own flow, and the losses along the path are added.'),
  ]);
  return joinPhrases(sentences, ' ');
}

export function renderMethodSection({ subject: { result }, format }: Sheet): Markup {
  const equations = createEquations(format);
  return renderSection(`Method: ${METHOD_NAMES[result.input.method]}`, [
    renderEquations(listAppliedEquationIds(result).map((id) => equations[id])),
    renderCaption(describeMethod(result), format),
  ]);
}

export function renderSourceSection({ report, format }: Sheet): Content {
  return (
    report.citations.length > 0 && renderSection('Basis', renderList(report.citations, format))
  );
}

export function renderExclusionSection({ subject, format }: Sheet): Markup {
  return renderSection('Not included', renderList(listExclusions(subject), format));
}
