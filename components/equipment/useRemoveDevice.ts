import { removeDevice } from '../../lib/calculation/edits/deviceEdits';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { announce } from '../ui/announce';

/** Removes a device as one undo step. It does nothing for an id that is already removed. */
export function useRemoveDevice(): (deviceId: string, name: string) => void {
  const { editDocument } = useDocumentActions();
  return (deviceId, name) => {
    if (editDocument(`Remove ${name}`, (document) => removeDevice(document, deviceId)))
      announce(`Removed ${name}. Undo is available.`);
  };
}
