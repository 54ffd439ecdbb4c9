import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { MIN_SERVICE_SIZE_IN } from '../../demand/requirements';
import { exceedsLimit } from '../../units/compare';
import { getNominalSizeIn, selectAutoSize } from '../autoSize';
import { calculateDeviceLossPsi } from '../deviceLoss';
import type { PipeInput } from '../input';
import { calculatePipeFriction } from '../pipeFriction';
import type { PumpCurve } from '../pumpCurve';
import type { FlowSource } from '../result';
import { getRiseFt } from './createNodes';
import {
  getOwningPipe,
  UNKNOWN_PSI,
  type Network,
  type NetworkNode,
  type PipeNode,
  type TankNode,
} from './nodes';

function findLargestFlowGpm(flowsGpm: (number | null)[]): number | null {
  const largestGpm = Math.max(0, ...flowsGpm.map((flowGpm) => flowGpm ?? 0));
  return largestGpm > 0 ? largestGpm : null;
}

/** The largest flow that is drawn from `tank`. Null where only its pump gives a flow. */
export function findPeakDemandGpm(network: Network, tank: TankNode): number | null {
  if (network.seriesFlow) return network.seriesFlow.flowGpm;
  return findLargestFlowGpm([
    tank.pipe.designFlowGpm,
    tank.pipe.automaticFlowGpm,
    ...tank.children.map(({ chargedTank }) => chargedTank && findPumpFlowGpm(network, chargedTank)),
  ]);
}

/** The flow typed for the pump or read from its curve, which does not follow the demand. */
export function findOwnPumpFlowGpm(tank: TankNode): number | null {
  return tank.input.pumpFlowGpm ?? tank.curveFlowGpm;
}

/** The pump's own flow, else the largest typed on a pipe to the tank, else the peak demand. */
function findPumpFlowGpm(network: Network, tank: TankNode): number | null {
  const typedFlowsGpm = tank.chargingNodes.map((node) =>
    node.kind === 'pipe' ? node.input.flowGpm : null,
  );
  return (
    findOwnPumpFlowGpm(tank) ??
    network.seriesFlow?.flowGpm ??
    findLargestFlowGpm(typedFlowsGpm) ??
    findPeakDemandGpm(network, tank)
  );
}

function getUnchargedFlowGpm(network: Network, node: NetworkNode): number {
  if (network.seriesFlow) return network.seriesFlow.flowGpm;
  const pipe = getOwningPipe(node);
  // A device that follows a tank on a charging pipe carries the demand, not that pipe's flow.
  const designFlowGpm =
    pipe.chargedTank && node.kind !== 'pipe' && node.input.position === 'end'
      ? findPeakDemandGpm(network, pipe.chargedTank)
      : pipe.designFlowGpm;
  return designFlowGpm ?? node.parent?.flowGpm ?? 0;
}

/** Automatic flows upstream of the charging nodes grow by what the pump draws beyond its demand. */
function addPumpExcess(tank: TankNode): void {
  const [first] = tank.chargingNodes;
  if (!first) return;
  const firstPipe = getOwningPipe(first);
  const excessGpm = Math.max(0, tank.flowGpm - (firstPipe.designFlowGpm ?? 0));
  for (let node = first.parent; node && !node.chargedTank; node = node.parent) {
    const pipe = getOwningPipe(node);
    if (pipe.input.flowGpm !== null) return;
    node.flowGpm += (excessGpm * firstPipe.count) / pipe.count;
  }
}

export function assignFlows(network: Network): void {
  for (const tank of network.tanks) {
    const pumpFlowGpm = findPumpFlowGpm(network, tank) ?? 0;
    for (const node of tank.chargingNodes) node.flowGpm = pumpFlowGpm;
  }
  for (const node of network.nodes) {
    if (!node.chargedTank) node.flowGpm = getUnchargedFlowGpm(network, node);
  }
  network.tanks.forEach(addPumpExcess);
}

export function getFlowSource(network: Network, pipe: PipeNode): FlowSource {
  const { chargedTank, input } = pipe;
  const hasOwnPumpFlow = chargedTank !== null && findOwnPumpFlowGpm(chargedTank) !== null;
  if (network.seriesFlow && !hasOwnPumpFlow) return 'solved';
  if (input.flowGpm === pipe.flowGpm) return 'typed';
  if (pipe.designFlowGpm === null || hasOwnPumpFlow) return 'pump';
  if (chargedTank && pipe.flowGpm !== pipe.designFlowGpm) return 'pump';
  return pipe.automaticFlowGpm > 0 ? 'demand' : 'parent';
}

export function isAutoSize({ sizeId, diameterIn }: PipeInput): boolean {
  return sizeId === null && diameterIn === null;
}

export function getMinimumSizeIn({ input, fixtureMinimumSizeIn }: PipeNode): number {
  return Math.max(fixtureMinimumSizeIn, input.isService ? MIN_SERVICE_SIZE_IN : 0);
}

/** Children first, because an Auto pipe is never smaller than a pipe that it feeds. */
export function assignAutoSizes({ pipes }: Network): void {
  for (const pipe of pipes.filter(({ input }) => isAutoSize(input)).reverse()) {
    const size = selectAutoSize(pipe.input.pipeTypeId, {
      flowGpm: pipe.flowGpm,
      velocityLimitFps: pipe.velocityLimit.limitFps,
      minimumSizeIn: pipe.childPipes.reduce(
        (sizeIn, child) => Math.max(sizeIn, getNominalSizeIn(child.input.pipeTypeId, child)),
        getMinimumSizeIn(pipe),
      ),
      roughnessMm: pipe.roughnessMm,
    });
    pipe.sizeId = size.id;
    pipe.diameterIn = size.diameterIn;
  }
}

/** Recalculates what depends on `node.flowGpm`. The node's ancestors must be up to date. */
export function updateLoss({ input }: Network, node: NetworkNode): void {
  if (node.kind === 'pipe') {
    node.friction = calculatePipeFriction(node.input, node, node, input.fittingAllowancePercent);
    const { frictionPsi } = node.friction;
    node.dropPsi = frictionPsi + getRiseFt(node.input, input) * PSI_PER_FOOT_OF_HEAD;
    node.pathFrictionPsi = (node.parentPipe?.pathFrictionPsi ?? 0) + frictionPsi;
  } else if (node.kind === 'loss') {
    node.dropPsi = calculateDeviceLossPsi(node.input, node.flowGpm, node.statedFlowGpm);
  } else if (node.kind === 'pump' && node.curve) {
    node.boostPsi = getCurveBoostPsi(node.curve, node.flowGpm);
  }
  node.pathDropPsi = (node.parent?.pathDropPsi ?? 0) + node.dropPsi;
}

/** Below the curve's first point, that point's head is a lower bound. Past its end there is none. */
function getCurveBoostPsi(curve: PumpCurve, flowGpm: number): number {
  if (exceedsLimit(flowGpm, curve.maxFlowGpm)) return UNKNOWN_PSI;
  const curveFlowGpm = Math.min(Math.max(flowGpm, curve.minFlowGpm), curve.maxFlowGpm);
  return Math.max(0, curve.getHeadFt(curveFlowGpm)) * PSI_PER_FOOT_OF_HEAD;
}
