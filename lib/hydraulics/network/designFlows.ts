import { calculateDemand, findDemandProblem } from '../../demand/calculateDemand';
import type { DemandOptions } from '../../demand/types';
import { createProblem, type InputProblem } from '../problems';
import { getPipeNode } from './connections';
import type { Network } from './nodes';
import { addOutletLoad, createEmptyLoad, hasFixtureLoad, sumPipeLoads } from './pipeLoads';

function findOutletProblems(network: Network, options: DemandOptions): InputProblem[] {
  const problems: InputProblem[] = [];
  for (const outlet of network.input.outlets) {
    if (outlet.isReference) continue;
    const { id: outletId, pipeId, hotPipeId } = outlet;
    if (
      hotPipeId !== null &&
      getPipeNode(network, pipeId).count !== getPipeNode(network, hotPipeId).count
    ) {
      problems.push(createProblem('unequal-repeats', { pipeId, outletId }));
    }
    if (!hasFixtureLoad(outlet)) continue;

    const load = createEmptyLoad();
    addOutletLoad(load, outlet, hotPipeId === null ? outlet.supplyKind : 'total', 1);
    const problem = findDemandProblem(load, options);
    if (problem?.cause === 'unlisted-fixture') {
      problems.push(
        createProblem(problem.cause, { pipeId, outletId, fixtureId: problem.fixtureId }),
      );
    } else if (problem?.cause === 'typed-fixture-units') {
      problems.push(createProblem('typed-units-unsupported', { pipeId, outletId }));
    }
  }
  return problems;
}

/** Sets `demand`. A load past the table is a problem unless a typed flow replaces it. */
function assignDemands(network: Network, options: DemandOptions): InputProblem[] {
  const loads = sumPipeLoads(network);
  const problems: InputProblem[] = [];
  for (const pipe of network.pipes) {
    const load = loads[pipe.index];
    if (!load) continue;
    const isTyped = pipe.input.flowGpm !== null;
    // A load that is part of its parent's is within the table if the parent's is.
    const isPartOfValidLoad = !isTyped && pipe.parentPipe?.demand;
    if (isPartOfValidLoad || findDemandProblem(load, options) === null) {
      const demand = calculateDemand(load, options);
      pipe.demand = demand.flowGpm > 0 ? demand : null;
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
  const { demandMethod, fixtureValues, source } = network.input;
  if (source.kind !== 'loop') {
    const options = { method: demandMethod, fixtureValues };
    const outletProblems = findOutletProblems(network, options);
    const problems = outletProblems.length > 0 ? outletProblems : assignDemands(network, options);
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
