import { formatInchSize, formatPipeTypeName } from '../catalog/pipeNames';
import { findMaxFlow } from '../hydraulics/flowRange';
import { meetsAllLimits, proposeRunSizes, type RunSizing } from '../hydraulics/runSizing';
import { roundDown } from '../units/compare';
import { formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import { describeSize } from './descriptions';
import { getBoostPsi, type BoostedRun } from './pumpBoost';
import { createRow, createTextRow, type ReportRow } from './rows';

export interface SizingAdvice {
  text: string;
  /** One row for each pipe whose size would change. */
  changeRows: ReportRow[];
  /** Each pipe's proposed trade size; null keeps a typed bore. Null as a whole without a proposal. */
  nominalSizesIn: (number | null)[] | null;
  /** True where no pipe size gives enough pressure. */
  needsPump: boolean;
}

function explainSizing(sizing: RunSizing, result: BoostedRun, unitSystem: UnitSystem): string {
  switch (sizing.status) {
    case 'proposed': {
      const { residualPressurePsi } = sizing;
      const pressure =
        residualPressurePsi === null
          ? ''
          : ` and leave ${formatQuantity('pressure', residualPressurePsi, unitSystem)} at the fixture`;
      const opening = meetsAllLimits(result)
        ? 'This run works. With less pipe material, these sizes also'
        : 'These sizes';
      return `${opening} stay within the velocity limits${pressure}${getBoostPsi(result) > 0 ? ', with no pump' : ''}.`;
    }
    case 'unchanged':
      return result.pressureStatus === 'met'
        ? 'Nothing. These sizes meet the limits, and no smaller ones were found that do.'
        : 'Nothing for velocity. Add the supply pressure and the pressure needed to size for pressure too.';
    case 'velocity-unmet': {
      const segment = result.segments[sizing.segmentIndex];
      return `No size of ${segment && formatPipeTypeName(segment)} listed here is large enough for pipe ${sizing.segmentIndex + 1}. Split the flow or change the pipe.`;
    }
    case 'no-friction-allowance':
      return 'No pipe size can fix this. The rise and devices alone leave less than is needed, so it takes a pump.';
    case 'pressure-unmet':
      return 'Even the largest sizes lose too much. Shorten the run, split the flow or add a booster pump.';
  }
}

export function buildSizingAdvice(result: BoostedRun, unitSystem: UnitSystem): SizingAdvice {
  const sizing = proposeRunSizes(result);
  const text = explainSizing(sizing, result, unitSystem);
  const needsPump = sizing.status === 'no-friction-allowance' || sizing.status === 'pressure-unmet';
  if (sizing.status !== 'proposed')
    return { text, changeRows: [], nominalSizesIn: null, needsPump };

  const changeRows = result.segments.flatMap((segment, index) => {
    const sizeIn = sizing.sizes[index]?.nominalSizeIn;
    if (!sizeIn || sizeIn === segment.nominalSizeIn) return [];
    return createTextRow(
      `Pipe ${index + 1}, ${formatPipeTypeName(segment)}`,
      `${describeSize(segment)} → ${formatInchSize(sizeIn)}`,
    );
  });
  return {
    text,
    changeRows,
    nominalSizesIn: sizing.sizes.map((size) => size.nominalSizeIn),
    needsPump,
  };
}

/** The most flow that the run can deliver, rounded down, and what limits it. */
export function buildMaxFlowAdvice(
  result: BoostedRun,
  unitSystem: UnitSystem,
): { row: ReportRow; text: string } {
  const maxFlow = findMaxFlow(result);
  const row = createRow(
    getBoostPsi(result) > 0 ? 'Most flow without the pump' : 'Most flow',
    'flow',
    roundDown(maxFlow.flowGpm, 2),
    unitSystem,
  );
  const hasSeveralPipes = result.segments.length > 1;
  const assumptions = [
    hasSeveralPipes ? ' This is the flow in pipe 1, with the others in proportion.' : '',
    result.deviceLosses.length > 0 ? ' Device losses are held as entered.' : '',
  ].join('');

  if (maxFlow.limit === 'velocity') {
    const { segmentIndex } = maxFlow;
    const limit = formatQuantity(
      'velocityLimit',
      result.segments[segmentIndex]?.velocityLimitFps ?? NaN,
      unitSystem,
    );
    return {
      row,
      text: `Limited by velocity${hasSeveralPipes ? ` in pipe ${segmentIndex + 1}` : ''}, at ${limit}.${assumptions}`,
    };
  }
  if (maxFlow.flowGpm === 0) return { row, text: 'The supply falls short even with no flow.' };
  return { row, text: `Limited by the supply pressure.${assumptions}` };
}
