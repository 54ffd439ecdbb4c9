import { exceedsLimit } from '../../units/compare';
import { createCheck, createFinding, type Check, type Finding } from '../findings';
import { findRequiredSettingPsi } from '../network/deviceResults';
import { MIN_SETTING_PSI } from '../network/deviceSettings';
import {
  getConnectionLocation,
  getInlet,
  getNodeLocation,
  isKnown,
  type DeviceNode,
  type Network,
  type TankNode,
  type ValveNode,
} from '../network/nodes';
import type { DeviceResult, TankResult, ValveResult } from '../result';
import { isHotTemperature } from '../velocityLimit';
import { listPumpFindings } from './pumpFindings';

export interface SolvedDevice {
  node: DeviceNode;
  result: DeviceResult;
}

function listValveFindings(network: Network, valve: ValveNode, result: ValveResult): Finding[] {
  const location = getNodeLocation(valve);
  const { minSettingPsi, maxSettingPsi } = result;
  const requiredPsi = findRequiredSettingPsi(network, valve) ?? -Infinity;
  // An unset setting is the rounded limit, but a typed one may lie between the two.
  const limitPsi = valve.input.settingPsi === null ? maxSettingPsi : valve.settingLimitPsi;
  if (exceedsLimit(Math.max(requiredPsi, MIN_SETTING_PSI), limitPsi)) {
    const lowestPsi = minSettingPsi ?? MIN_SETTING_PSI;
    return [createFinding('valve-no-setting', location, lowestPsi, maxSettingPsi)];
  }
  const inletPsi = getInlet(network, valve).flowingPsi;
  return isKnown(inletPsi) && exceedsLimit(requiredPsi, inletPsi)
    ? [createFinding('valve-low-supply', location, requiredPsi, inletPsi)]
    : [];
}

function listTankFindings(tank: TankNode, result: TankResult): Finding[] {
  const location = getNodeLocation(tank);
  const { existingDrawdownGal, requiredDrawdownGal, peakDemandGpm } = result;
  const findings: Finding[] = [];
  if (existingDrawdownGal !== null && exceedsLimit(requiredDrawdownGal, existingDrawdownGal)) {
    findings.push(
      createFinding('tank-short-cycle', location, existingDrawdownGal, requiredDrawdownGal),
    );
  }
  // A pump that gives no flow at all has its own finding.
  const pumpFlowGpm = Math.min(tank.flowGpm, tank.curveFlowGpm ?? Infinity);
  const deficitGpm = (peakDemandGpm ?? 0) - pumpFlowGpm;
  if (pumpFlowGpm > 0 && exceedsLimit(deficitGpm, 0)) {
    const minutes = (existingDrawdownGal ?? requiredDrawdownGal) / deficitGpm;
    findings.push(createFinding('tank-drawdown', location, minutes));
  }
  return findings;
}

function listDeviceFindings(network: Network, { node, result }: SolvedDevice): Finding[] {
  if (node.kind === 'pump') return listPumpFindings(network, node);
  if (node.kind === 'valve' && result.kind === 'valve') {
    return listValveFindings(network, node, result);
  }
  if (node.kind === 'tank' && result.kind === 'tank') return listTankFindings(node, result);
  const maxFlowGpm = result.kind === 'loss' ? result.maxFlowGpm : null;
  return maxFlowGpm !== null && exceedsLimit(node.flowGpm, maxFlowGpm)
    ? [createFinding('meter-over-maximum', getNodeLocation(node), node.flowGpm, maxFlowGpm)]
    : [];
}

function listUnheatedFindings({ connections }: Network): Finding[] {
  return connections
    .filter(
      ({ outlet, side, pipe }) =>
        side === 'hot' && outlet?.hotPipeId && !pipe.isHot && !isHotTemperature(pipe.tempF),
    )
    .map((connection) => createFinding('unheated-hot-side', getConnectionLocation(connection)));
}

function hasEquipmentRule({ result }: SolvedDevice): boolean {
  return result.kind === 'loss' ? result.maxFlowGpm !== null : result.kind !== 'heater';
}

/** A valve, and a pump without a tank, are judged by the outlets, so they share `outletCheck`'s gap. */
export function checkEquipment(
  network: Network,
  devices: readonly SolvedDevice[],
  outletCheck: Check | null,
): Check | null {
  const findings = listUnheatedFindings(network);
  if (findings.length === 0 && !devices.some(hasEquipmentRule)) return null;
  findings.push(...devices.flatMap((device) => listDeviceFindings(network, device)));
  const gap = outletCheck?.findings.find(({ level }) => level === 'not-checked');
  const dependsOnOutlets = network.valves.length > 0 || network.pumps.some(({ tank }) => !tank);
  if (gap && dependsOnOutlets && !findings.some(({ cause }) => cause === gap.cause)) {
    findings.push(gap);
  }
  return createCheck('equipment', findings);
}
