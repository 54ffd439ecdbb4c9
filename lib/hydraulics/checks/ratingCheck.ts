import { MATERIALS, type MaterialId } from '../../catalog/materials';
import { getDeratingFactor, getMaxRatedTempF, isPlastic } from '../../catalog/pressureRatings';
import { exceedsLimit } from '../../units/compare';
import { createCheck, createFinding, type Check, type Finding } from '../findings';
import { getInlet, getNodeLocation, isKnown, type Network, type PipeNode } from '../network/nodes';
import { findRatingPsi } from '../pipeRating';
import { isHotTemperature } from '../velocityLimit';
import { findFlowingGap, listStaticGaps } from './missingInputs';

const COLD_ONLY_MATERIAL_IDS: readonly MaterialId[] = ['pvc', 'hdpe'];

/** The highest known pressure at either end of the pipe. */
export function getMaxPressurePsi(network: Network, pipe: PipeNode): number {
  const inlet = getInlet(network, pipe);
  return Math.max(
    inlet.flowingPsi,
    inlet.staticPsi,
    pipe.flowingPsi,
    pipe.staticPsi,
    pipe.cutOutPeakPsi,
  );
}

function findTemperatureFinding(pipe: PipeNode, isLoop: boolean): Finding | null {
  const { input, tempF, isHot } = pipe;
  // A heater that keeps a pool's loop below 100 °F does not make it a hot water line.
  const isHotWaterLine = isHot && (!isLoop || isHotTemperature(tempF));
  if (isHotWaterLine && COLD_ONLY_MATERIAL_IDS.includes(input.materialId)) {
    return createFinding('not-for-hot-water', getNodeLocation(pipe), tempF);
  }
  if (getDeratingFactor(input, tempF) === null) {
    const maxTempF = getMaxRatedTempF(input);
    return createFinding('unrated-temperature', getNodeLocation(pipe), tempF, maxTempF);
  }
  const maxServiceTempF = MATERIALS[input.materialId].maxServiceTempF ?? Infinity;
  return exceedsLimit(tempF, maxServiceTempF)
    ? createFinding('service-temperature', getNodeLocation(pipe), tempF, maxServiceTempF)
    : null;
}

function findPressureFindings(network: Network, pipes: readonly PipeNode[]): Finding[] {
  const findings: Finding[] = [];
  let unbounded: PipeNode | undefined;
  let unknown: PipeNode | undefined;
  for (const pipe of pipes) {
    const ratingPsi = findRatingPsi(pipe.input, pipe.sizeId, pipe.tempF);
    const pressurePsi = getMaxPressurePsi(network, pipe);
    const maxStaticPsi = Math.max(getInlet(network, pipe).maxStaticPsi, pipe.maxStaticPsi);
    if (ratingPsi === null) {
      const isUnrated = getDeratingFactor(pipe.input, pipe.tempF) === null;
      if (!isUnrated) findings.push(createFinding('no-rating', getNodeLocation(pipe)));
    } else if (exceedsLimit(pressurePsi, ratingPsi)) {
      findings.push(createFinding('over-rating', getNodeLocation(pipe), pressurePsi, ratingPsi));
    } else if (exceedsLimit(maxStaticPsi, ratingPsi)) {
      unbounded = pipe;
    } else if (pipe.chargedTank && !isKnown(pipe.flowingPsi)) {
      // Only between a pump and its tank can the flowing pressure exceed the static one.
      unknown = pipe;
    }
  }
  if (unbounded) findings.push(...listStaticGaps(network, unbounded));
  if (unknown) findings.push(findFlowingGap(network, unknown));
  return findings;
}

/** Applies to plastic pipe and to a typed rating. A loop has only the temperature rules. */
export function checkPipeRating(network: Network): Check | null {
  const isLoop = network.input.source.kind === 'loop';
  const pipes = network.pipes.filter(
    ({ input }) => input.ratingPsi !== null || isPlastic(input.materialId),
  );
  const findings = isLoop ? [] : findPressureFindings(network, pipes);
  for (const pipe of pipes) {
    const finding = findTemperatureFinding(pipe, isLoop);
    if (finding) findings.push(finding);
  }
  const isApplicable = isLoop ? findings.length > 0 : pipes.length > 0;
  return isApplicable ? createCheck('pipe-rating', findings) : null;
}
