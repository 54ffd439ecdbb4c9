import { formatPipeTypeName } from '../catalog/pipeNames';
import type { Remedy, SizingCause } from '../hydraulics/sizing/outcome';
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

function describeRemedyEdit(
  remedy: Remedy,
  index: SystemIndex,
): [label: Phrase, target: ActionTarget] {
  const pipeIds = 'pipeIds' in remedy ? remedy.pipeIds : [];
  const pipes = pipeIds.map((id) => getIndexedPipe(index, id));
  const pipeNames = joinNames(pipes.map(({ reference }) => reference));
  const pipeTarget: ActionTarget = { kind: 'edit-pipe', pipeId: pipeIds[0] ?? '' };
  const deviceId = 'deviceId' in remedy ? remedy.deviceId : '';
  const deviceName = findIndexedDevice(index, deviceId)?.reference ?? 'the device';
  const deviceTarget: ActionTarget = { kind: 'edit-device', deviceId };

  switch (remedy.kind) {
    case 'unlock-pipes': {
      const isLocked = pipes.some(({ input }) => input.isSizeLocked);
      return [`${isLocked ? 'Unlock' : 'Pick a trade size for'} ${pipeNames}`, pipeTarget];
    }
    case 'change-pipe-type':
      return [`Use ${formatPipeTypeName(remedy)} for ${pipeNames}`, pipeTarget];
    case 'clear-velocity-limits':
      return ['Raise your velocity limits', { kind: 'edit-supply' }];
    case 'clear-flows':
      return [`Empty the typed flow of ${pipeNames}`, pipeTarget];
    case 'raise-supply': {
      const pressure = { ...createSetting(remedy.lowestPsi), rounding: 'up' } as const;
      return [phrase`Get a supply of ${pressure} or more`, { kind: 'edit-supply' }];
    }
    case 'add-pump': {
      const title = getEquipmentTitle('pump', index.input.source.kind).toLowerCase();
      return [`Add a ${title}`, { kind: 'add-equipment', equipmentKind: 'pump' }];
    }
    case 'resize-pump':
      return [`Size ${deviceName} again`, deviceTarget];
    case 'remove-valve':
      return [`Remove ${deviceName}`, deviceTarget];
    case 'clear-valve-setting':
      return [`Empty the setting of ${deviceName}`, deviceTarget];
    case 'change-tank-switch': {
      const range = describeRange(
        createSetting(remedy.cutInPsi),
        createSetting(remedy.cutOutPsi),
        '/',
      );
      return [phrase`Use a ${range} switch`, deviceTarget];
    }
    case 'resize-tank':
      return ['Use a larger tank', deviceTarget];
    case 'enlarge-meter':
      return [phrase`Use a ${describeNominalSize(remedy.meterSizeIn)} meter`, deviceTarget];
    case 'reduce-device-loss': {
      const loss = { ...createSetting(remedy.lossPsi), rounding: 'down' } as const;
      return [phrase`Cut the loss of ${deviceName} to ${loss}`, deviceTarget];
    }
  }
}

/** Opens the screen on which the remedy is made. */
export function describeRemedy(remedy: Remedy, index: SystemIndex): ReportAction {
  const [label, target] = describeRemedyEdit(remedy, index);
  return { ...target, label: remedy.isSufficient ? label : phrase`${label} (a first step)` };
}
