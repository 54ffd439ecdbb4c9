import { listPipeSizes, type PipeSize } from '../../catalog/pipeSizes';
import { findMaxFixtureUnits } from '../../demand/demandCurves';
import type { DemandMethod } from '../../demand/types';
import { roundDown } from '../../units/compare';
import { MIN_PROPOSED_SIZE_IN } from '../limits';
import { calculatePipeLoss, calculateVelocityFps, isRoughnessWithinRadius } from '../pipeLoss';
import type { PipeResult } from '../result';
import type { PipeNode } from '../sizing/systemTree';
import type { CapacityRow, CapacityTable } from './types';

/** A table runs to this trade size, or to the size above the largest in use. */
const MIN_LAST_SIZE_IN = 2;
const BISECTION_COUNT = 40;

type FlowLimit = Pick<CapacityRow, 'maxFlowGpm' | 'limitedBy'>;
type Group = [PipeNode, ...PipeNode[]];

function findFlowLimit(pipe: PipeResult, diameterIn: number, psiPer100Ft: number): FlowLimit {
  const { cValue, roughnessMm, method, tempF, velocityLimitFps } = pipe;
  const isAllowed = (flowGpm: number): boolean =>
    calculatePipeLoss({ flowGpm, diameterIn, lengthFt: 100, cValue, roughnessMm, method, tempF })
      .pressureLossPsi <= psiPer100Ft;
  let highGpm = velocityLimitFps / calculateVelocityFps(1, diameterIn);
  if (isAllowed(highGpm)) return { maxFlowGpm: highGpm, limitedBy: 'velocity' };

  let lowGpm = 0;
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middleGpm = (lowGpm + highGpm) / 2;
    if (isAllowed(middleGpm)) lowGpm = middleGpm;
    else highGpm = middleGpm;
  }
  return { maxFlowGpm: lowGpm, limitedBy: 'friction' };
}

/** One pipe for each combination of the values that capacity depends on. */
function listDistinctConditions(group: Group): PipeResult[] {
  const getKey = ({ cValue, roughnessMm, method, tempF }: PipeResult): string =>
    [cValue, roughnessMm, method, tempF].join();
  return [...new Map(group.map(({ result }) => [getKey(result), result])).values()];
}

function listTableSizes(group: Group): PipeSize[] {
  const largestDiameterIn = Math.max(...group.map(({ result }) => result.diameterIn));
  const roughnessMm = Math.max(...group.map(({ result }) => result.roughnessMm));
  return listPipeSizes(group[0].input.pipeTypeId).filter(
    ({ nominalSizeIn, diameterIn }, index, sizes) =>
      nominalSizeIn >= MIN_PROPOSED_SIZE_IN &&
      isRoughnessWithinRadius(roughnessMm, diameterIn) &&
      (nominalSizeIn <= MIN_LAST_SIZE_IN ||
        (sizes[index - 1]?.diameterIn ?? 0) <= largestDiameterIn),
  );
}

/** Where the pipes of `group` differ in C, roughness or temperature, a row is their lowest. */
function buildTable(group: Group, psiPer100Ft: number, method: DemandMethod): CapacityTable {
  const conditions = listDistinctConditions(group);
  const hasFlushometers = group.some(({ result }) => result.demand?.hasFlushometers);
  const createRow = ({ id: sizeId, diameterIn }: PipeSize): CapacityRow => {
    const limit = conditions
      .map((pipe) => findFlowLimit(pipe, diameterIn, psiPer100Ft))
      .reduce((lowest, other) => (other.maxFlowGpm < lowest.maxFlowGpm ? other : lowest));
    const units = findMaxFixtureUnits(limit.maxFlowGpm, method, hasFlushometers);
    return {
      sizeId,
      ...limit,
      maxFixtureUnits: units === null ? null : roundDown(units, 0),
      velocityFps: calculateVelocityFps(limit.maxFlowGpm, diameterIn),
    };
  };
  const { input, result } = group[0];
  return {
    materialId: input.materialId,
    pipeTypeId: input.pipeTypeId,
    isHot: result.isHot,
    tempF: Math.max(...conditions.map(({ tempF }) => tempF)),
    velocityLimitFps: Math.min(...conditions.map(({ velocityLimitFps }) => velocityLimitFps)),
    hasFlushometers,
    rows: listTableSizes(group).map(createRow),
  };
}

/** One table for each pipe type in use on the cold side, then on the hot side. */
export function listCapacityTables(
  nodes: readonly PipeNode[],
  psiPer100Ft: number,
  method: DemandMethod,
): CapacityTable[] {
  const groups = new Map<string, Group>();
  for (const node of nodes) {
    const key = [node.input.materialId, node.input.pipeTypeId, node.result.isHot].join();
    const group = groups.get(key);
    if (group) group.push(node);
    else groups.set(key, [node]);
  }
  const tables = [...groups.values()].map((group) => buildTable(group, psiPer100Ft, method));
  return [...tables.filter(({ isHot }) => !isHot), ...tables.filter(({ isHot }) => isHot)];
}
