import { createFinding, type Finding } from '../findings';
import {
  getNodeLocation,
  isKnown,
  listNodePath,
  type Network,
  type NetworkNode,
} from '../network/nodes';
import { hasShutoffHead, isConstantPressure } from '../network/pressures';

/** Why the flowing pressure at `node` is unknown. */
export function findFlowingGap(network: Network, node: NetworkNode): Finding {
  if (!isKnown(network.source.flowingPsi)) return createFinding('no-supply');
  const pump = listNodePath(node).find(({ flowingPsi }) => !isKnown(flowingPsi)) ?? node;
  return createFinding('no-pump-head', getNodeLocation(pump));
}

/** Why the static pressure at `node` has no upper bound, or only the one that a valve sets. */
export function listStaticGaps(network: Network, node: NetworkNode): Finding[] {
  const gaps = isKnown(network.source.maxStaticPsi) ? [] : [createFinding('no-highest-supply')];
  for (const pump of listNodePath(node)) {
    if (pump.kind !== 'pump' || pump.tank) continue;
    if (!isConstantPressure(pump) && !hasShutoffHead(pump)) {
      gaps.push(createFinding('no-shutoff-head', getNodeLocation(pump)));
    } else if (isConstantPressure(pump) && !isKnown(pump.flowingPsi)) {
      gaps.push(findFlowingGap(network, pump));
    }
  }
  return gaps;
}
