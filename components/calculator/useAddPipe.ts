import { createId } from '../../lib/calculation/createDocument';
import { addPipeAfter, addPipeBeside } from '../../lib/calculation/edits/treeEdits';
import type { SystemDocument } from '../../lib/calculation/document';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useAppNavigation } from '../navigation/routes';

interface AddPipe {
  /** A null `parentId` starts the pipe at the source. */
  addAfter: (parentId: string | null) => void;
  addBeside: (pipeId: string) => void;
}

/** Adds a pipe and opens it. With `replace`, Back from the new pipe skips the calling screen. */
export function useAddPipe(transition: 'push' | 'replace'): AddPipe {
  const navigation = useAppNavigation();
  const { editDocument } = useDocumentActions();

  function addPipe(insert: (document: SystemDocument, id: string) => SystemDocument): void {
    const pipeId = createId();
    // The first tap of a double tap has already navigated.
    if (!navigation.isFocused()) return;
    if (editDocument('Add a pipe', (document) => insert(document, pipeId)))
      navigation[transition]('Pipe', { pipeId });
  }

  return {
    addAfter: (parentId) => addPipe((document, id) => addPipeAfter(document, parentId, id)),
    addBeside: (pipeId) => addPipe((document, id) => addPipeBeside(document, pipeId, id)),
  };
}
