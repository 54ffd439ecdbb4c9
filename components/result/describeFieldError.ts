import type { SystemDocument } from '../../lib/calculation/document';
import type { FieldError } from '../../lib/calculation/fieldReader';
import { findFieldDefinition } from '../../lib/calculation/fields';
import { findDevice } from '../../lib/calculation/tree';
import { getDeviceName } from '../../lib/report/names';
import { findPipeName } from '../calculator/pipeNames';

function findOwnerName(document: SystemDocument, { ownerId, pipeId }: FieldError): string | null {
  const device = findDevice(document, ownerId);
  if (device) return getDeviceName(device, document.system.sourceKind);
  return pipeId === null || document.pipes.length === 1 ? null : findPipeName(document, pipeId);
}

/** An error's message with its location, for display away from its field. */
export function describeFieldError(document: SystemDocument, error: FieldError): string {
  const location = [findOwnerName(document, error), findFieldDefinition(error.name)?.label]
    .filter(Boolean)
    .join(' · ');
  return location === '' ? error.message : `${location}: ${error.message}`;
}
