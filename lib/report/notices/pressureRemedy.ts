import type { Finding } from '../../hydraulics/findings';
import { exceedsLimit } from '../../units/compare';
import type { Phrase } from '../../units/phrase';
import { sumBy } from '../../units/sumBy';
import { isAtCutIn } from '../budget';
import type { ReportAction } from '../model';
import { getEquipmentTitle } from '../names';
import { listPathSteps, type IndexedDevice, type PathStep, type SystemIndex } from '../systemIndex';
import {
  createDeviceAction,
  createPipeAction,
  hasFixedSize,
  SIZE_SYSTEM_ACTION,
} from './noticeText';

export interface PressureRemedy {
  text: Phrase | null;
  action: ReportAction | null;
}

export const NO_FRICTION_ALLOWANCE_TEXT =
  'No pipe size can fix this. Even with no friction, too little pressure gets there.';

/** The steps from the source to the finding's junction. */
export function listJunctionSteps({ pipeId, deviceId }: Finding, index: SystemIndex): PathStep[] {
  const steps = listPathSteps(index, pipeId);
  const deviceIndex = steps.findIndex(({ device }) => device?.input.id === deviceId);
  return deviceIndex < 0 ? steps : steps.slice(0, deviceIndex + 1);
}

/** True if a higher inlet pressure would not raise the device's outlet pressure. */
function isRegulating({ result }: IndexedDevice): boolean {
  if (result.kind === 'valve') return !exceedsLimit(result.settingPsi, result.inletFlowingPsi ?? 0);
  return result.kind === 'tank' && isAtCutIn(result);
}

/** True for a tank that the supply alone keeps above cut-in, so that its pump never starts. */
function isAboveCutIn({ result }: IndexedDevice): boolean {
  return result.kind === 'tank' && exceedsLimit(result.outletFlowingPsi ?? 0, result.cutInPsi);
}

/** Null where even pipes without friction would not recover `shortfallPsi`. */
export function findSizeRemedy(
  steps: readonly PathStep[],
  shortfallPsi: number,
): PressureRemedy | null {
  const pipes = steps.filter((step) => step.device === null).map((step) => step.pipe);
  const exceedsShortfall = (candidates: typeof pipes): boolean =>
    sumBy(candidates, (pipe) => pipe.result.frictionPsi) > shortfallPsi;
  if (!exceedsShortfall(pipes)) return null;
  if (exceedsShortfall(pipes.filter((pipe) => !hasFixedSize(pipe))))
    return { text: null, action: SIZE_SYSTEM_ACTION };
  const fixedPipe = pipes
    .filter(hasFixedSize)
    .reduce((a, b) => (b.result.frictionPsi > a.result.frictionPsi ? b : a));
  return { text: null, action: createPipeAction(fixedPipe, `Enlarge ${fixedPipe.reference}`) };
}

function findRegulatorRemedy(regulator: IndexedDevice, shortfallPsi: number): PressureRemedy {
  const { result, reference } = regulator;
  const canRaise =
    result.kind !== 'valve' ||
    !exceedsLimit(result.settingPsi + shortfallPsi, result.maxSettingPsi);
  return canRaise
    ? {
        text: `No pipe size can fix this: ${reference} is set too low.`,
        action: createDeviceAction(regulator),
      }
    : {
        text: `No pipe size can fix this, and ${reference} cannot be set high enough.`,
        action: null,
      };
}

/**
 * What could raise the flowing pressure at the finding's junction to its limit. Only friction
 * downstream of the last regulating device counts, because that device absorbs any gain upstream.
 */
export function findPressureRemedy(finding: Finding, index: SystemIndex): PressureRemedy {
  const shortfallPsi = (finding.limit ?? 0) - (finding.value ?? 0);
  const steps = listJunctionSteps(finding, index);
  const regulatorIndex = steps
    .map(({ device }) => device !== null && isRegulating(device))
    .lastIndexOf(true);
  const zoneSteps = steps.slice(regulatorIndex + 1);
  const sizeRemedy = findSizeRemedy(zoneSteps, shortfallPsi);
  if (sizeRemedy) return sizeRemedy;

  const pump = zoneSteps.find(({ device }) => device?.input.kind === 'pump')?.device;
  const idleTank = zoneSteps.find(({ device }) => device && isAboveCutIn(device))?.device;
  if (pump && (pump.result.kind !== 'pump' || pump.result.tankId !== idleTank?.input.id)) {
    const text = `No pipe size can fix this: ${pump.reference} adds too little.`;
    return { text, action: createDeviceAction(pump) };
  }
  const regulator = idleTank ?? steps[regulatorIndex]?.device;
  if (regulator) return findRegulatorRemedy(regulator, shortfallPsi);

  const text = NO_FRICTION_ALLOWANCE_TEXT;
  const otherPump = [...index.devices.values()].find(({ input }) => input.kind === 'pump');
  if (otherPump)
    return {
      text: `${text} It is not downstream of ${otherPump.reference}.`,
      action: createDeviceAction(otherPump),
    };
  const pumpTitle = getEquipmentTitle('pump', index.input.source.kind).toLowerCase();
  return {
    text,
    action: { kind: 'add-equipment', equipmentKind: 'pump', label: `Size a ${pumpTitle}` },
  };
}
