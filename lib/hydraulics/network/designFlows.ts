import { calculateDemand, findDemandProblem } from '../../demand/calculateDemand';
import type { Demand, DemandOptions, PipeLoad } from '../../demand/types';
import { createProblem, type InputProblem } from '../problems';
import { getPipeNode } from './connections';
import type { Network } from './nodes';
import { addOutletLoad, createEmptyLoad, sumPipeLoads } from './pipeLoads';

function findRepeatProblems(network: Network): InputProblem[] {
  return network.input.outlets
    .filter(
      ({ isReference, pipeId, hotPipeId }) =>
        !isReference &&
        hotPipeId !== null &&
        getPipeNode(network, pipeId).count !== getPipeNode(network, hotPipeId).count,
    )
    .map(({ id, pipeId }) => createProblem('unequal-repeats', { pipeId, outletId: id }));
}

/** The outlets with an entry that the demand method cannot count. */
function findOutletProblems({ input }: Network, options: DemandOptions): InputProblem[] {
  return input.outlets.flatMap((outlet) => {
    if (outlet.isReference) return [];
    const load = createEmptyLoad();
    addOutletLoad(load, outlet, outlet.hotPipeId === null ? outlet.supplyKind : 'total', 1);
    const problem = findDemandProblem(load, options);
    const ids = { pipeId: outlet.pipeId, outletId: outlet.id };
    if (problem?.cause === 'unlisted-fixture') {
      return createProblem(problem.cause, { ...ids, fixtureId: problem.fixtureId });
    }
    return problem?.cause === 'typed-fixture-units'
      ? createProblem('typed-units-unsupported', ids)
      : [];
  });
}

/** A building repeats its rooms, and an IAPMO convolution costs far more than comparing loads. */
function createDemandCalculator(options: DemandOptions): (load: PipeLoad) => Demand {
  if (options.method !== 'iapmo') return (load) => calculateDemand(load, options);
  const demandsByLoad = new Map<string, Demand>();
  return (load) => {
    const key = JSON.stringify(load);
    const demand = demandsByLoad.get(key) ?? calculateDemand(load, options);
    demandsByLoad.set(key, demand);
    return demand;
  };
}

/** Sets `demand`. A load past the table is a problem unless a typed flow replaces it. */
function assignDemands(network: Network): InputProblem[] {
  const options = {
    method: network.input.demandMethod,
    fixtureValues: network.input.fixtureValues,
  };
  const loads = sumPipeLoads(network);
  const calculateLoadDemand = createDemandCalculator(options);
  const problems: InputProblem[] = [];
  for (const pipe of network.pipes) {
    const load = loads[pipe.index];
    if (!load) continue;
    const { parentPipe } = pipe;
    if (parentPipe?.demand && loads[parentPipe.index] === load) {
      pipe.demand = parentPipe.demand;
      continue;
    }
    const isTyped = pipe.input.flowGpm !== null;
    // A load that is part of its parent's has no problem if the parent's has none.
    const isPartOfValidLoad = !isTyped && parentPipe?.demand;
    const problem = isPartOfValidLoad ? null : findDemandProblem(load, options);
    if (!problem) {
      const demand = calculateLoadDemand(load);
      pipe.demand = demand.flowGpm > 0 ? demand : null;
    } else if (problem.cause !== 'above-table') {
      return findOutletProblems(network, options);
    } else if (!isTyped) {
      problems.push(createProblem('demand-above-table', { pipeId: pipe.input.id }));
    }
  }
  return problems;
}

function sumAutomaticFlows({ pipes, connections }: Network): void {
  for (const { outlet, pipe, side } of connections) {
    if (outlet && (side !== 'hot' || outlet.hotPipeId === null)) {
      pipe.continuousFlowGpm += outlet.continuousFlowGpm;
    }
  }
  for (const pipe of [...pipes].reverse()) {
    const { input, parentPipe } = pipe;
    // At this point `automaticFlowGpm` is the largest flow of a child.
    pipe.automaticFlowGpm = Math.max(
      pipe.automaticFlowGpm,
      (pipe.demand?.flowGpm ?? 0) + pipe.continuousFlowGpm,
    );
    const flowGpm = input.flowGpm ?? pipe.automaticFlowGpm;
    pipe.designFlowGpm = flowGpm > 0 ? flowGpm : null;
    if (parentPipe) {
      parentPipe.continuousFlowGpm += (input.flowGpm ?? pipe.continuousFlowGpm) * input.repeatCount;
      parentPipe.automaticFlowGpm = Math.max(parentPipe.automaticFlowGpm, flowGpm);
    }
  }
}

/** Sets each pipe's `designFlowGpm` from the loads and the typed flows, which no size affects. */
export function assignDesignFlows(network: Network): InputProblem[] {
  if (network.input.source.kind !== 'loop') {
    const repeatProblems = findRepeatProblems(network);
    const problems = repeatProblems.length > 0 ? repeatProblems : assignDemands(network);
    if (problems.length > 0) return problems;
  }

  sumAutomaticFlows(network);
  for (const pipe of network.pipes) {
    if (pipe.parentPipe?.childPipes.length === 1) {
      pipe.designFlowGpm ??= pipe.parentPipe.designFlowGpm;
    }
  }
  return [];
}
