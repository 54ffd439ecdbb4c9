import type { SystemDocument } from '../../lib/calculation/document';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useAppNavigation } from '../navigation/routes';

type LoadDocument = (title: string, document: SystemDocument, recordId: string | null) => void;

/** Replaces the Calculator's document, as one Undo step, and opens the Calculator. */
export function useLoadDocument(): LoadDocument {
  const navigation = useAppNavigation();
  const { replaceDocument, getState, undo } = useDocumentActions();
  const showToast = useShowToast();

  return (title, document, recordId) => {
    // The second tap of a double tap would add an Undo step that restores the same document.
    if (!navigation.isFocused()) return;
    replaceDocument(`Load ${title}`, document, recordId);
    const loadedDocument = getState().document;
    showToast(`Loaded “${title}”`, () => {
      if (getState().document === loadedDocument) undo();
      else showToast('You have edited it since. Use Undo at the top of the Calculator.');
    });
    navigation.popTo('Tabs', { screen: 'Calculator' });
  };
}
