import { useDocumentActions } from '../../providers/DocumentProvider';
import { useShowToast } from '../../providers/ToastProvider';

interface UndoActions {
  undoEdits: (stepCount: number) => void;
  redoEdit: () => void;
}

const TOAST_DURATION_MS = 2000;

/** Undo and Redo with a toast that names the edit, because it may be on another screen. */
export function useUndoActions(): UndoActions {
  const { getState, undo, redo } = useDocumentActions();
  const showToast = useShowToast();
  return {
    undoEdits(stepCount) {
      const step = getState().past.at(-1);
      if (!step) return;
      undo(stepCount);
      const message = stepCount === 1 ? `Undone: ${step.label}` : `${stepCount} edits undone`;
      showToast(message, undefined, TOAST_DURATION_MS);
    },
    redoEdit() {
      const step = getState().future.at(-1);
      if (!step) return;
      redo();
      showToast(`Redone: ${step.label}`, undefined, TOAST_DURATION_MS);
    },
  };
}
