import type { SystemDocument } from '../document';
import { findOutlet, findPipe } from '../tree';
import { clearFields } from './fieldEdits';
import { updateOutlet } from './update';

export function addOutlet(document: SystemDocument, id: string, pipeId: string): SystemDocument {
  if (findOutlet(document, id) || !findPipe(document, pipeId)) return document;
  return { ...document, outlets: [...document.outlets, { id, pipeId, fields: {} }] };
}

export function removeOutlet(document: SystemDocument, id: string): SystemDocument {
  if (!findOutlet(document, id)) return document;
  return { ...document, outlets: document.outlets.filter((outlet) => outlet.id !== id) };
}

/** Takes the required pressure from a row of IPC Table 604.3, in place of a typed one. */
export function selectRequiredFixture(
  document: SystemDocument,
  outletId: string,
  requiredFixtureId: string,
): SystemDocument {
  return updateOutlet(clearFields(document, outletId, ['requiredPressure']), outletId, {
    requiredFixtureId,
  });
}

/** Makes the outlet's fixtures set its pipe's flow, in place of a typed one. */
export function activateOutlet(document: SystemDocument, outletId: string): SystemDocument {
  const outlet = findOutlet(document, outletId);
  if (!outlet) return document;
  return updateOutlet(clearFields(document, outlet.pipeId, ['flow']), outletId, {
    isReference: false,
  });
}
