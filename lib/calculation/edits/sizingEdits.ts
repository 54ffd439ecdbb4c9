import type { DevicePlacement, RemedyEdit, SizingProposal } from '../../hydraulics/sizing/outcome';
import { createId } from '../createDocument';
import { SWITCH_SETTINGS, SYSTEM_ID, type DeviceDocument, type SystemDocument } from '../document';
import { findPipeType } from '../../catalog/pipeSizes';
import { insertDevice, removeDevice } from './deviceEdits';
import { clearFields, setFieldValue } from './fieldEdits';
import { selectMaterial, selectPipeType, selectSize } from './pipeEdits';
import { updateDevice, updatePipe } from './update';

// The edits that sizing asks for, applied to the document.

function applySizes(document: SystemDocument, sizeIds: Record<string, string>): SystemDocument {
  return Object.entries(sizeIds).reduce(
    (edited, [pipeId, sizeId]) => selectSize(edited, pipeId, sizeId),
    document,
  );
}

function addPlacedDevice(
  document: SystemDocument,
  kind: DeviceDocument['kind'],
  { pipeId, position, beforeDeviceId }: DevicePlacement,
): SystemDocument {
  return insertDevice(
    document,
    { id: createId(), pipeId, position, kind, fields: {} },
    beforeDeviceId,
  );
}

/** Apply it to the document that it was proposed for. */
export function applySizeProposal(
  document: SystemDocument,
  { sizeIds, valves }: Pick<SizingProposal, 'sizeIds' | 'valves'>,
): SystemDocument {
  return valves.reduce(
    (edited, placement) => addPlacedDevice(edited, 'valve', placement),
    applySizes(document, sizeIds),
  );
}

export function applyRemedy(document: SystemDocument, remedy: RemedyEdit): SystemDocument {
  switch (remedy.kind) {
    case 'unlock-pipes':
      return remedy.pipeIds.reduce(
        (edited, id) => updatePipe(edited, id, { isSizeLocked: false }),
        applySizes(document, remedy.sizeIds),
      );
    case 'change-pipe-type': {
      const { materialId, pipeTypeId } = remedy;
      const unitSystem = findPipeType(pipeTypeId)?.unitSystem ?? 'us';
      return remedy.pipeIds.reduce(
        (edited, id) =>
          selectPipeType(selectMaterial(edited, id, materialId, unitSystem), id, pipeTypeId),
        document,
      );
    }
    case 'clear-velocity-limits':
      return clearFields(document, SYSTEM_ID, ['coldVelocityLimit', 'hotVelocityLimit']);
    case 'clear-flows':
      return remedy.pipeIds.reduce((edited, id) => clearFields(edited, id, ['flow']), document);
    case 'raise-supply':
      return setFieldValue(document, SYSTEM_ID, 'lowestPressure', remedy.lowestPsi);
    case 'add-pump':
      return addPlacedDevice(document, 'pump', remedy.placement);
    case 'resize-pump':
      return updateDevice(clearFields(document, remedy.deviceId, ['boost']), remedy.deviceId, {
        hasCurve: false,
      });
    case 'clear-valve-setting':
      return clearFields(document, remedy.deviceId, ['setting']);
    case 'remove-valve':
      return removeDevice(document, remedy.deviceId);
    case 'change-tank-switch':
      return updateDevice(clearFields(document, remedy.deviceId, ['precharge']), remedy.deviceId, {
        switchSetting: SWITCH_SETTINGS.find(
          (setting) => setting === `${remedy.cutInPsi}/${remedy.cutOutPsi}`,
        ),
      });
    case 'resize-tank':
      return updateDevice(document, remedy.deviceId, { isExistingTank: false });
    case 'enlarge-meter':
      return updateDevice(
        clearFields(document, remedy.deviceId, ['loss', 'ratedFlow']),
        remedy.deviceId,
        {
          meterSizeIn: remedy.meterSizeIn,
        },
      );
    case 'reduce-device-loss':
      return setFieldValue(
        clearFields(document, remedy.deviceId, ['ratedFlow']),
        remedy.deviceId,
        'loss',
        remedy.lossPsi,
      );
  }
}
