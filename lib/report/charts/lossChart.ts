import { calculateLossCurve, findVelocityLimitedFlow } from '../../hydraulics/flowRange';
import type { SystemResult } from '../../hydraulics/result';
import { findCriticalPipe } from '../../hydraulics/resultQueries';
import { createAmount } from '../../units/amount';
import { phrase } from '../../units/phrase';
import { describeSize, getSolvedSize } from '../descriptions';
import type { ReportSource } from '../model';
import { indexSystem } from '../systemIndex';
import { createPressure } from '../text';
import type { Chart, ChartBand, ChartPoint, ChartSeries } from './chart';

/** How far the flow axis extends beyond the design flow. */
const FLOW_AXIS_FACTOR = 1.5;

function listCurvePoints(result: SystemResult, maxFlowGpm: number): ChartPoint[] {
  return calculateLossCurve(result, maxFlowGpm).map(({ flowGpm, pressureLossPsi }) => ({
    x: flowGpm,
    y: pressureLossPsi,
  }));
}

function createProposedSeries(proposedResult: SystemResult, maxFlowGpm: number): ChartSeries {
  const { isSinglePipe, pipes } = indexSystem(proposedResult);
  const [pipe] = pipes.values();
  return {
    points: listCurvePoints(proposedResult, maxFlowGpm),
    color: 'muted',
    isDashed: true,
    label: isSinglePipe && pipe ? describeSize(getSolvedSize(pipe)) : 'Proposed sizes',
  };
}

function listVelocityBands(result: SystemResult, maxFlowGpm: number): ChartBand[] {
  const { flowGpm, pipeId } = findVelocityLimitedFlow(result);
  const pipe = result.pipes.find(({ id }) => id === pipeId);
  if (!pipe || !(flowGpm < maxFlowGpm)) return [];
  const label = phrase`Over ${createAmount('velocityLimit', pipe.velocityLimitFps)}`;
  return [{ axis: 'x', from: flowGpm, to: null, tone: 'danger', label }];
}

/** Friction on the critical path against the first pipe's flow, with `proposedResult` dashed. */
export function buildLossChart(
  { result }: ReportSource,
  proposedResult?: SystemResult | null,
): Chart | null {
  const flowGpm = result.pipes[0]?.flowGpm ?? 0;
  const maxFlowGpm = flowGpm * FLOW_AXIS_FACTOR;
  const points = flowGpm > 0 ? listCurvePoints(result, maxFlowGpm) : [];
  const end = points.at(-1);
  if (!end) return null;

  const lossPsi = findCriticalPipe(result).pathFrictionPsi;
  return {
    title: 'Loss as flow changes',
    description: phrase`Friction loss is ${createPressure(lossPsi)} at ${createAmount('flow', flowGpm)} and ${createPressure(end.y)} at ${createAmount('flow', end.x)}.`,
    xKind: 'flow',
    yKind: 'pressure',
    yUnitSuffix: null,
    series: [
      ...(proposedResult ? [createProposedSeries(proposedResult, maxFlowGpm)] : []),
      { points, color: 'cold', isDashed: false, label: null },
    ],
    markers: [{ point: { x: flowGpm, y: lossPsi }, shape: 'point', color: 'cold', label: null }],
    bands: listVelocityBands(result, maxFlowGpm),
  };
}
