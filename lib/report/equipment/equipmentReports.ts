import type { Finding, FindingCause } from '../../hydraulics/findings';
import { groupBy } from '../../units/groupBy';
import type { DeviceReportKind, EquipmentReport, ReportSource } from '../model';
import { describeFindings } from '../notices/notices';
import { createFlag } from '../pipeReports';
import { indexSystem, isEquipment, type IndexedDevice, type SystemIndex } from '../systemIndex';
import type { DeviceDetails } from './deviceReport';
import { describeLoss } from './lossReport';
import { describePump } from './pumpReport';
import { describeTank } from './tankReport';
import { describeValve } from './valveReport';

/** Causes that a pump, valve or tank can bring about elsewhere in the system. */
const SIDE_EFFECT_CAUSES: readonly FindingCause[] = [
  'outlet-short',
  'high-static-pressure',
  'over-rating',
  'suction',
  'suction-limit',
  'operating-velocity',
];

function getReportKind({ input }: IndexedDevice): DeviceReportKind {
  return input.kind === 'loss' && input.lossKind === 'meter' ? 'meter' : input.kind;
}

function describeDevice(
  { input, result }: IndexedDevice,
  index: SystemIndex,
  hasFailure: boolean,
): DeviceDetails {
  if (input.kind === 'pump' && result.kind === 'pump') return describePump(input, result, index);
  if (input.kind === 'tank' && result.kind === 'tank') return describeTank(input, result);
  if (input.kind === 'valve' && result.kind === 'valve')
    return describeValve(input, result, index, hasFailure);
  if (input.kind === 'loss' || input.kind === 'heater') return describeLoss(input, result);
  throw new RangeError(
    `Device "${input.id}" has kind ${input.kind} but a result of kind ${result.kind}`,
  );
}

/** The findings about each device itself, by device id. A junction's findings are not among them. */
function groupDeviceFindings({ result }: SystemIndex): Map<string | null, Finding[]> {
  const findings = result.checks.find(({ id }) => id === 'equipment')?.findings ?? [];
  return groupBy([...findings, ...result.notes], (finding) => finding.deviceId);
}

function createReport(
  device: IndexedDevice,
  index: SystemIndex,
  ownFindings: readonly Finding[],
  otherFindings: readonly Finding[],
): EquipmentReport {
  const problem = ownFindings.find(({ level }) => level === 'fail' || level === 'warn');
  const { passLabel, notices, ...details } = describeDevice(
    device,
    index,
    problem?.level === 'fail',
  );
  const passTone = index.result.status.level === 'pass' ? 'success' : 'neutral';
  return {
    ...details,
    deviceId: device.input.id,
    kind: getReportKind(device),
    title: device.name,
    badge:
      createFlag(problem) ?? (passLabel === null ? null : { tone: passTone, label: passLabel }),
    notices: [...describeFindings([...ownFindings, ...otherFindings], index), ...notices],
  };
}

/** In flow order. */
export function listEquipmentReports(index: SystemIndex): EquipmentReport[] {
  const findingsByDeviceId = groupDeviceFindings(index);
  return [...index.pipes.values()]
    .flatMap((pipe) => pipe.devices)
    .map((device) =>
      createReport(device, index, findingsByDeviceId.get(device.input.id) ?? [], []),
    );
}

/** For the device's own screen, so it also has the system's notices that the device can cause. */
export function buildEquipmentReport(
  { result }: ReportSource,
  deviceId: string,
): EquipmentReport | null {
  const index = indexSystem(result);
  const device = index.devices.get(deviceId);
  if (!device) return null;
  const sideEffects = isEquipment(device.input)
    ? index.findings.filter(({ cause }) => SIDE_EFFECT_CAUSES.includes(cause))
    : [];
  return createReport(device, index, groupDeviceFindings(index).get(deviceId) ?? [], sideEffects);
}
