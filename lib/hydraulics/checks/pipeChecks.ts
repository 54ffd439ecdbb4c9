import { MIN_SERVICE_SIZE_IN } from '../../demand/requirements';
import { exceedsLimit } from '../../units/compare';
import { getNominalSizeIn } from '../autoSize';
import { createCheck, createFinding, type Check, type Finding } from '../findings';
import { MAX_STATIC_PRESSURE_PSI } from '../limits';
import { getMinimumSizeIn } from '../network/flows';
import { getFirstNode, getNodeLocation, type Network, type PipeNode } from '../network/nodes';
import { calculateVelocityFps, MAX_VELOCITY_FPS } from '../pipeLoss';

/** Without a balancing valve, a circulator runs at its operating point and not at the typed flow. */
function findOperatingVelocityFindings({ pumps, pipes, seriesFlow }: Network): Finding[] {
  const solution = pumps.find(({ solutions }) => solutions.loop)?.solutions.loop;
  if (!solution || seriesFlow) return [];
  return pipes.flatMap((pipe) => {
    const { limitFps } = pipe.velocityLimit;
    const velocityFps = calculateVelocityFps(solution.flowGpm, pipe.diameterIn);
    return exceedsLimit(velocityFps, limitFps) && !exceedsLimit(pipe.friction.velocityFps, limitFps)
      ? createFinding('operating-velocity', getNodeLocation(pipe), velocityFps, limitFps)
      : [];
  });
}

export function checkVelocity(network: Network): Check {
  const findings = findOperatingVelocityFindings(network);
  for (const pipe of network.pipes) {
    const { velocityFps } = pipe.friction;
    const { limitFps, cause } = pipe.velocityLimit;
    if (!exceedsLimit(velocityFps, limitFps)) continue;
    const location = getNodeLocation(pipe);
    findings.push(createFinding(cause, location, velocityFps, limitFps));
    if (cause !== 'high-velocity' && exceedsLimit(velocityFps, MAX_VELOCITY_FPS)) {
      findings.push(createFinding('high-velocity', location, velocityFps, MAX_VELOCITY_FPS));
    }
  }
  return createCheck('velocity', findings);
}

/** The larger of the flow of any one child, and the sum of the typed and continuous flows. */
function findFedFlowGpm(pipe: PipeNode): number {
  return pipe.childPipes.reduce(
    (flowGpm, child) => Math.max(flowGpm, getFirstNode(child).flowGpm),
    pipe.continuousFlowGpm,
  );
}

/** Applies where a typed flow feeds another pipe or a continuous flow. */
export function checkContinuity({ pipes, seriesFlow }: Network): Check | null {
  if (seriesFlow) return null;
  const findings: Finding[] = [];
  let isApplicable = false;
  for (const pipe of pipes) {
    if (pipe.input.flowGpm === null || pipe.chargedTank) continue;
    const fedFlowGpm = findFedFlowGpm(pipe);
    isApplicable ||= fedFlowGpm > 0;
    if (exceedsLimit(fedFlowGpm, pipe.flowGpm)) {
      const location = getNodeLocation(pipe);
      findings.push(createFinding('flow-below-downstream', location, pipe.flowGpm, fedFlowGpm));
    }
  }
  return isApplicable ? createCheck('continuity', findings) : null;
}

export function checkMinimumSize({ pipes }: Network): Check | null {
  const findings: Finding[] = [];
  let isApplicable = false;
  for (const pipe of pipes) {
    const minimumSizeIn = getMinimumSizeIn(pipe);
    if (minimumSizeIn === 0) continue;
    isApplicable = true;
    const sizeIn = getNominalSizeIn(pipe.input.pipeTypeId, pipe);
    if (!exceedsLimit(minimumSizeIn, sizeIn)) continue;
    const isServiceRule = pipe.input.isService && minimumSizeIn === MIN_SERVICE_SIZE_IN;
    const cause = isServiceRule ? 'service-too-small' : 'fixture-supply-too-small';
    findings.push(createFinding(cause, getNodeLocation(pipe), sizeIn, minimumSizeIn));
  }
  return isApplicable ? createCheck('minimum-size', findings) : null;
}

/** More friction than a building supply can give usually means a wrong unit or size. */
export function checkFriction({ pipes }: Network): Check | null {
  const worst = pipes.reduce((highest, pipe) =>
    pipe.pathFrictionPsi > highest.pathFrictionPsi ? pipe : highest,
  );
  const { pathFrictionPsi } = worst;
  if (!exceedsLimit(pathFrictionPsi, MAX_STATIC_PRESSURE_PSI)) return null;
  const location = getNodeLocation(worst);
  return createCheck('friction', [
    createFinding('excessive-loss', location, pathFrictionPsi, MAX_STATIC_PRESSURE_PSI),
  ]);
}
