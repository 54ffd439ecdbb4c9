import type { DemandMethod } from '../demand/types';
import type { SystemInput } from '../hydraulics/input';
import type { SystemDocument } from './document';
import { updateSystem } from './edits/update';
import { parseDocument } from './parseDocument';

/** The system as each demand method reads it. Null where that method has a field with an error. */
export function listMethodInputs(
  document: SystemDocument,
): Record<DemandMethod, SystemInput | null> {
  function parseUnder(demandMethod: DemandMethod): SystemInput | null {
    const { input, errors } = parseDocument(updateSystem(document, { demandMethod }));
    return errors.length === 0 ? input : null;
  }
  return { ipc: parseUnder('ipc'), upc: parseUnder('upc'), iapmo: parseUnder('iapmo') };
}
