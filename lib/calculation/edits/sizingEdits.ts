import type { DevicePlacement, RemedyEdit, SizingProposal } from '../../hydraulics/sizing/outcome';
import { createId } from '../createDocument';
import { SWITCH_SETTINGS, SYSTEM_ID, type SystemDocument } from '../document';
import { findPipeType } from '../../catalog/pipeSizes';
import { insertDevice, removeDevice } from './deviceEdits';
import { clearFields } from './fieldEdits';
import { selectMaterial, selectPipeType, selectSize } from './pipeEdits';
import { updateDevice, updatePipe } from './update';

// The edits that sizing asks for, applied to the document.

function applySizes(document: SystemDocument, sizeIds: Record<string, string>): SystemDocument {
  return Object.entries(sizeIds).reduce(
    (edited, [pipeId, sizeId]) => selectSize(edited, pipeId, sizeId),
    document,
  );
}

function addValve(
  document: SystemDocument,
  { pipeId, position, beforeDeviceId }: DevicePlacement,
): SystemDocument {
  return insertDevice(
    document,
    { id: createId(), pipeId, position, kind: 'valve', fields: {} },
    beforeDeviceId,
  );
}

/** Apply it to the document that it was proposed for. */
export function applySizeProposal(
  document: SystemDocument,
  { sizeIds, valves }: Pick<SizingProposal, 'sizeIds' | 'valves'>,
): SystemDocument {
  return valves.reduce(addValve, applySizes(document, sizeIds));
}

/** The other remedies depend on a fact or a product that the user has to enter. */
export type AutomaticRemedy = Exclude<
  RemedyEdit,
  { kind: 'raise-supply' | 'reduce-device-loss' | 'add-pump' }
>;

export function isAutomaticRemedy(remedy: RemedyEdit): remedy is AutomaticRemedy {
  return !['raise-supply', 'reduce-device-loss', 'add-pump'].includes(remedy.kind);
}

export function applyRemedy(document: SystemDocument, remedy: AutomaticRemedy): SystemDocument {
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
  }
}
