import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { exceedsLimit, roundDown } from '../../units/compare';
import { sumBy } from '../../units/sumBy';
import {
  DEFAULT_CUT_IN_PSI,
  PRECHARGE_BELOW_CUT_IN_PSI,
  SWITCH_DIFFERENTIAL_PSI,
  TANK_SWITCHES,
  type TankSwitch,
} from '../defaults';
import type { TankInput } from '../input';
import { getMinJunctionPsi, MAX_STATIC_PRESSURE_PSI } from '../limits';
import {
  getInlet,
  isKnown,
  UNKNOWN_PSI,
  type Network,
  type NetworkNode,
  type PumpNode,
  type TankNode,
} from './nodes';
import { isStaticLimited } from './pressures';
import { findZoneRequirement, getRequiredPsi } from './zones';

/** Keeps a reduction ratio finite where the outlets require no pressure at the valve. */
export const MIN_SETTING_PSI = 1;

/** The lowest point held to 80 psi, from `node` to the next pump, valve or tank. */
function findLowestElevationFt(network: Network, node: NetworkNode): number {
  return node.children.reduce(
    (lowestFt, child) =>
      child.kind === 'pipe' || child.kind === 'loss'
        ? Math.min(lowestFt, findLowestElevationFt(network, child))
        : lowestFt,
    isStaticLimited(network, node) ? node.elevationFt : Infinity,
  );
}

/** An unset setting is the highest, in steps of 0.1 psi, that keeps static pressure within 80 psi. */
export function resolveValveSettings(network: Network): void {
  for (const valve of network.valves) {
    const lowestFt = findLowestElevationFt(network, valve);
    const depthFt = Number.isFinite(lowestFt) ? valve.elevationFt - lowestFt : 0;
    valve.settingLimitPsi = MAX_STATIC_PRESSURE_PSI - depthFt * PSI_PER_FOOT_OF_HEAD;
    valve.settingPsi =
      valve.input.settingPsi ?? Math.max(MIN_SETTING_PSI, roundDown(valve.settingLimitPsi, 1));
  }
}

/** The typed switch. One typed pressure implies the other. Null where neither is typed. */
export function findTypedSwitch({ cutInPsi, cutOutPsi }: TankInput): TankSwitch | null {
  if (cutInPsi !== null) {
    return { cutInPsi, cutOutPsi: cutOutPsi ?? cutInPsi + SWITCH_DIFFERENTIAL_PSI };
  }
  if (cutOutPsi === null) return null;
  return { cutInPsi: Math.max(0, cutOutPsi - SWITCH_DIFFERENTIAL_PSI), cutOutPsi };
}

export function getPrechargePsi({ prechargePsi }: TankInput, cutInPsi: number): number {
  return prechargePsi ?? Math.max(0, cutInPsi - PRECHARGE_BELOW_CUT_IN_PSI);
}

/** The lowest standard switch with a cut-in of at least `minCutInPsi`, else the highest. */
export function selectStandardSwitch(minCutInPsi: number): TankSwitch {
  return TANK_SWITCHES.reduce((selected, next) =>
    exceedsLimit(minCutInPsi, selected.cutInPsi) ? next : selected,
  );
}

function selectSwitch(network: Network, tank: TankNode): TankSwitch {
  const zone = findZoneRequirement(network, tank, getMinJunctionPsi(network.input.source.kind));
  const requiredPsi = isKnown(zone.outletPsi) ? getRequiredPsi(zone) : DEFAULT_CUT_IN_PSI;
  return selectStandardSwitch(
    Math.max(
      zone.isLimitedByValve ? Infinity : requiredPsi,
      tank.input.prechargePsi ?? 0,
      // A higher switch lowers a curve's flow, so the selection only rises between iterations.
      tank.cutInPsi,
    ),
  );
}

export function resolveTankSwitches(network: Network): void {
  for (const tank of network.tanks) {
    const { cutInPsi, cutOutPsi } = findTypedSwitch(tank.input) ?? selectSwitch(network, tank);
    tank.cutInPsi = cutInPsi;
    tank.cutOutPsi = cutOutPsi;
  }
}

export function hasUnsetBoost({ input, curve }: PumpNode): boolean {
  return input.boostPsi === null && !curve;
}

/** Friction plus device losses. */
export function calculateLoopLossPsi({ nodes }: Network): number {
  return sumBy(nodes, ({ dropPsi }) => dropPsi);
}

export interface BoostRequirement {
  /** Negative where the inlet has a surplus. `UNKNOWN_PSI` where the inlet pressure is unknown. */
  requiredPsi: number;
  /** The part of `requiredPsi` that only keeps a junction at 0 psi. */
  highPointPsi: number;
}

/** Requires the flowing pressure at the pump's inlet. */
export function findBoostRequirement(network: Network, pump: PumpNode): BoostRequirement {
  if (network.input.source.kind === 'loop') {
    const otherBoostPsi = sumBy(network.pumps, (other) =>
      other === pump ? 0 : Math.max(0, other.boostPsi),
    );
    return { requiredPsi: calculateLoopLossPsi(network) - otherBoostPsi, highPointPsi: 0 };
  }
  const zone = findZoneRequirement(network, pump, 0);
  const inletPsi = getInlet(network, pump).flowingPsi;
  return {
    requiredPsi: isKnown(inletPsi) ? getRequiredPsi(zone) - inletPsi : UNKNOWN_PSI,
    highPointPsi: isKnown(zone.outletPsi) ? getRequiredPsi(zone) - zone.outletPsi : 0,
  };
}

export function resolveBoost(network: Network, pump: PumpNode): void {
  if (!hasUnsetBoost(pump)) return;
  const { requiredPsi } = findBoostRequirement(network, pump);
  if (!isKnown(requiredPsi)) pump.boostPsi = UNKNOWN_PSI;
  else pump.boostPsi = exceedsLimit(requiredPsi, 0) ? requiredPsi : 0;
}
