import { isAutomaticRemedy } from '../calculation/edits/sizingEdits';
import { formatPipeTypeName } from '../catalog/pipeNames';
import { findPipeSize } from '../catalog/pipeSizes';
import type { Remedy, RemedyEdit, SizingCause } from '../hydraulics/sizing/outcome';
import { phrase, type Phrase } from '../units/phrase';
import { describeNominalSize } from './descriptions';
import type { ActionTarget, ReportAction } from './model';
import { getEquipmentTitle } from './names';
import { describeFinding } from './notices/notices';
import { NO_FRICTION_ALLOWANCE_TEXT } from './notices/pressureRemedy';
import {
  findIndexedDevice,
  findIndexedPipe,
  getIndexedPipe,
  type IndexedPipe,
  type SystemIndex,
} from './systemIndex';
import { capitalizeText, createSetting, describeRange, joinNames } from './text';

export function describeSizingCause(
  { kind, pipeId, finding }: SizingCause,
  index: SystemIndex,
): Phrase {
  const pipe = findIndexedPipe(index, pipeId);
  const reference = pipe?.reference ?? 'a pipe';
  const typeName = pipe ? formatPipeTypeName(pipe.input) : 'its pipe';
  switch (kind) {
    case 'velocity':
      return `No size of ${typeName} listed here is large enough for ${reference}.`;
    case 'fixed-size':
      return pipe?.input.isSizeLocked
        ? `${capitalizeText(reference)} fails at its locked size, which sizing keeps.`
        : `${capitalizeText(reference)} fails at the bore that you typed, which sizing keeps.`;
    case 'size-unavailable':
      return `${capitalizeText(typeName)} is not made in the size that ${reference} needs.`;
    case 'no-friction-allowance':
      return NO_FRICTION_ALLOWANCE_TEXT;
    case 'friction':
      return 'Even the largest sizes that sizing may use lose too much.';
    case 'static-pressure':
      return 'No position for a reducing valve clears the static pressure and still meets the fixtures.';
    case 'rating':
      return `No size of ${typeName} that works for ${reference} is rated for its pressure.`;
    case 'variable-flow':
      return 'The flow changes with the size, and no larger size was found that passes at its own flow.';
    case 'other-check': {
      const title = finding && describeFinding(finding, index)?.title;
      return title
        ? phrase`${title}. No pipe size changes that.`
        : 'A check fails that no pipe size changes.';
    }
  }
}

function describeUnlock(pipes: IndexedPipe[], sizeIds: Record<string, string>): string {
  const [pipe, secondPipe] = pipes;
  const size = pipe && findPipeSize(pipe.input.pipeTypeId, sizeIds[pipe.input.id] ?? null);
  return size && !secondPipe
    ? `Use ${size.label} for ${pipe.reference}`
    : `Resize ${joinNames(pipes.map(({ reference }) => reference))}`;
}

function describeRemedyEdit(remedy: Remedy, index: SystemIndex): Phrase {
  const pipes = ('pipeIds' in remedy ? remedy.pipeIds : []).map((id) => getIndexedPipe(index, id));
  const pipeNames = joinNames(pipes.map(({ reference }) => reference));
  const deviceId = 'deviceId' in remedy ? remedy.deviceId : '';
  const deviceName = findIndexedDevice(index, deviceId)?.reference ?? 'the device';

  switch (remedy.kind) {
    case 'unlock-pipes':
      return describeUnlock(pipes, remedy.sizeIds);
    case 'change-pipe-type':
      return `Use ${formatPipeTypeName(remedy)} for ${pipeNames}`;
    case 'clear-velocity-limits':
      return 'Remove your velocity limits';
    case 'clear-flows':
      return `Empty the typed flow of ${pipeNames}`;
    case 'raise-supply':
      return phrase`Get a supply of ${{ ...createSetting(remedy.lowestPsi), rounding: 'up' }} or more`;
    case 'add-pump':
      return `Add a ${getEquipmentTitle('pump', index.input.source.kind).toLowerCase()}`;
    case 'resize-pump':
      return `Size ${deviceName} again`;
    case 'remove-valve':
      return `Remove ${deviceName}`;
    case 'clear-valve-setting':
      return `Empty the setting of ${deviceName}`;
    case 'change-tank-switch':
      return phrase`Use a ${describeRange(createSetting(remedy.cutInPsi), createSetting(remedy.cutOutPsi), '/')} switch`;
    case 'resize-tank':
      return 'Size a larger tank';
    case 'enlarge-meter':
      return phrase`Use a ${describeNominalSize(remedy.meterSizeIn)} meter`;
    case 'reduce-device-loss':
      return phrase`Cut the loss of ${deviceName} to ${{ ...createSetting(remedy.lossPsi), rounding: 'down' }}`;
  }
}

function getRemedyTarget(remedy: RemedyEdit): ActionTarget {
  if (isAutomaticRemedy(remedy)) return { kind: 'apply-remedy', remedy };
  if (remedy.kind === 'add-pump') return { kind: 'add-equipment', equipmentKind: 'pump' };
  return remedy.kind === 'raise-supply'
    ? { kind: 'edit-supply' }
    : { kind: 'edit-device', deviceId: remedy.deviceId };
}

export function describeRemedy(remedy: Remedy, index: SystemIndex): ReportAction {
  const label = describeRemedyEdit(remedy, index);
  return {
    ...getRemedyTarget(remedy),
    label: remedy.isSufficient ? label : phrase`${label} (a first step)`,
  };
}
