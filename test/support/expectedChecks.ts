import { findMeter } from '../../lib/catalog/meters';
import { findNearestPipeSize } from '../../lib/catalog/pipeSizes';
import {
  findPressureRatingPsi,
  getDeratingFactor,
  isPlastic,
} from '../../lib/catalog/pressureRatings';
import type { CheckId } from '../../lib/hydraulics/findings';
import type { SystemResult } from '../../lib/hydraulics/result';
import { readCurveFt, walkPressures, type Walk } from './pressureWalk';

const TOLERANCE = 1e-6;
/** Above any limit, for a pressure that has no upper bound. */
const UNKNOWN_PSI = 1e5;

/** `unknown`: a missing input, so the check may not pass. */
export type ExpectedLevel = 'pass' | 'warn' | 'unknown' | 'fail';
const LEVEL_ORDER: ExpectedLevel[] = ['fail', 'warn', 'unknown', 'pass'];

function getWorstLevel(levels: ExpectedLevel[]): ExpectedLevel {
  return LEVEL_ORDER.find((level) => levels.includes(level)) ?? 'pass';
}

function gradeExcess(excess: number): ExpectedLevel {
  if (excess > TOLERANCE) return 'fail';
  return Number.isNaN(excess) ? 'unknown' : 'pass';
}

function gradeVelocities({ input, pipes }: SystemResult): ExpectedLevel[] {
  return pipes.map(({ flowGpm, diameterIn, tempF }, index) => {
    const velocityFps = (0.4085 * flowGpm) / diameterIn ** 2;
    const isHotCopper = input.pipes[index].materialId === 'copper' && tempF >= 100;
    if (velocityFps > 8) return 'fail';
    return isHotCopper && velocityFps > (tempF > 140 ? 3 : 5) ? 'warn' : 'pass';
  });
}

function gradeOutlets({ input }: SystemResult, { ends }: Walk): ExpectedLevel[] {
  return input.outlets.map(({ pipeId, requiredPsi }) =>
    gradeExcess((requiredPsi ?? NaN) - (ends.get(pipeId)?.flowingPsi ?? NaN)),
  );
}

function isOutletPoint({ input }: SystemResult, { ends }: Walk, point: Walk['points'][0]): boolean {
  return input.outlets.some(({ pipeId }) => ends.get(pipeId) === point);
}

function gradeJunctions(result: SystemResult, walk: Walk): ExpectedLevel[] {
  const isOpen = result.input.source.kind === 'open';
  return walk.points.map((point) => {
    const level = gradeExcess(-point.flowingPsi);
    // On an open source, only the discharge of an existing pump has no known pressure.
    if (isOpen && level === 'unknown') return 'pass';
    const canSiphon = isOpen && !isOutletPoint(result, walk, point);
    return level === 'fail' && canSiphon && point.flowingPsi >= -10.8 - TOLERANCE ? 'warn' : level;
  });
}

function gradeStaticPressures(result: SystemResult, walk: Walk): ExpectedLevel[] {
  const { source, devices } = result.input;
  const isMain = source.kind === 'main';
  const levels = walk.points
    .filter(
      (point) => isOutletPoint(result, walk, point) || (isMain && !point.isUpstreamOfRegulator),
    )
    .map(({ staticPsi }) => gradeExcess(staticPsi - 80));
  if (!isMain || devices.some(({ kind }) => kind === 'valve' || kind === 'tank')) return levels;
  return [...levels, gradeExcess((source.highestPsi ?? source.lowestPsi ?? NaN) - 80)];
}

function gradeRatings({ input, pipes }: SystemResult, walk: Walk): ExpectedLevel[] {
  return input.pipes.map((pipe, index) => {
    const { isHot, tempF, sizeId, diameterIn } = pipes[index];
    if (!isPlastic(pipe.materialId)) return 'pass';
    const factor = getDeratingFactor(pipe, tempF);
    if (factor === null || (isHot && ['pvc', 'hdpe'].includes(pipe.materialId))) return 'fail';
    const ratedSizeId = sizeId ?? findNearestPipeSize(pipe.pipeTypeId, diameterIn).id;
    const ratingPsi = pipe.ratingPsi ?? findPressureRatingPsi(pipe.pipeTypeId, ratedSizeId) ?? NaN;
    return gradeExcess((walk.maxPressuresPsi.get(pipe.id) ?? NaN) - ratingPsi * factor);
  });
}

/** The level of each pressure and velocity check, from an independent pressure walk. */
export function listExpectedLevels(result: SystemResult): [CheckId, ExpectedLevel][] {
  const walk = walkPressures(result);
  const upperWalk = walkPressures(result, UNKNOWN_PSI);
  const gradeBounds = (grade: typeof gradeRatings): ExpectedLevel => {
    if (grade(result, walk).includes('fail')) return 'fail';
    return getWorstLevel(grade(result, upperWalk)) === 'pass' ? 'pass' : 'unknown';
  };
  return [
    ['velocity', getWorstLevel(gradeVelocities(result))],
    ['outlet-pressure', getWorstLevel(gradeOutlets(result, walk))],
    ['junction-pressure', getWorstLevel(gradeJunctions(result, walk))],
    ['static-pressure', gradeBounds(gradeStaticPressures)],
    ['pipe-rating', gradeBounds(gradeRatings)],
  ];
}

/** Whether a meter is over its maximum, a pump is off its curve or a tank short-cycles. */
export function hasEquipmentFailure({ input, devices }: SystemResult): boolean {
  return input.devices.some((device, index) => {
    const solved = devices[index];
    const { flowGpm } = solved;
    if (device.kind === 'loss') return flowGpm > (findMeter(device.meterSizeIn)?.maxFlowGpm ?? 1e9);
    if (device.kind === 'pump') return !!device.curve && isNaN(readCurveFt(device.curve, flowGpm));
    if (device.kind !== 'tank' || solved.kind !== 'tank' || device.volumeGal === null) return false;
    const [precharge, cutIn, cutOut] = [solved.prechargePsi, solved.cutInPsi, solved.cutOutPsi].map(
      (psi) => psi + 14.7,
    );
    const drawdownGal = device.volumeGal * (precharge / cutIn - precharge / cutOut);
    return drawdownGal < 0.999 * solved.pumpFlowGpm * device.runTimeMin;
  });
}
