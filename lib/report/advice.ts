import { findMaxFlow, type MaxFlow } from '../hydraulics/flowRange';
import { findLongestPipe } from '../hydraulics/longestPipe';
import { createAmount } from '../units/amount';
import { phrase, type Phrase } from '../units/phrase';
import type { AdviceReport, ReportSource } from './model';
import { findIndexedPipe, indexSystem, isEquipment, type SystemIndex } from './systemIndex';
import { joinSentences } from './text';

function describeFlowLimit({ limit, flowGpm, pipeId }: MaxFlow, index: SystemIndex): Phrase {
  if (limit === 'equipment') return 'Limited by the equipment.';
  if (limit === 'pressure') {
    const isBoosted = index.input.devices.some(isEquipment);
    if (flowGpm === 0)
      return `The ${isBoosted ? 'pressure' : 'supply'} falls short even with no flow.`;
    return isBoosted
      ? 'Limited by pressure, with the equipment set as it is here.'
      : 'Limited by the supply pressure.';
  }
  const pipe = findIndexedPipe(index, pipeId);
  if (!pipe) return 'Limited by velocity.';
  const location = index.isSinglePipe ? '' : ` in ${pipe.reference}`;
  return phrase`Limited by velocity${location}, at ${createAmount('velocityLimit', pipe.result.velocityLimitFps)}.`;
}

/** The most flow that stays within the limits, rounded down, and what limits it. */
export function buildMaxFlowReport({ result }: ReportSource): AdviceReport | null {
  const maxFlow = findMaxFlow(result);
  if (!maxFlow) return null;
  const index = indexSystem(result);
  const [firstPipe] = index.pipes.values();
  const isFlowSolved = result.pipes.some(({ flowSource }) => flowSource === 'solved');
  return {
    row: {
      label: isFlowSolved ? 'Most flow within limits' : 'Most flow',
      value: { ...createAmount('flow', maxFlow.flowGpm), rounding: 'down' },
    },
    text: joinSentences([
      describeFlowLimit(maxFlow, index),
      isFlowSolved && 'This is a design limit, not the flow that the pipe delivers.',
      !index.isSinglePipe &&
        maxFlow.flowGpm > 0 &&
        `This is the flow in ${firstPipe?.reference ?? 'the first pipe'}, with the others in proportion.`,
    ]),
  };
}

/** The greatest length of a single pipe that meets the pressure, rounded down. */
export function buildLongestPipeReport({ result }: ReportSource): AdviceReport | null {
  const lengthFt = findLongestPipe(result);
  if (lengthFt === null) return null;
  const label = 'Longest pipe';
  if (lengthFt === 0)
    return { row: { label, value: 'None' }, text: 'The pressure is not met at any length.' };
  return {
    row: { label, value: { ...createAmount('equivalentLength', lengthFt), rounding: 'down' } },
    text: 'It still meets the pressure at this length, with the same flow, rise and fittings.',
  };
}
