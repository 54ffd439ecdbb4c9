import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import type { DeviceInput } from '../input';
import { MIN_SUCTION_PSI } from '../limits';
import { calculatePipeFriction } from '../pipeFriction';
import type { SystemResult, TankResult } from '../result';
import type { PermittedSize } from './permittedSizes';
import type { Candidate, ProblemPipe, SizingProblem, Stage } from './problem';
import {
  hasVariableFlow,
  isSelfSizingPump,
  isSizeFixed,
  listPipeNodes,
  standsForPump,
  type PipeNode,
  type SolvedDevice,
} from './systemTree';

/** The gain of a pump that supplies whatever is required. Finite, so that it can be subtracted. */
const UNLIMITED_GAIN_PSI = 1e4;

/** Upper bounds on unset boosts, by device id. */
export type BoostLimits = ReadonlyMap<string, number>;

interface ProblemContext {
  reference: SystemResult;
  boostLimits: BoostLimits;
  minJunctionPsi: number;
}

type StageFunction = Partial<Stage> & Pick<Stage, 'gainPsi'>;

function getBoostPsi({ input, result }: SolvedDevice, { boostLimits }: ProblemContext): number {
  if (isSelfSizingPump(input)) return boostLimits.get(input.id) ?? UNLIMITED_GAIN_PSI;
  return result.changePsi ?? UNLIMITED_GAIN_PSI;
}

function findPump({ pumpId }: TankResult, { input, devices }: SystemResult): SolvedDevice | null {
  const index = devices.findIndex(({ id }) => id === pumpId);
  const [pump, result] = [input.devices[index], devices[index]];
  return pump && result ? { input: pump, result } : null;
}

function getTankFunction(tank: TankResult, node: PipeNode, context: ProblemContext): StageFunction {
  const maxOutletPsi = tank.cutInPsi;
  const pump = findPump(tank, context.reference);
  if (!pump) {
    const bypassGainPsi = context.reference.input.source.kind === 'open' ? -UNLIMITED_GAIN_PSI : 0;
    return { gainPsi: UNLIMITED_GAIN_PSI, maxOutletPsi, bypassGainPsi };
  }
  const bypassGainPsi = -getBoostPsi(pump, context);
  // At an operating point the pump reaches cut-in through any size, at a lower flow.
  if (tank.inletFlowingPsi === null || hasVariableFlow(node)) {
    return { gainPsi: UNLIMITED_GAIN_PSI, maxOutletPsi, bypassGainPsi };
  }
  const hasCurve = pump.input.kind === 'pump' && pump.input.curve !== null;
  const cutOutBound = hasCurve ? {} : { minInletPsi: tank.cutOutPsi };
  return { gainPsi: 0, maxOutletPsi, bypassGainPsi, ...cutOutBound };
}

function getStageFunction(
  device: SolvedDevice,
  node: PipeNode,
  context: ProblemContext,
): StageFunction {
  const { input, result } = device;
  if (result.kind === 'tank') return getTankFunction(result, node, context);
  if (result.kind === 'pump') return { gainPsi: getBoostPsi(device, context) };
  if (result.kind === 'valve' && input.kind === 'valve') {
    return { gainPsi: -input.falloffPsi, maxOutletPsi: result.settingPsi - input.falloffPsi };
  }
  return { gainPsi: result.changePsi ?? 0 };
}

function getJunctionBoundPsi(flowingPsi: number | null, context: ProblemContext): number {
  return flowingPsi === null ? -Infinity : context.minJunctionPsi;
}

function listStages(
  node: PipeNode,
  position: DeviceInput['position'],
  context: ProblemContext,
): Stage[] {
  return node.devices
    .filter(({ input }) => input.position === position)
    .map((device) => ({
      maxOutletPsi: Infinity,
      bypassGainPsi: -Infinity,
      minInletPsi: getJunctionBoundPsi(device.result.inletFlowingPsi, context),
      minOutletPsi: getJunctionBoundPsi(device.result.outletFlowingPsi, context),
      ...getStageFunction(device, node, context),
    }));
}

function getEndBoundPsi(node: PipeNode, context: ProblemContext): number {
  const { flowingPsi, flowSource } = node.result;
  const junctionPsi = getJunctionBoundPsi(flowingPsi, context);
  if (flowingPsi === null || node.connections.length === 0) return junctionPsi;
  const requiredPsi = Math.max(...node.connections.map((outlet) => outlet.requiredPsi ?? 0));
  // A solved flow meets its outlet only to the root finder's tolerance.
  return flowSource === 'solved' ? Math.min(requiredPsi, flowingPsi) : requiredPsi;
}

/** On an open source, the existing pump that a tank stands for is at the source. */
function getSupplyPsi({ input, devices }: SystemResult): number {
  const { kind, lowestPsi } = input.source;
  if (kind === 'main') return lowestPsi ?? 0;
  return devices.some(standsForPump) ? UNLIMITED_GAIN_PSI : 0;
}

function createCandidate(node: PipeNode, size: PermittedSize, reference: SystemResult): Candidate {
  const { input, result, copyCount } = node;
  const allowancePercent = reference.input.fittingAllowancePercent;
  const { frictionPsi } = calculatePipeFriction(input, size, result, allowancePercent);
  return {
    sizeId: size.sizeId,
    tradeSizeIn: size.tradeSizeIn,
    material: input.lengthFt * size.diameterIn * copyCount,
    dropPsi: frictionPsi + input.riseFt * PSI_PER_FOOT_OF_HEAD,
  };
}

/**
 * The choice among `sizes` (by pipe index) at the flows, device losses, valve settings and tank
 * switches of `reference`. A pressure that is unknown in `reference` has no bound.
 */
export function buildProblem(
  reference: SystemResult,
  sizes: readonly PermittedSize[][],
  boostLimits: BoostLimits = new Map(),
): SizingProblem {
  const { kind } = reference.input.source;
  const context = { reference, boostLimits, minJunctionPsi: kind === 'open' ? MIN_SUCTION_PSI : 0 };
  const createPipe = (node: PipeNode): ProblemPipe => ({
    parentIndex: node.parent?.index ?? null,
    candidates: (sizes[node.index] ?? []).map((size) => createCandidate(node, size, reference)),
    isFixed: isSizeFixed(node),
    inletStages: listStages(node, 'inlet', context),
    endStages: listStages(node, 'end', context),
    minEndPsi: getEndBoundPsi(node, context),
  });
  return {
    supplyPsi: getSupplyPsi(reference),
    pipes: listPipeNodes(reference).map(createPipe),
  };
}
