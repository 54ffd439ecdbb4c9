import type { SystemResult } from '../result';
import type { Network } from './nodes';
import { updateNodes } from './operatingFlows';
import { solveNetwork } from './solveNetwork';

const CURVE_STEP_COUNT = 24;

/** A solved network whose flows can be scaled together, with its sizes and settings held. */
export interface ScalableNetwork {
  network: Network;
  /** Multiplies every solved flow by `scale`, and updates the losses and flowing pressures. */
  scaleFlows: (scale: number) => void;
}

/** Null where `result.input` has problems, which can be so for a record of an earlier release. */
export function createScalableNetwork(result: SystemResult): ScalableNetwork | null {
  const outcome = solveNetwork(result.input);
  if ('problems' in outcome) return null;
  const { network } = outcome;
  // A system that delivers nothing is scaled from 1 gpm.
  const flows = network.nodes.map((node) => ({ node, flowGpm: node.flowGpm || 1 }));
  return {
    network,
    scaleFlows: (scale) => {
      for (const { node, flowGpm } of flows) node.flowGpm = flowGpm * scale;
      updateNodes(network, network.nodes);
    },
  };
}

/** Evenly spaced flows from `minFlowGpm` to `maxFlowGpm`, inclusive. */
export function listCurveFlowsGpm(minFlowGpm: number, maxFlowGpm: number): number[] {
  return Array.from(
    { length: CURVE_STEP_COUNT + 1 },
    (_, step) => minFlowGpm + ((maxFlowGpm - minFlowGpm) * step) / CURVE_STEP_COUNT,
  );
}
